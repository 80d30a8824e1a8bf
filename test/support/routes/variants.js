import { addColleague, addPublishedShift, MONDAY } from '../scenario.js';
import { NEXT_MONDAY, WEEKLY_CALCULATION } from './fixture.js';

const SEVERANCE_INPUTS = {
  startDate: '2025-01-01',
  lastDay: MONDAY,
  threeMonthPay: 3_000_000,
  unrecordedPay: 0,
  weeklyHours: 20,
  hourlyWage: 10_000,
};

const UNEMPLOYMENT_INPUTS = {
  lastDay: MONDAY,
  averageDailyWage: 45_000,
  dailyHours: 4,
  age: 25,
  insuredYears: 1,
  disabled: false,
};

async function prepareSwap(fixture) {
  const [sender, colleague] = [await addColleague(fixture), await addColleague(fixture)];
  const payload = {
    shiftId: (await addPublishedShift(sender, { date: NEXT_MONDAY })).id,
    forShiftId: (await addPublishedShift(colleague, { date: NEXT_MONDAY })).id,
  };
  return { client: sender.worker, body: { type: 'swap', toId: colleague.worker.id, payload } };
}

async function prepareCorrection(fixture) {
  const workplace = await addColleague(fixture);
  const payload = {
    shiftId: (await addPublishedShift(workplace)).id,
    checkIn: `${MONDAY}T09:00:00+09:00`,
    checkOut: `${MONDAY}T13:00:00+09:00`,
    breakMin: 10,
    reason: 'My phone was off',
  };
  return { client: workplace.worker, body: { type: 'correction', payload } };
}

async function prepareQrCheck({ owner, store }) {
  const { items } = await owner.get(`/stores/${store.id}/qr`);
  return { body: { proof: { method: 'qr', code: items[0].code } } };
}

function prepareQueuedCheck({ store }) {
  const proof = { method: 'wifi', bssid: store.wifiBssids[0] };
  return { body: { proof, unscheduled: true, capturedAt: `${MONDAY}T12:00:00+09:00` } };
}

function prepareOverrides({ membership }) {
  return {
    body: { overrides: [{ membershipId: membership.id, inputs: WEEKLY_CALCULATION.inputs }] },
  };
}

/**
 * Body shapes that the route's sample lacks. `prepare` returns the fields to merge into the sample's
 * `body`, and optionally another `client`.
 */
export const ROUTE_VARIANTS = [
  { route: 'POST /requests', name: 'swap', prepare: prepareSwap },
  { route: 'POST /requests', name: 'correction', prepare: prepareCorrection },
  { route: 'POST /checks', name: 'QR', prepare: prepareQrCheck },
  { route: 'POST /checks', name: 'queued', prepare: prepareQueuedCheck },
  { route: 'POST /stores/:storeId/calculations', name: 'overrides', prepare: prepareOverrides },
  {
    route: 'POST /stores/:storeId/shifts',
    name: 'repeated',
    prepare: () => ({ body: { repeatDates: [NEXT_MONDAY] } }),
  },
  {
    route: 'POST /calculations',
    name: 'severance',
    prepare: () => ({ body: { kind: 'severance', inputs: SEVERANCE_INPUTS } }),
  },
  {
    route: 'POST /calculations',
    name: 'unemployment',
    prepare: () => ({ body: { kind: 'unemployment', inputs: UNEMPLOYMENT_INPUTS } }),
  },
];
