import { randomUUID } from 'node:crypto';
import { addColleague, addPublishedShift, GPS_PROOF, MONDAY, sendCheck } from '../scenario.js';
import {
  addSession,
  ANY_WORKER,
  COLLEAGUE,
  CURRENT_AND_FORMER_STAFF,
  PRIVATE_TEXT,
} from './fixture.js';

const RECORD_FIELDS = {
  checkIn: `${MONDAY}T09:00:00+09:00`,
  checkOut: `${MONDAY}T12:30:00+09:00`,
  breakMin: 10,
  reason: PRIVATE_TEXT,
};

/** Hires a worker whose morning checks arrive late, which flags the record. */
async function prepareFlaggedRecord(fixture) {
  const workplace = await addColleague(fixture);
  await addPublishedShift(workplace);
  await sendCheck(workplace, 'in', { capturedAt: `${MONDAY}T09:00:00+09:00` });
  const record = await sendCheck(workplace, 'out');
  return { params: { attendanceId: record.id } };
}

export const attendanceSamples = {
  'POST /checks': {
    admits: COLLEAGUE,
    async prepare(fixture) {
      const workplace = await addColleague(fixture);
      await addPublishedShift(workplace, { start: '13:00', end: '17:00' });
      const body = { id: randomUUID(), storeId: fixture.store.id, kind: 'in', proof: GPS_PROOF };
      return { client: workplace.worker, body };
    },
  },
  'GET /me/duty': { caller: 'worker', admits: ANY_WORKER },
  'GET /me/attendance': { caller: 'worker', admits: ANY_WORKER, query: { date: MONDAY } },
  'GET /stores/:storeId/board': {},
  'GET /stores/:storeId/attendance': { admits: CURRENT_AND_FORMER_STAFF, query: { date: MONDAY } },
  'GET /stores/:storeId/attendance/flagged': {},
  'POST /stores/:storeId/attendance': {
    async prepare(fixture) {
      const { worker } = await addColleague(fixture);
      return { body: { ...RECORD_FIELDS, workerId: worker.id } };
    },
  },
  'GET /attendance/:attendanceId': {},
  'PATCH /attendance/:attendanceId': { body: RECORD_FIELDS, prepare: prepareFlaggedRecord },
  'POST /attendance/:attendanceId/review': {
    body: { resolution: 'keep', reason: PRIVATE_TEXT },
    prepare: prepareFlaggedRecord,
  },
  'POST /attendance/:attendanceId/void': {
    body: { reason: PRIVATE_TEXT },
    prepare: prepareFlaggedRecord,
  },

  'GET /stores/:storeId/qr': { admits: ['display'] },
  'GET /stores/:storeId/displays': {},
  'POST /stores/:storeId/displays': {
    body: { deviceName: 'Counter tablet' },
    prepare: async ({ api, owner }) => ({ client: await addSession(api, owner) }),
  },
  'DELETE /stores/:storeId/displays/current': {
    admits: ['display'],
    prepare: async ({ api, owner, store }) => ({ client: await addSession(api, owner, store.id) }),
  },
  'DELETE /stores/:storeId/displays/:displayId': {
    async prepare({ api, owner, store }) {
      await addSession(api, owner, store.id);
      const { items } = await owner.get(`/stores/${store.id}/displays`);
      return { params: { displayId: items[0].id } };
    },
  },
};
