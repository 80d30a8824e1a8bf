import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runJobs } from '@dangbeon/server/jobs/runJobs.js';
import { startLocalServer } from './server/localServer.js';

/**
 * Starts the real server on an empty in-memory database, with a clock that moves only when set.
 * Options other than those listed override the server's settings, such as `rateLimits`.
 * @param {object} [options]
 * @param {string | number} [options.now] The initial instant.
 * @param {string} [options.databasePath] A file to use instead of memory.
 * @param {Function} [options.wrapApp] See `startLocalServer`.
 */
export async function startMemoryApi({
  now = Date.now(),
  databasePath = ':memory:',
  wrapApp,
  ...settings
} = {}) {
  let currentInstant = new Date(now).getTime();
  const photoDirectory = await mkdtemp(path.join(tmpdir(), 'dangbeon-photos-'));

  const clock = {
    now: () => currentInstant,
    /** Moves the clock and runs the jobs that became due. */
    async set(instant) {
      currentInstant = new Date(instant).getTime();
      await runJobs(server.context);
    },
  };
  const server = await startLocalServer({
    databasePath,
    clock,
    wrapApp,
    settings: { photoDirectory, ...settings },
  });

  async function close() {
    await server.close();
    await rm(photoDirectory, { recursive: true });
  }

  return { ...server, clock, close };
}
