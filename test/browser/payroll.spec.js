import { getShiftSpan } from '@dangbeon/rules/spans.js';
import { toIsoInstant } from '@dangbeon/rules/time.js';
import { addAdjustment, closePayroll, PAYDAY_MORNING } from '../support/payroll.js';
import {
  addColleague,
  addPublishedShift,
  createWorkplace,
  MONDAY,
  sendCheck,
  workShift,
} from '../support/scenario.js';
import { expect, test } from './fixtures.js';
import { expectNoAxeViolations, fillField, findButton, findText, tapButton } from './page.js';

async function createPayday(api, options) {
  const workplace = await createWorkplace(api, options);
  await workShift(workplace);
  await api.clock.set(PAYDAY_MORNING);
  return workplace;
}

/** Hires a colleague who has earned 40,000. */
async function addPaidColleague(workplace, name) {
  const { owner, store, worker } = await addColleague(workplace, { name });
  const { startAt, endAt } = getShiftSpan({ date: MONDAY, start: '09:00', end: '13:00' });
  await owner.post(`/stores/${store.id}/attendance`, {
    workerId: worker.id,
    checkIn: toIsoInstant(startAt),
    checkOut: toIsoInstant(endAt),
    reason: 'From the paper log',
  });
}

function openPayroll(openApp, { owner, store }, options) {
  return openApp(owner, { path: `/stores/${store.id}/payroll`, ...options });
}

async function downloadFile(page, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tapButton(page, buttonName),
  ]);
  return download.suggestedFilename();
}

test('three taps close a month for a dozen staff, and the payslip equals Expected Pay', async ({
  api,
  openApp,
}) => {
  const workplace = await createWorkplace(api, { terms: { insurance: 'withholding3_3' } });
  await workShift(workplace, { start: '13:00', end: '23:00' });
  await workShift(workplace, { date: '2027-03-09', start: '09:00', end: '14:00' });
  await Promise.all(
    Array.from({ length: 11 }, (_, index) => addPaidColleague(workplace, `Staff ${index + 1}`)),
  );
  await api.clock.set(PAYDAY_MORNING);
  // 150,000 base + 5,000 night + 30,000 allowance + 10,000 overtime − 6,430 withheld.
  const expectedNet = '₩188,570';
  const workerPage = await openApp(workplace.worker, { path: `/pay?date=${MONDAY}` });
  await expect(findText(workerPage, `${expectedNet} with what the law adds`)).toBeVisible();

  const ownerPage = await openApp(workplace.owner, { path: `/stores/${workplace.store.id}` });
  await tapButton(ownerPage, /^Payroll/);
  await tapButton(ownerPage, 'Close payroll');
  await expect(findText(ownerPage, '12 payslips')).toBeVisible();
  await tapButton(ownerPage, 'Close and send');
  await expect(findButton(ownerPage, 'Reopen')).toBeVisible();

  await tapButton(workerPage, /^Your payslip is ready ₩/);
  await expect(findButton(workerPage, 'Export PDF')).toBeVisible();
  await expect(workerPage.getByRole('main')).toContainText(`Net pay${expectedNet}`);
});

test('the worker sees an adjustment that the owner adds', async ({ api, openApp }) => {
  const workplace = await createPayday(api);
  const ownerPage = await openPayroll(openApp, workplace);
  await tapButton(ownerPage, /Kim Minsu/);
  await tapButton(ownerPage, 'Add adjustment');
  await fillField(ownerPage, 'Amount', '50,000');
  await fillField(ownerPage, 'Name on the payslip (optional)', 'Opening week');
  await expectNoAxeViolations(ownerPage);
  await tapButton(ownerPage, 'Save');
  await expect(findButton(ownerPage, /Opening week/)).toBeVisible();

  const workerPage = await openApp(workplace.worker, { path: `/pay?date=${MONDAY}` });
  await expect(findText(workerPage, 'Opening week')).toBeVisible();
});

test('removing an excessive advance unblocks closing', async ({ api, openApp }) => {
  const workplace = await createPayday(api);
  await addAdjustment(workplace, { kind: 'advance', amount: 50_000 });
  const page = await openPayroll(openApp, workplace);
  await expect(findButton(page, 'Close payroll')).toBeDisabled();
  await tapButton(page, /Deductions exceed the pay/);
  await tapButton(page, /^Advance/);
  await tapButton(page, 'Remove');
  await tapButton(page.getByRole('dialog', { name: 'Remove this adjustment?' }), 'Remove');
  await tapButton(page, 'Back');
  await expect(findButton(page, 'Close payroll')).toBeEnabled();
});

test('reopening pays a check that arrived after closing', async ({ api, openApp }) => {
  const workplace = await createPayday(api);
  await addPublishedShift(workplace, { date: '2027-03-31' });
  await closePayroll(workplace);
  await sendCheck(workplace, 'in', { capturedAt: '2027-03-31T09:00:00+09:00' });
  await sendCheck(workplace, 'out', { capturedAt: '2027-03-31T13:00:00+09:00' });
  const page = await openPayroll(openApp, workplace, { viewport: { width: 1280, height: 900 } });
  await expect(findButton(page, /Kim Minsu.*Unpaid/)).toBeVisible();
  await expectNoAxeViolations(page);
  await tapButton(page, 'Reopen');
  await fillField(page, 'Reason', 'A check arrived late');
  await tapButton(page.getByRole('dialog'), 'Reopen');
  await expect(findButton(page, /Kim Minsu.*₩80,000/)).toBeVisible();
});

test('a worker downloads the PDF and the workbook under Korean file names', async ({
  api,
  openApp,
}) => {
  const workplace = await createPayday(api, { worker: { name: '김민수' } });
  await closePayroll(workplace);
  const page = await openApp(workplace.worker, { path: '/payslips', language: 'ko' });
  await tapButton(page, /40,000원/);
  expect(await downloadFile(page, 'PDF 내보내기')).toBe('임금명세서_김민수_2027-03-01.pdf');
  expect(await downloadFile(page, '엑셀 내보내기')).toBe('임금대장_Cafe_Moa_2027-03-01.xlsx');
});
