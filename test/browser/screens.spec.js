import { listAppPaths } from '../support/appRoutes.js';
import { createRouteFixture, WEEKLY_CALCULATION } from '../support/routes/fixture.js';
import { createWorker, GPS_PROOF } from '../support/scenario.js';
import { expect, test } from './fixtures.js';
import { findButton, findText, listAxeViolations, tapButton, tapTab } from './page.js';
import { listScreenDefects } from './screenDefects.js';

/** Each entry maps a path pattern to text that its screen shows once the data has loaded. */
const SHARED_SCREENS = {
  '/calculations': 'Weekly',
  '/calculations/:calculationId': 'Formula steps',
  '/calculator': 'Severance',
  '/channels/:channelId': 'Between the two of us',
  '/chat/:userId': 'Between the two of us',
  '/contacts': 'Lee Hana',
  '/inquiry': 'Dangbeon Support',
  '/messenger': 'Cafe Moa',
  '/more': 'Sign out',
  '/notifications': 'Cafe Moa',
  '/payslips/:payslipId': 'Base pay',
  '/profile': 'Display name',
  '/records/:attendanceId': 'Edit history',
  '/requests': 'Mon, Mar 15',
  '/requests/:requestId': 'Progress',
  '/settings/deletion': 'What is erased',
  '/settings/devices': 'This device',
  '/settings/language': '한국어',
  '/settings/notifications': 'Hiring',
  '/settings/passkeys': 'Sign in without a code',
  '/settings/privacy': 'What we keep',
  '/support': 'Only support staff',
};

const SCREENS_BY_ROLE = {
  owner: {
    ...SHARED_SCREENS,
    '/': 'Cafe Moa',
    '/join/:code?': 'This invite is for workers',
    '/memberships/:membershipId': 'Hourly wage',
    '/schedule': 'Labour cost',
    '/stores/new': 'Store name',
    '/stores/:storeId': 'Alexandria',
    '/stores/:storeId/applications': 'Oh Sena',
    '/stores/:storeId/edit': 'Store name',
    '/stores/:storeId/flagged': 'Nothing to review',
    '/stores/:storeId/invites': 'Copy link',
    '/stores/:storeId/needs': 'A usual week',
    '/stores/:storeId/payroll': 'Pay by person',
    '/stores/:storeId/payroll/:membershipId': 'Base pay',
    '/stores/:storeId/qr': 'New code in',
    '/stores/:storeId/records': 'Alexandria',
    '/stores/:storeId/staff': 'Alexandria',
  },
  worker: {
    ...SHARED_SCREENS,
    '/': 'expected pay',
    '/applications': 'Accepted',
    '/availability': 'Monday',
    '/check': 'Cafe Moa',
    '/find': 'Bakery Haru',
    '/join/:code?': 'Cafe Moa',
    '/pay': 'Base pay',
    '/payslips': 'Cafe Moa',
    '/records': 'Cafe Moa',
    '/requests/new': 'Shift swap',
    '/schedule': '09:00',
    '/stores/:storeId': 'About the job',
  },
};

/** The roles share one UI kit, so one colour scheme each checks the contrast of both palettes. */
const COLOR_SCHEMES = { owner: 'light', worker: 'dark' };

/** Returns the fixture's user of `role`, and a value for each route parameter. */
async function createScreenFixture(api, role) {
  const { owner, worker, store, ids, outsiders } = await createRouteFixture(api);
  await worker.patch('/me', { name: 'Alexandria Wolfeschlegelstein-Montgomery' });
  await owner.patch(`/stores/${store.id}`, { name: 'Cafe Moa Roastery and Bakery Yeonnamdong' });
  await outsiders.stranger.post(`/stores/${store.id}/applications`, { message: 'Hello' });
  const [user, partner] = role === 'owner' ? [owner, worker] : [worker, owner];
  const calculation = await user.post('/calculations', WEEKLY_CALCULATION);
  return { user, params: { ...ids, userId: partner.id, calculationId: calculation.id } };
}

/** Rebuilds the navigation state from `path` as a page load does, without parsing the bundle again. */
function openPath(page, path) {
  return page.evaluate(async (url) => {
    // `evaluate` suspends the CSP for its own task, during which zod would cache that eval works.
    await new Promise((resolve) => setTimeout(resolve));
    window.history.replaceState(null, '', url);
    window.dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}

for (const [role, screens] of Object.entries(SCREENS_BY_ROLE)) {
  test(`every ${role} route has an entry`, async () => {
    expect(Object.keys(screens).sort()).toEqual((await listAppPaths(role)).sort());
  });

  test(`every ${role} screen is accessible and fits 320 px`, async ({ api, openApp }) => {
    test.slow();
    const { user, params } = await createScreenFixture(api, role);
    const page = await openApp(user, {
      viewport: { width: 320, height: 640 },
      colorScheme: COLOR_SCHEMES[role],
      standIns: { location: { position: GPS_PROOF } },
    });
    await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();

    for (const [pattern, expectedText] of Object.entries(screens)) {
      await openPath(
        page,
        pattern.replace(/:(\w+)\??/g, (match, name) => params[name]),
      );
      await expect.soft(findText(page, expectedText), pattern).toBeVisible();
      await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
      expect.soft(await listScreenDefects(page), pattern).toEqual([]);
      expect.soft(await listAxeViolations(page), pattern).toEqual([]);
    }
  });
}

test('the browser’s Back button closes the sheet of the tab that it leaves', async ({
  api,
  openApp,
}) => {
  const page = await openApp(await createWorker(api));
  await tapTab(page, 'More');
  await tapButton(page, 'Sign out');
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a worker’s schedule opens offline, without the calendar library', async ({
  api,
  openApp,
}) => {
  const page = await openApp(await createWorker(api));
  await expect(findText(page, 'You have no store yet')).toBeVisible();
  await page.context().setOffline(true);
  await expect(findText(page, 'Offline.')).toBeVisible();
  await tapTab(page, 'Schedule');
  await tapButton(page, 'Following week');
  await expect(findButton(page, /^Mon 15/)).toBeVisible();
});
