import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { ResponseError } from '../../dev/apiClient.js';
import { postText } from '../support/messenger.js';
import { sendCheck } from '../support/scenario.js';
import {
  assertDatabaseIntact,
  createStaffedDeployment,
  selectValues,
} from '../support/staffedDeployment.js';

const KILL_COUNT = Number(process.env.KILL_COUNT ?? 3);
const WORKER_COUNT = 12;
const MAX_KILL_DELAY_MS = 500;
const WRITE_KINDS = ['in', 'message', 'out'];

/** Sends numbered writes in order. Like the app, it repeats a write that got no response. */
class RetryingClient {
  acknowledgedCount = 0;

  constructor(store, worker) {
    this.store = store;
    this.worker = worker;
  }

  async sendNextWrite() {
    const id = `${this.acknowledgedCount}_${this.worker.id}`;
    const kind = WRITE_KINDS[this.acknowledgedCount % WRITE_KINDS.length];
    if (kind === 'message') await postText(this.worker, this.store.id, 'I am here', id);
    else await sendCheck(this, kind, { id, unscheduled: true });
    this.acknowledgedCount += 1;
  }

  async sendUntilDisconnected() {
    try {
      while (true) await this.sendNextWrite();
    } catch (error) {
      if (error instanceof ResponseError) throw error;
    }
  }
}

function listStoredWriteNumbers(deployment, { worker }) {
  return selectValues(
    deployment,
    `SELECT CAST(id AS INTEGER) AS number FROM checks WHERE workerId = :id
     UNION ALL SELECT CAST(id AS INTEGER) FROM messages WHERE senderId = :id
     ORDER BY number`,
    { id: worker.id },
  );
}

/** The write that was in flight at the kill may or may not be stored. */
function assertAcknowledgedWritesStoredOnce(deployment, client) {
  const { acknowledgedCount } = client;
  assert.deepEqual(
    listStoredWriteNumbers(deployment, client).filter((number) => number !== acknowledgedCount),
    Array.from({ length: acknowledgedCount }, (_, number) => number),
  );
}

/** Every check-in here opens a record, and every check-out closes one. */
function assertNoPartialWrite(deployment) {
  const selectCounts = (sqlList) => sqlList.flatMap((sql) => selectValues(deployment, sql));
  assert.deepEqual(
    selectCounts([
      'SELECT count(checkIn) FROM attendance',
      'SELECT count(checkOut) FROM attendance',
      'SELECT sum(lastSequence) FROM channels',
    ]),
    selectCounts([
      "SELECT count(*) FROM checks WHERE kind = 'in'",
      "SELECT count(*) FROM checks WHERE kind = 'out'",
      'SELECT count(*) FROM messages',
    ]),
  );
}

async function killDuringWrites(server, clients) {
  const killServer = () => server.stop('SIGKILL');
  await Promise.all(clients.map((client) => client.sendNextWrite()));
  await Promise.all([
    ...clients.map((client) => client.sendUntilDisconnected()),
    sleep(Math.random() * MAX_KILL_DELAY_MS).then(killServer),
  ]);
}

test(`every acknowledged check and message is stored once after ${KILL_COUNT} SIGKILLs`, async (t) => {
  const deployment = await createStaffedDeployment(t, { workerCount: WORKER_COUNT });
  const clients = deployment.workers.map((worker) => new RetryingClient(deployment.store, worker));
  let server = await deployment.startServer();

  for (let killIndex = 0; killIndex < KILL_COUNT; killIndex += 1) {
    await killDuringWrites(server, clients);
    server = await deployment.startServer();
    assertDatabaseIntact(deployment);
    assertNoPartialWrite(deployment);
    clients.forEach((client) => assertAcknowledgedWritesStoredOnce(deployment, client));
  }

  const writeCount = clients.reduce((sum, client) => sum + client.acknowledgedCount, 0);
  t.diagnostic(`${writeCount} acknowledged writes`);
});
