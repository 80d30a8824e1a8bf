import { toKoreanDate } from '@dangbeon/rules/time.js';
import { endMembership } from './endMembership.js';
import { listExpiredMemberships } from './queries.js';

function endExpiredMemberships(context) {
  const { db, clock } = context;
  return db.write(() => {
    for (const membership of listExpiredMemberships(db, toKoreanDate(clock.now()))) {
      endMembership(context, membership, membership.endDate);
    }
  });
}

export const jobs = [endExpiredMemberships];
