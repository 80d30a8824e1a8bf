export function loadQrCamera() {
  return import('./QrCamera');
}
