/** Parsers for values as people type or paste them. Each returns null for unreadable text. */
import { isCalendarDate } from './time.js';

/** NFKC turns full-width digits, punctuation and the full-width won sign into their plain forms. */
function foldWidth(text) {
  return text.normalize('NFKC').trim();
}

/** Composes Hangul and removes control characters other than line breaks and tabs. */
export function normalizeText(text) {
  return text
    .normalize('NFC')
    .replace(/(?![\n\t])\p{Cc}|[\u200B\uFEFF]/gu, '')
    .trim();
}

/** Commas must separate groups of three digits, so `10,32` and `1,5` are not guessed at. */
export function parseNumber(text) {
  const digits = foldWidth(text).replace(/^₩\s*|\s*(원|KRW|won)$/gi, '');
  const isNumber = /^-?(\d+|\d{1,3}(,\d{3})+)(\.\d+)?$/.test(digits);
  return isNumber ? Number(digits.replaceAll(',', '')) : null;
}

/** Accepts `9`, `9:00`, `09:00` and `0900`, up to `24:00`. */
export function parseTime(text) {
  const match = /^(\d{1,2})(?::?([0-5]\d))?$/.exec(foldWidth(text));
  if (!match) return null;
  const time = `${match[1].padStart(2, '0')}:${match[2] ?? '00'}`;
  return time <= '24:00' ? time : null;
}

/** Accepts `2027-03-08`, `2027.3.8`, `2027. 3. 8.`, `2027년 3월 8일` and `20270308`. */
export function parseDate(text) {
  const compact = foldWidth(text).replace(/\s/g, '');
  const match =
    /^(\d{4})(\d{2})(\d{2})$/.exec(compact) ??
    /^(\d{4})[-./년](\d{1,2})[-./월](\d{1,2})[.일]?$/.exec(compact);
  if (!match) return null;
  const date = `${match[1]}-${match[2].padStart(2, '0')}-${match[3].padStart(2, '0')}`;
  return isCalendarDate(date) ? date : null;
}

export function parseEmail(text) {
  const email = foldWidth(text).toLowerCase();
  const isEmail = email.length <= 254 && /^[\w.+'-]+@[a-z\d-]+(\.[a-z\d-]+)+$/.test(email);
  return isEmail ? email : null;
}

export function parseSignInCode(text) {
  const code = foldWidth(text).replace(/[\s-]/g, '');
  return /^\d{6}$/.test(code) ? code : null;
}

/** Returns lower-case, zero-padded octets. iOS reports a BSSID without leading zeros. */
export function parseBssid(text) {
  const octets = foldWidth(text).toLowerCase().split(/[:-]/);
  const isBssid = octets.length === 6 && octets.every((octet) => /^[\da-f]{1,2}$/.test(octet));
  return isBssid ? octets.map((octet) => octet.padStart(2, '0')).join(':') : null;
}
