/** The law requires delivery of a payslip, and a former worker may never open the app again. */
import { DAY_MS, HOUR_MS } from '@dangbeon/rules/time.js';
import { findUser } from '../users/queries.js';
import { composePayslipMail } from './documents/payslipMail.js';
import { findPayslip, listPayslipsDueForMail, updateMailDueAt } from './payslipQueries.js';

const RETRY_INTERVAL_MS = HOUR_MS;
const MAX_RETRY_AGE_MS = 7 * DAY_MS;
const RETRY_BATCH_SIZE = 100;

async function mailPayslip({ db, mail, settings, logger }, payslipId) {
  const payslip = findPayslip(db, payslipId);
  const { email, language } = findUser(db, payslip.workerId);
  if (email === null || payslip.withdrawnAt !== null) return;
  try {
    await mail.send({ to: email, ...composePayslipMail(payslip, language, settings.publicUrl) });
  } catch (error) {
    // The error's message can hold the recipient's address, so only its code is logged.
    logger.error({ payslipId, code: error.code }, 'Payslip mail failed');
    return;
  }
  await db.write(() => updateMailDueAt(db, payslipId, null));
}

/**
 * Call inside `db.write`. The retry is stored before the attempt, so a crash loses no mail. Mail is
 * sent sequentially because SMTP servers limit concurrent connections.
 */
export function mailPayslips(context, payslips) {
  const { db, clock } = context;
  const retryAt = clock.now() + RETRY_INTERVAL_MS;
  for (const { id, issuedAt } of payslips) {
    updateMailDueAt(db, id, retryAt - issuedAt <= MAX_RETRY_AGE_MS ? retryAt : null);
  }
  db.afterCommit(async () => {
    for (const { id } of payslips) await mailPayslip(context, id);
  });
}

export function retryPayslipMail(context) {
  const { db, clock } = context;
  return db.write(() =>
    mailPayslips(context, listPayslipsDueForMail(db, clock.now(), RETRY_BATCH_SIZE)),
  );
}
