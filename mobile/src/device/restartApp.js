import { reloadAppAsync } from 'expo';

export function restartApp() {
  return reloadAppAsync();
}
