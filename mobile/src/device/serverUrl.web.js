/** The server that serves the web app also serves its API, and only over TLS. */
export function getServerUrl() {
  return window.location.origin;
}
