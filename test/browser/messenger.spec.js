import { createImage, createSupportAgent, listTexts, postText } from '../support/messenger.js';
import { createWorker, createWorkplace } from '../support/scenario.js';
import { expect, test } from './fixtures.js';
import { expectNoAxeViolations, fillField, findButton, findText, tapButton } from './page.js';

async function sendText(page, text) {
  await fillField(page, 'Message', text);
  await tapButton(page, 'Send');
}

test('opening a chat clears its unread badge', async ({ api, openApp }) => {
  const { owner, store, worker } = await createWorkplace(api);
  const page = await openApp(worker, { path: '/messenger' });
  await postText(owner, store.id, 'Staff meeting at five');
  await expect(page.getByRole('tab', { name: 'Messenger, 1 new' })).toBeVisible();
  await tapButton(page, /Staff meeting at five/);
  await expect(findText(page.getByRole('log'), 'Staff meeting at five')).toBeVisible();
  await tapButton(page, 'Back');
  await expect(page.getByRole('tab', { name: 'Messenger', exact: true })).toBeVisible();
});

test('a sent message shows when it is read', async ({ api, openApp }) => {
  const { owner, worker } = await createWorkplace(api);
  const channel = await worker.post('/channels', { userId: owner.id });
  const page = await openApp(owner, { path: `/chat/${worker.id}` });
  await sendText(page, 'Can you start at eight?');
  await expect.poll(() => listTexts(worker, channel.id)).toHaveLength(1);
  await worker.post(`/channels/${channel.id}/read`);
  await expect(findText(page, 'Read', { exact: true })).toBeVisible();
});

test('a failed message survives a restart and is sent once by Retry', async ({ api, openApp }) => {
  const { owner, store, worker } = await createWorkplace(api);
  const page = await openApp(worker, { path: `/channels/${store.id}` });
  await page.route('**/messages', (route) =>
    route.request().method() === 'POST' ? route.abort() : route.continue(),
  );
  await sendText(page, 'Running late');
  await expect(findButton(page, 'Retry')).toBeVisible();
  await page.unrouteAll({ behavior: 'wait' });
  await page.reload();
  await tapButton(page, 'Retry');
  await expect.poll(() => listTexts(owner, store.id)).toEqual(['Running late']);
  await expect(page.getByRole('log').getByText('Running late')).toHaveCount(1);
});

test('a photo is sent and opens in the viewer', async ({ api, openApp }) => {
  const { store, worker } = await createWorkplace(api);
  const page = await openApp(worker, { path: `/channels/${store.id}` });
  await tapButton(page, 'Send a photo');
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Choose from library');
  const buffer = await createImage(2000, 500).png().toBuffer();
  await (await fileChooser).setFiles({ name: 'shelf.png', mimeType: 'image/png', buffer });
  await tapButton(page, 'View photo');
  const image = page.getByRole('img', { name: 'Photo from Kim Minsu' });
  await expect(image).toHaveJSProperty('naturalWidth', 1600);
});

test('acceptance 12: a worker whose membership ended cannot post in the team channel', async ({
  api,
  openApp,
}) => {
  const { owner, store, worker, membership } = await createWorkplace(api);
  const page = await openApp(worker, { path: `/channels/${store.id}` });
  await sendText(page, 'Thank you for everything');
  await expect.poll(() => listTexts(owner, store.id)).toHaveLength(1);
  await owner.post(`/memberships/${membership.id}/end`);

  await expect(findText(page, 'Only people who work at this store now')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Message' })).toHaveCount(0);
  await expect(postText(worker, store.id, 'One more thing')).rejects.toMatchObject({ status: 403 });
});

test('support answers and closes an inquiry sent from More', async ({ api, openApp }) => {
  const deskPage = await openApp(await createSupportAgent(api), { path: '/support' });
  const userPage = await openApp(await createWorker(api), { path: '/more' });
  await tapButton(userPage, /One-to-one inquiry/);
  await sendText(userPage, 'Where is my payslip?');

  await tapButton(deskPage, /Where is my payslip/);
  await sendText(deskPage, 'Under More, once payroll is closed.');
  await expect(findText(userPage, 'Under More, once payroll is closed.')).toBeVisible();
  await tapButton(deskPage, 'Close inquiry');
  await expect(findText(userPage, 'This inquiry is closed.')).toBeVisible();
  await expectNoAxeViolations(userPage);
});
