/**
 * Sends a socket event after the current write commits. Recipients are chosen per event, so a user
 * who loses access stops receiving at once.
 * @param {import('../app.js').Context} context
 * @param {string[]} userIds
 * @param {string} type `<noun>.<verb>`, such as `shift.published`.
 * @param {object} data Holds the ids (such as `storeId`) by which the app selects what to refetch.
 */
export function publishEvent({ db, live }, userIds, type, data) {
  db.afterCommit(() => live.sendEvent(userIds, type, data));
}
