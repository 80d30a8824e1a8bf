import { toIsoInstant } from '@dangbeon/rules/time.js';

export function toShiftView(shift) {
  const { id, storeId, workerId, date, start, end, breakMin, weekStart, status } = shift;
  const updatedAt = toIsoInstant(shift.updatedAt);
  return { id, storeId, workerId, date, start, end, breakMin, weekStart, status, updatedAt };
}

/** A row of `listWeekShifts`, which colleagues may see. */
export function toTeamShiftView(shift) {
  return { ...toShiftView(shift), workerName: shift.workerName };
}

/** Leaves out what the planner's row already says, since a week can hold thousands of shifts. */
export function toPlannerShiftView({ id, date, start, end, breakMin, status, hasCheckIn }) {
  return { id, date, start, end, breakMin, status, hasCheckIn: hasCheckIn === 1 };
}

/** A row of `listWorkerShifts`, for that worker only. */
export function toOwnShiftView(shift) {
  const { storeName, attendanceId, attendanceState } = shift;
  return { ...toShiftView(shift), storeName, attendanceId, attendanceState };
}

function toSkippedView({ id, workerId, workerName, date, start, end, reason }) {
  return { shiftId: id, workerId, workerName, date, start, end, reason };
}

export function toCopyResultView({ shifts, skipped }) {
  return { items: shifts.map(toShiftView), skipped: skipped.map(toSkippedView) };
}

export function toSavedShiftView({ shift, repeats }) {
  return { ...toShiftView(shift), repeats: toCopyResultView(repeats) };
}
