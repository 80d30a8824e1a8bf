import { convertMinutesToHours } from '@dangbeon/rules/calculators/hours.js';
import { listMissingFields } from '@dangbeon/rules/calculators/index.js';
import {
  countInsuredYears,
  getAverageWeeklyMinutes,
  getRecordCoverage,
  toSeveranceInputs,
  toUnemploymentInputs,
} from '@dangbeon/rules/calculators/prefill.js';
import { isEmployedOn, resolveTerm } from '@dangbeon/rules/terms.js';
import { getAgeInYears, getWeekStart, listWeekDates, toKoreanDate } from '@dangbeon/rules/time.js';
import {
  listMembershipTerms,
  listStoreMemberships,
  listWorkerMemberships,
} from '../memberships/queries.js';
import { getWeeklyAllowance } from '../pay/planning.js';
import { getMembershipStatement } from '../pay/statements.js';
import { findUser } from '../users/queries.js';
import { findFirstRecordDate } from './queries.js';

/** The records of someone hired through the app are complete from their start date. */
function findRecordsStart(db, membership) {
  const firstRecordDate = findFirstRecordDate(db, membership);
  const predatesApp = membership.startDate < toKoreanDate(membership.createdAt);
  return firstRecordDate === null || predatesApp ? firstRecordDate : membership.startDate;
}

/** @returns {import('@dangbeon/rules/calculators/prefill.js').WorkHistory} */
function loadWorkHistory(context, membership, date) {
  const { db, clock } = context;
  const { startDate } = membership;
  const today = toKoreanDate(clock.now());
  const requestedDay = date ?? membership.endDate ?? today;
  const lastDay = requestedDay < startDate ? startDate : requestedDay;
  const recordsFrom = findRecordsStart(db, membership);
  const coverage = getRecordCoverage({ lastDay, recordsFrom, today });
  const hourlyWage = resolveTerm(listMembershipTerms(db, membership.id), 'hourlyWage', lastDay);
  const history = { startDate, lastDay, hourlyWage, coverage };
  if (!coverage.recorded) return { ...history, recordedPay: null, weeklyMinutes: null };

  const statement = getMembershipStatement(context, membership, coverage.recorded);
  const weeklyMinutes = getAverageWeeklyMinutes(statement);
  return { ...history, recordedPay: statement.earned.payable.gross, weeklyMinutes };
}

function prefillSeverance(context, membership, { date }) {
  const history = loadWorkHistory(context, membership, date);
  return { inputs: toSeveranceInputs(history), coverage: history.coverage };
}

/** An owner's prefill must not reveal the worker's jobs at other stores. */
function prefillUnemployment(context, membership, { date, viewerId }) {
  const { db } = context;
  const history = loadWorkHistory(context, membership, date);
  const { birthDate } = findUser(db, membership.workerId);
  const visibleMemberships = listWorkerMemberships(db, membership.workerId)
    .filter((other) => viewerId === membership.workerId || other.storeId === membership.storeId)
    .map((other) => ({ ...other, terms: listMembershipTerms(db, other.id) }));
  const inputs = toUnemploymentInputs(history, {
    age: birthDate === null ? null : getAgeInYears(birthDate, history.lastDay),
    insuredYears: countInsuredYears(visibleMemberships, history.lastDay),
  });
  return { inputs, coverage: history.coverage };
}

function prefillWeekly(context, membership, { date = toKoreanDate(context.clock.now()) }) {
  const allowance = getWeeklyAllowance(context, membership, getWeekStart(date));
  const inputs = {
    weeklyHours:
      allowance.shiftCount > 0 ? convertMinutesToHours(allowance.scheduledMinutes) : null,
    hourlyWage: allowance.hourlyWage,
    attendedAll: allowance.missedDates.length === 0,
  };
  return { inputs, coverage: null };
}

const PREFILLS = {
  severance: prefillSeverance,
  weekly: prefillWeekly,
  unemployment: prefillUnemployment,
};

/**
 * @param {{ kind: string, date?: string, viewerId: string }} options `date` is the last day of
 *   employment, or any date in the week for the kind `weekly`.
 */
export function getPrefill(context, membership, options) {
  const { inputs, coverage } = PREFILLS[options.kind](context, membership, options);
  const missingFields = listMissingFields(options.kind, inputs);
  return { membershipId: membership.id, inputs, coverage, missingFields };
}

/** Lists a prefill with the `name` of each person employed on `date`, or in its week for `weekly`. */
export function listStorePrefills(context, store, { kind, date }) {
  const dates = kind === 'weekly' ? listWeekDates(getWeekStart(date)) : [date];
  return listStoreMemberships(context.db, store.id)
    .filter((membership) => dates.some((candidate) => isEmployedOn(membership, candidate)))
    .map((membership) => ({
      name: membership.name,
      ...getPrefill(context, membership, { kind, date, viewerId: store.ownerId }),
    }));
}
