import * as inputs from '@dangbeon/rules/inputs/payroll.js';
import { Router } from 'express';
import { getRequestLanguage } from '../../http/language.js';
import { getOwnedMembership } from '../staff/access.js';
import { requireCurrentOrFormerMember, requireStoreOwner } from '../stores/access.js';
import { addAdjustment, editAdjustment, removeAdjustment } from './adjustments.js';
import { closePeriod, reopenPeriod } from './closing.js';
import { renderDocument } from './documents/renderDocument.js';
import { getPayslipPage, getReadablePayslip } from './payslips.js';
import * as reports from './reports.js';
import { toAdjustmentView, toPayslipView } from './views.js';

export const router = Router();

function getRequestedPeriod(req, store) {
  return reports.resolvePeriod(req.context, store.id, inputs.payrollQuery.parse(req.query).date);
}

/** The owner reads everyone's pay, and a worker only their own. */
function getWorkerFilter({ store, user }) {
  return store.ownerId === user.id ? null : user.id;
}

function sendOwnerReport({ context, store }, res, date) {
  const period = reports.resolvePeriod(context, store.id, date);
  res.json(reports.getPayrollReport(context, store, period, null));
}

async function sendDocument(req, res, kind, content) {
  const { fileName, bytes } = await renderDocument(kind, content, getRequestLanguage(req));
  res.attachment(fileName).send(bytes);
}

router.get('/stores/:storeId/payroll', requireCurrentOrFormerMember, (req, res) => {
  const period = getRequestedPeriod(req, req.store);
  res.json(reports.getPayrollReport(req.context, req.store, period, getWorkerFilter(req)));
});

router.get('/stores/:storeId/payroll/costs', requireStoreOwner, (req, res) => {
  const period = getRequestedPeriod(req, req.store);
  res.json({ items: reports.listLabourCosts(req.context, req.store.id, period) });
});

router.get('/stores/:storeId/payroll/workbook', requireCurrentOrFormerMember, async (req, res) => {
  const period = getRequestedPeriod(req, req.store);
  const content = reports.loadWorkbookContent(req.context, req.store, period, getWorkerFilter(req));
  await sendDocument(req, res, 'workbook', content);
});

router.post('/stores/:storeId/payroll/close', requireStoreOwner, async (req, res) => {
  const input = inputs.closingInput.parse(req.body);
  await closePeriod(req.context, req.store, input);
  sendOwnerReport(req, res, input.date);
});

router.post('/stores/:storeId/payroll/reopen', requireStoreOwner, async (req, res) => {
  const input = inputs.reopeningInput.parse(req.body);
  await reopenPeriod(req.context, req.store, input);
  sendOwnerReport(req, res, input.date);
});

router.get('/memberships/:membershipId/payroll', (req, res) => {
  const { context, params, user } = req;
  const { membership, store } = getOwnedMembership(context.db, params.membershipId, user.id);
  res.json(reports.getMembershipReport(context, store, getRequestedPeriod(req, store), membership));
});

router.post('/memberships/:membershipId/adjustments', async (req, res) => {
  const input = inputs.adjustmentInput.parse(req.body);
  const adjustment = await addAdjustment(req.context, req.user.id, req.params.membershipId, input);
  res.status(201).json(toAdjustmentView(adjustment));
});

router.patch('/adjustments/:adjustmentId', async (req, res) => {
  const input = inputs.adjustmentChanges.parse(req.body);
  const adjustment = await editAdjustment(req.context, req.user.id, req.params.adjustmentId, input);
  res.json(toAdjustmentView(adjustment));
});

router.delete('/adjustments/:adjustmentId', async (req, res) => {
  await removeAdjustment(req.context, req.user.id, req.params.adjustmentId);
  res.status(204).end();
});

router.get('/payslips', (req, res) => {
  const { cursor } = inputs.payslipsQuery.parse(req.query);
  res.json(getPayslipPage(req.context.db, req.user.id, cursor));
});

router.get('/payslips/:payslipId', (req, res) => {
  res.json(toPayslipView(getReadablePayslip(req.context.db, req.params.payslipId, req.user.id)));
});

router.get('/payslips/:payslipId/pdf', async (req, res) => {
  const payslip = getReadablePayslip(req.context.db, req.params.payslipId, req.user.id);
  await sendDocument(req, res, 'payslipPdf', payslip);
});
