/** Each view lists its fields, so `qrSecret` and future columns stay on the server by default. */
import { listTermChanges } from '@dangbeon/rules/termHistory.js';
import { resolveTerm } from '@dangbeon/rules/terms.js';
import { toIsoInstant, toKoreanDate } from '@dangbeon/rules/time.js';
import { findActiveMembership } from '../memberships/queries.js';
import { isStoreOpen, listStoreTerms } from './queries.js';

export function toPublicStoreView(store) {
  const { id, name, category, address, lat, lng, defaultWage, description } = store;
  return { id, name, category, address, lat, lng, defaultWage, description };
}

/** Holds what a phone needs to judge a check while offline. */
function toMemberStoreView({ db, clock }, store) {
  const terms = listStoreTerms(db, store.id);
  const today = toKoreanDate(clock.now());
  return {
    ...toPublicStoreView(store),
    ownerId: store.ownerId,
    radiusM: store.radiusM,
    methods: store.methods,
    wifiBssids: store.wifiBssids,
    openToApply: store.openToApply,
    payday: resolveTerm(terms, 'payday', today),
    fivePlus: resolveTerm(terms, 'fivePlus', today),
  };
}

function toOwnerStoreView(context, store) {
  const changes = listTermChanges(listStoreTerms(context.db, store.id), ['payday', 'fivePlus']);
  const today = toKoreanDate(context.clock.now());
  return {
    ...toMemberStoreView(context, store),
    createdAt: toIsoInstant(store.createdAt),
    upcomingChanges: changes.filter((change) => change.effectiveFrom > today),
  };
}

/** Returns the owner, member or public view, whichever `userId` is entitled to. */
export function toStoreView(context, store, userId) {
  if (store.ownerId === userId) return { ...toOwnerStoreView(context, store), view: 'owner' };
  if (findActiveMembership(context.db, store.id, userId)) {
    return { ...toMemberStoreView(context, store), view: 'member' };
  }
  const openToApply = isStoreOpen(context.db, store.id);
  return { ...toPublicStoreView(store), openToApply, view: 'public' };
}
