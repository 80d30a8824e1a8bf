/** What registration and sign-in, WebAuthn's two ceremonies, have in common. */
import { MINUTE_MS } from '@dangbeon/rules/time.js';
import { ApiError } from '../../http/ApiError.js';
import * as queries from './queries.js';

export const CHALLENGE_LIFETIME_MS = 5 * MINUTE_MS;

export function getRelyingPartyId({ publicUrl }) {
  return new URL(publicUrl).hostname;
}

/** An Android app's origin is the hash of its signing certificate. iOS reports the web origin. */
function toAndroidOrigin(fingerprint) {
  const certificateHash = Buffer.from(fingerprint.replaceAll(':', ''), 'hex');
  return `android:apk-key-hash:${certificateHash.toString('base64url')}`;
}

function listAllowedOrigins({ publicUrl, phoneApps }) {
  return [publicUrl, ...(phoneApps?.androidFingerprints ?? []).map(toAndroidOrigin)];
}

/** @param {string | null} userId Null for a sign-in. */
export function storeChallenge({ db, clock }, challenge, userId) {
  return db.write(() => {
    const now = clock.now();
    queries.deleteExpiredChallenges(db, now);
    queries.insertChallenge(db, { challenge, userId, expiresAt: now + CHALLENGE_LIFETIME_MS });
  });
}

/** Commits on its own, so that a challenge is spent even when the response to it is invalid. */
export async function consumeChallenge({ db, clock }, challenge, userId) {
  const stored = await db.write(() => queries.deleteChallenge(db, challenge, userId));
  if (!stored || stored.expiresAt <= clock.now()) throw new ApiError(422, 'auth.passkeyExpired');
}

/**
 * Checks the origin, the relying party and user verification, along with `options`.
 * @param {Function} verifyResponse A `verify…Response` function of @simplewebauthn/server.
 */
export async function verifyCeremony({ settings, logger }, verifyResponse, options) {
  try {
    const result = await verifyResponse({
      expectedOrigin: listAllowedOrigins(settings),
      expectedRPID: getRelyingPartyId(settings),
      requireUserVerification: true,
      ...options,
    });
    if (result.verified) return result;
  } catch (error) {
    // The library throws a plain Error for every kind of malformed or mismatched response.
    logger.debug({ err: error }, 'Passkey verification failed');
  }
  throw new ApiError(422, 'auth.passkeyRejected');
}
