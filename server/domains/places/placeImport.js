import { isUtf8 } from 'node:buffer';
import { createReadStream } from 'node:fs';
import { buffer as readToBuffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { parse } from 'csv-parse';
import iconv from 'iconv-lite';
import { CommandError } from '../../runCommand.js';
import { detectFormat, RowError } from './placeFormats.js';
import { hasPlaces } from './queries.js';

const DISTRICTS_FILE = new URL('../../data/districts.csv', import.meta.url);
const HEAD_BYTE_COUNT = 64 * 1024;
const UTF16_BYTE_ORDER_MARKS = ['fffe', 'feff'];

/** Small enough that a running server waits only milliseconds for the write lock. */
const BATCH_ROW_COUNT = 1000;

/** Korean Excel and the government save CP949; Excel's "Unicode text" is UTF-16. */
function detectEncoding(head) {
  if (UTF16_BYTE_ORDER_MARKS.includes(head.toString('hex', 0, 2))) return 'utf16';
  // A truncated head can end inside a character.
  const end =
    head.length < HEAD_BYTE_COUNT ? head.length : head.findLastIndex((byte) => byte < 0x80);
  return isUtf8(head.subarray(0, end)) ? 'utf8' : 'cp949';
}

async function inspectFile(filePath) {
  const head = await readToBuffer(createReadStream(filePath, { end: HEAD_BYTE_COUNT - 1 }));
  const encoding = detectEncoding(head);
  const format = detectFormat(iconv.decode(head, encoding).split(/\r\n|\n|\r/, 100));
  if (!format) {
    throw new CommandError(
      `${filePath}: expected a CSV header with the columns name, lat and lng, or road addresses of 18 columns separated by "|"`,
    );
  }
  return { encoding, format };
}

/**
 * Streams a place CSV or a road-address file into the database, one transaction per batch.
 * @param {object} listeners
 * @param {(lineNumber: number, reason: string) => void} listeners.onInvalidRow The import continues.
 * @param {(progress: { bytesRead: number, savedCount: number }) => void} [listeners.onProgress]
 * @returns {Promise<{ savedCount: number, skippedCount: number, invalidCount: number }>}
 */
export async function importPlaceFile(db, filePath, { onInvalidRow, onProgress }) {
  const { encoding, format } = await inspectFile(filePath);
  const counts = { savedCount: 0, skippedCount: 0, invalidCount: 0 };
  const source = createReadStream(filePath);

  function reportInvalidRow(lineNumber, error) {
    counts.invalidCount += 1;
    onInvalidRow(lineNumber, error.message);
  }

  /** The parser drops a record for which this returns null. */
  function parseRecord(cells, { lines }) {
    try {
      const row = format.parseRow(cells);
      if (row === null) counts.skippedCount += 1;
      return row;
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      reportInvalidRow(lines, error);
      return null;
    }
  }

  async function saveBatch(rows) {
    await db.write(() => rows.forEach((row) => format.saveRow(db, row)));
    counts.savedCount += rows.length;
    onProgress?.({ bytesRead: source.bytesRead, savedCount: counts.savedCount });
  }

  async function saveRows(rows) {
    const batch = [];
    for await (const row of rows) {
      batch.push(row);
      if (batch.length === BATCH_ROW_COUNT) await saveBatch(batch.splice(0));
    }
    await saveBatch(batch);
  }

  const parser = parse({
    ...format.parserOptions,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    skip_records_with_empty_values: true,
    skip_records_with_error: true,
    on_skip: (error) => reportInvalidRow(error.lines, error),
    on_record: parseRecord,
  });
  await pipeline(source, iconv.decodeStream(encoding), parser, saveRows);
  return counts;
}

/** Loads the bundled provinces and districts into a database that has no places yet. */
export async function ensureDistricts(db) {
  if (hasPlaces(db)) return;
  await importPlaceFile(db, DISTRICTS_FILE, {
    onInvalidRow(lineNumber, reason) {
      throw new Error(`${DISTRICTS_FILE}:${lineNumber}: ${reason}`);
    },
  });
}
