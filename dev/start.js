import { existsSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { scheduleJobs } from '@dangbeon/server/jobs/scheduleJobs.js';
import cors from 'cors';
import express from 'express';
import getPort from 'get-port';
import { createDemoDatabase } from './demo/index.js';
import { DATA_DIRECTORY } from './server/dataDirectory.js';
import { createDevRouter } from './server/devRouter.js';
import { startLocalServer } from './server/localServer.js';
import { spawnMetro, waitForWebBundle } from './server/metro.js';

const DATABASE_PATH = path.join(DATA_DIRECTORY, 'dangbeon.sqlite');
const PHOTO_DIRECTORY = path.join(DATA_DIRECTORY, 'photos');

/** The demo database is renamed into place, so an interrupted start leaves no partial data. */
async function createDataDirectory({ isEmpty }) {
  await rm(DATA_DIRECTORY, { recursive: true, force: true });
  await mkdir(PHOTO_DIRECTORY, { recursive: true });
  if (isEmpty) return;
  console.log('Creating demo data…');
  const temporaryPath = `${DATABASE_PATH}.partial`;
  await createDemoDatabase(temporaryPath, Date.now());
  await rename(temporaryPath, DATABASE_PATH);
}

const { values: options } = parseArgs({ options: { empty: { type: 'boolean' } } });
const apiPort = await getPort({ port: 4000 });
const webPort = await getPort({ port: 8081 });
const webUrl = `http://localhost:${webPort}`;

const metro = spawnMetro({ port: webPort, serverUrl: `http://localhost:${apiPort}` });
metro.on('exit', (exitCode) => process.exit(exitCode ?? 0));
process.on('exit', () => metro.kill());
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(0));

if (!existsSync(DATABASE_PATH)) await createDataDirectory({ isEmpty: options.empty });

const server = await startLocalServer({
  databasePath: DATABASE_PATH,
  clock: { now: Date.now },
  port: apiPort,
  settings: { publicUrl: webUrl, photoDirectory: PHOTO_DIRECTORY },
  wrapApp: (app, context) =>
    express()
      .use(cors({ origin: webUrl, maxAge: 600, exposedHeaders: ['Content-Disposition'] }))
      .use('/dev', createDevRouter(context))
      .use(app),
});
await scheduleJobs(server.context);

await waitForWebBundle(webUrl);
console.log(`\nOpen ${webUrl}`);
