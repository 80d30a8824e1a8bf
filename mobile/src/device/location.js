import * as Location from 'expo-location';

/**
 * @typedef {{ lat: number, lng: number, accuracyM: number, mocked: boolean }} Position
 * @typedef {{ position: Position } | { failure: 'denied' | 'timeout' | 'unavailable' }} PositionResult
 * @typedef {object} LocationService
 * @property {() => Promise<PositionResult>} getPosition Asks for permission if necessary, then for a
 *   fresh fix. A failure's message is the translation `common.location.<failure>`.
 */

const FIX_TIMEOUT_MS = 8000;

let wasPermissionRefused = false;

async function requestPermission() {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  wasPermissionRefused = !granted;
  return granted;
}

/** Android would prompt again right after a refusal, and treats the second refusal as final. */
export async function requestPermissionUnlessRefused() {
  if (!wasPermissionRefused) await requestPermission();
}

async function requestFix() {
  try {
    const { coords, mocked = false } = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      // Without this, the web implementation returns the previous fix.
      maximumAge: 0,
    });
    if (coords.accuracy === null) return { failure: 'unavailable' };
    return {
      position: { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy, mocked },
    };
  } catch {
    // Each platform rejects with its own code when location services are switched off.
    return { failure: 'unavailable' };
  }
}

/** @type {LocationService} */
export const location = {
  async getPosition() {
    if (!(await requestPermission())) return { failure: 'denied' };
    let timer;
    const timeout = new Promise((resolve) => {
      timer = setTimeout(() => resolve({ failure: 'timeout' }), FIX_TIMEOUT_MS);
    });
    const result = await Promise.race([requestFix(), timeout]);
    clearTimeout(timer);
    return result;
  },
};
