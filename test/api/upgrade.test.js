/** Opens the database of each earlier release, which `test/dumps/createDump.js` filled. */
import assert from 'node:assert/strict';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import Sqlite from 'better-sqlite3';
import { signIn } from '../../dev/apiClient.js';
import { assertFields } from '../support/attendance.js';
import { listTexts } from '../support/messenger.js';
import { getStorePay } from '../support/pay.js';
import { getLatestPayslip } from '../support/payroll.js';
import { sendCheck, startTestApi } from '../support/scenario.js';

const DUMP_DIRECTORY = new URL('../dumps/', import.meta.url);
const dumpFileNames = (await readdir(DUMP_DIRECTORY)).filter((name) => name.endsWith('.sql'));

async function startApiOnDump(t, fileName) {
  const directory = await mkdtemp(path.join(tmpdir(), 'dangbeon-upgrade-'));
  const databasePath = path.join(directory, 'dangbeon.sqlite');
  const sql = await readFile(new URL(fileName, DUMP_DIRECTORY), 'utf8');
  // A dump restores virtual tables by writing to `sqlite_schema`, which needs the unsafe mode.
  new Sqlite(databasePath).unsafeMode().exec(sql).close();
  const api = await startTestApi(t, { now: '2027-04-05T09:00:00+09:00', databasePath });
  t.after(() => rm(directory, { recursive: true }));
  return api;
}

function listSchemaObjects(api) {
  return api.context.db.all('SELECT name, sql FROM sqlite_schema ORDER BY name');
}

for (const fileName of dumpFileNames) {
  test(`the database in ${fileName}`, async (t) => {
    const api = await startApiOnDump(t, fileName);

    await t.test('gets the schema of a new one, so no released migration was edited', async () => {
      assert.deepEqual(listSchemaObjects(api), listSchemaObjects(await startTestApi(t)));
    });

    const worker = await signIn(api, 'minsu@example.com');
    const [store] = (await worker.get('/stores')).items;

    await t.test('gives the same pay for a closed period', async () => {
      const { earned } = await getStorePay({ worker, store }, '2027-03-08');
      assertFields(earned, { base: 230_000, night: 20_000, weeklyAllowance: 46_000, net: 286_240 });
    });

    await t.test('gives the same pay for an open period with a raise and an edit', async () => {
      const { earned } = await getStorePay({ worker, store }, '2027-04-02');
      assertFields(earned, { minutes: 210, base: 42_000, net: 40_620 });
    });

    await t.test('keeps the payslip', async () => {
      const { statement } = await getLatestPayslip({ worker });
      assertFields(statement, { gross: 356_000, deductions: 11_740, net: 344_260 });
    });

    await t.test('keeps the messages', async () => {
      assert.deepEqual(await listTexts(worker, store.id), ['Payslips are out', '감사합니다']);
    });

    await t.test('takes a check-in for a stored shift', async () => {
      assert.equal((await sendCheck({ worker, store }, 'in')).state, 'working');
    });
  });
}
