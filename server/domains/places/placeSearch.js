import { formatBuildingNumber, normalizeAddressText, parseAddressText } from './addressText.js';
import { matchPlaces } from './placeMatching.js';
import { findRoadAddressUpTo, listMatchingOpenStores } from './queries.js';
import { listEquivalentRegionNames } from './regions.js';

/**
 * @typedef {object} PlaceResult
 * @property {string} label The address in Korean.
 * @property {string} detail The English name, or a store's name. Can be empty.
 * @property {string} kind
 * @property {boolean} partial True if the result is only the known part of the searched address.
 * @property {number} lat
 * @property {number} lng
 */

const MAX_STORE_COUNT = 3;
const MAX_STORE_TOKEN_COUNT = 12;

function toPlaceResult({
  kind,
  region,
  district,
  street,
  name,
  nameEn,
  lat,
  lng,
  hasUnknownWords,
}) {
  const parts = kind === 'region' ? [name] : [region, district, street, name];
  const label = [...new Set(parts)].filter(Boolean).join(' ');
  return { label, detail: nameEn, kind, partial: hasUnknownWords, lat, lng };
}

/** An unknown number keeps the road's label, and takes the position of the number before it. */
function toNumberedResult(db, place, building) {
  const address = findRoadAddressUpTo(db, place.id, building);
  const { lat, lng } = address ?? place;
  const result = { ...toPlaceResult(place), lat, lng };
  const numberText = formatBuildingNumber(building);
  if (!address || formatBuildingNumber(address) !== numberText) return { ...result, partial: true };
  return { ...result, label: `${result.label} ${numberText}`, kind: 'address', partial: false };
}

function searchKnownPlaces(db, text) {
  const address = parseAddressText(text);
  const { building } = address;
  const matches = matchPlaces(db, address);
  // Text that continues after a whole name is not the start of a longer name.
  const isNameComplete = matches[0]?.isExact && (building !== null || matches[0].hasUnknownWords);
  const places = isNameComplete ? matches.filter((place) => place.isExact) : matches;
  if (building === null) return places.map(toPlaceResult);
  return places
    .map((place) => toNumberedResult(db, place, building))
    .sort((first, second) => Number(first.partial) - Number(second.partial));
}

/** `서울시` must also find a store whose address starts with `서울` or `서울특별시`. */
function toStoreCondition(token) {
  const alternatives = listEquivalentRegionNames(token).map((name) => `"${name}"`);
  return `words: (${[`"${token}"*`, ...alternatives].join(' OR ')})`;
}

function searchStoreAddresses(db, text) {
  const tokens = text.match(/[\p{L}\p{N}]+/gu);
  if (!tokens) return [];
  const expression = tokens.slice(0, MAX_STORE_TOKEN_COUNT).map(toStoreCondition).join(' AND ');
  return listMatchingOpenStores(db, expression, MAX_STORE_COUNT).map((store) => ({
    label: store.address,
    detail: store.name,
    kind: 'store',
    partial: false,
    lat: store.lat,
    lng: store.lng,
  }));
}

/** @returns {PlaceResult[]} Places, then open stores, then the known parts of an unknown address. */
export function searchPlaces(db, query) {
  const text = normalizeAddressText(query);
  const places = searchKnownPlaces(db, text);
  return [
    ...places.filter((place) => !place.partial),
    ...searchStoreAddresses(db, text),
    ...places.filter((place) => place.partial),
  ];
}
