import { useQuery } from '@tanstack/react-query';

/** Refetched on return to the foreground, because the permission is changed in system settings. */
export function useGeofencePermission(geofence) {
  return useQuery({
    queryKey: ['geofencePermission'],
    queryFn: () => geofence.hasPermission(),
    enabled: geofence !== null,
    staleTime: 0,
    networkMode: 'always',
    meta: { persist: false },
  });
}
