import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMonths, DAY_MS, HOUR_MS } from '@dangbeon/rules/time.js';
import {
  addAdjustment,
  closePayroll,
  getLatestPayslip,
  getPayroll,
  reopenPayroll,
  startPayday,
} from '../support/payroll.js';
import { addColleague, listPushes, MONDAY } from '../support/scenario.js';

async function startWithPayslip(t, options) {
  const workplace = await startPayday(t, options);
  await closePayroll(workplace);
  return { ...workplace, payslip: await getLatestPayslip(workplace) };
}

function listPayslipMail(api) {
  return api.mail.sent.filter((mail) => mail.subject.startsWith('Your payslip'));
}

test('closing notifies the worker with a link to the payslip', async (t) => {
  const { api, worker, payslip } = await startWithPayslip(t);
  const { body, link } = listPushes(api, worker).at(-1);
  assert.equal(body, 'Cafe Moa, Mar 1 – Mar 31: ₩40,000, payday Apr 1.');
  assert.equal(link, `/payslips/${payslip.id}`);
});

test('closing mails the itemised payslip', async (t) => {
  const { api, worker } = await startWithPayslip(t);
  const [mail] = listPayslipMail(api);
  assert.equal(mail.to, worker.email);
  assert.match(mail.text, /Base pay: ₩40,000\n {2}4 h × ₩10,000/);
});

test('a refused mail does not stop the next one', async (t) => {
  const workplace = await startPayday(t);
  const { api } = workplace;
  await addAdjustment(await addColleague(workplace));
  t.mock.method(api.context.logger, 'error', () => {});
  t.mock.method(api.mail, 'send', () => Promise.reject(new Error('Refused')), { times: 1 });
  await closePayroll(workplace);
  assert.equal(listPayslipMail(api).length, 1);
});

/** Closes the period while every mail fails, until `sendMock` is restored. */
async function closeDuringMailOutage(t) {
  const workplace = await startPayday(t);
  const { api } = workplace;
  api.context.logger.level = 'silent';
  const { mock } = t.mock.method(api.mail, 'send', () => Promise.reject(new Error('ECONNREFUSED')));
  await closePayroll(workplace);
  return { ...workplace, sendMock: mock };
}

test('a payslip whose mail failed is mailed once after the outage', async (t) => {
  const { api, sendMock } = await closeDuringMailOutage(t);
  sendMock.restore();
  await api.clock.set(api.clock.now() + HOUR_MS);
  await api.clock.set(api.clock.now() + HOUR_MS);
  assert.equal(listPayslipMail(api).length, 1);
});

test('a payslip that was withdrawn during a mail outage is not mailed', async (t) => {
  const workplace = await closeDuringMailOutage(t);
  const { api, sendMock } = workplace;
  await reopenPayroll(workplace);
  sendMock.restore();
  await api.clock.set(api.clock.now() + HOUR_MS);
  assert.deepEqual(listPayslipMail(api), []);
});

test('the attempts to mail a payslip end after 7 days', async (t) => {
  const { api, sendMock } = await closeDuringMailOutage(t);
  await api.clock.set(api.clock.now() + 7 * DAY_MS);
  sendMock.resetCalls();
  await api.clock.set(api.clock.now() + DAY_MS);
  assert.equal(sendMock.callCount(), 0);
});

test('a worker without pay gets no payslip', async (t) => {
  const workplace = await startPayday(t);
  const { worker } = await addColleague(workplace);
  await closePayroll(workplace);
  assert.deepEqual(await worker.get('/payslips'), { items: [] });
});

test('a later wage or insurance type changes no closed payslip', async (t) => {
  const workplace = await startWithPayslip(t);
  const { owner, membership, payslip } = workplace;
  const terms = { hourlyWage: 15_000, insurance: 'fourInsurances' };
  await owner.patch(`/memberships/${membership.id}`, terms);
  assert.deepEqual(await getLatestPayslip(workplace), payslip);
});

test('replaced rates change no closed payslip', async (t) => {
  const workplace = await startWithPayslip(t, { terms: { insurance: 'fourInsurances' } });
  const { api, payslip } = workplace;
  for (const row of api.context.settings.rates.rows) row.pensionPercent = 9;
  assert.deepEqual(await getLatestPayslip(workplace), payslip);
  assert.equal((await getPayroll(workplace)).total.net, payslip.statement.net);
});

test('a colleague cannot read a payslip or its PDF', async (t) => {
  const workplace = await startWithPayslip(t);
  const { worker } = await addColleague(workplace);
  await assert.rejects(worker.get(`/payslips/${workplace.payslip.id}`), { status: 403 });
  await assert.rejects(worker.get(`/payslips/${workplace.payslip.id}/pdf`), { status: 403 });
});

test('a worker keeps a payslip after leaving', async (t) => {
  const workplace = await startWithPayslip(t);
  await workplace.owner.post(`/memberships/${workplace.membership.id}/end`);
  assert.deepEqual(await getLatestPayslip(workplace), workplace.payslip);
});

test('a corrected payslip is listed above the withdrawn one', async (t) => {
  const workplace = await startWithPayslip(t);
  await reopenPayroll(workplace);
  await addAdjustment(workplace, { amount: 5000 });
  await closePayroll(workplace);
  const { items } = await workplace.worker.get('/payslips');
  assert.deepEqual(
    items.map(({ net, withdrawnAt }) => ({ net, isWithdrawn: withdrawnAt !== null })),
    [
      { net: 45_000, isWithdrawn: false },
      { net: 40_000, isWithdrawn: true },
    ],
  );
});

test('closing again without a change reinstates the payslip', async (t) => {
  const workplace = await startPayday(t);
  await addAdjustment(workplace, { name: 'Opening week' });
  await closePayroll(workplace);
  const expected = await workplace.worker.get('/payslips');
  await reopenPayroll(workplace);
  await closePayroll(workplace);
  assert.deepEqual(await workplace.worker.get('/payslips'), expected);
});

test('the second page of payslips continues the first', async (t) => {
  const workplace = await startPayday(t, { terms: { startDate: '2020-01-01' } });
  for (let monthCount = 0; monthCount < 51; monthCount += 1) {
    const date = addMonths(MONDAY, -monthCount);
    await addAdjustment(workplace, { date });
    await closePayroll(workplace, { date });
  }
  const { next } = await workplace.worker.get('/payslips');
  const { items } = await workplace.worker.get('/payslips', { cursor: next });
  assert.deepEqual(
    items.map((payslip) => payslip.from),
    ['2023-01-01'],
  );
});

test('an unknown cursor is refused', async (t) => {
  const { worker } = await startPayday(t);
  await assert.rejects(worker.get('/payslips', { cursor: 'unknown' }), { status: 422 });
});

test('erasure removes personal data from payroll and keeps the amounts', async (t) => {
  const workplace = await startPayday(t, { worker: { birthDate: '2004-05-17' } });
  const { api, owner, worker } = workplace;
  await addAdjustment(workplace, { name: 'Birthday gift for Minsu' });
  await closePayroll(workplace);
  await reopenPayroll(workplace, { reason: 'Minsu asked' });
  await closePayroll(workplace);
  await worker.post('/me/deletion');
  await api.clock.set('2027-05-02T10:00:00+09:00');

  const payroll = await getPayroll(workplace);
  const payslip = await owner.get(`/payslips/${payroll.items[0].payslipId}`);
  assert.doesNotMatch(JSON.stringify([payroll, payslip]), /Minsu|2004-05-17/);
  assert.equal(payslip.name, 'Former worker');
  assert.equal(payslip.net, 100_000);
});
