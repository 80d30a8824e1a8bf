import { readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { writeQrCameraFeed } from '../support/cameraFeed.js';
import { getLaunchOptions } from '../support/chromium.js';
import { addPublishedShift, createWorkplace } from '../support/scenario.js';
import { expect, test } from './fixtures.js';
import { findButton, findText, tapButton } from './page.js';

const FEED_PATH = path.join(tmpdir(), `dangbeon-camera-${process.pid}.y4m`);

test.use({
  now: '2027-03-08T09:00:00+09:00',
  launchOptions: getLaunchOptions([
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${FEED_PATH}`,
  ]),
});

test.beforeAll(async () => {
  const wasmBinary = await readFile(
    new URL(import.meta.resolve('zxing-wasm/reader/zxing_reader.wasm')),
  );
  prepareZXingModule({ overrides: { wasmBinary } });
});
test.afterAll(() => rm(FEED_PATH, { force: true }));

function findQrImage(page) {
  return page.getByRole('img', { name: 'Check-in QR code' });
}

async function decodeDisplayedCode(page) {
  const [barcode] = await readBarcodes(await findQrImage(page).screenshot());
  return barcode.text;
}

async function openQrScreen(api, openApp) {
  const workplace = await createWorkplace(api, { store: { methods: ['gps', 'qr'] } });
  await addPublishedShift(workplace);
  const ownerPage = await openApp(workplace.owner, { path: `/stores/${workplace.store.id}` });
  await tapButton(ownerPage, /QR display/);
  return { ...workplace, ownerPage };
}

async function openStoreDisplay(api, openApp) {
  const { ownerPage } = await openQrScreen(api, openApp);
  await tapButton(ownerPage, 'Use this device as the store’s display');
  await tapButton(ownerPage, 'Use as display');
  await expect(findButton(ownerPage, 'Stop using as a display')).toBeVisible();
  await expect(findQrImage(ownerPage)).toBeVisible();
  return ownerPage;
}

test('acceptance 6: with GPS denied, a scanned code checks the worker in', async ({
  api,
  openApp,
}) => {
  const { worker, ownerPage } = await openQrScreen(api, openApp);
  await writeQrCameraFeed(FEED_PATH, await decodeDisplayedCode(ownerPage));
  await tapButton(ownerPage, 'Back');

  const page = await openApp(worker, { permissions: ['camera'] });
  await tapButton(page, 'Check in');
  await expect(findText(page, 'Checked in')).toBeVisible();
  await expect(findText(page, 'Location permission is off.')).toBeVisible();
  await expect(findText(ownerPage, 'Working', { exact: true })).toBeVisible({ timeout: 5000 });
});

test('acceptance 7: a code that is 3 minutes old is refused', async ({
  api,
  openApp,
  setClock,
}) => {
  const { worker, ownerPage } = await openQrScreen(api, openApp);
  await writeQrCameraFeed(FEED_PATH, await decodeDisplayedCode(ownerPage));
  await setClock('2027-03-08T09:03:00+09:00');

  const page = await openApp(worker, { permissions: ['camera'] });
  await tapButton(page, 'Check in');
  await expect(findText(page, 'This QR code has expired.')).toBeVisible();
  expect((await worker.get('/me/duty')).records).toEqual([]);
});

test('a store display keeps none of the owner’s cached data', async ({ api, openApp }) => {
  const page = await openStoreDisplay(api, openApp);
  await page.reload();
  await expect(findQrImage(page)).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify({ ...sessionStorage }))).not.toContain(
    'Kim Minsu',
  );
});

test('an offline display rotates its prefetched codes and then shows none', async ({
  api,
  openApp,
  setClock,
}) => {
  const page = await openStoreDisplay(api, openApp);
  const firstCode = await decodeDisplayedCode(page);
  await page.context().setOffline(true);

  await setClock('2027-03-08T09:05:00+09:00');
  await expect.poll(() => decodeDisplayedCode(page)).not.toBe(firstCode);
  await setClock('2027-03-08T09:15:00+09:00');
  await expect(findText(page, 'No current code')).toBeVisible();
  await expect(findQrImage(page)).toBeHidden();
});
