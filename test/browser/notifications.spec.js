import { postText } from '../support/messenger.js';
import { addDraftShift, addPublishedShift, createWorkplace } from '../support/scenario.js';
import { expect, test } from './fixtures.js';
import { findButton, findText, tapButton } from './page.js';

const WITHOUT_PUSH_TOKEN = { worker: { pushToken: null } };

/** Resolves once the server has the device's token and the device has its last-seen id. */
async function waitForPushRegistration(page, user) {
  await expect.poll(async () => (await user.get('/me')).pushToken).not.toBeNull();
  await expect
    .poll(() => page.evaluate(() => sessionStorage.getItem('dangbeon.lastPushId')))
    .not.toBeNull();
}

function listRecordedPushes(page) {
  return page.evaluate(() => window.recordingPush.recording.getState().messages);
}

test('acceptance 4: publishing sends the worker a push that opens the shifts', async ({
  api,
  openApp,
}) => {
  const workplace = await createWorkplace(api, WITHOUT_PUSH_TOKEN);
  await addDraftShift(workplace, {
    date: '2027-03-16',
    start: '10:30',
    end: '15:00',
    breakMin: 30,
  });
  const workerPage = await openApp(workplace.worker, { path: '/more' });
  const ownerPage = await openApp(workplace.owner, { path: '/schedule' });
  await waitForPushRegistration(workerPage, workplace.worker);

  await tapButton(ownerPage, /^Publish/);
  await expect
    .poll(() => listRecordedPushes(workerPage))
    .toMatchObject([{ title: 'Schedule published' }]);

  const [push] = await listRecordedPushes(workerPage);
  await workerPage.evaluate((message) => window.recordingPush.open(message), push);
  await expect(findText(workerPage, /10:30.*15:00/)).toBeVisible();
});

test('a message in the open chat raises no push', async ({ api, openApp }) => {
  const { owner, store, worker } = await createWorkplace(api, WITHOUT_PUSH_TOKEN);
  const direct = await owner.post('/channels', { userId: worker.id });
  const page = await openApp(worker, { path: `/channels/${store.id}` });
  await expect(findText(page, 'Say hello')).toBeVisible();
  await waitForPushRegistration(page, worker);
  await postText(owner, store.id, 'In the open chat');
  await postText(owner, direct.id, 'In another chat');
  await expect.poll(() => listRecordedPushes(page)).toMatchObject([{ body: 'In another chat' }]);
});

test('with permission refused, the bell counts a notification and opens it', async ({
  api,
  openApp,
}) => {
  const workplace = await createWorkplace(api, WITHOUT_PUSH_TOKEN);
  const page = await openApp(workplace.worker, {
    path: '/more',
    standIns: { isPushRefused: true },
  });
  await expect(findButton(page, 'Notifications, 1 new')).toBeVisible();
  await addPublishedShift(workplace);
  await tapButton(page, 'Notifications, 2 new');
  await expect(findButton(page, /Schedule published/)).toBeVisible();
  await tapButton(page, /Schedule published/);
  await expect(page).toHaveURL(/\/schedule/);
  await expect(findButton(page, 'Notifications, 1 new')).toBeVisible();
});

test('a switch in settings turns its category off', async ({ api, openApp }) => {
  const { worker } = await createWorkplace(api);
  const page = await openApp(worker, { path: '/settings/notifications' });
  await page.getByRole('switch', { name: 'Messages' }).click();
  await expect
    .poll(() => worker.get('/notifications/settings'))
    .toMatchObject({ messenger: false });
});
