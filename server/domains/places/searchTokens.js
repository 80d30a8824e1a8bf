/** The token format of the `placeSearch` index, shared by its writer and its reader. */

const BOUNDARY = '_';

/** Keeps only lower-case letters and digits, so a key is safe inside an FTS5 string. */
export function toSearchKey(text) {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

function toBigrams(text) {
  const characters = [...text];
  return characters
    .slice(1)
    .map((character, index) => characters[index] + character)
    .join(' ');
}

/** `강남역` gives `_강 강남 남역 역_`. */
export function tokenizeWholeName(key) {
  return toBigrams(BOUNDARY + key + BOUNDARY);
}

export function tokenizePrefix(key) {
  return toBigrams(BOUNDARY + key);
}

export function tokenizeSubstring(key) {
  return toBigrams(key);
}
