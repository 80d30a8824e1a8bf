export function getServerUrl() {
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
  if (!serverUrl?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_SERVER_URL must start with https://, received "${serverUrl}"`);
  }
  return serverUrl.replace(/\/$/, '');
}
