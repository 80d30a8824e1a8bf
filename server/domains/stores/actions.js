import { randomBytes } from 'node:crypto';
import { listRedundantTerms } from '@dangbeon/rules/termHistory.js';
import { getChangedTerm, INITIAL_TERMS_DATE } from '@dangbeon/rules/terms.js';
import { toKoreanDate } from '@dangbeon/rules/time.js';
import { v7 as createId } from 'uuid';
import { ApiError } from '../../http/ApiError.js';
import { publishEvent } from '../../live/events.js';
import { assertRole } from '../auth/access.js';
import { listActiveWorkerIds } from '../memberships/queries.js';
import { assertPeriodOpen, UNBOUNDED_DATE } from '../periods/closedPeriods.js';
import { findUser } from '../users/queries.js';
import * as queries from './queries.js';

const MAX_STORES_PER_OWNER = 100;

/** Wi-Fi as the only method, without a BSSID, would leave staff no way to check in. */
function assertUsableMethod({ methods, wifiBssids }) {
  if (wifiBssids.length === 0 && methods.every((method) => method === 'wifi')) {
    throw new ApiError(422, 'stores.bssidRequired', { field: 'wifiBssids' });
  }
}

function applyTermChanges(db, storeId, effectiveFrom, changes) {
  const terms = queries.listStoreTerms(db, storeId);
  const payday = getChangedTerm(terms, 'payday', effectiveFrom, changes.payday);
  const fivePlus = getChangedTerm(terms, 'fivePlus', effectiveFrom, changes.fivePlus);
  if (payday === null && fivePlus === null) return;
  assertPeriodOpen(db, storeId, effectiveFrom, UNBOUNDED_DATE);
  queries.upsertStoreTerms(db, { storeId, effectiveFrom, payday, fivePlus });
  const storedTerms = queries.listStoreTerms(db, storeId);
  for (const term of listRedundantTerms(storedTerms, ['payday', 'fivePlus'])) {
    queries.clearStoreTerm(db, storeId, term.effectiveFrom, term.field);
  }
}

export function createStore(context, ownerId, { payday, fivePlus, ...fields }) {
  const { db, clock } = context;
  return db.write(() => {
    assertRole(findUser(db, ownerId), 'owner');
    assertUsableMethod(fields);
    if (queries.listUserStores(db, ownerId).length >= MAX_STORES_PER_OWNER) {
      throw new ApiError(422, 'stores.tooManyStores', { limit: MAX_STORES_PER_OWNER });
    }
    const storeId = createId();
    const qrSecret = randomBytes(32).toString('base64url');
    queries.insertStore(db, { ...fields, id: storeId, ownerId, qrSecret, createdAt: clock.now() });
    queries.upsertStoreTerms(db, { storeId, effectiveFrom: INITIAL_TERMS_DATE, payday, fivePlus });
    publishEvent(context, [ownerId], 'store.changed', { storeId });
    return queries.findStore(db, storeId);
  });
}

export function editStore(context, storeId, { effectiveFrom, payday, fivePlus, ...fields }) {
  const { db, clock } = context;
  return db.write(() => {
    const store = { ...queries.findStore(db, storeId), ...fields };
    assertUsableMethod(store);
    queries.updateStore(db, store);
    applyTermChanges(db, storeId, effectiveFrom ?? toKoreanDate(clock.now()), { payday, fivePlus });
    const recipientIds = [store.ownerId, ...listActiveWorkerIds(db, storeId)];
    publishEvent(context, recipientIds, 'store.changed', { storeId });
    return store;
  });
}
