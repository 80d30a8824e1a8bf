import { getTranslator } from '@dangbeon/locales';
import { generateRegistrationOptions, verifyRegistrationResponse } from '@simplewebauthn/server';
import { v7 as createId } from 'uuid';
import { ApiError, assertAllowed, assertFound } from '../../http/ApiError.js';
import { publishEvent } from '../../live/events.js';
import * as ceremony from './ceremony.js';
import * as queries from './queries.js';

const MAX_PASSKEYS_PER_USER = 20;

function assertBelowLimit(passkeys) {
  if (passkeys.length >= MAX_PASSKEYS_PER_USER) {
    throw new ApiError(422, 'auth.tooManyPasskeys', { limit: MAX_PASSKEYS_PER_USER });
  }
}

export async function startRegistration(context, user) {
  const passkeys = queries.listUserPasskeys(context.db, user.id);
  assertBelowLimit(passkeys);
  // No extension is needed, and the app's library shows an alert for each one that a browser lacks.
  const { extensions, ...options } = await generateRegistrationOptions({
    rpID: ceremony.getRelyingPartyId(context.settings),
    rpName: getTranslator(user.language)('common.appName'),
    userID: new TextEncoder().encode(user.id),
    userName: user.email,
    userDisplayName: user.name ?? user.email,
    timeout: ceremony.CHALLENGE_LIFETIME_MS,
    excludeCredentials: passkeys.map((passkey) => ({ id: passkey.credentialId })),
    // A discoverable credential signs in without an e-mail address being typed.
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });
  await ceremony.storeChallenge(context, options.challenge, user.id);
  return options;
}

export async function finishRegistration(context, userId, input) {
  const { db, clock } = context;
  await ceremony.consumeChallenge(context, input.challenge, userId);
  const { registrationInfo } = await ceremony.verifyCeremony(context, verifyRegistrationResponse, {
    response: input.credential,
    expectedChallenge: input.challenge,
  });
  const { id: credentialId, publicKey, counter } = registrationInfo.credential;
  return db.write(() => {
    assertBelowLimit(queries.listUserPasskeys(db, userId));
    if (queries.findPasskeyByCredentialId(db, credentialId)) {
      throw new ApiError(409, 'auth.passkeyExists');
    }
    publishEvent(context, [userId], 'user.changed', { userId });
    return queries.insertPasskey(db, {
      id: createId(),
      userId,
      credentialId,
      publicKey: Buffer.from(publicKey),
      signCount: counter,
      deviceName: input.deviceName ?? null,
      createdAt: clock.now(),
    });
  });
}

export function removePasskey(context, userId, passkeyId) {
  const { db } = context;
  return db.write(() => {
    const passkey = assertFound(queries.findPasskey(db, passkeyId));
    assertAllowed(passkey.userId === userId);
    queries.deletePasskey(db, passkeyId);
    publishEvent(context, [userId], 'user.changed', { userId });
  });
}
