import { mkdirSync, statSync } from 'node:fs';
import { SECOND_MS } from '@dangbeon/rules/time.js';
import { pino } from 'pino';
import { loadStorageConfig } from '../config.js';
import { Database } from '../database.js';
import { ensureDistricts, importPlaceFile } from '../domains/places/placeImport.js';
import { CommandError, runCommand } from '../runCommand.js';

const PROGRESS_INTERVAL_MS = 2 * SECOND_MS;
const MAX_PRINTED_ROW_COUNT = 50;

/** Returns the number of invalid rows. */
async function importFile(db, filePath) {
  const { size } = statSync(filePath);
  let lastProgressAt = Date.now();
  let printedRowCount = 0;

  function printProgress({ bytesRead, savedCount }) {
    if (Date.now() - lastProgressAt < PROGRESS_INTERVAL_MS) return;
    lastProgressAt = Date.now();
    console.log(`${filePath}: ${Math.floor((bytesRead / size) * 100)}%, ${savedCount} rows`);
  }

  function printInvalidRow(lineNumber, reason) {
    if (printedRowCount === MAX_PRINTED_ROW_COUNT) return;
    printedRowCount += 1;
    console.error(`${filePath}: line ${lineNumber}: ${reason}`);
  }

  const { savedCount, skippedCount, invalidCount } = await importPlaceFile(db, filePath, {
    onProgress: printProgress,
    onInvalidRow: printInvalidRow,
  });
  console.log(
    `${filePath}: ${savedCount} rows imported, ${skippedCount} without coordinates, ${invalidCount} invalid`,
  );
  return invalidCount;
}

await runCommand(async () => {
  const filePaths = process.argv.slice(2);
  if (filePaths.length === 0) throw new CommandError('Usage: npm run places:import -- <file>...');
  const missingPath = filePaths.find(
    (path) => !statSync(path, { throwIfNoEntry: false })?.isFile(),
  );
  if (missingPath) throw new CommandError(`${missingPath} is not a file`);

  const { dataDirectory, databasePath } = loadStorageConfig();
  mkdirSync(dataDirectory, { recursive: true, mode: 0o700 });
  const db = new Database(databasePath, pino());
  let invalidCount = 0;
  try {
    await ensureDistricts(db);
    for (const filePath of filePaths) invalidCount += await importFile(db, filePath);
  } finally {
    db.close();
  }
  if (invalidCount > 0) {
    throw new CommandError(
      `${invalidCount} invalid row(s) were not imported. Fix them and import the file again.`,
    );
  }
});
