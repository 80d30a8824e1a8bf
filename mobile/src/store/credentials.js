const STORAGE_KEY = 'dangbeon.credentials';

/** @typedef {{ token: string, userId: string, displayStore?: { id: string, name: string } }} Credentials */

/** @returns {Promise<Credentials | null>} */
export async function loadCredentials(tokenStorage) {
  return JSON.parse(await tokenStorage.getItem(STORAGE_KEY));
}

export function saveCredentials(tokenStorage, credentials) {
  return tokenStorage.setItem(STORAGE_KEY, JSON.stringify(credentials));
}

export function removeCredentials(tokenStorage) {
  return tokenStorage.removeItem(STORAGE_KEY);
}
