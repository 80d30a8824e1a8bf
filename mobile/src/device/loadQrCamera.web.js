import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm';

const DECODER_OVERRIDES = { locateFile: () => decoderUrl };

/** Also points expo-camera's decoder at the app's own origin; its default is a CDN. */
export async function loadQrCamera() {
  const [camera, detector] = await Promise.all([import('./QrCamera'), import('barcode-detector')]);
  await detector.prepareZXingModule({ overrides: DECODER_OVERRIDES, fireImmediately: true });
  return camera;
}
