import { toShiftView, toTeamShiftView } from '../schedule/views.js';
import { findUser } from '../users/queries.js';

export function toOpenShiftView({ shift, claim }) {
  return { ...toShiftView(shift), storeName: shift.storeName, ...claim };
}

export function toCoverView({ source, offer, isNeeded, freeStaff }) {
  return {
    shift: toShiftView(source),
    offer: offer ? toTeamShiftView(offer) : null,
    isNeeded,
    freeStaff: freeStaff.map(({ workerId, name }) => ({ workerId, name })),
  };
}

function toReasonView(db, { code, count, workerIds }) {
  const names = workerIds.map((workerId) => findUser(db, workerId).name).filter(Boolean);
  return { code, count, names };
}

/** Summarizes the rows of `listProposedShifts`. Open drafts with the same hours are one entry. */
export function toProposalView(db, proposedShifts) {
  const openShifts = proposedShifts.filter((shift) => shift.workerId === null);
  const slotsBySpan = new Map();
  for (const { date, start, end, reasons } of openShifts) {
    const key = `${date} ${start} ${end}`;
    if (!slotsBySpan.has(key)) {
      const reasonViews = reasons.map((reason) => toReasonView(db, reason));
      slotsBySpan.set(key, { date, start, end, openCount: 0, reasons: reasonViews });
    }
    slotsBySpan.get(key).openCount += 1;
  }
  return {
    assignedCount: proposedShifts.length - openShifts.length,
    openCount: openShifts.length,
    openSlots: [...slotsBySpan.values()],
  };
}
