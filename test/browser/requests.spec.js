import { toInstant } from '@dangbeon/rules/time.js';
import {
  addColleague,
  addPublishedShift,
  createWorkplace,
  MONDAY,
  workShift,
} from '../support/scenario.js';
import {
  confirmRequest,
  publishMornings,
  requestDayOff,
  requestSwap,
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

function findField(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

async function sendToOwner(page) {
  await tapButton(page, 'Send request');
  await expect(findText(page, 'Waiting for the owner')).toBeVisible();
}

test('acceptance 11: a confirmed correction updates the attendance and leaves an edit', async ({
  api,
  openApp,
}) => {
  const workplace = await createWorkplace(api);
  const record = await workShift(workplace);
  await api.clock.set('2027-03-08T15:00:00+09:00');

  const workerPage = await openApp(workplace.worker, { path: '/schedule' });
  await tapButton(workerPage, /09:00–13:00/);
  await tapButton(workerPage, /^Attendance correction/);
  await expect(findField(workerPage, 'Check-out')).toHaveValue('13:00');
  await fillField(workerPage, 'Check-out', '1400');
  await tapButton(workerPage, 'Worked longer');
  await sendToOwner(workerPage);

  const ownerPage = await openApp(workplace.owner);
  await tapTab(ownerPage, 'Requests, 1 new');
  await tapButton(ownerPage, 'Confirm');
  await expect(findText(ownerPage, 'Nothing is waiting')).toBeVisible();

  expect(await workplace.owner.get(`/attendance/${record.id}`)).toMatchObject({
    minutes: 300,
    edits: [{ reason: 'Worked longer', oldOut: record.checkOut }],
  });
});

test('a failed unscheduled check prefills a correction that adds the work', async ({
  api,
  openApp,
}) => {
  const { owner, store, worker } = await createWorkplace(api);
  await api.clock.set('2027-03-08T20:00:00+09:00');
  const path = `/requests/new?type=correction&storeId=${store.id}&checkIn=${toInstant(MONDAY, '16:00')}`;
  const page = await openApp(worker, { path });
  await expect(page.getByRole('radio', { name: 'Work without a shift' })).toBeChecked();
  await fillField(page, 'Check-out', '19:00');
  await tapButton(page, 'The check failed');
  await sendToOwner(page);

  await confirmRequest(owner, (await owner.get('/requests')).items[0]);
  const { items } = await owner.get(`/stores/${store.id}/attendance`, { date: MONDAY });
  expect(items).toMatchObject([{ shiftId: null, minutes: 180 }]);
});

test('a swap shows the lost allowance before it is sent', async ({ api, openApp }) => {
  const workplace = await createWorkplace(api);
  await addColleague(workplace, { name: 'Lee Sora' });
  await publishMornings(workplace, 4);
  const page = await openApp(workplace.worker, { path: '/schedule' });
  await tapButton(page, 'Tue 9, 4 h');
  await tapButton(page, /^Shift swap/);
  await expect(findText(page, 'Weekly allowance ₩32,000 → ₩0')).toBeVisible();
  await tapButton(page, 'Choose a person');
  await tapButton(page, /^Lee Sora/);
  await tapButton(page, 'Send request');
  await expect(findText(page, 'Waiting for Lee Sora')).toBeVisible();
});

test('a colleague reaches a swap from the badge and passes it to the owner', async ({
  api,
  openApp,
}) => {
  const workplace = await createWorkplace(api);
  const { worker: colleague } = await addColleague(workplace, { name: 'Lee Sora' });
  await requestSwap(workplace, colleague, await addPublishedShift(workplace));
  const page = await openApp(colleague);
  await tapTab(page, 'Schedule, 1 new');
  await tapButton(page, /^Requests/);
  await tapButton(page, 'Confirm');
  await expect(findText(page, 'Waiting for the owner')).toBeVisible();
});

test('the sender cancels a pending request', async ({ api, openApp }) => {
  const workplace = await createWorkplace(api);
  const leave = await requestDayOff(workplace);
  const page = await openApp(workplace.worker, { path: `/requests/${leave.id}` });
  await tapButton(page, 'Cancel request');
  await tapButton(page.getByRole('dialog'), 'Cancel request');
  await expect(findText(page, 'Kim Minsu · Cancelled')).toBeVisible();
});

test('confirming leave offers to find cover', async ({ api, openApp }) => {
  const workplace = await createWorkplace(api);
  await addPublishedShift(workplace);
  await requestDayOff(workplace);
  const page = await openApp(workplace.owner, { path: '/requests' });
  await tapButton(page, 'Confirm');
  await expect(findButton(page, 'Find cover')).toBeVisible();
});

test('S3: leave asked for 03-08 in Los Angeles reaches the owner as 03-08', async ({
  api,
  openApp,
}) => {
  const { owner, worker } = await createWorkplace(api);
  const options = { path: '/requests', timezoneId: 'America/Los_Angeles' };
  const page = await openApp(worker, options);
  await tapButton(page, 'New request');
  await tapButton(page, /^Leave/);
  await fillField(page, 'Date', '2027.3.8');
  await tapButton(page, 'Unwell');
  await sendToOwner(page);
  await expect(findText(await openApp(owner, options), 'Mon, Mar 8')).toBeVisible();
});

test('the team’s week shows colleagues’ shifts, without axe violations', async ({
  api,
  openApp,
}) => {
  const workplace = await createWorkplace(api);
  await addPublishedShift(await addColleague(workplace, { name: 'Lee Sora' }));
  const page = await openApp(workplace.worker, { path: '/schedule' });
  await page.getByRole('radio', { name: 'Team' }).click();
  await expect(page.getByRole('img', { name: 'Lee Sora, Mon, Mar 8 · 09:00–13:00' })).toBeVisible();
  await expectNoAxeViolations(page);
});
