import { constants, existsSync } from 'node:fs';
import { cp, mkdir, readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { DAY_MS } from '@dangbeon/rules/time.js';
import Sqlite from 'better-sqlite3';
import { getDataPaths } from './config.js';
import { CommandError } from './runCommand.js';

const RETENTION_MS = 30 * DAY_MS;
const BACKUP_NAME_PATTERN = /^\d{8}T\d{6}\.\d{3}Z/;
const ALL_PAGES = 0x7fffffff;
const DATABASE_FILE_SUFFIXES = ['', '-wal', '-shm'];

/** Names sort by age, such as `20270308T190000.000Z`. */
function formatBackupName(instant) {
  return new Date(instant).toISOString().replace(/[-:]/g, '');
}

async function copyLiveDatabase(sourcePath, targetPath) {
  const connection = new Sqlite(sourcePath, { fileMustExist: true });
  try {
    // One step reads one snapshot. Smaller steps would start over whenever the server writes.
    await connection.backup(targetPath, { progress: () => ALL_PAGES });
  } finally {
    connection.close();
  }
}

async function copyIfPresent(sourcePath, targetPath) {
  try {
    await cp(sourcePath, targetPath, { recursive: true, mode: constants.COPYFILE_FICLONE });
  } catch (error) {
    if (error.code !== 'ENOENT') throw error;
  }
}

/** Copies entry by entry, because the server can delete a photo meanwhile. */
async function copyPhotos(sourceDirectory, targetDirectory) {
  await mkdir(targetDirectory, { recursive: true });
  const names = existsSync(sourceDirectory) ? await readdir(sourceDirectory) : [];
  for (const name of names) {
    await copyIfPresent(path.join(sourceDirectory, name), path.join(targetDirectory, name));
  }
}

function assertDatabaseExists(databasePath) {
  if (!existsSync(databasePath)) throw new CommandError(`No database at ${databasePath}`);
}

function assertDatabaseIntact(databasePath) {
  assertDatabaseExists(databasePath);
  const connection = new Sqlite(databasePath);
  let result;
  try {
    result = connection.pragma('integrity_check', { simple: true });
  } catch (error) {
    result = error.message;
  } finally {
    connection.close();
  }
  if (result !== 'ok') throw new CommandError(`${databasePath} is corrupt: ${result}`);
}

/** In WAL mode every open connection holds a shared lock, which blocks an exclusive one. */
function isDatabaseInUse(databasePath) {
  const connection = new Sqlite(databasePath, { timeout: 0 });
  try {
    connection.exec('PRAGMA locking_mode = EXCLUSIVE; BEGIN EXCLUSIVE; ROLLBACK');
    return false;
  } catch (error) {
    // Any other code means a damaged file, which is a reason to restore.
    return error.code === 'SQLITE_BUSY';
  } finally {
    connection.close();
  }
}

/** Copies the files of a database that no process has open, and its photos. */
async function copyDataFiles(source, target) {
  await copyPhotos(source.photoDirectory, target.photoDirectory);
  for (const suffix of DATABASE_FILE_SUFFIXES) {
    await copyIfPresent(source.databasePath + suffix, target.databasePath + suffix);
  }
}

async function removeDataFiles({ databasePath, photoDirectory }) {
  await rm(photoDirectory, { recursive: true, force: true });
  for (const suffix of DATABASE_FILE_SUFFIXES) await rm(databasePath + suffix, { force: true });
}

/** Copies the database and photos of a running or stopped server. Returns the backup's directory. */
export async function createBackup({ databasePath, photoDirectory, backupDirectory }, now) {
  assertDatabaseExists(databasePath);
  const outputDirectory = path.join(backupDirectory, formatBackupName(now));
  const partialDirectory = `${outputDirectory}.partial`;
  const partial = getDataPaths(partialDirectory);
  await mkdir(partialDirectory, { recursive: true });
  try {
    await copyLiveDatabase(databasePath, partial.databasePath);
    await copyPhotos(photoDirectory, partial.photoDirectory);
    assertDatabaseIntact(partial.databasePath);
    await rename(partialDirectory, outputDirectory);
  } finally {
    await rm(partialDirectory, { recursive: true, force: true });
  }
  return outputDirectory;
}

/** Deletes backups older than `RETENTION_MS`, and nothing else. Returns their names. */
export async function deleteExpiredBackups({ backupDirectory }, now) {
  const oldestKeptName = formatBackupName(now - RETENTION_MS);
  const expiredNames = (await readdir(backupDirectory)).filter(
    (name) => BACKUP_NAME_PATTERN.test(name) && name < oldestKeptName,
  );
  for (const name of expiredNames) await rm(path.join(backupDirectory, name), { recursive: true });
  return expiredNames;
}

/**
 * Replaces the stopped server's data with the backup in `sourceDirectory`.
 * @returns {Promise<string | null>} The backup that now holds the replaced data, if there was any.
 */
export async function restoreBackup(storage, sourceDirectory, now) {
  const source = getDataPaths(sourceDirectory);
  if (source.databasePath === storage.databasePath) {
    throw new CommandError(`${sourceDirectory} is DATA_DIRECTORY, not a backup`);
  }
  assertDatabaseIntact(source.databasePath);

  let replacedDirectory = null;
  if (existsSync(storage.databasePath)) {
    if (isDatabaseInUse(storage.databasePath)) {
      throw new CommandError(`${storage.databasePath} is in use; stop the server first`);
    }
    replacedDirectory = path.join(storage.backupDirectory, `${formatBackupName(now)}.replaced`);
    await copyDataFiles(storage, getDataPaths(replacedDirectory));
  }
  await removeDataFiles(storage);
  await copyDataFiles(source, storage);
  return replacedDirectory;
}
