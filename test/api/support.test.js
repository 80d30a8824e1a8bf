import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createSupportAgent, listTexts, postText } from '../support/messenger.js';
import { listPushes, startWorkplace } from '../support/scenario.js';

async function startInquiry(t) {
  const workplace = await startWorkplace(t);
  const agent = await createSupportAgent(workplace.api);
  const inquiry = await workplace.worker.post('/inquiries');
  await postText(workplace.worker, inquiry.channelId, 'My pay looks wrong');
  return { ...workplace, agent, inquiry };
}

async function listInquiryIds(agent, status) {
  return (await agent.get('/inquiries', { status })).items.map((inquiry) => inquiry.id);
}

test('a user has one inquiry', async (t) => {
  const { worker, inquiry } = await startInquiry(t);
  assert.equal((await worker.post('/inquiries')).id, inquiry.id);
});

test('the desk lists only inquiries that have a message', async (t) => {
  const { owner, agent, inquiry } = await startInquiry(t);
  await owner.post('/inquiries');
  assert.deepEqual(await listInquiryIds(agent, 'open'), [inquiry.id]);
});

test('support staff are notified of an inquiry', async (t) => {
  const { api, agent } = await startInquiry(t);
  assert.equal(listPushes(api, agent).at(-1).title, 'Inquiry from Kim Minsu');
});

test('a reply does not reveal the agent’s name', async (t) => {
  const { api, worker, agent, inquiry } = await startInquiry(t);
  await postText(agent, inquiry.channelId, 'Which month?');
  const received = [
    await worker.get(`/channels/${inquiry.channelId}/messages`),
    await worker.get('/notifications'),
    listPushes(api, worker),
  ];
  assert.ok(!JSON.stringify(received).includes(agent.name));
});

test('closing moves an inquiry to the closed list', async (t) => {
  const { agent, inquiry } = await startInquiry(t);
  await agent.post(`/inquiries/${inquiry.id}/close`);
  assert.deepEqual(await listInquiryIds(agent, 'open'), []);
  assert.deepEqual(await listInquiryIds(agent, 'closed'), [inquiry.id]);
});

test('a new message reopens a closed inquiry', async (t) => {
  const { worker, agent, inquiry } = await startInquiry(t);
  await agent.post(`/inquiries/${inquiry.id}/close`);
  await postText(worker, inquiry.channelId, 'One more question');
  assert.deepEqual(await listInquiryIds(agent, 'open'), [inquiry.id]);
});

test('other users have no access to an inquiry', async (t) => {
  const { owner, inquiry } = await startInquiry(t);
  await assert.rejects(owner.get('/inquiries'), { status: 403 });
  await assert.rejects(owner.post(`/inquiries/${inquiry.id}/close`), { status: 403 });
  await assert.rejects(listTexts(owner, inquiry.channelId), { status: 403 });
});

test('support staff cannot read a team channel', async (t) => {
  const { store, agent } = await startInquiry(t);
  await assert.rejects(listTexts(agent, store.id), { status: 403 });
});
