import { publishEvent } from '../../live/events.js';
import { notifyUser } from '../notifications/notifyUser.js';

/** The owner hears of a swap only once the colleague has confirmed it. */
export function listInformedPartyIds({ fromId, toId, ownerId, colleagueConfirmedAt }) {
  return colleagueConfirmedAt === null ? [fromId, toId] : [fromId, toId, ownerId];
}

/**
 * Call inside `db.write`. Sends `request.changed` to every party, and a notification to some.
 * @param {object} request A row of `findRequest`.
 * @param {object} announcement
 * @param {string} announcement.name The notification's type is `requests.<name>`.
 * @param {string[]} announcement.userIds The notification's recipients.
 * @param {{ id: string, name: string }} [announcement.actor] The person whom the text names.
 */
export function announceRequest(context, request, { name, userIds, actor }) {
  const { id, storeId, storeName, ownerId, fromId, toId, date } = request;
  for (const userId of userIds) {
    notifyUser(context, {
      userId,
      actorId: actor?.id,
      type: `requests.${name}`,
      params: { name: actor?.name, storeName, date },
      link: `/requests/${id}`,
    });
  }
  const partyIds = [...new Set([fromId, toId, ownerId])];
  publishEvent(context, partyIds, 'request.changed', { storeId, requestId: id });
}
