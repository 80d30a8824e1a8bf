import {
  generateAuthenticationOptions,
  verifyAuthenticationResponse,
} from '@simplewebauthn/server';
import { ApiError } from '../../http/ApiError.js';
import { createSession } from '../auth/sessions.js';
import { findUser } from '../users/queries.js';
import * as ceremony from './ceremony.js';
import * as queries from './queries.js';

function getRegisteredPasskey(db, credentialId) {
  const passkey = queries.findPasskeyByCredentialId(db, credentialId);
  if (!passkey) throw new ApiError(422, 'auth.passkeyUnknown');
  return passkey;
}

/** The options name no account, so they do not reveal who has one. */
export async function startSignIn(context) {
  const options = await generateAuthenticationOptions({
    rpID: ceremony.getRelyingPartyId(context.settings),
    timeout: ceremony.CHALLENGE_LIFETIME_MS,
    userVerification: 'required',
  });
  await ceremony.storeChallenge(context, options.challenge, null);
  return options;
}

export async function finishSignIn(context, { challenge, credential, deviceName }) {
  const { db, clock } = context;
  await ceremony.consumeChallenge(context, challenge, null);
  const { publicKey, signCount } = getRegisteredPasskey(db, credential.id);
  const result = await ceremony.verifyCeremony(context, verifyAuthenticationResponse, {
    response: credential,
    expectedChallenge: challenge,
    credential: { id: credential.id, publicKey: new Uint8Array(publicKey), counter: signCount },
  });
  return db.write(() => {
    // The passkey can have been removed during verification.
    const { id, userId } = getRegisteredPasskey(db, credential.id);
    queries.updatePasskeyUse(db, id, {
      signCount: result.authenticationInfo.newCounter,
      lastUsedAt: clock.now(),
    });
    return { token: createSession(context, { userId, deviceName }), user: findUser(db, userId) };
  });
}
