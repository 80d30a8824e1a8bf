import { findClosedPeriod } from '@dangbeon/server/domains/periods/queries.js';
import { MONDAY } from '../scenario.js';
import {
  ANY_USER,
  CLOSED_DATE,
  CURRENT_AND_FORMER_STAFF,
  PRIVATE_TEXT,
  WEEKLY_CALCULATION,
} from './fixture.js';

const ADJUSTMENT = { date: MONDAY, kind: 'bonus', name: PRIVATE_TEXT, amount: 50_000 };
const REOPENING = { date: CLOSED_DATE, reason: PRIVATE_TEXT };
const PERIOD_QUERY = { date: MONDAY };
const PREFILL_QUERY = { kind: 'severance', date: MONDAY };

async function prepareAdjustment({ owner, membership }) {
  const adjustment = await owner.post(`/memberships/${membership.id}/adjustments`, ADJUSTMENT);
  return { params: { adjustmentId: adjustment.id } };
}

function hasClosedPeriod({ api, store }) {
  return findClosedPeriod(api.context.db, store.id, CLOSED_DATE) !== undefined;
}

export const paySamples = {
  'GET /rates': { admits: ANY_USER },
  'GET /pay': { caller: 'worker', admits: ANY_USER, query: PERIOD_QUERY },

  'GET /me/memberships': { caller: 'worker', admits: ANY_USER },
  'GET /memberships/:membershipId/calculator-prefill': { query: PREFILL_QUERY },
  'GET /stores/:storeId/calculator-prefill': { query: PREFILL_QUERY },
  'POST /stores/:storeId/calculations': { body: { kind: 'weekly', date: MONDAY, overrides: [] } },
  'POST /calculations': { caller: 'worker', admits: ANY_USER, body: WEEKLY_CALCULATION },
  'GET /calculations': { caller: 'worker', admits: ANY_USER },
  'GET /calculations/:calculationId': { caller: 'worker' },
  'DELETE /calculations/:calculationId': {
    async prepare({ owner }) {
      const run = await owner.post('/calculations', WEEKLY_CALCULATION);
      return { params: { calculationId: run.id } };
    },
  },

  'GET /stores/:storeId/payroll': { admits: CURRENT_AND_FORMER_STAFF, query: PERIOD_QUERY },
  'GET /stores/:storeId/payroll/costs': { query: PERIOD_QUERY },
  'GET /stores/:storeId/payroll/workbook': {
    admits: CURRENT_AND_FORMER_STAFF,
    query: PERIOD_QUERY,
  },
  'POST /stores/:storeId/payroll/close': {
    body: { date: CLOSED_DATE, payDate: MONDAY },
    async prepare(fixture) {
      const { owner, store } = fixture;
      if (hasClosedPeriod(fixture))
        await owner.post(`/stores/${store.id}/payroll/reopen`, REOPENING);
    },
  },
  'POST /stores/:storeId/payroll/reopen': {
    body: REOPENING,
    async prepare(fixture) {
      const { owner, store } = fixture;
      if (hasClosedPeriod(fixture)) return;
      await owner.post(`/stores/${store.id}/payroll/close`, { date: CLOSED_DATE });
    },
  },
  'GET /memberships/:membershipId/payroll': { query: PERIOD_QUERY },
  'POST /memberships/:membershipId/adjustments': { body: ADJUSTMENT },
  'PATCH /adjustments/:adjustmentId': {
    body: { kind: 'otherPay', amount: 30_000 },
    prepare: prepareAdjustment,
  },
  'DELETE /adjustments/:adjustmentId': { prepare: prepareAdjustment },
  'GET /payslips': { caller: 'worker', admits: ANY_USER },
  'GET /payslips/:payslipId': { caller: 'worker' },
  'GET /payslips/:payslipId/pdf': { caller: 'worker' },
};
