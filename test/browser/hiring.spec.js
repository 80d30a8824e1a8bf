import {
  createOwner,
  createStore,
  createWorker,
  createWorkplace,
  STORE_INPUT,
} from '../support/scenario.js';
import { expect, test } from './fixtures.js';
import { fillField, findButton, findText, signInByCode, tapButton } from './page.js';

const LOCATION_DENIED = { location: { failure: 'denied' } };
const TWO_KM_SOUTH = {
  permissions: ['geolocation'],
  geolocation: { latitude: STORE_INPUT.lat - 0.018, longitude: STORE_INPUT.lng },
};

async function createInvite(api) {
  const owner = await createOwner(api);
  const store = await createStore(owner, { openToApply: false });
  return owner.post(`/stores/${store.id}/invites`);
}

test('acceptance 2: a worker within 3 km applies, is hired at 10,000 KRW and sees the store on Home', async ({
  api,
  openApp,
}) => {
  const owner = await createOwner(api);
  const store = await createStore(owner, { defaultWage: 11_000 });
  const ownerPage = await openApp(owner, { path: `/stores/${store.id}` });
  const workerPage = await openApp(await createWorker(api), { path: '/find', ...TWO_KM_SOUTH });

  await tapButton(workerPage, /Cafe Moa.*2 km/);
  await tapButton(workerPage, 'Apply');
  await fillField(workerPage, 'Message', 'I can work weekday mornings.');
  await tapButton(workerPage, 'Send');

  await tapButton(ownerPage, /^Applications/);
  await expect(findText(ownerPage, 'I can work weekday mornings.')).toBeVisible();
  await tapButton(ownerPage, 'Accept');
  await fillField(ownerPage, 'Hourly wage', '10,000');
  await tapButton(ownerPage, 'Hire');

  await tapButton(workerPage, 'Go to Home');
  await expect(workerPage.getByRole('heading', { name: 'Home' })).toBeVisible();
  await expect(findText(workerPage, 'Cafe Moa')).toBeVisible();
  const staff = await owner.get(`/stores/${store.id}/memberships`);
  expect(staff.items).toMatchObject([{ hourlyWage: 10_000 }]);
});

test('with location denied, a worker finds by address a store that its owner located by search', async ({
  api,
  openApp,
}) => {
  const ownerPage = await openApp(await createOwner(api), {
    path: '/stores/new',
    standIns: LOCATION_DENIED,
  });
  await fillField(ownerPage, 'Store name', 'Cafe Moa');
  await ownerPage.getByRole('radio', { name: 'Café' }).click();
  await fillField(ownerPage, 'Address', '마포');
  await tapButton(ownerPage, /서울특별시 마포구/);
  await tapButton(ownerPage, 'Save');
  await expect(ownerPage).not.toHaveURL(/new$/);

  const workerPage = await openApp(await createWorker(api), {
    path: '/find',
    standIns: LOCATION_DENIED,
  });
  await fillField(workerPage, 'Search an address', '마포');
  await tapButton(workerPage, /Mapo-gu/);
  await expect(findButton(workerPage, /^Cafe Moa/)).toBeVisible();
});

test('a signed-in worker asks to join by code with two taps from Home', async ({
  api,
  openApp,
}) => {
  const { code } = await createInvite(api);
  const page = await openApp(await createWorker(api));
  await tapButton(page, /^Join by invite/);
  await expect(page.getByRole('textbox', { name: 'Invite code' })).toBeFocused();
  await page.keyboard.type(code.toLowerCase());
  await tapButton(page, 'Ask to join');
  await expect(findText(page, 'Your application is with the owner')).toBeVisible();
});

test('an invite link survives signing up', async ({ api, openApp }) => {
  const { url } = await createInvite(api);
  const page = await openApp(null, { path: url });
  await signInByCode(api, page, 'minsu@example.com');
  await page.getByRole('radio', { name: 'Worker' }).click();
  await fillField(page, 'Display name', 'Minsu');
  await tapButton(page, 'Continue');
  await expect(findButton(page, 'Ask to join')).toBeVisible();
});

test('a worker withdraws a pending application', async ({ api, openApp }) => {
  const store = await createStore(await createOwner(api));
  const worker = await createWorker(api);
  await worker.post(`/stores/${store.id}/applications`);
  const page = await openApp(worker, { path: '/applications' });
  await tapButton(page, 'Withdraw');
  await tapButton(page.getByRole('dialog'), 'Withdraw');
  await expect(findText(page, 'Withdrawn')).toBeVisible();
});

test('a raise from a later date appears in the history as upcoming', async ({ api, openApp }) => {
  const { owner, store } = await createWorkplace(api);
  const page = await openApp(owner, { path: `/stores/${store.id}/staff` });
  await tapButton(page, /Kim Minsu.*Under minimum wage/);
  await tapButton(page, /Hourly wage/);
  await fillField(page, 'Hourly wage', '12000');
  await fillField(page, 'Applies from', '2027-03-16');
  await tapButton(page, 'Save');
  await expect(findText(page, /₩10,000 → ₩12,000.*Mar 16, 2027.*Upcoming/)).toBeVisible();
});

test('an owner ends employment and re-hires the worker', async ({ api, openApp }) => {
  const { owner, membership } = await createWorkplace(api);
  const page = await openApp(owner, { path: `/memberships/${membership.id}` });
  await tapButton(page, 'End employment');
  await tapButton(page.getByRole('dialog'), 'End employment');
  await tapButton(page, 'Re-hire');
  await tapButton(page, 'Hire');
  await expect(findText(page, 'Since Mar 8, 2027')).toBeVisible();
});
