import { createOwner, createStore, STORE_INPUT } from '../support/scenario.js';
import { expect, test } from './fixtures.js';
import {
  expectNoAxeViolations,
  fillField,
  findButton,
  findText,
  signUpByCode,
  tapButton,
} from './page.js';

const DASHBOARD_URL = /\/stores\/[\da-f-]{36}$/;

async function openEditStore(api, openApp, options) {
  const owner = await createOwner(api);
  const store = await createStore(owner);
  const page = await openApp(owner, { path: `/stores/${store.id}/edit`, ...options });

  async function saveStore() {
    await tapButton(page, 'Save');
    await expect(page).toHaveURL(DASHBOARD_URL);
    return owner.get(`/stores/${store.id}`);
  }

  return { page, saveStore };
}

test('acceptance 1: a new owner creates a store, which appears on Home with all counts at 0', async ({
  api,
  openApp,
}) => {
  const page = await openApp(null, {
    permissions: ['geolocation'],
    geolocation: { latitude: STORE_INPUT.lat, longitude: STORE_INPUT.lng, accuracy: 10 },
  });
  await signUpByCode(api, page, { email: 'jiyoung@example.com', role: 'Owner', name: 'Jiyoung' });
  await tapButton(page, 'Create store');
  await fillField(page, 'Store name', 'Cafe Moa');
  await page.getByRole('radio', { name: 'Café' }).click();
  await fillField(page, 'Address', STORE_INPUT.address);
  await tapButton(page, 'Use my current location');
  await expect(page.getByRole('textbox', { name: 'Pin' })).toHaveValue('37.562300, 126.925500');
  await fillField(page, 'Radius', '100');
  await expect(page.getByRole('checkbox', { name: 'GPS' })).toBeChecked();
  await tapButton(page, 'Save');
  await expect(page).toHaveURL(DASHBOARD_URL);

  await tapButton(page, 'Back');
  await expect(findButton(page, /Cafe Moa/)).toHaveText(/0\s*On duty\s*0\s*Late\s*0\s*Absent/);
});

test('saving without a pin says how to set it', async ({ api, openApp }) => {
  const page = await openApp(await createOwner(api), { path: '/stores/new' });
  await tapButton(page, 'Save');
  await expect(findText(page, 'Set the pin')).toBeVisible();
  await expectNoAxeViolations(page);
});

test('a partly known address keeps the typed text', async ({ api, openApp }) => {
  const { page, saveStore } = await openEditStore(api, openApp);
  await fillField(page, 'Address', '부산 해운대구 구남로 41');
  await tapButton(page, /부산광역시 해운대구/);
  await fillField(page, 'Pin', '35.1604, 129.1620');
  expect(await saveStore()).toMatchObject({
    address: '부산 해운대구 구남로 41',
    lat: 35.1604,
    lng: 129.162,
  });
});

test('a tap on the ring of the plain map moves the pin by the radius', async ({ api, openApp }) => {
  const { page, saveStore } = await openEditStore(api, openApp);
  const map = page.getByRole('img', { name: 'Map' });
  const { width, height } = await map.boundingBox();
  await map.click({ position: { x: width / 2, y: height / 4 } });
  const { lat, lng } = await saveStore();
  expect(lat).toBeCloseTo(STORE_INPUT.lat + 0.0009, 4);
  expect(lng).toBeCloseTo(STORE_INPUT.lng, 4);
});

test('the form adds the BSSID of the current network', async ({ api, openApp }) => {
  const { page, saveStore } = await openEditStore(api, openApp, {
    standIns: { bssid: 'A:B:C:D:E:F' },
  });
  await tapButton(page, 'Add current Wi-Fi');
  expect((await saveStore()).wifiBssids).toContain('0a:0b:0c:0d:0e:0f');
});

test('a changed payday applies from the chosen date', async ({ api, openApp }) => {
  const { page, saveStore } = await openEditStore(api, openApp);
  await fillField(page, 'Payday', '10');
  await fillField(page, 'Applies from', '2027.4.1');
  expect((await saveStore()).upcomingChanges).toEqual([
    { effectiveFrom: '2027-04-01', field: 'payday', value: 10, previousValue: 1 },
  ]);
});
