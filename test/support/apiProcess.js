/**
 * Runs the in-memory API as a forked child process, for Jest, which cannot load the server's ES
 * modules. Each IPC message names a fixture to create. It exits when the parent disconnects.
 */
import { startMemoryApi } from '../../dev/memoryApi.js';
import { createRouteFixture } from './routes/fixture.js';
import { createWorkplace, MONDAY_MORNING } from './scenario.js';

const api = await startMemoryApi({ now: MONDAY_MORNING });

const FIXTURE_BUILDERS = {
  workplace: () => createWorkplace(api, { worker: { pushToken: null } }),
  populatedStore: () => createRouteFixture(api),
};

process.on('message', async (fixtureName) => {
  const { owner, store, worker, ids } = await FIXTURE_BUILDERS[fixtureName]();
  process.send({ serverUrl: api.url, now: api.clock.now(), owner, store, worker, ids });
});
process.once('disconnect', api.close);
