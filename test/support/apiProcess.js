/**
 * Runs the in-memory API as a forked child process, for Jest, which cannot load the server's ES
 * modules. It answers each IPC message with a new workplace, and exits when the parent disconnects.
 */
import { startMemoryApi } from '../../dev/memoryApi.js';
import { createWorkplace, MONDAY_MORNING } from './scenario.js';

const api = await startMemoryApi({ now: MONDAY_MORNING });

process.on('message', async () => {
  const { owner, store, worker } = await createWorkplace(api, { worker: { pushToken: null } });
  process.send({ serverUrl: api.url, now: api.clock.now(), owner, store, worker });
});
process.once('disconnect', api.close);
