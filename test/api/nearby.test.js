import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { offsetPoint } from '@dangbeon/rules/coordinates.js';
import { measureDistanceM } from '@dangbeon/rules/geo.js';
import {
  createOwner,
  createStore,
  createWorker,
  startTestApi,
  STORE_INPUT,
} from '../support/scenario.js';

const ORIGIN = { lat: STORE_INPUT.lat, lng: STORE_INPUT.lng };

async function createSearch(t) {
  const api = await startTestApi(t);
  const owner = await createOwner(api);
  const worker = await createWorker(api);
  return {
    owner,
    searchNearby: (filter) => worker.get('/stores/nearby', { ...ORIGIN, radiusKm: 5, ...filter }),
    searchLabels: async (q) => (await worker.get('/places', { q })).items.map(({ label }) => label),
  };
}

describe('nearby stores', () => {
  test('the pages hold every store within the radius, nearest first', async (t) => {
    const { owner, searchNearby } = await createSearch(t);
    const expectedIds = [];
    for (let index = 1; index <= 70; index++) {
      const distanceM = index * 81;
      const point = offsetPoint(ORIGIN, {
        eastM: distanceM * Math.cos(index),
        northM: distanceM * Math.sin(index),
      });
      const { id } = await createStore(owner, point);
      if (distanceM <= 5000) expectedIds.push(id);
    }
    const firstPage = await searchNearby();
    const secondPage = await searchNearby({ cursor: firstPage.next });
    assert.deepEqual(
      [...firstPage.items, ...secondPage.items].map(({ id }) => id),
      expectedIds,
    );
  });

  test('distanceM is the great-circle distance', async (t) => {
    const { owner, searchNearby } = await createSearch(t);
    const store = await createStore(owner, { lat: 37.59, lng: 126.96 });
    const { items } = await searchNearby();
    assert.equal(items[0].distanceM, Math.round(measureDistanceM(ORIGIN, store)));
  });

  test('a category narrows the result', async (t) => {
    const { owner, searchNearby } = await createSearch(t);
    await createStore(owner);
    const bakery = await createStore(owner, { category: 'bakery' });
    const { items } = await searchNearby({ category: 'bakery' });
    assert.deepEqual(
      items.map(({ id }) => id),
      [bakery.id],
    );
  });

  test('a radius other than 1, 3 or 5 km is refused', async (t) => {
    const { searchNearby } = await createSearch(t);
    await assert.rejects(searchNearby({ radiusKm: 500 }), {
      status: 422,
      message: 'Choose a radius of 1, 3 or 5 km.',
    });
  });
});

describe('address search on a new database', () => {
  for (const query of ['마포', '마포'.normalize('NFD'), 'mapo', '서울시 마포구 월드컵북로 21']) {
    test(`${query} gives the district`, async (t) => {
      const { searchLabels } = await createSearch(t);
      assert.deepEqual(await searchLabels(query), ['서울특별시 마포구']);
    });
  }

  for (const query of ['연남', '서울특별시 마포구 연남동 227-15', 'cafe moa']) {
    test(`${query} gives the address of an open store first`, async (t) => {
      const { owner, searchLabels } = await createSearch(t);
      await createStore(owner);
      assert.equal((await searchLabels(query))[0], STORE_INPUT.address);
    });
  }

  test('a store is found by its edited address only', async (t) => {
    const { owner, searchLabels } = await createSearch(t);
    await owner.patch(`/stores/${(await createStore(owner)).id}`, { address: '망원로 7' });
    assert.deepEqual([await searchLabels('망원'), await searchLabels('연남')], [['망원로 7'], []]);
  });

  test('search syntax in the query is plain text', async (t) => {
    const { searchLabels } = await createSearch(t);
    for (const query of ['"', '%_*', 'zz" OR "zz', 'NEAR(zz', '😀']) {
      await assert.doesNotReject(searchLabels(query));
    }
  });
});

for (const [condition, hideStore] of [
  [
    'that is closed to applicants',
    (owner, store) => owner.patch(`/stores/${store.id}`, { openToApply: false }),
  ],
  ['whose owner asked for deletion', (owner) => owner.post('/me/deletion')],
]) {
  test(`a store ${condition} appears in no search`, async (t) => {
    const { owner, searchNearby, searchLabels } = await createSearch(t);
    await hideStore(owner, await createStore(owner));
    assert.deepEqual([(await searchNearby()).items, await searchLabels('연남')], [[], []]);
  });
}
