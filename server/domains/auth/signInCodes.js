import { createHmac, randomInt } from 'node:crypto';
import { getTranslator } from '@dangbeon/locales';
import { HOUR_MS, MINUTE_MS } from '@dangbeon/rules/time.js';
import { v7 as createId } from 'uuid';
import { ApiError } from '../../http/ApiError.js';
import { findUserByEmail, insertUser } from '../users/queries.js';
import * as queries from './queries.js';
import { createSession } from './sessions.js';

const CODE_LENGTH = 6;
const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const MAX_ATTEMPTS = 5;
const MAX_CODES_PER_HOUR = 5;

function hashCode(codeId, code) {
  return createHmac('sha256', codeId).update(code).digest('base64url');
}

export async function sendSignInCode({ db, clock, mail, logger }, email, language) {
  const id = createId();
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  await db.write(() => {
    const createdAt = clock.now();
    if (queries.listSignInCodesAfter(db, email, createdAt - HOUR_MS).length >= MAX_CODES_PER_HOUR) {
      throw new ApiError(429, 'auth.tooManyCodes');
    }
    const codeHash = hashCode(id, code);
    queries.insertSignInCode(db, {
      id,
      email,
      codeHash,
      remainingAttempts: MAX_ATTEMPTS,
      createdAt,
    });
  });

  const t = getTranslator(language);
  try {
    await mail.send({
      to: email,
      subject: t('auth.mail.subject'),
      text: t('auth.mail.text', { code }),
    });
  } catch (error) {
    // An SMTP error's message can quote the recipient, so only its codes are logged.
    logger.error({ code: error.code, responseCode: error.responseCode }, 'Sending mail failed');
    // An undelivered code must neither count toward the hourly limit nor replace a delivered one.
    await db.write(() => queries.deleteSignInCode(db, id));
    throw new ApiError(503, 'auth.mailFailed');
  }
}

/** Redeems the newest code sent to `email`, creating the account on first use. */
export async function redeemSignInCode(context, { email, code, deviceName }, language) {
  const { db, clock } = context;
  const credentials = await db.write(() => {
    const now = clock.now();
    const [stored] = queries.listSignInCodesAfter(db, email, now - CODE_LIFETIME_MS);
    if (!stored || stored.remainingAttempts === 0) {
      throw new ApiError(422, 'auth.expiredCode', { field: 'code' });
    }
    if (stored.codeHash !== hashCode(stored.id, code)) {
      // Throwing here would roll back the used attempt.
      queries.updateRemainingAttempts(db, stored.id, stored.remainingAttempts - 1);
      return null;
    }
    queries.updateRemainingAttempts(db, stored.id, 0);
    const user =
      findUserByEmail(db, email) ??
      insertUser(db, { id: createId(), email, language, createdAt: now });
    return { token: createSession(context, { userId: user.id, deviceName }), user };
  });
  if (!credentials) throw new ApiError(422, 'auth.wrongCode', { field: 'code' });
  return credentials;
}

/** Codes are kept past their lifetime only for the hourly limit. */
export function deleteExpiredSignInCodes({ db, clock }) {
  return db.write(() => queries.deleteSignInCodesBefore(db, clock.now() - HOUR_MS));
}
