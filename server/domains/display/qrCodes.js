import { createHmac, timingSafeEqual } from 'node:crypto';
import { formatQrCode, getQrSlot, parseQrCode, QR_SLOT_MS } from '@dangbeon/rules/checkProof.js';

/** A display keeps working through an outage of this many minutes. */
const PREFETCHED_SLOT_COUNT = 10;

/** A truncated HMAC keeps the QR code coarse enough to scan across a counter. */
const SIGNATURE_BYTES = 16;

function createQrCode(store, slot) {
  const digest = createHmac('sha256', store.qrSecret).update(`${store.id}:${slot}`).digest();
  const signature = digest.toString('base64url', 0, SIGNATURE_BYTES);
  return formatQrCode({ storeId: store.id, slot, signature });
}

/** Returns the code of the slot that holds `now`, followed by the prefetched ones. */
export function listQrCodes(store, now) {
  return Array.from({ length: PREFETCHED_SLOT_COUNT + 1 }, (_, index) => {
    const slot = getQrSlot(now) + index;
    const from = slot * QR_SLOT_MS;
    return { code: createQrCode(store, slot), from, until: from + QR_SLOT_MS };
  });
}

/** @param {string} code A code that `parseQrCode` accepts. */
export function verifyQrSignature(store, code) {
  const actual = Buffer.from(code);
  const expected = Buffer.from(createQrCode(store, parseQrCode(code).slot));
  return actual.length === expected.length && timingSafeEqual(actual, expected);
}
