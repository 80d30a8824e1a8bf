import { createOwner, createStore } from '../support/scenario.js';
import { expect, test } from './fixtures.js';
import {
  expectNoAxeViolations,
  fillField,
  findButton,
  findText,
  signInByCode,
  signUpByCode,
  tapButton,
  tapTab,
} from './page.js';

function readTabStorage(page) {
  return page.evaluate(() => JSON.stringify({ ...sessionStorage }));
}

test('a new user stays signed in after a reload', async ({ api, openApp }) => {
  const page = await openApp(null);
  await signUpByCode(api, page, { email: 'jiyoung@example.com', role: 'Owner', name: 'Jiyoung' });
  await page.reload();
  await expect(findText(page, 'Jiyoung')).toBeVisible();
});

test('the screens before Home have no axe violations', async ({ api, openApp }) => {
  const page = await openApp(null);
  await expect(findButton(page, 'Send code')).toBeVisible();
  await expectNoAxeViolations(page);
  await signInByCode(api, page, 'jiyoung@example.com');
  await tapButton(page, 'Continue');
  await expect(findText(page, 'Choose Owner or Worker.')).toBeVisible();
  await expectNoAxeViolations(page);
});

test('a malformed address shows the server’s reason in the device’s language', async ({
  openApp,
}) => {
  const page = await openApp(null, { language: 'ko' });
  await fillField(page, '이메일', 'jiyoung');
  await tapButton(page, '인증번호 받기');
  await expect(findText(page, '이메일 주소를 입력해 주세요')).toBeVisible();
});

test('a revoked session returns to sign-in', async ({ api, openApp }) => {
  const owner = await createOwner(api);
  const page = await openApp(owner);
  await tapTab(page, 'More');
  await owner.delete('/me/sessions/current');
  await expect(findButton(page, 'Send code')).toBeVisible();
});

test.describe('with a stored cache', () => {
  async function openCachedHome(api, openApp) {
    const owner = await createOwner(api);
    await createStore(owner);
    const page = await openApp(owner);
    await expect.poll(() => readTabStorage(page)).toContain('Cafe Moa');
    return { owner, page };
  }

  test('Home shows the last data while the server is unreachable', async ({ api, openApp }) => {
    const { page } = await openCachedHome(api, openApp);
    await page.route('**/api/v1/**', (route) => route.abort());
    await page.reload();
    await expect(findText(page, 'Cannot reach the server. Showing')).toBeVisible();
    await expect(findText(page, 'Cafe Moa')).toBeVisible();
  });

  test('the end of the session wipes the cache', async ({ api, openApp }) => {
    const { owner, page } = await openCachedHome(api, openApp);
    await owner.delete('/me/sessions/current');
    await expect.poll(() => readTabStorage(page)).not.toContain('Cafe Moa');
  });
});
