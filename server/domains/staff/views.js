import { listTermChanges } from '@dangbeon/rules/termHistory.js';
import { listMembershipTerms } from '../memberships/queries.js';
import { toMembershipView } from '../memberships/views.js';
import { toPhotoUrl } from '../users/views.js';
import { canRehire } from './memberships.js';
import { findStaffMember } from './queries.js';

/** A membership as its employer sees it in the staff list. */
export function toStaffView(context, staffMember) {
  return {
    ...toMembershipView(context, staffMember),
    name: staffMember.name,
    photoUrl: toPhotoUrl(staffMember.photoId),
    birthDate: staffMember.birthDate,
  };
}

/** Adds the dated changes of wage and insurance type to the staff view. */
export function getStaffDetailView(context, membershipId) {
  const { db } = context;
  const staffMember = findStaffMember(db, membershipId);
  return {
    ...toStaffView(context, staffMember),
    history: listTermChanges(listMembershipTerms(db, membershipId), ['hourlyWage', 'insurance']),
    canRehire: canRehire(db, staffMember),
  };
}
