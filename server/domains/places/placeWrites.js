/** Call each exported function inside `db.write`. Saving the same row again adds nothing. */
import { formatBuildingNumber } from './addressText.js';
import * as queries from './queries.js';
import { listEquivalentRegionNames, listRegionAliases } from './regions.js';
import { tokenizeWholeName, toSearchKey } from './searchTokens.js';

/** Lower comes first in search results. Among equals, the shorter name does. */
const RANK_BY_KIND = new Map([
  ['region', 0],
  ['district', 1],
  ['station', 2],
  ['dong', 3],
  ['legaldong', 3],
  ['university', 4],
  ['road', 6],
  ['ri', 7],
  ['building', 8],
]);
const OTHER_KIND_RANK = 5;
const MAX_RANKED_NAME_LENGTH = 99;

function getPriority({ kind, name }) {
  const rank = RANK_BY_KIND.get(kind) ?? OTHER_KIND_RANK;
  const nameLength = Math.min(name.split('(')[0].length, MAX_RANKED_NAME_LENGTH);
  return rank * (MAX_RANKED_NAME_LENGTH + 1) + nameLength;
}

function toUniqueKeys(names) {
  return [...new Set(names.map(toSearchKey))].filter(Boolean);
}

/** `잠실역(송파구청)` is also `잠실역`, and `청주시 흥덕구` is also `흥덕구`. */
function listNames({ kind, name, nameEn }) {
  const names = [name, nameEn, name.split('(')[0]];
  if (kind === 'region') return [...names, ...listRegionAliases(name)];
  if (kind !== 'district' && kind !== 'ri') return names;
  return [...names, name.split(' ').at(-1), nameEn.split(' ').at(-1)];
}

/** A district is typed with or without its suffix, in either language: 마포구, 마포, Mapo-gu, Mapo. */
function listAreaNames(db, { region, district }) {
  const districtRow = queries.findPlace(db, { region, district, name: district, street: '' });
  const words = `${district} ${districtRow?.nameEn ?? ''}`.split(' ');
  const stems = words.map((word) => word.replace(/(?<=..)([시군구]|-(si|gun|gu))$/, ''));
  return [...listEquivalentRegionNames(region), ...words, ...stems];
}

function indexPlace(db, place) {
  queries.replacePlaceTokens(db, place, {
    names: toUniqueKeys(listNames(place)).map(tokenizeWholeName).join(' '),
    areas: toUniqueKeys(listAreaNames(db, place)).join(' '),
  });
}

function addPlace(db, fields) {
  const place = queries.insertPlace(db, { ...fields, priority: getPriority(fields) });
  indexPlace(db, place);
  return place;
}

function findOrAddPlace(db, fields) {
  return queries.findPlace(db, fields) ?? addPlace(db, fields);
}

/** A place of the same name in the same district takes the new position and English name. */
export function savePlace(db, fields) {
  const stored = queries.findPlace(db, fields);
  if (!stored) {
    addPlace(db, fields);
    return;
  }
  const place = {
    ...stored,
    lat: fields.lat,
    lng: fields.lng,
    nameEn: fields.nameEn || stored.nameEn,
  };
  queries.updatePlace(db, place);
  if (place.nameEn !== stored.nameEn) indexPlace(db, place);
}

/** Also adds the address's road, and its building if that has a name. */
export function saveRoadAddress(db, address) {
  const { region, district, roadName, buildingName, lat, lng } = address;
  const location = { region, district, lat, lng, nameEn: '' };
  const road = findOrAddPlace(db, { ...location, kind: 'road', street: '', name: roadName });
  // An underground address (지하) shares its number with the building above ground.
  if (!address.isUnderground) queries.upsertRoadAddress(db, road.id, address);
  if (!buildingName) return;
  const street = `${roadName} ${address.isUnderground ? '지하 ' : ''}${formatBuildingNumber(address)}`;
  findOrAddPlace(db, { ...location, kind: 'building', street, name: buildingName });
}
