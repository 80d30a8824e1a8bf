import { useKeepAwake } from 'expo-keep-awake';
import { useIsAppActive } from '../store/connectivity';

/** A browser releases the wake lock when the tab is hidden; a changed tag requests it again. */
export function useScreenAwake() {
  const isAppActive = useIsAppActive();
  useKeepAwake(`display:${isAppActive}`, { suppressDeactivateWarnings: true });
}
