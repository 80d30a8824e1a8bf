import { getTranslator } from '@dangbeon/locales';
import { DELETION_GRACE_PERIOD_MS, isDueForErasure } from '@dangbeon/rules/deletion.js';
import { publishEvent } from '../../live/events.js';
import { eraseAttendanceDetails } from '../attendance/erasure.js';
import { deleteSignInCodesOf, listUserSessions } from '../auth/queries.js';
import { revokeSession } from '../auth/sessions.js';
import { deleteUserCalculations } from '../calculators/erasure.js';
import { eraseAvailability } from '../coverage/availabilityQueries.js';
import { endMembership } from '../employment/endMembership.js';
import { eraseUserApplications } from '../hiring/erasure.js';
import { eraseUserMessages } from '../messenger/erasure.js';
import { eraseUserNotifications } from '../notifications/queries.js';
import { deleteUserPasskeys } from '../passkeys/queries.js';
import { erasePayrollText } from '../payroll/erasure.js';
import { eraseUserPhotos } from '../photos/storage.js';
import { eraseRequestText } from '../requests/cancellation.js';
import { archiveOwnedStores } from '../stores/erasure.js';
import { anonymizeUser, findUser } from '../users/queries.js';
import * as queries from './queries.js';

function removeCredentials(context, user) {
  const { db } = context;
  listUserSessions(db, user.id).forEach((session) => revokeSession(context, session));
  deleteSignInCodesOf(db, user.email);
  deleteUserPasskeys(db, user.id);
}

/** The label replaces the name, so no reader of `users` needs a case for erased people. */
function anonymizeProfile(context, user) {
  const { db, clock } = context;
  const employers = queries.listEmployers(db, user.id);
  const t = getTranslator(employers[0]?.language ?? user.language);
  const name = t(`account.erasedName.${user.role ?? 'worker'}`);
  anonymizeUser(db, user.id, { name, erasedAt: clock.now() });
  for (const { ownerId, storeId } of employers) {
    publishEvent(context, [ownerId], 'membership.changed', { storeId });
  }
}

function eraseUser(context, user) {
  const { db } = context;
  removeCredentials(context, user);
  // First, so that the notifications that the steps below send cannot carry the name.
  anonymizeProfile(context, user);
  eraseUserNotifications(db, user.id);

  queries.listActiveMemberships(db, user.id).forEach((row) => endMembership(context, row));
  archiveOwnedStores(context, user.id);
  eraseUserApplications(context, user.id);
  eraseRequestText(context, user.id);
  eraseAttendanceDetails(db, user.id);
  eraseAvailability(db, user.id);
  erasePayrollText(db, user.id);
  deleteUserCalculations(db, user.id);
  eraseUserMessages(context, user.id);
  eraseUserPhotos(context, user.id);
  queries.insertPendingPurge(db, user.id);
}

/** Each account has its own write, so one that fails does not hold back the others. */
export async function eraseDueAccounts(context) {
  const { db, clock } = context;
  const userIds = queries.listUserIdsDueForErasure(db, clock.now() - DELETION_GRACE_PERIOD_MS);
  await Promise.all(
    userIds.map((userId) =>
      db.write(() => {
        // A cancellation can be queued ahead of this write.
        const user = findUser(db, userId);
        if (isDueForErasure(user, clock.now())) eraseUser(context, user);
      }),
    ),
  );
}
