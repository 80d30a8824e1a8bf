import { focusManager } from '@tanstack/react-query';
import { useKeepAwake } from 'expo-keep-awake';
import { useSyncExternalStore } from 'react';

/** A browser releases the wake lock when the tab is hidden; a changed tag requests it again. */
export function useScreenAwake() {
  const isFocused = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  useKeepAwake(`display:${isFocused}`, { suppressDeactivateWarnings: true });
}
