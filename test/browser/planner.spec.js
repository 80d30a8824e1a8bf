import {
  addColleague,
  addDraftShift,
  addPublishedShift,
  createWorkplace,
} from '../support/scenario.js';
import {
  grantDayOff,
  listWeekShifts,
  NEXT_MONDAY,
  publishMornings,
} from '../support/scheduling.js';
import { expect, test } from './fixtures.js';
import {
  expectNoAxeViolations,
  fillField,
  findButton,
  findText,
  tapButton,
  tapTab,
} from './page.js';

const PLANNER = { path: '/schedule' };

async function describeNextWeek(workplace) {
  const shifts = await listWeekShifts(workplace, NEXT_MONDAY);
  return shifts.map(({ date, start, end, status }) => `${date} ${start}–${end} ${status}`);
}

test('acceptance 3: saving an overlapping shift is blocked with a message', async ({
  api,
  openApp,
}) => {
  const workplace = await createWorkplace(api);
  await addDraftShift(workplace, { date: NEXT_MONDAY });
  const page = await openApp(workplace.owner, PLANNER);
  await tapButton(page, 'Kim Minsu, Mon, Mar 15, 09:00–13:00, Draft');
  await tapButton(page, 'Add another shift that day');
  await fillField(page, 'Start', '12:00');
  await fillField(page, 'End', '16:00');
  await tapButton(page, 'Add shift');
  await expect(
    findText(page, 'This overlaps their shift on Mon, Mar 15, 09:00–13:00.'),
  ).toBeVisible();
  expect(await describeNextWeek(workplace)).toEqual(['2027-03-15 09:00–13:00 draft']);
});

test('repeating last week and publishing takes three taps from Home', async ({ api, openApp }) => {
  const workplace = await createWorkplace(api);
  await publishMornings(workplace, 2);
  const page = await openApp(workplace.owner);
  await tapTab(page, 'Schedule');
  await tapButton(page, 'Copy last week');
  await tapButton(page, 'Publish');
  await expect(findText(page, 'Published 2 shifts')).toBeVisible();
  expect(await describeNextWeek(workplace)).toEqual([
    '2027-03-15 09:00–13:00 published',
    '2027-03-16 09:00–13:00 published',
  ]);
});

test('adding a usual shift takes two taps', async ({ api, openApp }) => {
  const workplace = await createWorkplace(api);
  await addPublishedShift(workplace, { start: '07:00', end: '11:00' });
  const page = await openApp(workplace.owner, PLANNER);
  await tapButton(page, 'Kim Minsu, Wed, Mar 17, add shift');
  await tapButton(page, /^07:00–11:00/);
  await expect(findButton(page, 'Kim Minsu, Wed, Mar 17, 07:00–11:00, Draft')).toBeVisible();
});

test('the hours and the cost follow a shift that is repeated', async ({ api, openApp }) => {
  const workplace = await createWorkplace(api);
  await addDraftShift(workplace, { date: NEXT_MONDAY });
  const page = await openApp(workplace.owner, PLANNER);
  await tapButton(page, /^Kim Minsu, Mon/);
  for (const name of ['Tue', 'Wed', 'Thu']) await page.getByRole('checkbox', { name }).click();
  await tapButton(page, 'Save');
  await expect(findButton(page, /Labour cost/)).toContainText('₩192,000');
  await expect(findText(page, '16 h', { exact: true })).toBeVisible();
});

test('a shift moves to another day and person', async ({ api, openApp }) => {
  const workplace = await createWorkplace(api);
  await addColleague(workplace, { name: 'Lee Sora' });
  await addPublishedShift(workplace, { date: NEXT_MONDAY });
  const page = await openApp(workplace.owner, PLANNER);
  await tapButton(page, /^Kim Minsu, Mon/);
  await tapButton(page, 'Move');
  await page.getByRole('radio', { name: 'Fri' }).click();
  await tapButton(page, /^Kim Minsu No shift/);
  await tapButton(page, /^Lee Sora No shift/);
  await tapButton(page, 'Save');
  await expect(findButton(page, 'Lee Sora, Fri, Mar 19, 09:00–13:00, Published')).toBeVisible();
});

test('deleting a published shift asks first', async ({ api, openApp }) => {
  const workplace = await createWorkplace(api);
  await addPublishedShift(workplace, { date: NEXT_MONDAY });
  const page = await openApp(workplace.owner, PLANNER);
  await tapButton(page, /^Kim Minsu, Mon/);
  await tapButton(page, 'Delete');
  await tapButton(page, 'Cancel shift');
  await expect(findButton(page, 'Kim Minsu, Mon, Mar 15, add shift')).toBeVisible();
});

test('a warning does not block publishing', async ({ api, openApp }) => {
  const workplace = await createWorkplace(api, { worker: { birthDate: '2010-01-01' } });
  await addDraftShift(workplace, { date: NEXT_MONDAY, start: '20:00', end: '23:00' });
  const page = await openApp(workplace.owner, PLANNER);
  await tapButton(page, 'Publish');
  const sheet = page.getByRole('dialog');
  await expect(findText(sheet, 'Under 18: works between 22:00 and 06:00 (Mon)')).toBeVisible();
  await tapButton(sheet, 'Publish');
  await expect
    .poll(() => describeNextWeek(workplace))
    .toEqual(['2027-03-15 20:00–23:00 published']);
});

test('copying lists what it skipped, without axe violations', async ({ api, openApp }) => {
  const workplace = await createWorkplace(api);
  await publishMornings(workplace, 2);
  await grantDayOff(workplace, NEXT_MONDAY);
  const page = await openApp(workplace.owner, PLANNER);
  await tapButton(page, 'Copy last week');
  await expect(findText(page, 'On confirmed leave')).toBeVisible();
  await expectNoAxeViolations(page);
});

test('S3: copying on a phone in Los Angeles keeps weekdays and times', async ({ api, openApp }) => {
  const workplace = await createWorkplace(api);
  await addPublishedShift(workplace, { start: '07:00', end: '11:00' });
  await addPublishedShift(workplace, { date: '2027-03-14', start: '22:00', end: '02:00' });
  const page = await openApp(workplace.owner, { ...PLANNER, timezoneId: 'America/Los_Angeles' });
  await tapButton(page, 'Copy last week');
  await expect(findButton(page, 'Kim Minsu, Mon, Mar 15, 07:00–11:00, Draft')).toBeVisible();
  await expect(findButton(page, 'Kim Minsu, Sun, Mar 21, 22:00–02:00, Draft')).toBeVisible();
});

test('the calendar opens the tapped week in any time zone', async ({ api, openApp }) => {
  const { owner } = await createWorkplace(api);
  const page = await openApp(owner, { ...PLANNER, timezoneId: 'America/Los_Angeles' });
  await tapButton(page, 'Choose a week');
  await tapButton(page, 'Next month');
  await page.getByRole('checkbox', { name: 'Mon, Apr 12' }).click();
  await expect(findText(page, 'Apr 12 – Apr 18')).toBeVisible();
});

test.describe('on Sunday 2027-01-03', () => {
  test.use({ now: '2027-01-03T23:00:00+09:00' });

  test('S4: the planner opens on 01-04', async ({ api, openApp }) => {
    const page = await openApp((await createWorkplace(api)).owner, PLANNER);
    await expect(findText(page, 'Jan 4 – Jan 10')).toBeVisible();
  });
});
