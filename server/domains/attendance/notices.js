/** The notifications of the attendance domain. Call each function inside `db.write`. */
import { isLate } from '@dangbeon/rules/attendance.js';
import { notifyUser } from '../notifications/notifyUser.js';
import { findUser } from '../users/queries.js';

function notifyOwner(context, { store, worker }, { name, params, ...options }) {
  notifyUser(context, {
    userId: store.ownerId,
    actorId: worker.id,
    type: `attendance.${name}`,
    params: { name: worker.name, storeName: store.name, ...params },
    ...options,
  });
}

function notifyWorker(context, { store, record }, name, params, actorId) {
  notifyUser(context, {
    userId: record.workerId,
    actorId,
    type: `attendance.${name}`,
    params: { storeName: store.name, date: record.date, ...params },
    link: `/records/${record.id}`,
  });
}

function getCheckNoticeName(record, check) {
  if (check.kind === 'out') return 'checkedOut';
  const isLateArrival = record.checkIn === check.at && isLate(record.shiftStartAt, check.at);
  return isLateArrival ? 'checkedInLate' : 'checkedIn';
}

export function notifyCheck(context, { store, worker, record, check }) {
  const name = getCheckNoticeName(record, check);
  notifyOwner(
    context,
    { store, worker },
    {
      name,
      params: { at: check.at },
      link: `/records/${record.id}`,
      // Routine checks replace each other, so that they do not bury the owner's other notifications.
      collapseKey: name === 'checkedInLate' ? null : `check:${record.membershipId}`,
    },
  );
}

export function notifyNoShow(context, store, shift) {
  const worker = findUser(context.db, shift.workerId);
  const params = { date: shift.date, start: shift.start };
  notifyOwner(context, { store, worker }, { name: 'noShow', params, link: `/stores/${store.id}` });
}

export function notifyAbsence(context, store, record) {
  notifyWorker(context, { store, record }, 'markedAbsent');
}

export function notifyAutoCheckOut(context, store, record) {
  const worker = findUser(context.db, record.workerId);
  const params = { at: record.checkOut };
  const link = `/stores/${store.id}/flagged`;
  notifyOwner(context, { store, worker }, { name: 'reviewNeeded', params, link });
  notifyWorker(context, { store, record }, 'autoCheckedOut', params);
}

export function notifyEdit(context, store, record, { kind, reason }) {
  notifyWorker(context, { store, record }, kind, { reason }, store.ownerId);
}
