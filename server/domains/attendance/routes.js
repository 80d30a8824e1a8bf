import {
  checkInput,
  dayInput,
  flaggedPageInput,
  newRecordInput,
  recordChangesInput,
  reviewInput,
  voidInput,
} from '@dangbeon/rules/inputs/attendance.js';
import { Router } from 'express';
import { requireWorker } from '../auth/access.js';
import { requireCurrentOrFormerMember, requireStoreOwner } from '../stores/access.js';
import { requireRecordEditor, requireRecordReader } from './access.js';
import { getBoard } from './board.js';
import { submitCheck } from './checks.js';
import { addRecord, editRecord, reviewRecord, voidRecord } from './edits.js';
import { getDuty, getFlaggedPage, listMonthRecords, listVisibleRecords } from './reads.js';
import { toBoardView, toDutyView, toNamedRecordView, toRecordDetailView } from './views.js';

export const router = Router();

router.post('/checks', requireWorker, async (req, res) => {
  const responseJson = await submitCheck(req.context, req.user, checkInput.parse(req.body));
  res.status(201).setHeader('Content-Type', 'application/json; charset=utf-8').end(responseJson);
});

router.get('/me/duty', requireWorker, (req, res) => {
  res.json(toDutyView(getDuty(req.context, req.user.id)));
});

router.get('/me/attendance', requireWorker, (req, res) => {
  const { date } = dayInput.parse(req.query);
  res.json({ items: listMonthRecords(req.context, req.user.id, date).map(toNamedRecordView) });
});

router.get('/stores/:storeId/board', requireStoreOwner, (req, res) => {
  res.json(toBoardView(getBoard(req.context, req.store)));
});

router.get('/stores/:storeId/attendance', requireCurrentOrFormerMember, (req, res) => {
  const { date } = dayInput.parse(req.query);
  const records = listVisibleRecords(req.context, req.store, req.user.id, date);
  res.json({ items: records.map(toNamedRecordView) });
});

router.get('/stores/:storeId/attendance/flagged', requireStoreOwner, (req, res) => {
  const { cursor } = flaggedPageInput.parse(req.query);
  const page = getFlaggedPage(req.context.db, req.store.id, cursor);
  res.json({ ...page, items: page.items.map(toNamedRecordView) });
});

router.post('/stores/:storeId/attendance', requireStoreOwner, async (req, res) => {
  const record = await addRecord(req.context, req.store, newRecordInput.parse(req.body));
  res.status(201).json(toRecordDetailView(req.context.db, record));
});

router.get('/attendance/:attendanceId', requireRecordReader, (req, res) => {
  res.json(toRecordDetailView(req.context.db, req.record));
});

router.patch('/attendance/:attendanceId', requireRecordEditor, async (req, res) => {
  const input = recordChangesInput.parse(req.body);
  const record = await editRecord(req.context, req.store, req.record.id, input);
  res.json(toRecordDetailView(req.context.db, record));
});

router.post('/attendance/:attendanceId/review', requireRecordEditor, async (req, res) => {
  const input = reviewInput.parse(req.body);
  const record = await reviewRecord(req.context, req.store, req.record.id, input);
  res.json(toRecordDetailView(req.context.db, record));
});

router.post('/attendance/:attendanceId/void', requireRecordEditor, async (req, res) => {
  const record = await voidRecord(req.context, req.store, req.record.id, voidInput.parse(req.body));
  res.json(toRecordDetailView(req.context.db, record));
});
