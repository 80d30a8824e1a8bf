import { focusManager, notifyManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../device/ServicesContext';

/** Feeds react-query's online and focus managers, which drop NetInfo's duplicate events. */
export function useDeviceStateSync() {
  const { connection } = useServices();
  useEffect(() => {
    onlineManager.setEventListener(connection.subscribe);
    focusManager.setEventListener((setFocused) => {
      const subscription = AppState.addEventListener('change', (state) =>
        setFocused(state === 'active'),
      );
      return () => subscription.remove();
    });
  }, [connection]);
}

export function useIsOnline() {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

export function useIsAppActive() {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}

function isShowingStaleData({ state }) {
  return state.data !== undefined && state.error?.isTransient === true;
}

/** True while a mounted query shows cached data because its last refetch failed. */
export function useIsServerUnreachable() {
  const cache = useQueryClient().getQueryCache();
  const subscribe = useCallback(
    (onChange) => cache.subscribe(notifyManager.batchCalls(onChange)),
    [cache],
  );
  return useSyncExternalStore(subscribe, () =>
    cache.getAll().some((query) => isShowingStaleData(query) && query.isActive()),
  );
}
