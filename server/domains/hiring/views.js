import { getAgeInYears, toIsoInstant, toKoreanDate } from '@dangbeon/rules/time.js';
import { toPage } from '../../http/pagination.js';

/** An application entitles the owner to the applicant's name and age, but not to their photo. */
export function toApplicationView({ clock }, application) {
  const { birthDate } = application;
  return {
    id: application.id,
    storeId: application.storeId,
    storeName: application.storeName,
    workerId: application.workerId,
    name: application.name,
    age: birthDate === null ? null : getAgeInYears(birthDate, toKoreanDate(clock.now())),
    formerEndDate: application.formerEndDate,
    invited: application.inviteId !== null,
    message: application.message,
    status: application.status,
    createdAt: toIsoInstant(application.createdAt),
    decidedAt: toIsoInstant(application.decidedAt),
  };
}

export function toApplicationPage(context, rows) {
  const views = rows.map((row) => toApplicationView(context, row));
  return toPage(views, (view) => view.id);
}

export function toInviteView({ settings }, invite) {
  return {
    id: invite.id,
    storeId: invite.storeId,
    code: invite.code,
    url: `${settings.publicUrl}/join/${invite.code}`,
    expiresAt: toIsoInstant(invite.expiresAt),
    revokedAt: toIsoInstant(invite.revokedAt),
  };
}
