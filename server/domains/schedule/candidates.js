/** Reads staff as the `Candidate` of the coverage rules, for open shifts and auto-fill. */
import { getHourLimits } from '@dangbeon/rules/coverage/obstacles.js';
import { resolveTerm } from '@dangbeon/rules/terms.js';
import { listWeekDates } from '@dangbeon/rules/time.js';
import { listStoreTerms } from '../stores/queries.js';

const SELECT_ACTIVE_STAFF = `
  SELECT memberships.workerId, name, birthDate, startDate, endDate, hourMask, targetHours
  FROM memberships
  JOIN users ON users.id = memberships.workerId
  LEFT JOIN availability ON availability.workerId = memberships.workerId
  LEFT JOIN hourTargets ON hourTargets.membershipId = memberships.id
  WHERE storeId = :storeId AND status = 'active'`;

/** A shift lasts under 24 hours, so with its rest it reaches at most two dates ahead. */
function listNearbyShifts(db, workerId, weekStart) {
  return db.all(
    `SELECT id, storeId, date, start, end, breakMin, weekStart, startAt, endAt FROM shifts
     WHERE workerId = :workerId AND status <> 'cancelled'
       AND date BETWEEN date(:weekStart, '-2 days') AND date(:weekStart, '+8 days')
     ORDER BY startAt`,
    { workerId, weekStart },
  );
}

function listWeekLeave(db, week) {
  return db.all(
    `SELECT workerId, date FROM confirmedLeave
     WHERE storeId = :storeId AND date BETWEEN :weekStart AND date(:weekStart, '+6 days')`,
    week,
  );
}

function toCandidates(db, { storeId, weekStart }, staff) {
  const terms = listStoreTerms(db, storeId);
  const fivePlus = listWeekDates(weekStart).some((date) => resolveTerm(terms, 'fivePlus', date));
  const leave = listWeekLeave(db, { storeId, weekStart });
  return staff.map(({ birthDate, ...member }) => {
    const nearbyShifts = listNearbyShifts(db, member.workerId, weekStart);
    return {
      ...member,
      limits: getHourLimits({ birthDate, fivePlus, weekStart }),
      leaveDates: leave.filter((day) => day.workerId === member.workerId).map((day) => day.date),
      nearbyShifts,
      weekShifts: nearbyShifts.filter(
        (shift) => shift.storeId === storeId && shift.weekStart === weekStart,
      ),
    };
  });
}

/**
 * Lists the store's active staff, each also with their `name`.
 * @param {{ storeId: string, weekStart: string }} week
 */
export function listCandidates(db, week) {
  const staff = db.all(`${SELECT_ACTIVE_STAFF} ORDER BY name, memberships.workerId`, week);
  return toCandidates(db, week, staff);
}

/** Returns undefined unless the worker is an active member of the store. */
export function findCandidate(db, week, workerId) {
  const staff = db.all(`${SELECT_ACTIVE_STAFF} AND memberships.workerId = :workerId`, {
    storeId: week.storeId,
    workerId,
  });
  return toCandidates(db, week, staff)[0];
}
