import { nat, sample } from 'fast-check';
import { postText, seedMessages } from '../support/messenger.js';
import { createWorkplace } from '../support/scenario.js';
import { expect, test } from './fixtures.js';
import { findText } from './page.js';

/** FlashList reapplies its initial position on timers, which would undo an earlier scroll. */
const INITIAL_SCROLL_DURATION_MS = 1000;

function findMessage(page, number) {
  return page.getByRole('log').getByText(`Message ${number}`, { exact: true });
}

/** Top to bottom. The list recycles its rows, so their DOM order is arbitrary. */
function listRenderedTexts(page) {
  return page
    .getByRole('log')
    .getByText(/^Message \d+$/)
    .evaluateAll((elements) =>
      elements
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((element) => element.textContent),
    );
}

/** Returns the list of the server's ends of the sockets, which grows with each connection. */
function recordServerSockets({ context: { live } }) {
  const sockets = [];
  const addSocket = live.addSocket.bind(live);
  live.addSocket = (socket, session) => {
    sockets.push(socket);
    addSocket(socket, session);
  };
  return sockets;
}

async function openSeededThread({ api, openApp }, count) {
  const { owner, store, worker } = await createWorkplace(api);
  await seedMessages(api, { channelId: store.id, senderId: owner.id, count });
  const page = await openApp(worker, { path: `/channels/${store.id}` });
  await expect(findMessage(page, count)).toBeInViewport();
  return page;
}

test('200 messages are shown once and in order while the socket is cut at random', async ({
  api,
  openApp,
}) => {
  const { owner, store, worker } = await createWorkplace(api);
  const sockets = recordServerSockets(api);
  // Tall enough that the list renders every row.
  const viewport = { width: 390, height: 9500 };
  const page = await openApp(worker, { path: `/channels/${store.id}`, viewport });
  await expect(findText(page, 'Say hello')).toBeVisible();

  const texts = Array.from({ length: 200 }, (_, index) => `Message ${index + 1}`);
  const cutIndexes = sample(nat(199), { seed: 1, numRuns: 8, unbiased: true });
  const reconnectIndexes = sample(nat(199), { seed: 2, numRuns: 16, unbiased: true });
  for (const [index, text] of texts.entries()) {
    if ([...cutIndexes, ...reconnectIndexes].includes(index)) {
      await expect.poll(() => sockets.length, { intervals: [20] }).toBe(1);
    }
    if (cutIndexes.includes(index)) sockets.pop().terminate();
    await postText(owner, store.id, text);
  }

  await expect.poll(() => listRenderedTexts(page)).toEqual(texts);
});

test('opening a thread of 10,000 messages loads and renders no more than one page', async ({
  api,
  openApp,
}) => {
  const page = await openSeededThread({ api, openApp }, 10_000);
  const cursorRequests = await page.evaluate(() =>
    performance.getEntriesByType('resource').filter(({ name }) => name.includes('cursor=')),
  );
  expect(cursorRequests).toEqual([]);
  expect((await listRenderedTexts(page)).length).toBeLessThanOrEqual(50);
});

test('scrolling to the top loads the older page and keeps the position', async ({
  api,
  openApp,
}) => {
  const page = await openSeededThread({ api, openApp }, 120);
  await page.waitForTimeout(INITIAL_SCROLL_DURATION_MS);
  await findMessage(page, 120).hover();
  await page.mouse.wheel(0, -5000);
  await expect(findMessage(page, 70)).toBeVisible();
  await expect(findMessage(page, 72)).toBeInViewport();
});
