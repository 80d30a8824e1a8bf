/** Loads Home from the server, which also replaces scripts that a new release has removed. */
export function restartApp() {
  window.location.assign('/');
}
