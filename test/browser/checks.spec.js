import { listRecords } from '../support/attendance.js';
import {
  addPublishedShift,
  createWorker,
  createWorkplace,
  STORE_INPUT,
} from '../support/scenario.js';
import { expect, test } from './fixtures.js';
import { fillField, findButton, findText, signInByCode, tapButton } from './page.js';

const AT_STORE = {
  permissions: ['geolocation'],
  geolocation: { latitude: STORE_INPUT.lat, longitude: STORE_INPUT.lng, accuracy: 10 },
};
const ON_STORE_WIFI = { standIns: { bssid: STORE_INPUT.wifiBssids[0] } };
const DEGREES_PER_300_M = 0.002698;

test.use({ now: '2027-03-08T09:00:00+09:00' });

async function createShiftStartingNow(api, store) {
  const workplace = await createWorkplace(api, { store });
  await addPublishedShift(workplace);
  return workplace;
}

async function queueCheck(page, label) {
  await tapButton(page, label);
  await expect(findText(page, /Check-(in|out) queued/)).toBeVisible();
  await tapButton(page, 'Done');
}

/** Returns a page that was cold-started from its stored cache while the API is unreachable. */
async function openUnreachableApp(openApp, worker) {
  const page = await openApp(worker, ON_STORE_WIFI);
  await expect
    .poll(() => page.evaluate(() => sessionStorage.getItem('dangbeon.cache') ?? ''))
    .toContain('/me/duty');
  await page.route('**/api/v1/**', (route) => route.abort());
  await page.reload();
  return page;
}

test('acceptance 5: a GPS check-in outside the radius is refused', async ({ api, openApp }) => {
  const workplace = await createShiftStartingNow(api, { methods: ['gps'] });
  const geolocation = { ...AT_STORE.geolocation, latitude: STORE_INPUT.lat + DEGREES_PER_300_M };
  const page = await openApp(workplace.worker, { ...AT_STORE, geolocation });
  await tapButton(page, 'Check in');
  await expect(findText(page, 'Too far (300 m)')).toBeVisible();
  expect(await listRecords(workplace)).toEqual([]);
});

test('acceptance 10: an offline Wi-Fi check-in syncs on reconnection', async ({ api, openApp }) => {
  const { owner, worker, store } = await createShiftStartingNow(api, { methods: ['wifi'] });
  const board = await openApp(owner, { path: `/stores/${store.id}` });
  const page = await openApp(worker, ON_STORE_WIFI);
  await expect(findButton(page, 'Check in')).toBeVisible();

  await page.context().setOffline(true);
  await queueCheck(page, 'Check in');
  await expect(findText(page, '1 check waiting to be sent')).toBeVisible();
  await expect(findText(board, 'Not yet')).toBeVisible();

  await page.context().setOffline(false);
  await expect(findText(board, 'Working', { exact: true })).toBeVisible();
  await expect(findText(page, '1 check waiting to be sent')).toBeHidden();
});

test('A7: queued checks survive a restart and a 401, and only their user sends them', async ({
  api,
  openApp,
  setClock,
}) => {
  const workplace = await createShiftStartingNow(api, { methods: ['wifi'] });
  const otherUser = await createWorker(api, { name: 'Lee Seoyeon' });
  const page = await openUnreachableApp(openApp, workplace.worker);
  await setClock('2027-03-08T09:00:00+09:00');
  await queueCheck(page, 'Check in');
  await setClock('2027-03-08T13:00:00+09:00');
  await queueCheck(page, 'Check out');

  await workplace.worker.delete('/me/sessions/current');
  await page.unrouteAll();
  await page.reload();
  await signInByCode(api, page, otherUser.email);
  await expect(findText(page, 'You have no store yet')).toBeVisible();
  expect(await listRecords(workplace)).toMatchObject([{ state: 'absent' }]);

  await otherUser.delete('/me/sessions/others');
  await signInByCode(api, page, workplace.worker.email);
  await expect.poll(() => listRecords(workplace)).toMatchObject([{ minutes: 240, offline: true }]);
});

test('A8: withdrawn location access reuses no earlier fix and shows each method’s reason', async ({
  api,
  openApp,
}) => {
  const { worker } = await createShiftStartingNow(api);
  const page = await openApp(worker, AT_STORE);
  await expect(findButton(page, 'Check in')).toBeVisible();
  await tapButton(page, 'Check-in');
  await tapButton(page, 'Done');

  await page.context().clearPermissions();
  await tapButton(page, 'Check out');
  await expect(findText(page, 'Camera permission is off.')).toBeVisible();
  await expect(findText(page, 'Location permission is off.')).toBeVisible();
  await expect(findText(page, 'cannot read Wi-Fi')).toBeVisible();
});

test('a queued check that the server refuses is listed until it is sent as a correction', async ({
  api,
  openApp,
}) => {
  const { owner, worker, store } = await createShiftStartingNow(api, { methods: ['wifi'] });
  const page = await openUnreachableApp(openApp, worker);
  await queueCheck(page, 'Check in');
  await owner.patch(`/stores/${store.id}`, { methods: ['gps'] });
  await page.unrouteAll();
  await page.reload();
  await expect(findText(page, 'This store does not use that check method.')).toBeVisible();

  await api.clock.set('2027-03-08T09:10:00+09:00');
  await tapButton(page, 'Request a correction');
  await fillField(page, 'Reason', 'The check failed');
  await tapButton(page, 'Send request');
  await expect(findButton(page, 'Cancel request')).toBeVisible();
  await tapButton(page, 'Back');
  await expect(findText(page, 'Your correction is waiting for the owner.')).toBeVisible();
  await expect(findText(page, 'This store does not use that check method.')).toBeHidden();
});

test('unscheduled work starts from the check screen and is flagged', async ({ api, openApp }) => {
  const workplace = await createWorkplace(api);
  const page = await openApp(workplace.worker, AT_STORE);
  await tapButton(page, 'Check-in');
  await tapButton(page, 'Start at Cafe Moa');
  await expect(findText(page, 'Checked in')).toBeVisible();
  expect(await listRecords(workplace)).toMatchObject([{ flags: ['unscheduled'] }]);
});
