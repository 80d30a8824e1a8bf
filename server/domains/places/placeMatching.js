/**
 * Finds the places that the words of an address name. Words that name a province or a district (area
 * words) restrict the search; a run of consecutive words (a phrase) is matched against place names.
 */
import { listMatchingPlaces } from './queries.js';
import { tokenizePrefix, tokenizeSubstring, tokenizeWholeName } from './searchTokens.js';

export const MAX_PLACE_COUNT = 8;

const MAX_WORD_COUNT = 8;
const MAX_PHRASE_WORD_COUNT = 4;
const MIN_NAME_LENGTH = 2;
const MAX_NAME_LENGTH = 20;

/** In order of relevance. */
const TOKENIZERS = [tokenizeWholeName, tokenizePrefix, tokenizeSubstring];

function hasMatch(db, expression) {
  return listMatchingPlaces(db, expression, 1).length > 0;
}

/** Splits known names off the start of a word that matches nothing: `서울마포구연남동`, `강남역맛집`. */
function splitUnknownWord(db, word, remainingSplits = MAX_WORD_COUNT) {
  if (remainingSplits === 0 || hasMatch(db, `names: "${tokenizeSubstring(word)}"`)) return [word];
  for (
    let length = Math.min(word.length - 1, MAX_NAME_LENGTH);
    length >= MIN_NAME_LENGTH;
    length--
  ) {
    const name = word.slice(0, length);
    if (hasMatch(db, `names: "${tokenizeWholeName(name)}"`)) {
      return [name, ...splitUnknownWord(db, word.slice(length), remainingSplits - 1)];
    }
  }
  return [word];
}

function toAreaConditions(areaWords) {
  return areaWords.map((word) => `areas: "${word}"`);
}

/** Omits a word that contradicts the area before it, such as 진주 in `서울 마포구 진주 빌딩`. */
function listAreaWords(db, words) {
  const areaWords = [];
  for (const word of new Set(words)) {
    if (hasMatch(db, toAreaConditions([...areaWords, word]).join(' AND '))) areaWords.push(word);
  }
  return areaWords;
}

/** A phrase's `weight` counts its words that are not area words. */
function listPhrases(words, areaWords) {
  return words.flatMap((_, start) => {
    const run = words.slice(start, start + MAX_PHRASE_WORD_COUNT);
    return run.map((word, index) => {
      const phraseWords = run.slice(0, index + 1);
      return {
        key: phraseWords.join(''),
        weight: phraseWords.filter((phraseWord) => !areaWords.includes(phraseWord)).length,
        areaWords: areaWords.filter((areaWord) => !phraseWords.includes(areaWord)),
        isWholeQuery: phraseWords.length === words.length,
      };
    });
  });
}

/**
 * Within a longer address, a lot number or floor is no name, and an unknown road (`신로`) must give
 * its district instead of a road that ends alike (`도신로`).
 */
function canMatchPartially({ key, isWholeQuery }, tokenize) {
  if (isWholeQuery) return true;
  return tokenize === tokenizePrefix ? !/^\d/.test(key) : !/^\d|(로|길|ro|gil)$/.test(key);
}

function listPhraseMatches(db, phrase, tokenize) {
  const isExact = tokenize === tokenizeWholeName;
  if (!isExact && !canMatchPartially(phrase, tokenize)) return [];
  const conditions = [`names: "${tokenize(phrase.key)}"`, ...toAreaConditions(phrase.areaWords)];
  const places = listMatchingPlaces(db, conditions.join(' AND '), MAX_PLACE_COUNT);
  return places.map((place) => ({ ...place, isExact }));
}

function listRankedMatches(db, phrases) {
  const placesById = new Map();
  for (const tokenize of TOKENIZERS) {
    const places = phrases
      .flatMap((phrase) => listPhraseMatches(db, phrase, tokenize))
      .filter((place) => !placesById.has(place.id))
      .sort((first, second) => first.priority - second.priority);
    places.forEach((place) => placesById.set(place.id, place));
    if (placesById.size >= MAX_PLACE_COUNT) break;
  }
  return [...placesById.values()].slice(0, MAX_PLACE_COUNT);
}

/**
 * Tries the phrases that explain the most words first. At weight 0, only the area itself is left.
 * @param {{ words: string[], trailingWords: string[] }} address From `parseAddressText`.
 * @returns {object[]} Places with `isExact` (its whole name was typed) and `hasUnknownWords`.
 */
export function matchPlaces(db, address) {
  const words = address.words
    .slice(0, MAX_WORD_COUNT)
    .flatMap((word) => splitUnknownWord(db, word))
    .slice(0, MAX_WORD_COUNT);
  const areaWords = listAreaWords(db, [
    ...words,
    ...address.trailingWords.slice(0, MAX_WORD_COUNT),
  ]);
  const phrases = listPhrases(words, areaWords);
  const totalWeight = words.filter((word) => !areaWords.includes(word)).length;

  for (let weight = totalWeight; weight >= 0; weight--) {
    const places = listRankedMatches(
      db,
      phrases.filter((phrase) => phrase.weight === weight),
    );
    const hasUnknownWords = weight < totalWeight;
    if (places.length > 0) return places.map((place) => ({ ...place, hasUnknownWords }));
  }
  return [];
}
