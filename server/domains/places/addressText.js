import { toSearchKey } from './searchTokens.js';

/** A keyboard shows a lone consonant or vowel while the next syllable is being typed. */
const INCOMPLETE_SYLLABLE = /[\u1100-\u11FF]/g;

/** The number after a road name, unless it names a side road: `강남대로 102길`, `중앙로 5번길`. */
const NUMBER_AFTER_ROAD =
  /(?<=로|길|ro|gil)\s*(?:지하\s*)?(\d{1,5})(?:-(\d{1,5}))?(?![\d-]|\s*(?:번|번?[가-힣])?길|\s*(?:beon|gil)|가)/;

/** English addresses start with the number: `152 Teheran-ro`. */
const LEADING_NUMBER = /^(\d{1,5})(?:-(\d{1,5}))?[\s,]+(?=[a-z])/;

function splitWords(text) {
  return text
    .split(/[\s,()]+/)
    .map(toSearchKey)
    .filter(Boolean);
}

/** Folds width and case, and removes an incomplete syllable. */
export function normalizeAddressText(text) {
  return text.normalize('NFKC').replace(INCOMPLETE_SYLLABLE, '').toLowerCase();
}

/**
 * Splits the result of `normalizeAddressText` into search keys around the building number.
 * @returns {{ words: string[], building: { number: number, subNumber: number } | null,
 *   trailingWords: string[] }} `trailingWords` follow the number, such as a floor.
 */
export function parseAddressText(text) {
  const match = LEADING_NUMBER.exec(text) ?? NUMBER_AFTER_ROAD.exec(text);
  if (!match) return { words: splitWords(text), building: null, trailingWords: [] };

  const building = { number: Number(match[1]), subNumber: Number(match[2] ?? 0) };
  const wordsBefore = splitWords(text.slice(0, match.index));
  const wordsAfter = splitWords(text.slice(match.index + match[0].length));
  return match.index === 0
    ? { words: wordsAfter, building, trailingWords: [] }
    : { words: wordsBefore, building, trailingWords: wordsAfter };
}

export function formatBuildingNumber({ number, subNumber }) {
  return subNumber === 0 ? String(number) : `${number}-${subNumber}`;
}
