import { randomUUID } from 'node:crypto';
import { addDays, getWeekStart } from '@dangbeon/rules/time.js';
import { signUp } from '../apiClient.js';
import { JOB_SEEKER, SUPPORT_AGENT } from './people.js';

const APPLICANTS = [
  ['jiwoo@dangbeon.test', '배지우', '카페 경력 1년이고 평일 오후에 일할 수 있어요.'],
  ['sian@dangbeon.test', '노시안', '근처 대학교 학생이에요. 주말 근무를 희망합니다!'],
];

function sendMessage(sender, channelId, text) {
  return sender.post(`/channels/${channelId}/messages`, { id: randomUUID(), text });
}

export async function addApplicants({ api, owner, cafe }) {
  await signUp(api, { ...JOB_SEEKER, role: 'worker' });
  await owner.post(`/stores/${cafe.id}/invites`, { validDays: 7 });
  for (const [email, name, message] of APPLICANTS) {
    const applicant = await signUp(api, { email, name, role: 'worker' });
    await applicant.post(`/stores/${cafe.id}/applications`, { message });
  }
}

export async function addConversations({ api, owner, cafe, jobs }) {
  const [minsu, seoyeon, jiho] = jobs.map((job) => job.worker);
  await sendMessage(owner, cafe.id, '다음 주 근무표를 곧 올릴게요. 안 되는 날은 미리 알려 주세요.');
  await sendMessage(seoyeon, cafe.id, '네 사장님! 원두 재고가 두 봉 남았어요.');
  await sendMessage(jiho, cafe.id, '제빙기 청소는 제가 해 둘게요.');

  const directChannel = await minsu.post('/channels', { userId: owner.id });
  await sendMessage(
    minsu,
    directChannel.id,
    '사장님, 다음 주 수요일에 시험이 있어서 휴무 요청드렸어요.',
  );

  await signUp(api, { ...SUPPORT_AGENT, role: 'worker' });
  const inquiry = await seoyeon.post('/inquiries');
  await sendMessage(seoyeon, inquiry.channelId, '지난달 급여명세서는 어디에서 볼 수 있나요?');
}

export async function addRequests({ cafe, jobs }, today) {
  const [minsu] = jobs.map((job) => job.worker);
  const nextWednesday = addDays(getWeekStart(today), 9);
  await minsu.post('/requests', {
    storeId: cafe.id,
    type: 'leave',
    payload: { date: nextWednesday, reason: '전공 시험이 있어요.' },
  });
}

export async function addAvailability({ cafe, jobs }) {
  const jiho = jobs[2].worker;
  const afternoonsAndEvenings = '0'.repeat(13) + '1'.repeat(11);
  await jiho.put('/me/availability', { hourMask: afternoonsAndEvenings.repeat(7) });
  await jiho.put(`/stores/${cafe.id}/target-hours`, { targetHours: 20 });
}

/** Leaves the last finished period open, so that the owner has one to close. */
export async function closeOlderPayroll({ owner, cafe, mart }, today) {
  for (const store of [cafe, mart]) {
    await owner.post(`/stores/${store.id}/payroll/close`, { date: addDays(today, -62) });
  }
}
