import {
  repeatInput,
  shiftChangesInput,
  shiftInput,
  shiftRangeInput,
  weekInput,
} from '@dangbeon/rules/inputs/schedule.js';
import { Router } from 'express';
import { requireStoreMember, requireStoreOwner } from '../stores/access.js';
import { copyPreviousWeek, repeatShift } from './copying.js';
import { discardDrafts, publishWeek } from './drafts.js';
import {
  addShift,
  editShift,
  listPublishedWorkerShifts,
  listVisibleShifts,
  removeShift,
} from './shifts.js';
import { toCopyResultView, toOwnShiftView, toShiftView, toTeamShiftView } from './views.js';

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
  const shift = await addShift(req.context, req.store, shiftInput.parse(req.body));
  res.status(201).json(toShiftView(shift));
});

router.patch('/shifts/:shiftId', async (req, res) => {
  const changes = shiftChangesInput.parse(req.body);
  res.json(toShiftView(await editShift(req.context, req.user.id, req.params.shiftId, changes)));
});

router.delete('/shifts/:shiftId', async (req, res) => {
  res.json(toShiftView(await removeShift(req.context, req.user.id, req.params.shiftId)));
});

router.post('/shifts/:shiftId/repeat', async (req, res) => {
  const { dates } = repeatInput.parse(req.body);
  const result = await repeatShift(req.context, req.user.id, req.params.shiftId, dates);
  res.json(toCopyResultView(result));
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
