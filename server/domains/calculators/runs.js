import { listMissingFields, runCalculator } from '@dangbeon/rules/calculators/index.js';
import { sumBy } from '@dangbeon/rules/pay/money.js';
import { v7 as createId } from 'uuid';
import { ApiError, assertAllowed, assertFound } from '../../http/ApiError.js';
import { publishEvent } from '../../live/events.js';
import { findMembership } from '../memberships/queries.js';
import { findStore } from '../stores/queries.js';
import { listStorePrefills } from './prefill.js';
import * as queries from './queries.js';

/** Returns a membership that is the user's own or belongs to one of their stores. */
export function getVisibleMembership(db, membershipId, userId) {
  const membership = assertFound(findMembership(db, membershipId));
  assertAllowed(
    membership.workerId === userId || findStore(db, membership.storeId).ownerId === userId,
  );
  return membership;
}

export function getOwnRun(db, runId, userId) {
  const run = assertFound(queries.findRun(db, runId));
  assertAllowed(run.userId === userId);
  return run;
}

/** Returns null for both `result` and `outcome` when an input is missing. */
function evaluateInputs(kind, inputs, rates) {
  if (listMissingFields(kind, inputs).length > 0) return { result: null, outcome: null };
  const { result, ...outcome } = runCalculator(kind, inputs, rates);
  return { result, outcome };
}

/** Call inside `db.write`. Returns the new run's id. */
function createRun(context, run) {
  const calculationId = createId();
  queries.insertRun(context.db, { ...run, id: calculationId, at: context.clock.now() });
  publishEvent(context, [run.userId], 'calculation.changed', { calculationId });
  return calculationId;
}

export function saveIndividualRun(context, userId, { kind, inputs, membershipId }) {
  const { db, settings } = context;
  return db.write(() => {
    const membership = membershipId ? getVisibleMembership(db, membershipId, userId) : null;
    const runId = createRun(context, {
      userId,
      storeId: membership?.storeId ?? null,
      membershipId: membership?.id ?? null,
      kind,
      scope: 'individual',
      inputs,
      ...evaluateInputs(kind, inputs, settings.rates),
    });
    return queries.findRun(db, runId);
  });
}

function evaluateStaff(context, store, { kind, date, overrides }) {
  const prefills = listStorePrefills(context, store, { kind, date });
  if (prefills.length === 0) throw new ApiError(422, 'calculators.noStaff', { date });

  const membershipIds = new Set(prefills.map((prefill) => prefill.membershipId));
  if (overrides.some((override) => !membershipIds.has(override.membershipId))) {
    throw new ApiError(422, 'calculators.notOnStaff', { date, field: 'overrides' });
  }
  const editedInputs = new Map(overrides.map(({ membershipId, inputs }) => [membershipId, inputs]));
  return prefills.map(({ membershipId, inputs: prefilledInputs, coverage }) => {
    const inputs = editedInputs.get(membershipId) ?? prefilledInputs;
    const isEdited = editedInputs.has(membershipId);
    return {
      membershipId,
      inputs,
      coverage,
      isEdited,
      ...evaluateInputs(kind, inputs, context.settings.rates),
    };
  });
}

/** Each person's inputs come from the records unless `overrides` replaces them. */
export function saveStoreRun(context, store, { kind, date, overrides }) {
  const { db } = context;
  return db.write(() => {
    const people = evaluateStaff(context, store, { kind, date, overrides });
    const completePeople = people.filter((person) => person.result !== null);
    const runId = createRun(context, {
      userId: store.ownerId,
      storeId: store.id,
      membershipId: null,
      kind,
      scope: 'store',
      inputs: { date },
      result: sumBy(completePeople, 'result'),
      outcome: { steps: [], reasons: [] },
    });
    people.forEach((person) => queries.insertRunPerson(db, { runId, ...person }));
    return queries.findRun(db, runId);
  });
}

export function removeRun(context, runId, userId) {
  const { db } = context;
  return db.write(() => {
    const run = getOwnRun(db, runId, userId);
    queries.deleteRun(db, run.id);
    publishEvent(context, [userId], 'calculation.changed', { calculationId: run.id });
  });
}
