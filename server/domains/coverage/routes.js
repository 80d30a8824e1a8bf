import {
  availabilityInput,
  needsInput,
  needsQueryInput,
  openShiftsQueryInput,
  targetHoursInput,
} from '@dangbeon/rules/inputs/coverage.js';
import { weekInput } from '@dangbeon/rules/inputs/schedule.js';
import { Router } from 'express';
import { requireWorker } from '../auth/access.js';
import { toShiftView } from '../schedule/views.js';
import { loadStore, requireStoreOwner } from '../stores/access.js';
import { autoFillWeek, undoAutoFill } from './autoFill.js';
import { getOwnAvailability, saveAvailability, saveTargetHours } from './availability.js';
import { listStaffAvailability } from './availabilityQueries.js';
import { claimShift, listOpenShifts } from './claims.js';
import { getCover, offerCover, withdrawCover } from './coverOffers.js';
import { getNeeds, saveNeeds } from './needs.js';
import { listProposedShifts } from './planningQueries.js';
import { toCoverView, toOpenShiftView, toProposalView } from './views.js';

export const router = Router();

router.get('/me/availability', requireWorker, (req, res) => {
  res.json(getOwnAvailability(req.context.db, req.user.id));
});

router.put('/me/availability', requireWorker, async (req, res) => {
  const { hourMask } = availabilityInput.parse(req.body);
  res.json(await saveAvailability(req.context, req.user.id, hourMask));
});

router.put('/stores/:storeId/target-hours', requireWorker, loadStore, async (req, res) => {
  const { targetHours } = targetHoursInput.parse(req.body);
  res.json(await saveTargetHours(req.context, req.store, req.user.id, targetHours));
});

router.get('/stores/:storeId/availability', requireStoreOwner, (req, res) => {
  res.json({ items: listStaffAvailability(req.context.db, req.store.id) });
});

router.get('/me/open-shifts', requireWorker, (req, res) => {
  const { cursor } = openShiftsQueryInput.parse(req.query);
  const page = listOpenShifts(req.context, req.user.id, cursor);
  res.json({ ...page, items: page.items.map(toOpenShiftView) });
});

router.post('/shifts/:shiftId/claim', requireWorker, async (req, res) => {
  res.json(toShiftView(await claimShift(req.context, req.user, req.params.shiftId)));
});

router.get('/shifts/:shiftId/cover', (req, res) => {
  res.json(toCoverView(getCover(req.context, req.user.id, req.params.shiftId)));
});

router.post('/shifts/:shiftId/cover', async (req, res) => {
  res.json(toCoverView(await offerCover(req.context, req.user.id, req.params.shiftId)));
});

router.delete('/shifts/:shiftId/cover', async (req, res) => {
  res.json(toCoverView(await withdrawCover(req.context, req.user.id, req.params.shiftId)));
});

router.get('/stores/:storeId/needs', requireStoreOwner, (req, res) => {
  const { weekStart } = needsQueryInput.parse(req.query);
  res.json(getNeeds(req.context, req.store.id, weekStart));
});

router.put('/stores/:storeId/needs', requireStoreOwner, async (req, res) => {
  res.json(await saveNeeds(req.context, req.store, needsInput.parse(req.body).items));
});

router.delete('/stores/:storeId/needs', requireStoreOwner, async (req, res) => {
  res.json(await saveNeeds(req.context, req.store, []));
});

router.get('/stores/:storeId/weeks/:weekStart/auto-fill', requireStoreOwner, (req, res) => {
  const { db } = req.context;
  const { weekStart } = weekInput.parse(req.params);
  res.json(toProposalView(db, listProposedShifts(db, req.store.id, weekStart)));
});

router.post('/stores/:storeId/weeks/:weekStart/auto-fill', requireStoreOwner, async (req, res) => {
  const { weekStart } = weekInput.parse(req.params);
  const { isOptimal, proposedShifts } = await autoFillWeek(req.context, req.store, weekStart);
  res.json({ ...toProposalView(req.context.db, proposedShifts), isOptimal });
});

router.delete(
  '/stores/:storeId/weeks/:weekStart/auto-fill',
  requireStoreOwner,
  async (req, res) => {
    await undoAutoFill(req.context, req.store, weekInput.parse(req.params).weekStart);
    res.status(204).end();
  },
);
