import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { test } from 'node:test';
import { checkInput } from '@dangbeon/rules/inputs/attendance.js';
import { submitCheck } from '@dangbeon/server/domains/attendance/checks.js';
import sharp from 'sharp';
import { listRecords, setTime, startScheduledWorkplace } from '../support/attendance.js';
import { listTexts, postPhoto, postText } from '../support/messenger.js';
import { addColleague, addPublishedShift, GPS_PROOF, sendCheck } from '../support/scenario.js';
import { openSocket } from '../support/socket.js';
import { assertDatabaseIntact, createStaffedDeployment } from '../support/staffedDeployment.js';

const MAX_FILE_BYTES = 512 * 1024;
const MAX_MESSAGE_COUNT = 50;
const STORAGE_FAILURE = { status: 503, code: 'common.storageFailed' };
const MAIL_FAILURE = { status: 503, code: 'auth.mailFailed' };
const CLOSE_ABNORMAL = 1006;

test('a check-in that fails halfway leaves nothing, and the others of its commit stay', async (t) => {
  const first = await startScheduledWorkplace(t, []);
  const workplaces = [first, await addColleague(first), await addColleague(first)];
  for (const workplace of workplaces) await addPublishedShift(workplace);
  await setTime(first, '09:00');
  const { context } = first.api;
  // The row in `checks` is the last that a check-in writes.
  await context.db.write(() =>
    context.db.run(
      `CREATE TRIGGER failCheck BEFORE INSERT ON checks
       WHEN NEW.workerId = '${workplaces[1].worker.id}'
       BEGIN SELECT RAISE(ABORT, 'Injected failure'); END`,
    ),
  );

  // Writes that are queued in one tick share a commit, which HTTP requests cannot guarantee.
  const input = { id: randomUUID(), storeId: first.store.id, kind: 'in', proof: GPS_PROOF };
  const results = await Promise.allSettled(
    workplaces.map(({ worker }) => submitCheck(context, worker, checkInput.parse(input))),
  );

  assert.deepEqual(
    results.map((result) => result.reason?.message),
    [undefined, 'Injected failure', undefined],
  );
  assert.deepEqual(
    (await listRecords(first)).map((record) => record.workerId),
    [first.worker.id, workplaces[2].worker.id],
  );
});

/** Returns the texts that were acknowledged, and the `error` of the first that was not. */
async function postUntilRefused(worker, channelId) {
  const texts = [];
  try {
    while (texts.length < MAX_MESSAGE_COUNT) {
      texts.push((await postText(worker, channelId, `Message ${texts.length}`)).text);
    }
  } catch (error) {
    return { texts, error };
  }
  return assert.fail(`All ${MAX_MESSAGE_COUNT} messages were acknowledged`);
}

test('with a full disk', async (t) => {
  const deployment = await createStaffedDeployment(t);
  const { store } = deployment;
  const [worker] = deployment.workers;
  const server = await deployment.startServer({ maxFileBytes: MAX_FILE_BYTES });
  const check = { id: randomUUID(), unscheduled: true };

  await t.test('a photo that does not fit is refused', async () => {
    const noise = { type: 'gaussian', mean: 128, sigma: 100 };
    const image = sharp({ create: { width: 1200, height: 1200, channels: 3, noise } });
    const { error } = await postPhoto(worker, store.id, { image });
    assert.equal(error?.code, STORAGE_FAILURE.code);
  });

  const { texts, error } = await postUntilRefused(worker, store.id);

  await t.test('a message is refused with the reason', () => {
    assert.deepEqual({ status: error.status, code: error.code }, STORAGE_FAILURE);
  });

  await t.test('a check-in is refused with a status that makes the phone queue it', async () => {
    await assert.rejects(sendCheck({ store, worker }, 'in', check), STORAGE_FAILURE);
    assert.deepEqual((await worker.get('/me/duty')).records, []);
  });

  await t.test('reads give exactly what was acknowledged', async () => {
    assert.notEqual(texts.length, 0);
    assert.deepEqual(await listTexts(worker, store.id), texts);
  });

  await server.stop();
  await deployment.startServer();

  await t.test('a restart with free space finds exactly what was acknowledged', async () => {
    assertDatabaseIntact(deployment);
    assert.deepEqual(await listTexts(worker, store.id), texts);
  });

  await t.test('the refused check-in succeeds once there is space', async () => {
    assert.equal((await sendCheck({ store, worker }, 'in', check)).state, 'working');
  });
});

test('with a dead SMTP server', async (t) => {
  const smtp = { onConnect: (session, callback) => callback(new Error('Service unavailable')) };
  const { store, workers, anonymous, startServer } = await createStaffedDeployment(t, { smtp });
  await startServer();

  await t.test('asking for a sign-in code fails with the reason', async () => {
    await assert.rejects(anonymous.post('/auth/codes', { email: 'a@example.com' }), MAIL_FAILURE);
  });

  await t.test('staff who are signed in can still check in', async () => {
    const record = await sendCheck({ store, worker: workers[0] }, 'in', { unscheduled: true });
    assert.equal(record.state, 'working');
  });
});

test('a socket that stops reading is dropped, and the user’s other socket stays', async (t) => {
  const { api, owner } = await startScheduledWorkplace(t, []);
  const [stalled, reading] = [await openSocket(api, owner), await openSocket(api, owner)];
  stalled.socket.pause();

  // 32 MB in all, which is more than the kernel buffers for one connection.
  const eventCount = 500;
  const data = { text: 'x'.repeat(64 * 1024) };
  for (let index = 0; index < eventCount; index += 1) {
    api.context.live.sendEvent([owner.id], 'message.new', data);
    await reading.waitForFrame('message.new');
  }

  stalled.socket.resume();
  const [closeCode] = await once(stalled.socket, 'close', { signal: AbortSignal.timeout(10_000) });
  assert.equal(closeCode, CLOSE_ABNORMAL);
});
