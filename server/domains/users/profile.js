import { toKoreanDate } from '@dangbeon/rules/time.js';
import { ApiError } from '../../http/ApiError.js';
import { publishEvent } from '../../live/events.js';
import {
  findUser,
  hasRoleSpecificRows,
  releasePushToken,
  updateProfileColumns,
} from './queries.js';

export function editProfile(context, userId, changes) {
  const { db, clock } = context;
  return db.write(() => {
    const user = findUser(db, userId);
    if (changes.role && changes.role !== user.role && hasRoleSpecificRows(db, userId)) {
      throw new ApiError(409, 'auth.roleLocked', { field: 'role' });
    }
    if (changes.birthDate && changes.birthDate > toKoreanDate(clock.now())) {
      throw new ApiError(422, 'auth.futureBirthDate', { field: 'birthDate' });
    }
    // A token identifies a device, so the device's previous user must stop receiving pushes on it.
    if (changes.pushToken) releasePushToken(db, changes.pushToken);
    publishEvent(context, [userId], 'user.changed', { userId });
    return updateProfileColumns(db, { ...user, ...changes });
  });
}
