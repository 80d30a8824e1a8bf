/** A browser cannot watch a region in the background. */
export const geofence = null;
