import { addColleague, addDraftShift, addPublishedShift, MONDAY } from '../scenario.js';
import {
  ANY_USER,
  ANY_WORKER,
  COLLEAGUE,
  CURRENT_AND_FORMER_STAFF,
  NEXT_MONDAY,
  requestLeave,
} from './fixture.js';

const OPEN_SHIFT = {
  workerId: null,
  date: '2027-03-16',
  start: '14:00',
  end: '18:00',
  breakMin: 30,
};
const NEED = { start: '09:00', end: '13:00', breakMin: 0, headcounts: [1, 1, 1, 1, 1, 0, 0] };

async function prepareDraft(fixture) {
  return { params: { shiftId: (await addDraftShift(fixture, OPEN_SHIFT)).id } };
}

/** Hires a worker who has a shift next Monday and asks for leave on that day. */
async function createLeaveRequest(fixture) {
  const workplace = await addColleague(fixture);
  const shift = await addPublishedShift(workplace, { date: NEXT_MONDAY });
  const request = await requestLeave(workplace, NEXT_MONDAY);
  return { sender: workplace.worker, params: { requestId: request.id, shiftId: shift.id } };
}

async function prepareDecision(fixture) {
  return { params: (await createLeaveRequest(fixture)).params };
}

async function prepareUncoveredShift(fixture) {
  const { params } = await createLeaveRequest(fixture);
  await fixture.owner.post(`/requests/${params.requestId}/confirm`);
  return { params };
}

export const scheduleSamples = {
  'GET /me/shifts': {
    caller: 'worker',
    admits: ANY_USER,
    query: { from: MONDAY, to: NEXT_MONDAY },
  },
  'GET /stores/:storeId/shifts': { admits: COLLEAGUE, query: { weekStart: NEXT_MONDAY } },
  'POST /stores/:storeId/shifts': { body: OPEN_SHIFT },
  'GET /shifts/:shiftId': {},
  'PATCH /shifts/:shiftId': {
    body: { start: '15:00', end: '19:00', breakMin: 0 },
    prepare: prepareDraft,
  },
  'DELETE /shifts/:shiftId': { prepare: prepareDraft },
  'GET /stores/:storeId/weeks/:weekStart': {},
  'POST /stores/:storeId/weeks/:weekStart/copy': {},
  'POST /stores/:storeId/weeks/:weekStart/publish': { prepare: prepareDraft },
  'DELETE /stores/:storeId/weeks/:weekStart/drafts': { prepare: prepareDraft },

  'GET /requests': { admits: ANY_USER },
  'GET /requests/waiting': { admits: ANY_USER },
  'GET /requests/preview': {
    caller: 'worker',
    admits: CURRENT_AND_FORMER_STAFF,
    prepare: ({ store }) => ({ query: { type: 'leave', storeId: store.id, date: NEXT_MONDAY } }),
  },
  'GET /shifts/:shiftId/colleagues': { caller: 'worker' },
  'GET /requests/:requestId': {},
  'POST /requests': {
    admits: COLLEAGUE,
    async prepare(fixture) {
      const { worker, store } = await addColleague(fixture);
      const payload = { date: NEXT_MONDAY, reason: 'Exam' };
      return { client: worker, body: { storeId: store.id, type: 'leave', payload } };
    },
  },
  'POST /requests/:requestId/confirm': { prepare: prepareDecision },
  'POST /requests/:requestId/decline': { prepare: prepareDecision },
  'POST /requests/:requestId/cancel': {
    async prepare(fixture) {
      const { sender, params } = await createLeaveRequest(fixture);
      return { client: sender, params };
    },
  },

  'GET /me/availability': { caller: 'worker', admits: ANY_WORKER },
  'PUT /me/availability': {
    caller: 'worker',
    admits: ANY_WORKER,
    body: { hourMask: '1'.repeat(168) },
  },
  'PUT /stores/:storeId/target-hours': {
    caller: 'worker',
    admits: COLLEAGUE,
    body: { targetHours: 20 },
  },
  'GET /stores/:storeId/availability': {},
  'GET /me/open-shifts': { caller: 'worker', admits: ANY_WORKER },
  'POST /shifts/:shiftId/claim': {
    admits: COLLEAGUE,
    async prepare(fixture) {
      const { worker } = await addColleague(fixture);
      const shift = await addPublishedShift(fixture, OPEN_SHIFT);
      return { client: worker, params: { shiftId: shift.id } };
    },
  },
  'GET /shifts/:shiftId/cover': { prepare: prepareUncoveredShift },
  'POST /shifts/:shiftId/cover': { prepare: prepareUncoveredShift },
  'DELETE /shifts/:shiftId/cover': {
    async prepare(fixture) {
      const { params } = await prepareUncoveredShift(fixture);
      await fixture.owner.post(`/shifts/${params.shiftId}/cover`);
      return { params };
    },
  },
  'GET /stores/:storeId/needs': { query: { weekStart: NEXT_MONDAY } },
  'PUT /stores/:storeId/needs': { body: { items: [NEED] } },
  'DELETE /stores/:storeId/needs': {},
  'GET /stores/:storeId/weeks/:weekStart/auto-fill': {},
  'POST /stores/:storeId/weeks/:weekStart/auto-fill': {
    async prepare({ owner, store }) {
      await owner.put(`/stores/${store.id}/needs`, { items: [NEED] });
      return { params: { weekStart: '2027-03-22' } };
    },
  },
  'DELETE /stores/:storeId/weeks/:weekStart/auto-fill': {},
};
