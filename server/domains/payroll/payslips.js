import { isDeepStrictEqual } from 'node:util';
import { v7 as createId } from 'uuid';
import { ApiError, assertAllowed, assertFound } from '../../http/ApiError.js';
import { toPage } from '../../http/pagination.js';
import { notifyUser } from '../notifications/notifyUser.js';
import { findStore } from '../stores/queries.js';
import { mailPayslips } from './mailing.js';
import * as queries from './payslipQueries.js';
import { toPayslipSummaryView } from './views.js';

/** A payslip is readable by its worker, also after employment has ended, and by the store's owner. */
export function getReadablePayslip(db, payslipId, userId) {
  const payslip = assertFound(queries.findPayslip(db, payslipId));
  assertAllowed(payslip.workerId === userId || findStore(db, payslip.storeId).ownerId === userId);
  return payslip;
}

/** @param {string} [cursor] The id of the previous page's last payslip. */
export function getPayslipPage(db, workerId, cursor) {
  const after = cursor && queries.findPayslip(db, cursor);
  if (cursor && after?.workerId !== workerId) {
    throw new ApiError(422, 'payroll.invalidCursor', { field: 'cursor' });
  }
  const payslips = queries.listWorkerPayslips(db, workerId, after);
  return toPage(payslips.map(toPayslipSummaryView), (payslip) => payslip.id);
}

function notifyWorker(context, type, { id, workerId, storeName, from, to, payDate, statement }) {
  notifyUser(context, {
    userId: workerId,
    type,
    params: { storeName, from, to, payDate, net: statement.net },
    link: `/payslips/${id}`,
  });
}

function hasSameContent(first, second) {
  return ['to', 'payDate', 'statement'].every((key) => isDeepStrictEqual(first[key], second[key]));
}

/**
 * Call inside `db.write`. Pay that a reopening left unchanged gets its withdrawn payslip back, so a
 * correction for one worker gives the others no duplicate.
 */
export function issuePayslips(context, drafts) {
  const { db, clock } = context;
  const newPayslips = [];
  for (const draft of drafts) {
    const withdrawn = queries.findLatestWithdrawnPayslip(db, draft);
    if (withdrawn && hasSameContent(withdrawn, draft)) {
      queries.updateWithdrawal(db, withdrawn.id, null);
      notifyWorker(context, 'payroll.payslipReinstated', withdrawn);
    } else {
      const payslip = { ...draft, id: createId(), issuedAt: clock.now() };
      queries.insertPayslip(db, payslip);
      notifyWorker(context, 'payroll.payslipIssued', payslip);
      newPayslips.push(payslip);
    }
  }
  mailPayslips(context, newPayslips);
}

/** Call inside `db.write`. */
export function withdrawPayslip(context, payslipId) {
  const { db, clock } = context;
  queries.updateWithdrawal(db, payslipId, clock.now());
  notifyWorker(context, 'payroll.payslipWithdrawn', queries.findPayslip(db, payslipId));
}
