import { listMissingFields } from '@dangbeon/rules/calculators/index.js';
import { toIsoInstant } from '@dangbeon/rules/time.js';
import { listRunPeople } from './queries.js';

const UNIT_BY_STEP_KEY = {
  daysEmployed: 'days',
  windowDays: 'days',
  benefitDays: 'days',
  disabledBenefitDays: 'days',
  countedHours: 'hours',
};

function toStepView(t, { key, params, value }) {
  return {
    key,
    label: t(`calculators.steps.${key}.label`),
    formula: t(`calculators.steps.${key}.formula`, params),
    value,
    valueText: t(`calculators.quantities.${UNIT_BY_STEP_KEY[key] ?? 'won'}`, { count: value }),
  };
}

function toOutcomeView(t, { steps, reasons, legalMinimum }) {
  return {
    steps: steps.map((step) => toStepView(t, step)),
    reasons: reasons.map(({ key, params }) => t(`calculators.reasons.${key}`, params)),
    legalMinimum,
  };
}

function toPersonView(t, kind, person) {
  const { membershipId, workerId, name, inputs, coverage, isEdited, result, outcome } = person;
  return {
    membershipId,
    workerId,
    name,
    inputs,
    coverage,
    isEdited,
    missingFields: listMissingFields(kind, inputs),
    result,
    ...toOutcomeView(t, outcome ?? { steps: [], reasons: [] }),
  };
}

export function toRunSummaryView(run) {
  return {
    id: run.id,
    userId: run.userId,
    storeId: run.storeId,
    storeName: run.storeName,
    membershipId: run.membershipId,
    workerName: run.workerName,
    kind: run.kind,
    scope: run.scope,
    inputs: run.inputs,
    result: run.result,
    isEstimate: true,
    incompleteCount: run.incompleteCount,
    at: toIsoInstant(run.at),
  };
}

/** Adds the steps and reasons in the language of `t`, and the `people` of a store-wide run. */
export function toRunView(db, t, run) {
  const people = listRunPeople(db, run.id).map((person) => toPersonView(t, run.kind, person));
  return { ...toRunSummaryView(run), ...toOutcomeView(t, run.outcome), people };
}
