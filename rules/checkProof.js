/** Judges the proof of a check. The phone uses these rules before queuing, and the server always. */
import { measureDistanceM } from './geo.js';
import { MINUTE_MS } from './time.js';
import { parseBssid } from './typedInput.js';
import { isPlaceholderBssid } from './wifi.js';

const MAX_GPS_ACCURACY_M = 100;
export const QR_SLOT_MS = MINUTE_MS;

const QR_CODE_PATTERN = /^dangbeon:([\w-]{1,64}):(\d{1,10}):([\w-]{1,64})$/;

/**
 * @typedef {object} Verdict
 * @property {string | null} refusal Null if the proof is accepted. Otherwise the message is the
 *   translation `attendance.errors.<refusal>`, with this verdict as its parameters.
 * @property {number} [distanceM]
 * @property {number} [accuracyM]
 */

function judgeGpsProof(store, fix) {
  const exactDistanceM = measureDistanceM(store, fix);
  const measurements = {
    distanceM: Math.round(exactDistanceM),
    accuracyM: Math.ceil(fix.accuracyM),
  };
  if (fix.accuracyM > MAX_GPS_ACCURACY_M) return { refusal: 'poorAccuracy', ...measurements };
  return { refusal: exactDistanceM > store.radiusM ? 'tooFar' : null, ...measurements };
}

function judgeWifiProof(store, { bssid }) {
  const normalizedBssid = parseBssid(bssid ?? '');
  if (!normalizedBssid || isPlaceholderBssid(normalizedBssid)) return { refusal: 'wifiUnreadable' };
  return { refusal: store.wifiBssids.includes(normalizedBssid) ? null : 'wifiMismatch' };
}

export function getQrSlot(instant) {
  return Math.floor(instant / QR_SLOT_MS);
}

export function formatQrCode({ storeId, slot, signature }) {
  return `dangbeon:${storeId}:${slot}:${signature}`;
}

/** Returns `{ storeId, slot, signature }`, or null if `code` is not a store's code. */
export function parseQrCode(code) {
  const match = QR_CODE_PATTERN.exec(code);
  return match && { storeId: match[1], slot: Number(match[2]), signature: match[3] };
}

/** Accepts the slot of `instant` and the one before it. Only the server can verify the signature. */
function judgeQrProof(store, { code }, instant) {
  const parsedCode = parseQrCode(code);
  if (!parsedCode) return { refusal: 'qrInvalid' };
  if (parsedCode.storeId !== store.id) return { refusal: 'qrOtherStore' };
  const slotAge = getQrSlot(instant) - parsedCode.slot;
  if (slotAge < 0) return { refusal: 'qrNotYetValid' };
  return { refusal: slotAge > 1 ? 'qrExpired' : null };
}

const JUDGES_BY_METHOD = { gps: judgeGpsProof, wifi: judgeWifiProof, qr: judgeQrProof };

/** @returns {Verdict} */
export function judgeProof(store, proof, instant) {
  if (!store.methods.includes(proof.method)) return { refusal: 'methodDisabled' };
  return JUDGES_BY_METHOD[proof.method](store, proof, instant);
}
