import { addDays } from '@dangbeon/rules/time.js';
import { publishDays, workDays } from '../support/pay.js';
import {
  addColleague,
  createStore,
  createWorker,
  createWorkplace,
  hireWorker,
  MONDAY,
  workShift,
} from '../support/scenario.js';
import { expect, test } from './fixtures.js';
import { expectNoAxeViolations, fillField, findButton, findText, tapButton } from './page.js';

test('acceptance 8: 20 attended hours show a weekly allowance of 40,000', async ({
  api,
  openApp,
}) => {
  const workplace = await createWorkplace(api);
  await workDays(workplace, 5);
  const page = await openApp(workplace.worker, { path: '/pay' });

  const allowanceRow = findButton(page, /Weekly holiday allowance/);
  await expect(allowanceRow).toContainText('₩40,000');
  await expect(allowanceRow).toContainText('20 h ÷ 40 × 8 × ₩10,000');
});

test('a former worker opens the records behind an earlier period’s line', async ({
  api,
  openApp,
}) => {
  const workplace = await createWorkplace(api);
  const { owner, worker, membership } = workplace;
  const record = await workShift(workplace);
  await owner.post(`/memberships/${membership.id}/end`);
  await hireWorker({ owner, worker, store: await createStore(owner, { name: 'Bakery Bom' }) });
  await api.clock.set('2027-04-10T09:00:00+09:00');
  const page = await openApp(worker, { path: '/pay' });

  await tapButton(page, 'Previous period');
  await tapButton(page, /Cafe Moa/);
  await tapButton(page, /Base pay/);
  await tapButton(page, /Mon, Mar 8/);
  await expect(page).toHaveURL(`/records/${record.id}`);
});

test('acceptance 9: 200 days of employment give 0 and the 1-year reason', async ({
  api,
  openApp,
}) => {
  const { worker } = await createWorkplace(api, { terms: { startDate: addDays(MONDAY, -199) } });
  const page = await openApp(worker, { path: '/calculator' });

  await tapButton(page, 'Calculate');
  await expect(findText(page, '₩0', { exact: true })).toBeVisible();
  await expect(findText(page, 'The 1-year rule is not met: employed for 200')).toBeVisible();
  await expectNoAxeViolations(page);
});

test('someone without a store calculates by hand and reopens the run', async ({ api, openApp }) => {
  const page = await openApp(await createWorker(api), { path: '/calculator' });
  await page.getByRole('radio', { name: 'Unemployment' }).click();
  await fillField(page, 'Last day', '2026.6.30');
  await fillField(page, 'Average daily wage', '150,000');
  await fillField(page, 'Hours a day', '8');
  await fillField(page, 'Age on the last day', '45');
  await fillField(page, 'Insured years', '4');
  await tapButton(page, 'Calculate');
  await expect(findText(page, 'Estimate', { exact: true })).toBeVisible();

  await tapButton(page, 'Back');
  await tapButton(page, 'Saved calculations');
  await tapButton(page, /₩12,258,000/);
  await expect(findText(page, '₩68,100 × 180 days')).toBeVisible();
});

test('an owner completes a person in a store-wide result', async ({ api, openApp }) => {
  const workplace = await createWorkplace(api);
  await addColleague(workplace, { name: 'Lee Seoyeon' });
  await publishDays(workplace, 5);
  const page = await openApp(workplace.owner, { path: '/calculator?kind=weekly' });
  await tapButton(page, 'Calculate');
  await expect(findText(page, '1 person is incomplete and not in the total.')).toBeVisible();

  await tapButton(page, /Lee Seoyeon/);
  await fillField(page, 'Hours a week', '15');
  await tapButton(page, 'Calculate');
  await expect(findText(page, '₩70,000')).toBeVisible();
});

test('the calculator asks before another kind replaces typed inputs', async ({ api, openApp }) => {
  const page = await openApp(await createWorker(api), { path: '/calculator?kind=weekly' });
  await fillField(page, 'Hours a week', '20');
  await page.getByRole('radio', { name: 'Severance' }).click();
  await tapButton(page, 'Keep editing');
  await expect(page.getByRole('textbox', { name: 'Hours a week' })).toHaveValue('20');
});
