import { signIn } from '../../dev/apiClient.js';
import { SUPPORT_EMAIL } from '../../dev/server/localServer.js';
import { createOwner, createWorker } from '../support/scenario.js';
import { expect, test } from './fixtures.js';
import { fillField, findButton, findText, tapButton, tapTab } from './page.js';

/** Gives the page Chromium's virtual authenticator, which always verifies the user. */
async function addVirtualAuthenticator(page) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('WebAuthn.enable');
  await devTools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}

async function tapAndConfirm(page, label, confirmLabel = label) {
  await tapButton(page, label);
  await tapButton(page.getByRole('dialog'), confirmLabel);
}

async function openWithPasskey(api, openApp) {
  const worker = await createWorker(api);
  const page = await openApp(worker, { path: '/more' });
  await addVirtualAuthenticator(page);
  await tapButton(page, 'Passkeys');
  await tapButton(page, 'Add a passkey');
  await expect(findText(page, 'Not used yet')).toBeVisible();
  return { worker, page };
}

test('a user adds a passkey and signs in with it', async ({ api, openApp }) => {
  const { worker, page } = await openWithPasskey(api, openApp);
  await tapButton(page, 'Back');
  await tapAndConfirm(page, 'Sign out');
  await tapButton(page, 'Sign in with a passkey');
  await tapTab(page, 'More');
  await expect(findText(page, worker.email)).toBeVisible();
});

test('a second passkey on the same device is refused with the reason', async ({ api, openApp }) => {
  const { page } = await openWithPasskey(api, openApp);
  await tapButton(page, 'Add a passkey');
  await expect(findText(page, 'This device already has a passkey')).toBeVisible();
});

test('a removed passkey leaves the list', async ({ api, openApp }) => {
  const { page } = await openWithPasskey(api, openApp);
  await tapAndConfirm(page, /^Remove /, 'Remove');
  await expect(findText(page, 'Sign in without a code')).toBeVisible();
});

test('More shows the edited name', async ({ api, openApp }) => {
  const page = await openApp(await createWorker(api), { path: '/more' });
  await tapButton(page, 'Edit profile');
  await fillField(page, 'Display name', 'Kim Minsoo');
  await tapButton(page, 'Save');
  await expect(findText(page, 'Kim Minsoo')).toBeVisible();
});

test('a new account can change its role', async ({ api, openApp }) => {
  const page = await openApp(await createWorker(api), { path: '/profile' });
  await page.getByRole('radio', { name: 'Owner' }).click();
  await tapButton(page, 'Save');
  await expect(findText(page, 'Saved')).toBeVisible();
  await tapButton(page, 'Back');
  await expect(findButton(page, 'Create store').first()).toBeVisible();
});

test('the chosen language applies to the app and to notifications', async ({ api, openApp }) => {
  const worker = await createWorker(api);
  const page = await openApp(worker, { path: '/settings/language' });
  await page.getByRole('radio', { name: '한국어' }).click();
  await expect(page.getByRole('heading', { name: '언어' })).toBeVisible();
  await expect.poll(async () => (await worker.get('/me')).language).toBe('ko');
});

test('a user signs out another device', async ({ api, openApp }) => {
  const owner = await createOwner(api);
  const laptop = await signIn(api, owner.email);
  const page = await openApp(owner, { path: '/settings/devices' });
  await tapAndConfirm(page, 'Sign out Unknown device', 'Sign out');
  await expect.poll(async () => (await laptop.fetch('/me')).status).toBe(401);
});

test('a deletion request shows its date and can be cancelled', async ({ api, openApp }) => {
  const page = await openApp(await createWorker(api), { path: '/settings/deletion' });
  await tapAndConfirm(page, 'Request deletion');
  await expect(findText(page, 'Your account will be erased on Apr 7, 2027.')).toBeVisible();
  await tapButton(page, 'Keep my account');
  await expect(findButton(page, 'Request deletion')).toBeVisible();
});

test('More links support staff to the support desk', async ({ api, openApp }) => {
  const page = await openApp(await createWorker(api, { email: SUPPORT_EMAIL }), { path: '/more' });
  await expect(findButton(page, 'Support desk')).toBeVisible();
});
