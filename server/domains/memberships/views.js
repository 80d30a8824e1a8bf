import { resolveTerm } from '@dangbeon/rules/terms.js';
import { toKoreanDate } from '@dangbeon/rules/time.js';
import { listMembershipTerms } from './queries.js';

/** A membership with the wage and insurance type in force today, or on its last day once ended. */
export function toMembershipView({ db, clock }, membership) {
  const terms = listMembershipTerms(db, membership.id);
  const date = membership.status === 'ended' ? membership.endDate : toKoreanDate(clock.now());
  return {
    id: membership.id,
    storeId: membership.storeId,
    workerId: membership.workerId,
    hourlyWage: resolveTerm(terms, 'hourlyWage', date),
    insurance: resolveTerm(terms, 'insurance', date),
    startDate: membership.startDate,
    endDate: membership.endDate,
    status: membership.status,
  };
}
