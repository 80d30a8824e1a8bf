import { writeFile } from 'node:fs/promises';
import { create as createQrCode } from 'qrcode';

const FRAME_SIZE = 480;
const MODULE_SIZE = 8;
const BLACK = 16;
const WHITE = 235;
const NEUTRAL_CHROMA = 128;

/** Writes a one-frame Y4M video of a QR code, for Chromium's fake camera. */
export async function writeQrCameraFeed(filePath, text) {
  const { modules } = createQrCode(text);
  const margin = (FRAME_SIZE - modules.size * MODULE_SIZE) / 2;
  const luma = Buffer.alloc(FRAME_SIZE * FRAME_SIZE, WHITE);
  for (let y = 0; y < modules.size * MODULE_SIZE; y += 1) {
    for (let x = 0; x < modules.size * MODULE_SIZE; x += 1) {
      const isDark = modules.get(Math.floor(y / MODULE_SIZE), Math.floor(x / MODULE_SIZE));
      if (isDark) luma[(margin + y) * FRAME_SIZE + margin + x] = BLACK;
    }
  }
  const header = `YUV4MPEG2 W${FRAME_SIZE} H${FRAME_SIZE} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  await writeFile(
    filePath,
    Buffer.concat([Buffer.from(header), luma, Buffer.alloc(luma.length / 2, NEUTRAL_CHROMA)]),
  );
}
