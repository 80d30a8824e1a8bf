/** The two file formats of `npm run places:import`. */
import { isInKorea } from '@dangbeon/rules/coordinates.js';
import { normalizeText } from '@dangbeon/rules/typedInput.js';
import proj4 from 'proj4';
import { savePlace, saveRoadAddress } from './placeWrites.js';
import { normalizeRegion } from './regions.js';
import { toSearchKey } from './searchTokens.js';

/**
 * @typedef {object} PlaceFormat
 * @property {import('csv-parse').Options} parserOptions
 * @property {(cells: string[]) => object | null} parseRow Null for a row to skip. Throws a RowError.
 * @property {(db: object, row: object) => void} saveRow
 */

export class RowError extends Error {}

const DELIMITERS = [',', ';', '\t', '|'];
const REQUIRED_CSV_COLUMNS = ['name', 'lat', 'lng'];

/** Zero-based columns of the government's entrance file (위치정보요약DB, `entrc_*.txt`). */
const ROAD_COLUMNS = {
  region: 3,
  district: 4,
  road: 7,
  underground: 8,
  number: 9,
  subNumber: 10,
  building: 11,
  x: 16,
  y: 17,
};
const ROAD_COLUMN_COUNT = 18;
const EPSG_5179 =
  '+proj=tmerc +lat_0=38 +lon_0=127.5 +k=0.9996 +x_0=1000000 +y_0=2000000 +ellps=GRS80 +units=m';

const roadProjection = proj4(EPSG_5179);

function cleanCell(cell = '') {
  return normalizeText(cell).replace(/\s+/g, ' ');
}

function parseName(columnName, text) {
  if (!text) throw new RowError(`${columnName} is empty`);
  return text;
}

/** A spreadsheet in a European locale saves `37,5623`. */
function parseDecimal(columnName, text) {
  const number = text === '' ? NaN : Number(text.normalize('NFKC').replace(',', '.'));
  if (!Number.isFinite(number)) throw new RowError(`${columnName} "${text}" is not a number`);
  return number;
}

function parseWholeNumber(columnName, text) {
  if (!/^\d{1,5}(\.0+)?$/.test(text))
    throw new RowError(`${columnName} "${text}" is not a whole number`);
  return Number(text);
}

function assertInKorea(point) {
  if (!isInKorea(point)) throw new RowError(`lat ${point.lat}, lng ${point.lng} is outside Korea`);
  return point;
}

function assertDecoded(cells) {
  if (cells.some((cell) => cell.includes('\uFFFD'))) {
    throw new RowError('the row has bytes that are invalid in the encoding of the file');
  }
}

function parseCsvRow(columnKeys, cells) {
  assertDecoded(cells);
  if (cells.slice(columnKeys.length).some(Boolean)) {
    throw new RowError(`expected ${columnKeys.length} columns, found ${cells.length}`);
  }
  const readCell = (columnKey) => cleanCell(cells[columnKeys.indexOf(columnKey)]);
  return {
    kind: toSearchKey(readCell('kind')) || 'place',
    name: parseName('name', readCell('name')),
    nameEn: readCell('nameen'),
    region: normalizeRegion(readCell('region')),
    district: readCell('district'),
    street: '',
    ...assertInKorea({
      lat: parseDecimal('lat', readCell('lat')),
      lng: parseDecimal('lng', readCell('lng')),
    }),
  };
}

function parseRoadRow(cells) {
  assertDecoded(cells);
  if (cells.length < ROAD_COLUMN_COUNT) {
    throw new RowError(`expected ${ROAD_COLUMN_COUNT} columns, found ${cells.length}`);
  }
  const readCell = (columnName) => cleanCell(cells[ROAD_COLUMNS[columnName]]);
  const x = parseDecimal('X', readCell('x') || '0');
  const y = parseDecimal('Y', readCell('y') || '0');
  // The government withholds the coordinates of some buildings.
  if (x === 0 || y === 0) return null;
  const [lng, lat] = roadProjection.inverse([x, y]);
  return {
    region: normalizeRegion(parseName('province', readCell('region'))),
    district: readCell('district'),
    roadName: parseName('road', readCell('road')),
    isUnderground: readCell('underground') === '1',
    number: parseWholeNumber('building number', readCell('number')),
    subNumber: parseWholeNumber('sub-number', readCell('subNumber') || '0'),
    buildingName: readCell('building'),
    ...assertInKorea({ lat, lng }),
  };
}

function detectCsvFormat(line, lineIndex) {
  for (const delimiter of DELIMITERS) {
    const columnKeys = line.split(delimiter).map(toSearchKey);
    if (REQUIRED_CSV_COLUMNS.every((columnKey) => columnKeys.includes(columnKey))) {
      return {
        parserOptions: { delimiter, from_line: lineIndex + 2, relax_quotes: true, trim: true },
        parseRow: (cells) => parseCsvRow(columnKeys, cells),
        saveRow: savePlace,
      };
    }
  }
  return undefined;
}

function detectRoadFormat(line) {
  const delimiter = DELIMITERS.find((option) => line.split(option).length >= ROAD_COLUMN_COUNT);
  if (!delimiter) return undefined;
  // In the government's own file a quote is part of a building's name; a re-saved file quotes cells.
  const quote = delimiter === '|' && !line.startsWith('"') ? false : '"';
  return {
    parserOptions: { delimiter, quote, relax_quotes: true },
    parseRow: parseRoadRow,
    saveRow: saveRoadAddress,
  };
}

/**
 * @param {string[]} lines The first lines of a file. Title rows can precede a CSV's header.
 * @returns {PlaceFormat | undefined}
 */
export function detectFormat(lines) {
  return lines.map(detectCsvFormat).find(Boolean) ?? lines.map(detectRoadFormat).find(Boolean);
}
