import { getTranslator } from '@dangbeon/locales';
import { getErasureInstant } from '@dangbeon/rules/deletion.js';
import { toKoreanDate } from '@dangbeon/rules/time.js';
import { publishEvent } from '../../live/events.js';
import { notifyUser } from '../notifications/notifyUser.js';
import { findUser, updateDeletionRequest } from '../users/queries.js';
import { listActiveStaff, listEmployers } from './queries.js';

/** Former employers are told too: the law has them keep wage records for three years. */
function notifyEmployers(context, worker, type, params) {
  for (const { ownerId, storeId, storeName } of listEmployers(context.db, worker.id)) {
    notifyUser(context, {
      userId: ownerId,
      actorId: worker.id,
      type,
      params: { name: worker.name, storeName, ...params },
      link: `/stores/${storeId}/payroll`,
    });
  }
}

function notifyStaff(context, owner, type, params) {
  for (const { workerId, storeName } of listActiveStaff(context.db, owner.id)) {
    notifyUser(context, { userId: workerId, type, params: { storeName, ...params }, link: '/pay' });
  }
}

/** Reaches the account's holder even if someone else made the request on their phone. */
function mailConfirmation({ db, mail }, user, date) {
  const t = getTranslator(user.language);
  db.afterCommit(() =>
    mail.send({
      to: user.email,
      subject: t('account.deletion.mail.subject'),
      text: t('account.deletion.mail.text', { date }),
    }),
  );
}

/** A repeated request keeps the first one's date. */
export function requestDeletion(context, userId) {
  const { db, clock } = context;
  return db.write(() => {
    const user = findUser(db, userId);
    if (user.deletionRequestedAt !== null) return user;
    const now = clock.now();
    const date = toKoreanDate(getErasureInstant(now));
    notifyEmployers(context, user, 'account.workerDeletionRequested', { date });
    notifyStaff(context, user, 'account.ownerDeletionRequested', { date });
    mailConfirmation(context, user, date);
    publishEvent(context, [userId], 'user.changed', { userId });
    return updateDeletionRequest(db, userId, now);
  });
}

export function cancelDeletion(context, userId) {
  const { db } = context;
  return db.write(() => {
    const user = findUser(db, userId);
    if (user.deletionRequestedAt === null) return user;
    notifyEmployers(context, user, 'account.workerDeletionCancelled');
    notifyStaff(context, user, 'account.ownerDeletionCancelled');
    publishEvent(context, [userId], 'user.changed', { userId });
    return updateDeletionRequest(db, userId, null);
  });
}
