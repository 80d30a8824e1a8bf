import { readdirSync, readFileSync } from 'node:fs';
import Sqlite from 'better-sqlite3';

const MIGRATION_DIRECTORY = new URL('./migrations/', import.meta.url);

/** Under concurrent load, writes wait this long so that they share one fsync. */
const GROUP_COMMIT_DELAY_MS = 5;

/** Applies each `NNN_name.sql` file numbered above `user_version`, one transaction per file. */
function applyMigrations(connection) {
  const migrations = readdirSync(MIGRATION_DIRECTORY)
    .sort()
    .map((fileName) => ({ fileName, version: Number.parseInt(fileName, 10) }));
  const storedVersion = connection.pragma('user_version', { simple: true });
  const latestVersion = migrations.at(-1).version;
  if (storedVersion > latestVersion) {
    throw new Error(
      `Database schema version ${storedVersion} is newer than the supported version ${latestVersion}`,
    );
  }
  for (const { fileName, version } of migrations.filter((entry) => entry.version > storedVersion)) {
    connection.transaction(() => {
      connection.exec(readFileSync(new URL(fileName, MIGRATION_DIRECTORY), 'utf8'));
      connection.pragma(`user_version = ${version}`);
    })();
  }
}

/** A migrated SQLite database with cached prepared statements and a single write path. */
export class Database {
  #connection;
  #runInTransaction;
  #statements = new Map();
  #queuedWrites = [];
  #activeWrite = null;
  #lastBatchSize = 0;
  #logger;

  /** @param {string} filePath A file path, or `:memory:`. */
  constructor(filePath, logger) {
    this.#logger = logger;
    this.#connection = new Sqlite(filePath);
    this.#connection.pragma('journal_mode = WAL');
    // better-sqlite3 defaults to NORMAL in WAL mode, which can lose a commit on power failure.
    this.#connection.pragma('synchronous = FULL');
    this.#connection.pragma('foreign_keys = ON');
    // Erased personal data must not survive in free pages.
    this.#connection.pragma('secure_delete = ON');
    // Each write's savepoint copies the pages that it changes, by default to a temporary file.
    this.#connection.pragma('temp_store = MEMORY');
    applyMigrations(this.#connection);
    this.#runInTransaction = this.#connection.transaction((callback) => callback());
  }

  /** Returns the first row, or undefined. */
  get(sql, ...params) {
    return this.#prepare(sql).get(...params);
  }

  all(sql, ...params) {
    return this.#prepare(sql).all(...params);
  }

  run(sql, ...params) {
    return this.#prepare(sql).run(...params);
  }

  /**
   * Runs a synchronous callback atomically and resolves with its result once that is durable.
   * Concurrent writes share a commit, each in its own savepoint, so one that throws fails alone.
   * @template Result
   * @param {() => Result} callback
   * @returns {Promise<Result>}
   */
  write(callback) {
    return new Promise((resolve, reject) => {
      this.#queuedWrites.push({ callback, resolve, reject, effects: [] });
      if (this.#queuedWrites.length === 1) this.#scheduleCommit();
    });
  }

  /** Defers a side effect of the current write until it commits. A rollback discards it. */
  afterCommit(effect) {
    if (!this.#activeWrite) throw new Error('afterCommit() was called outside write()');
    this.#activeWrite.effects.push(effect);
  }

  /** Rebuilds the file from its live rows. Blocks for a time proportional to its size. */
  vacuum() {
    // The rebuild makes a temporary copy of the whole database, which need not fit in memory.
    this.#connection.pragma('temp_store = FILE');
    try {
      this.#connection.exec('VACUUM');
    } finally {
      this.#connection.pragma('temp_store = MEMORY');
    }
  }

  /** Moves the WAL's pages into the database file and truncates the WAL. */
  checkpoint() {
    return this.#connection.pragma('wal_checkpoint(TRUNCATE)')[0];
  }

  close() {
    this.#commitQueuedWrites();
    this.#connection.close();
  }

  #prepare(sql) {
    let statement = this.#statements.get(sql);
    if (!statement) {
      statement = this.#connection.prepare(sql);
      this.#statements.set(sql, statement);
    }
    if (!statement.readonly && !this.#activeWrite) {
      throw new Error(`Statement modifies the database outside write(): ${sql}`);
    }
    return statement;
  }

  #scheduleCommit() {
    const commit = () => this.#commitQueuedWrites();
    if (this.#lastBatchSize > 1) setTimeout(commit, GROUP_COMMIT_DELAY_MS);
    else setImmediate(commit);
  }

  #commitQueuedWrites() {
    const batch = this.#queuedWrites.splice(0);
    if (batch.length === 0) return;
    this.#lastBatchSize = batch.length;
    try {
      this.#runInTransaction.immediate(() => batch.forEach((write) => this.#executeWrite(write)));
    } catch (error) {
      batch.forEach((write) => write.reject(error));
      return;
    }
    batch.forEach((write) => this.#settleWrite(write));
  }

  #executeWrite(write) {
    this.#activeWrite = write;
    try {
      write.result = this.#runInTransaction(write.callback);
    } catch (error) {
      // SQLITE_FULL and I/O errors can roll back the outer transaction, which fails the whole batch.
      if (!this.#connection.inTransaction) throw error;
      write.error = error;
    } finally {
      this.#activeWrite = null;
    }
  }

  #settleWrite(write) {
    if (write.error) {
      write.reject(write.error);
      return;
    }
    write.effects.forEach((effect) => this.#runEffect(effect));
    write.resolve(write.result);
  }

  /** The write is already durable, so a failed effect is logged and does not fail it. */
  async #runEffect(effect) {
    try {
      await effect();
    } catch (error) {
      this.#logger.error({ err: error }, 'afterCommit effect failed');
    }
  }
}
