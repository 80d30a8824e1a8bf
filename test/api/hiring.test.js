import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  createOwner,
  createStore,
  createWorker,
  listPushes,
  startTestApi,
  startWorkplace,
} from '../support/scenario.js';

async function createVacancy(t, storeFields) {
  const api = await startTestApi(t);
  const owner = await createOwner(api);
  const store = await createStore(owner, storeFields);
  const worker = await createWorker(api, { birthDate: '2005-03-09' });
  const apply = (message = 'Hello') => worker.post(`/stores/${store.id}/applications`, { message });
  return { api, owner, store, worker, apply };
}

describe('applications', () => {
  test('the owner sees the applicant’s name, age and message, but no photo', async (t) => {
    const { owner, store, apply } = await createVacancy(t);
    await apply();
    const { items } = await owner.get(`/stores/${store.id}/applications`);
    const [{ name, age, message, photoUrl }] = items;
    assert.deepEqual([name, age, message, photoUrl], ['Kim Minsu', 21, 'Hello', undefined]);
  });

  test('a second pending application is a conflict', async (t) => {
    const { apply } = await createVacancy(t);
    await apply();
    await assert.rejects(apply(), { status: 409 });
  });

  test('a message holds 300 code points and no more', async (t) => {
    const { apply } = await createVacancy(t);
    await assert.rejects(apply('😀'.repeat(301)), { status: 422 });
    assert.equal((await apply('😀'.repeat(300))).status, 'pending');
  });

  test('a closed store refuses applications', async (t) => {
    const { apply } = await createVacancy(t, { openToApply: false });
    await assert.rejects(apply(), { status: 422, code: 'hiring.closedToApplicants' });
  });

  test('a rejection notifies the applicant', async (t) => {
    const { api, owner, worker, apply } = await createVacancy(t);
    await owner.post(`/applications/${(await apply()).id}/reject`);
    assert.equal(listPushes(api, worker).at(-1).title, 'Your application was not accepted');
  });

  test('a rejected worker can apply again', async (t) => {
    const { owner, apply } = await createVacancy(t);
    await owner.post(`/applications/${(await apply()).id}/reject`);
    assert.equal((await apply()).status, 'pending');
  });

  test('a withdrawn application cannot be accepted', async (t) => {
    const { owner, worker, apply } = await createVacancy(t);
    const { id } = await apply();
    await worker.post(`/applications/${id}/withdraw`);
    await assert.rejects(owner.post(`/applications/${id}/accept`, { hourlyWage: 10_000 }), {
      status: 409,
    });
  });

  test('only its two parties can close an application', async (t) => {
    const { api, apply } = await createVacancy(t);
    const { id } = await apply();
    await assert.rejects((await createOwner(api)).post(`/applications/${id}/reject`), {
      status: 403,
    });
    await assert.rejects((await createWorker(api)).post(`/applications/${id}/withdraw`), {
      status: 403,
    });
  });

  test('a worker’s applications are paged, newest first', async (t) => {
    const { worker, apply } = await createVacancy(t);
    const expectedIds = [];
    while (expectedIds.length < 51) {
      const { id } = await worker.post(`/applications/${(await apply()).id}/withdraw`);
      expectedIds.unshift(id);
    }
    const firstPage = await worker.get('/applications');
    const secondPage = await worker.get('/applications', { cursor: firstPage.next });
    assert.deepEqual(
      [...firstPage.items, ...secondPage.items].map(({ id }) => id),
      expectedIds,
    );
  });
});

describe('invites', () => {
  async function createInvitation(t) {
    const vacancy = await createVacancy(t, { openToApply: false });
    const invite = await vacancy.owner.post(`/stores/${vacancy.store.id}/invites`, {
      validDays: 1,
    });
    const askToJoin = (code = invite.code) => vacancy.worker.post(`/invites/${code}/applications`);
    return { ...vacancy, invite, askToJoin };
  }

  test('an invite admits an application to a closed store', async (t) => {
    const { askToJoin } = await createInvitation(t);
    const { status, invited } = await askToJoin();
    assert.deepEqual({ status, invited }, { status: 'pending', invited: true });
  });

  test('a code is read in lower case and in groups', async (t) => {
    const { invite, askToJoin } = await createInvitation(t);
    const typedCode = `${invite.code.slice(0, 4)} - ${invite.code.slice(4)}`.toLowerCase();
    assert.equal((await askToJoin(typedCode)).storeId, invite.storeId);
  });

  test('an expired invite admits nobody', async (t) => {
    const { api, invite, askToJoin } = await createInvitation(t);
    await api.clock.set(invite.expiresAt);
    await assert.rejects(askToJoin(), { status: 404, code: 'hiring.inviteNotFound' });
  });

  test('a revoked invite admits nobody', async (t) => {
    const { owner, invite, askToJoin } = await createInvitation(t);
    await owner.post(`/invites/${invite.id}/revoke`);
    await assert.rejects(askToJoin(), { status: 404 });
  });

  test('an invite admits nobody once its owner has asked for deletion', async (t) => {
    const { owner, askToJoin } = await createInvitation(t);
    await owner.post('/me/deletion');
    await assert.rejects(askToJoin(), { status: 404 });
  });

  test('another owner cannot revoke an invite', async (t) => {
    const { api, invite } = await createInvitation(t);
    await assert.rejects((await createOwner(api)).post(`/invites/${invite.id}/revoke`), {
      status: 403,
    });
  });
});

describe('re-hiring', () => {
  const TERMS = { hourlyWage: 11_000 };

  test('a re-hired worker gets a new membership', async (t) => {
    const { owner, membership } = await startWorkplace(t);
    await owner.post(`/memberships/${membership.id}/end`);
    const rehired = await owner.post(`/memberships/${membership.id}/rehire`, TERMS);
    assert.notEqual(rehired.id, membership.id);
    assert.equal((await owner.get(`/memberships/${membership.id}`)).status, 'ended');
  });

  test('a current worker cannot be re-hired', async (t) => {
    const { owner, membership } = await startWorkplace(t);
    await assert.rejects(owner.post(`/memberships/${membership.id}/rehire`, TERMS), {
      status: 409,
    });
  });

  test('re-hiring accepts the worker’s pending application', async (t) => {
    const { owner, worker, store, membership } = await startWorkplace(t);
    await owner.post(`/memberships/${membership.id}/end`);
    await worker.post(`/stores/${store.id}/applications`);
    await owner.post(`/memberships/${membership.id}/rehire`, TERMS);
    assert.equal((await worker.get('/applications')).items[0].status, 'accepted');
  });
});
