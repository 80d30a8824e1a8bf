import { grantLeave, listShifts } from '../support/coverage.js';
import { addColleague, addPublishedShift, createWorkplace } from '../support/scenario.js';
import { createDayMask } from '../support/seededWeeks.js';
import { expect, test } from './fixtures.js';
import {
  expectNoAxeViolations,
  fillField,
  findButton,
  findText,
  tapButton,
  tapTab,
} from './page.js';

test('from Owner Home, three taps auto-fill and publish next week', async ({ api, openApp }) => {
  const workplace = await createWorkplace(api);
  await addPublishedShift(workplace);
  await addPublishedShift(await addColleague(workplace), { date: '2027-03-09' });
  const page = await openApp(workplace.owner);
  await tapTab(page, 'Schedule');
  await tapButton(page, 'Auto-fill');
  await tapButton(page, 'Publish');
  await expect
    .poll(() => listShifts(workplace))
    .toMatchObject([
      { date: '2027-03-15', status: 'published', workerId: expect.any(String) },
      { date: '2027-03-16', status: 'published', workerId: expect.any(String) },
    ]);
});

test('a new store enters its needs, learns why shifts stayed open, and undoes', async ({
  api,
  openApp,
}) => {
  const workplace = await createWorkplace(api);
  await workplace.worker.put('/me/availability', { hourMask: createDayMask([0, 1, 2, 3, 4]) });
  const page = await openApp(workplace.owner, { path: '/schedule' });
  await tapButton(page, 'Auto-fill');
  await tapButton(page, 'Add a shift time');
  await fillField(page, 'Start', '0900');
  await fillField(page, 'End', '1300');
  await tapButton(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expectNoAxeViolations(page);
  await tapButton(page, 'Back');
  await tapButton(page, 'Auto-fill');
  await tapButton(page, 'See why');
  await expect(page.getByRole('dialog')).toContainText(/Sat, Mar 20.*Not available.*Kim Minsu/);
  await tapButton(page, 'Close');
  await tapButton(page, 'Undo');
  await expect.poll(() => listShifts(workplace)).toEqual([]);
});

test('a worker marks their hours and the weekly hours they want', async ({ api, openApp }) => {
  const { worker } = await createWorkplace(api);
  const page = await openApp(worker, { path: '/schedule' });
  await tapButton(page, /My availability/);
  await tapButton(page, /^Monday/);
  await tapButton(page, 'Not available');
  await page.getByRole('checkbox', { name: '16:00–20:00' }).click();
  await page.getByRole('checkbox', { name: '20:00–21:00' }).click();
  await page.getByRole('checkbox', { name: 'Wed' }).click();
  await tapButton(page, 'Save');
  await tapButton(page, /No preference/);
  await fillField(page, 'Hours a week', '16');
  await tapButton(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(findButton(page, /^Wednesday/)).toContainText('16:00–21:00');
  await expect(findText(page, '16 h a week')).toBeVisible();
});

test('the planner marks an unavailable day and warns in its sheet', async ({ api, openApp }) => {
  const { owner, worker } = await createWorkplace(api);
  await worker.put('/me/availability', { hourMask: createDayMask([0, 1, 2, 3, 4, 5]) });
  const page = await openApp(owner, { path: '/schedule' });
  await tapButton(page, /not available, add shift/);
  await expect(findText(page, 'They marked Sunday as not available.')).toBeVisible();
});

test('two taps on the board offer a no-show’s hours, and a colleague claims them', async ({
  api,
  openApp,
  setClock,
}) => {
  const workplace = await createWorkplace(api);
  const colleague = await addColleague(workplace, { name: 'Lee Jia' });
  await addPublishedShift(workplace);
  await setClock('2027-03-08T09:12:00+09:00');
  const ownerPage = await openApp(workplace.owner, { path: `/stores/${workplace.store.id}` });
  const workerPage = await openApp(colleague.worker, { path: '/schedule' });
  await tapButton(ownerPage, 'Find cover');
  await tapButton(ownerPage, 'Offer these hours');
  await tapButton(workerPage, 'Claim Mon, Mar 8, 09:40–13:00');
  await tapButton(workerPage, 'Take the shift');
  await expect(findText(ownerPage, 'Covered by Lee Jia from 09:40')).toBeVisible();
});

test('two taps on a confirmed leave offer its hours', async ({ api, openApp }) => {
  const workplace = await createWorkplace(api);
  await addPublishedShift(workplace, { date: '2027-03-10' });
  const request = await grantLeave(workplace, '2027-03-10');
  const page = await openApp(workplace.owner, { path: `/requests/${request.id}` });
  await tapButton(page, 'Find cover');
  await tapButton(page, 'Offer these hours');
  await expect(findButton(page, 'Waiting for cover')).toBeVisible();
});
