import { shiftInput } from '@dangbeon/rules/inputs/schedule.js';
import { ApiError, assertFound } from '../../http/ApiError.js';
import { notifyUser } from '../notifications/notifyUser.js';
import { getOwnedStore } from '../stores/access.js';
import { repeatShift } from './copying.js';
import { notifyFreeStaff } from './openShifts.js';
import * as queries from './queries.js';
import { cancelShift, changeShifts, placeShift, publishShiftChanges } from './shiftWrites.js';

export function isPublished(shift) {
  return shift.status === 'published';
}

export function listVisibleShifts(db, store, userId, weekStart) {
  const shifts = queries.listWeekShifts(db, store.id, weekStart);
  return store.ownerId === userId ? shifts : shifts.filter(isPublished);
}

export function listPublishedWorkerShifts(db, workerId, range) {
  return queries.listWorkerShifts(db, workerId, range).filter(isPublished);
}

/** Returns a shift to its store's owner, or a published one to its worker. */
export function getVisibleShift(db, shiftId, userId) {
  const shift = assertFound(queries.findShift(db, shiftId));
  if (shift.workerId === userId) return assertFound(isPublished(shift) && shift);
  getOwnedStore(db, shift.storeId, userId);
  return shift;
}

function getOwnedShift(db, shiftId, ownerId) {
  const shift = assertFound(queries.findShift(db, shiftId));
  const store = getOwnedStore(db, shift.storeId, ownerId);
  if (shift.status === 'cancelled') throw new ApiError(409, 'schedule.alreadyCancelled');
  return { shift, store };
}

function notifyShiftWorker(context, store, shift, type, extraParams = {}) {
  const { workerId, date, start, end, breakMin, weekStart } = shift;
  if (workerId === null) return;
  notifyUser(context, {
    userId: workerId,
    actorId: extraParams.reason ? store.ownerId : null,
    type,
    params: { storeName: store.name, date, start, end, breakMin, ...extraParams },
    link: `/schedule?weekStart=${weekStart}`,
  });
}

function notifyOfEdit(context, store, { before, after, reason }) {
  if (after.workerId === null) notifyFreeStaff(context, store, [after], before.workerId);
  if (after.workerId !== before.workerId) {
    notifyShiftWorker(context, store, before, 'schedule.cancelled');
    notifyShiftWorker(context, store, after, 'schedule.assigned');
    return;
  }
  const type = reason ? 'schedule.changedWithReason' : 'schedule.changed';
  const previous = { oldDate: before.date, oldStart: before.start, oldEnd: before.end };
  notifyShiftWorker(context, store, after, type, { ...previous, reason });
}

/** Returns the new `shift` and its `repeats`. */
export function addShift(context, store, { repeatDates, ...input }) {
  return context.db.write(() => {
    const shift = placeShift(context, store, input);
    const repeats = repeatShift(context, store, shift, repeatDates);
    publishShiftChanges(context, store, [shift, ...repeats.shifts]);
    return { shift, repeats };
  });
}

function applyEdit(context, store, shift, { reason, ...input }) {
  const changes = shiftInput.parse({ ...shift, ...input });
  if (Object.keys(changes).every((field) => changes[field] === shift[field])) return shift;

  const [edited] = changeShifts(context, store, [{ shift, changes }]);
  // Checked after the change, so that a change that is refused anyway does not ask for a reason.
  if (shift.hasCheckIn && !reason) {
    throw new ApiError(422, 'schedule.reasonRequired', { field: 'reason' });
  }
  if (isPublished(shift)) notifyOfEdit(context, store, { before: shift, after: edited, reason });
  return edited;
}

/** Returns the edited `shift` and its `repeats`. */
export function editShift(context, ownerId, shiftId, { repeatDates, ...input }) {
  return context.db.write(() => {
    const { shift, store } = getOwnedShift(context.db, shiftId, ownerId);
    const edited = applyEdit(context, store, shift, input);
    const repeats = repeatShift(context, store, edited, repeatDates);
    publishShiftChanges(context, store, [shift, edited, ...repeats.shifts]);
    return { shift: edited, repeats };
  });
}

export function removeShift(context, ownerId, shiftId) {
  return context.db.write(() => {
    const { shift, store } = getOwnedShift(context.db, shiftId, ownerId);
    const cancelled = cancelShift(context, shift);
    if (isPublished(shift)) notifyShiftWorker(context, store, shift, 'schedule.cancelled');
    publishShiftChanges(context, store, [shift]);
    return cancelled;
  });
}
