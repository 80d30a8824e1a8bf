import { sendAlternatingChecks, sendCheckAt, setTime } from '../support/attendance.js';
import { addColleague, addPublishedShift, createWorkplace } from '../support/scenario.js';
import { expect, test } from './fixtures.js';
import { expectNoAxeViolations, fillField, findButton, findText, tapButton } from './page.js';

async function createScheduledWorkplace(api) {
  const workplace = await createWorkplace(api);
  await addPublishedShift(workplace);
  return { ...workplace, storePath: `/stores/${workplace.store.id}` };
}

test('the board and Owner Home follow a check-in live', async ({ api, openApp }) => {
  const workplace = await createScheduledWorkplace(api);
  const page = await openApp(workplace.owner);
  await tapButton(page, /Cafe Moa/);
  await expect(findButton(page, /Kim Minsu.*Not yet/)).toBeVisible();
  await sendCheckAt(workplace, 'in', '09:20');
  await expect(findButton(page, /Kim Minsu.*Late In 09:20/)).toBeVisible();
  await expectNoAxeViolations(page);
  await tapButton(page, 'Back');
  await expect(findButton(page, /1 On duty 1 Late 0 Absent/)).toBeVisible();
});

test('the board shows a no-show as overdue without any event', async ({ api, openApp }) => {
  const workplace = await createScheduledWorkplace(api);
  await setTime(workplace, '09:05');
  const page = await openApp(workplace.owner, { path: workplace.storePath });
  await expect(findText(page, 'Not yet')).toBeVisible();
  await setTime(workplace, '09:06');
  await expect(findText(page, 'Overdue')).toBeVisible();
});

test('the board catches up on a check that it missed while offline', async ({ api, openApp }) => {
  const workplace = await createScheduledWorkplace(api);
  const page = await openApp(workplace.owner, { path: workplace.storePath });
  await expect(findText(page, 'Not yet')).toBeVisible();
  await page.context().setOffline(true);
  await expect(findText(page, /^Offline/)).toBeVisible();
  await sendCheckAt(workplace, 'in', '09:00');
  await page.context().setOffline(false);
  await expect(findButton(page, /Kim Minsu.*Working/)).toBeVisible();
});

test('the header scrolls past a long board to the tiles', async ({ api, openApp }) => {
  const workplace = await createScheduledWorkplace(api);
  await Promise.all(Array.from({ length: 11 }, () => addColleague(workplace)));
  const page = await openApp(workplace.owner, { path: workplace.storePath });
  await expect(findButton(page, 'Show all 12')).toBeAttached();
  await tapButton(page, 'Manage this store');
  await expect(findButton(page, /^Payroll/)).toBeInViewport();
});

test('the owner resolves an automatic check-out with one tap', async ({ api, openApp }) => {
  const workplace = await createScheduledWorkplace(api);
  const { id } = await sendCheckAt(workplace, 'in', '09:00');
  await setTime(workplace, '16:00');
  const page = await openApp(workplace.owner, { path: workplace.storePath });
  await tapButton(page, '1 record needs your review');
  await tapButton(page, 'End at the scheduled time (13:00)');
  await expect(findText(page, 'Nothing to review')).toBeVisible();
  expect(await workplace.owner.get(`/attendance/${id}`)).toMatchObject({ minutes: 240 });
});

test('an edit needs a reason, and uses Korean times in any zone', async ({ api, openApp }) => {
  const workplace = await createScheduledWorkplace(api);
  const { id } = await sendAlternatingChecks(workplace, ['09:00', '14:00']);
  const page = await openApp(workplace.owner, {
    path: `/records/${id}`,
    timezoneId: 'America/Los_Angeles',
  });
  await tapButton(page, 'Edit times');
  await fillField(page, 'Check-out', '1330');
  await tapButton(page, 'Save');
  await expect(findText(page, 'Fill this in.')).toBeVisible();
  await page.getByRole('radio', { name: 'Forgot to check out' }).click();
  await tapButton(page, 'Save');
  await expect(findText(page, '09:00–13:30')).toBeVisible();
});

test('the owner adds a record and voids it', async ({ api, openApp }) => {
  const workplace = await createScheduledWorkplace(api);
  await setTime(workplace, '16:00', '2027-03-20');
  const page = await openApp(workplace.owner, { path: `${workplace.storePath}/records` });
  await tapButton(page, 'Choose a date');
  await page.getByRole('radio', { name: 'Mon, Mar 8' }).click();
  await tapButton(page, 'Add a record');
  await page.getByRole('radio', { name: 'Kim Minsu' }).click();
  await fillField(page, 'Check-in', '9');
  await fillField(page, 'Check-out', '13');
  await fillField(page, 'Reason', 'Phone was flat');
  await tapButton(page, 'Save');
  await tapButton(page, 'Kim Minsu 09:00–13:00');
  await tapButton(page, 'Void');
  await fillField(page, 'Reason', 'Wrong person');
  await tapButton(page.getByRole('dialog'), 'Void');
  await expect(findText(page, 'Voided')).toBeVisible();
});

test('a worker finds an edit on the calendar and can contest it', async ({ api, openApp }) => {
  const workplace = await createScheduledWorkplace(api);
  const { id } = await sendAlternatingChecks(workplace, ['09:00', '13:00']);
  await workplace.owner.patch(`/attendance/${id}`, { breakMin: 30, reason: 'Lunch break' });
  await setTime(workplace, '09:00', '2027-04-02');
  const page = await openApp(workplace.worker, { path: '/records' });
  await tapButton(page, 'Previous month');
  await page.getByRole('radio', { name: 'Mon, Mar 8, Worked' }).click();
  await tapButton(page, /Cafe Moa/);
  await expect(findText(page, 'Lunch break')).toBeVisible();
  await tapButton(page, 'Request a correction');
  await expect(page).toHaveURL(new RegExp(`/requests/new.*attendanceId=${id}`));
});
