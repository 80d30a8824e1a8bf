import {
  shiftChangesInput,
  shiftFormInput,
  shiftRangeInput,
  weekInput,
} from '@dangbeon/rules/inputs/schedule.js';
import { Router } from 'express';
import { requireStoreMember, requireStoreOwner } from '../stores/access.js';
import { copyPreviousWeek } from './copying.js';
import { discardDrafts, publishWeek } from './drafts.js';
import { getPlannerWeek } from './planner.js';
import {
  addShift,
  editShift,
  getVisibleShift,
  listPublishedWorkerShifts,
  listVisibleShifts,
  removeShift,
} from './shifts.js';
import {
  toCopyResultView,
  toOwnShiftView,
  toSavedShiftView,
  toShiftView,
  toTeamShiftView,
} from './views.js';

export const router = Router();

router.get('/me/shifts', (req, res) => {
  const range = shiftRangeInput.parse(req.query);
  const shifts = listPublishedWorkerShifts(req.context.db, req.user.id, range);
  res.json({ items: shifts.map(toOwnShiftView) });
});

router.get('/stores/:storeId/shifts', requireStoreMember, (req, res) => {
  const { weekStart } = weekInput.parse(req.query);
  const shifts = listVisibleShifts(req.context.db, req.store, req.user.id, weekStart);
  res.json({ items: shifts.map(toTeamShiftView) });
});

router.post('/stores/:storeId/shifts', requireStoreOwner, async (req, res) => {
  const saved = await addShift(req.context, req.store, shiftFormInput.parse(req.body));
  res.status(201).json(toSavedShiftView(saved));
});

router.get('/shifts/:shiftId', (req, res) => {
  res.json(toShiftView(getVisibleShift(req.context.db, req.params.shiftId, req.user.id)));
});

router.patch('/shifts/:shiftId', async (req, res) => {
  const changes = shiftChangesInput.parse(req.body);
  res.json(
    toSavedShiftView(await editShift(req.context, req.user.id, req.params.shiftId, changes)),
  );
});

router.delete('/shifts/:shiftId', async (req, res) => {
  res.json(toShiftView(await removeShift(req.context, req.user.id, req.params.shiftId)));
});

router.get('/stores/:storeId/weeks/:weekStart', requireStoreOwner, (req, res) => {
  const { weekStart } = weekInput.parse(req.params);
  res.json(getPlannerWeek(req.context.db, req.store, weekStart));
});

router.post('/stores/:storeId/weeks/:weekStart/copy', requireStoreOwner, async (req, res) => {
  const { weekStart } = weekInput.parse(req.params);
  res.json(toCopyResultView(await copyPreviousWeek(req.context, req.store, weekStart)));
});

router.post('/stores/:storeId/weeks/:weekStart/publish', requireStoreOwner, async (req, res) => {
  const { weekStart } = weekInput.parse(req.params);
  const shifts = await publishWeek(req.context, req.store, weekStart);
  res.json({ items: shifts.map(toTeamShiftView) });
});

router.delete('/stores/:storeId/weeks/:weekStart/drafts', requireStoreOwner, async (req, res) => {
  const { weekStart } = weekInput.parse(req.params);
  await discardDrafts(req.context, req.store, weekStart);
  res.status(204).end();
});
