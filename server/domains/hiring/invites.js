import { randomInt } from 'node:crypto';
import { INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH } from '@dangbeon/rules/invites.js';
import { DAY_MS } from '@dangbeon/rules/time.js';
import { v7 as createId } from 'uuid';
import { ApiError, assertFound } from '../../http/ApiError.js';
import { publishEvent } from '../../live/events.js';
import { getOwnedStore } from '../stores/access.js';
import { findStore } from '../stores/queries.js';
import * as queries from './queries.js';

const MAX_ACTIVE_INVITES = 10;

function generateInviteCode() {
  const pickCharacter = () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)];
  return Array.from({ length: INVITE_CODE_LENGTH }, pickCharacter).join('');
}

/** Returns `{ invite, store }`. Unknown, expired and revoked codes get the same 404. */
export function getUsableInvite({ db, clock }, code) {
  const invite = queries.findUsableInvite(db, code, clock.now());
  if (!invite) throw new ApiError(404, 'hiring.inviteNotFound');
  return { invite, store: findStore(db, invite.storeId) };
}

export function createInvite(context, store, { validDays }) {
  const { db, clock } = context;
  const storeId = store.id;
  return db.write(() => {
    const createdAt = clock.now();
    if (queries.listActiveInvites(db, storeId, createdAt).length >= MAX_ACTIVE_INVITES) {
      throw new ApiError(422, 'hiring.tooManyInvites', { limit: MAX_ACTIVE_INVITES });
    }
    const fields = {
      id: createId(),
      storeId,
      createdAt,
      expiresAt: createdAt + validDays * DAY_MS,
    };
    let invite;
    while (!invite) invite = queries.insertInvite(db, { ...fields, code: generateInviteCode() });
    publishEvent(context, [store.ownerId], 'invite.changed', { storeId });
    return invite;
  });
}

/** Applications that the invite already admitted stay pending. */
export function revokeInvite(context, ownerId, inviteId) {
  const { db, clock } = context;
  return db.write(() => {
    const { storeId } = assertFound(queries.findInvite(db, inviteId));
    const store = getOwnedStore(db, storeId, ownerId);
    publishEvent(context, [store.ownerId], 'invite.changed', { storeId });
    return queries.markInviteRevoked(db, inviteId, clock.now());
  });
}
