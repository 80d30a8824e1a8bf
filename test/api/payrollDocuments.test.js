import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sumBy } from '@dangbeon/rules/pay/money.js';
import { HOUR_MS, MINUTE_MS, toInstant, toIsoInstant } from '@dangbeon/rules/time.js';
import {
  addAdjustment,
  closePayroll,
  getLatestPayslip,
  PAYDAY_MORNING,
  readPayslipPdf,
  readWorkbook,
  reopenPayroll,
  startPayday,
} from '../support/payroll.js';
import {
  addColleague,
  createWorkplace,
  startTestApi,
  startWorkplace,
  workShift,
} from '../support/scenario.js';

const FORMULA_NAME = '=1+1';
const MARKUP = '<b>x</b>';

function assertIncludes(text, expectedParts) {
  for (const part of expectedParts) assert.ok(text.includes(part), `"${part}" is not in: ${text}`);
}

async function closeAndReadPdf(workplace) {
  await closePayroll(workplace);
  return readPayslipPdf(workplace.worker, (await getLatestPayslip(workplace)).id);
}

async function startWithMarkup(t) {
  const workplace = await startPayday(t, { worker: { name: FORMULA_NAME } });
  await workplace.owner.patch(`/attendance/${workplace.record.id}`, {
    breakMin: 30,
    reason: MARKUP,
  });
  await addAdjustment(workplace, { name: MARKUP });
  return workplace;
}

test('E1: the workbook holds all 120 records, with the name intact', async (t) => {
  const name = '김민수, "민"';
  const api = await startTestApi(t, { now: PAYDAY_MORNING });
  const workplace = await createWorkplace(api, { worker: { name } });
  for (let index = 0; index < 120; index += 1) {
    const checkIn = toInstant('2027-03-01') + index * 6 * HOUR_MS;
    await workplace.owner.post(`/stores/${workplace.store.id}/attendance`, {
      workerId: workplace.worker.id,
      checkIn: toIsoInstant(checkIn),
      checkOut: toIsoInstant(checkIn + 20 * MINUTE_MS),
      reason: 'From the paper log',
    });
  }
  const { Attendance: rows } = await readWorkbook(workplace);
  assert.deepEqual(
    rows.map((row) => row.Worker),
    Array(120).fill(name),
  );
  assert.equal(sumBy(rows, 'Worked (min)'), 2400);
});

test('E2: a formula and markup are text in the workbook', async (t) => {
  const sheets = await readWorkbook(await startWithMarkup(t));
  assert.equal(sheets.Pay[0].Worker, FORMULA_NAME);
  assert.equal(sheets.Edits[0].Reason, MARKUP);
});

test('E2: a formula and markup are text in the PDF', async (t) => {
  assertIncludes(await closeAndReadPdf(await startWithMarkup(t)), [FORMULA_NAME, MARKUP]);
});

test('E2: a formula and markup are text in the mail', async (t) => {
  const workplace = await startWithMarkup(t);
  await closePayroll(workplace);
  const mail = workplace.api.mail.sent.at(-1);
  assertIncludes(mail.text, [FORMULA_NAME, MARKUP]);
  assert.equal(mail.html, undefined);
});

test('amounts and hours are number cells, and the last row sums them', async (t) => {
  const workplace = await startPayday(t, { terms: { insurance: 'withholding3_3' } });
  await addAdjustment(await addColleague(workplace, { name: 'Lee Seoyeon' }));
  const { Pay: rows } = await readWorkbook(workplace);
  assert.deepEqual(
    rows.map((row) => [row.Worker, row['Hours worked'], row['Income tax'], row['Net pay']]),
    [
      ['Kim Minsu', 4, 1200, 38_680],
      ['Lee Seoyeon', 0, 0, 60_000],
      ['Total', 4, 1200, 98_680],
    ],
  );
});

test('dates and times are date cells in Korean time', async (t) => {
  const [row] = (await readWorkbook(await startPayday(t))).Attendance;
  assert.deepEqual(row.Date, new Date('2027-03-08T00:00Z'));
  assert.deepEqual(row['Check-in'], new Date('2027-03-08T09:00Z'));
});

test('a worker’s workbook holds nothing about a colleague', async (t) => {
  const workplace = await startWithMarkup(t);
  const { worker } = await addColleague(workplace, { name: 'Lee Seoyeon' });
  const rows = Object.values(await readWorkbook(workplace, worker)).flat();
  assert.deepEqual(
    rows.map((row) => row.Worker),
    ['Lee Seoyeon', 'Total'],
  );
});

test('a file name holds no path separator', async (t) => {
  const { owner, store } = await startPayday(t, { store: { name: '24/7 "Mart"' } });
  const { headers } = await owner.fetch(`/stores/${store.id}/payroll/workbook`);
  assert.match(headers.get('content-disposition'), /Payroll_24_7_Mart_2027-03-01\.xlsx/);
});

test('the PDF states the worker, the pay date, the hours and every formula', async (t) => {
  const api = await startTestApi(t, { now: '2027-03-01T08:00:00+09:00' });
  const workplace = await createWorkplace(api, { terms: { insurance: 'withholding3_3' } });
  await workShift(workplace, { date: '2027-03-01', start: '09:00', end: '14:00' });
  await workShift(workplace, { date: '2027-03-02', start: '13:00', end: '23:00' });
  await api.clock.set(PAYDAY_MORNING);
  assertIncludes(await closeAndReadPdf(workplace), [
    'Worker Kim Minsu',
    'Pay date Apr 1, 2027',
    'Overtime hours 2 h',
    'Night hours 1 h',
    'Holiday hours 5 h',
    'Base pay 15 h × ₩10,000 ₩150,000',
    'Night premium 1 h × ₩10,000 × 50% ₩5,000',
    'Weekly holiday allowance 15 h ÷ 40 × 8 × ₩10,000 ₩30,000',
    'Overtime premium 2 h × ₩10,000 × 50% ₩10,000',
    'Holiday premium 5 h × ₩10,000 × 50% ₩25,000',
    'Gross pay ₩220,000',
    'Income tax ₩220,000 × 3% ₩6,600',
    'Local income tax ₩6,600 × 10% ₩660',
    'Net pay ₩212,740',
  ]);
});

test('the Korean PDF holds Hangul', async (t) => {
  const workplace = await startPayday(t, { worker: { name: '김민수', language: 'ko' } });
  assertIncludes(await closeAndReadPdf(workplace), [
    '임금명세서',
    '성명 김민수',
    '실지급액 40,000원',
  ]);
});

test('the PDF of a withdrawn payslip says so', async (t) => {
  const workplace = await startPayday(t);
  const [{ payslipId }] = (await closePayroll(workplace)).items;
  await reopenPayroll(workplace);
  assert.match(await readPayslipPdf(workplace.worker, payslipId), /withdrawn on Apr 1, 2027/);
});

test('the PDF has a formula for each wage of a period with a raise', async (t) => {
  const workplace = await startWorkplace(t, { worker: { language: 'ko' } });
  const raise = { hourlyWage: 12_000, effectiveFrom: '2027-03-16' };
  await workplace.owner.patch(`/memberships/${workplace.membership.id}`, raise);
  await workShift(workplace);
  await workShift(workplace, { date: '2027-03-20' });
  await workplace.api.clock.set(PAYDAY_MORNING);
  assertIncludes(await closeAndReadPdf(workplace), [
    '기본급 4시간 × 10,000원 + 4시간 × 12,000원 88,000원',
  ]);
});

test('a PDF of several pages loses no row', async (t) => {
  const workplace = await startPayday(t);
  const names = Array.from({ length: 40 }, (_, index) => `Delivery ${index + 1} bonus`);
  await Promise.all(names.map((name) => addAdjustment(workplace, { name })));
  assertIncludes(await closeAndReadPdf(workplace), [...names, 'Total deductions']);
});
