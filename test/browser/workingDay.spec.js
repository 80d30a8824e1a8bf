import { STORE_INPUT } from '../support/scenario.js';
import { expect, test } from './fixtures.js';
import { fillField, findText, signUpByCode, tapButton, tapTab } from './page.js';

const AT_STORE = {
  permissions: ['geolocation'],
  geolocation: { latitude: STORE_INPUT.lat, longitude: STORE_INPUT.lng, accuracy: 10 },
};

test('a working day runs from sign-up to pay through the screens alone', async ({
  api,
  openApp,
  setClock,
}) => {
  const owner = await openApp(null, AT_STORE);
  const worker = await openApp(null, AT_STORE);

  await test.step('the owner signs up and creates a store', async () => {
    await signUpByCode(api, owner, { email: 'owner@example.com', role: 'Owner', name: 'Jiyoung' });
    await tapButton(owner, 'Create store');
    await fillField(owner, 'Store name', 'Cafe Moa');
    await owner.getByRole('radio', { name: 'Café' }).click();
    await fillField(owner, 'Address', STORE_INPUT.address);
    await tapButton(owner, 'Use my current location');
    await expect(owner.getByRole('textbox', { name: 'Pin' })).not.toBeEmpty();
    await tapButton(owner, 'Save');
    await tapButton(owner, /^Applications/);
  });

  await test.step('the worker applies and is hired', async () => {
    await signUpByCode(api, worker, { email: 'minsu@example.com', role: 'Worker', name: 'Minsu' });
    await tapButton(worker, 'Find Stores');
    await tapButton(worker, /Cafe Moa.*Café/);
    await tapButton(worker, 'Apply');
    await tapButton(worker, 'Send');
    await tapButton(owner, 'Accept');
    await fillField(owner, 'Hourly wage', '11,000');
    await tapButton(owner, 'Hire');
    await tapButton(worker, 'Go to Home');
  });

  await test.step('the owner publishes a shift for today', async () => {
    await owner.goto('/schedule');
    await tapButton(owner, 'Previous week');
    await tapButton(owner, 'Minsu, Mon, Mar 8, add shift');
    await tapButton(owner, /^09:00–13:00/);
    await tapButton(owner, 'Publish');
    await expect(findText(worker, '09:00–13:00')).toBeVisible();
    await tapTab(owner, 'Home');
    await tapButton(owner, /Cafe Moa/);
  });

  await test.step('the board follows the check-in without a reload', async () => {
    await expect(findText(owner, 'Not yet')).toBeVisible();
    await setClock('2027-03-08T09:00:00+09:00');
    await worker.reload();
    await tapButton(worker, 'Check in');
    await expect(findText(owner, 'Working', { exact: true })).toBeVisible();
  });

  await test.step('the worker checks out and sees the pay', async () => {
    await setClock('2027-03-08T13:30:00+09:00');
    await tapButton(worker, 'Done');
    await tapButton(worker, 'Check out');
    await tapButton(worker, 'Done');
    await expect(findText(owner, 'Left', { exact: true })).toBeVisible();
    await expect(findText(worker, 'Earned ₩49,500')).toBeVisible();
  });
});
