import { isAvailableFor } from '@dangbeon/rules/availability.js';
import { getClaimableHours } from '@dangbeon/rules/coverage/claims.js';
import { findClaimObstacle } from '@dangbeon/rules/coverage/obstacles.js';
import { getShiftSpan } from '@dangbeon/rules/spans.js';
import { getWeekStart } from '@dangbeon/rules/time.js';
import { ApiError, assertAllowed, assertFound } from '../../http/ApiError.js';
import { toPage } from '../../http/pagination.js';
import { findActiveMembership } from '../memberships/queries.js';
import { notifyUser } from '../notifications/notifyUser.js';
import { findCandidate } from '../schedule/candidates.js';
import { findShift } from '../schedule/queries.js';
import { changeShifts, publishShiftChanges } from '../schedule/shiftWrites.js';
import { findStore } from '../stores/queries.js';
import * as queries from './openShiftQueries.js';

/** Returns what a claim by an active member would take and what forbids it; null if it is too late. */
function evaluateClaim({ db, clock }, shift, workerId) {
  const hours = getClaimableHours(shift, clock.now());
  if (!hours) return null;
  const week = { storeId: shift.storeId, weekStart: getWeekStart(hours.date) };
  const candidate = findCandidate(db, week, workerId);
  return {
    hours,
    obstacle: findClaimObstacle(candidate, { ...hours, ...getShiftSpan(hours) }),
    isAvailable: isAvailableFor(candidate.hourMask, hours),
  };
}

/** Returns a page of `{ shift, claim }`. */
export function listOpenShifts(context, workerId, cursor) {
  const { db, clock } = context;
  const rows = queries.listOpenShifts(db, { workerId, now: clock.now(), afterId: cursor });
  const page = toPage(rows, (shift) => shift.id);
  const items = page.items
    .map((shift) => ({ shift, claim: evaluateClaim(context, shift, workerId) }))
    .filter(({ claim }) => claim !== null);
  return { ...page, items };
}

function assertShiftOpen(db, shift) {
  if (shift.status !== 'published' || queries.isLapsedOffer(db, shift.id)) {
    throw new ApiError(409, 'coverage.notOffered');
  }
  if (shift.workerId !== null) throw new ApiError(409, 'coverage.alreadyClaimed');
}

/** Writes run one after another, so the first claim wins. Its holder may repeat it. */
export function claimShift(context, worker, shiftId) {
  const { db } = context;
  return db.write(() => {
    const shift = assertFound(findShift(db, shiftId));
    assertAllowed(findActiveMembership(db, shift.storeId, worker.id));
    if (shift.status === 'published' && shift.workerId === worker.id) return shift;
    assertShiftOpen(db, shift);
    const claim = evaluateClaim(context, shift, worker.id);
    if (!claim) throw new ApiError(409, 'coverage.tooLate');
    if (claim.obstacle) {
      throw new ApiError(claim.obstacle === 'overlap' ? 409 : 422, `coverage.${claim.obstacle}`);
    }

    const store = findStore(db, shift.storeId);
    const changes = { ...claim.hours, workerId: worker.id };
    const [claimed] = changeShifts(context, store, [{ shift, changes }]);
    notifyUser(context, {
      userId: store.ownerId,
      actorId: worker.id,
      type: 'coverage.claimed',
      params: { name: worker.name, storeName: store.name, ...claim.hours },
      link: `/schedule?storeId=${store.id}&weekStart=${claimed.weekStart}`,
    });
    publishShiftChanges(context, store, [shift, claimed]);
    return claimed;
  });
}
