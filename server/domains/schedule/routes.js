import { shiftInput, weekInput } from '@dangbeon/rules/inputs/schedule.js';
import { Router } from 'express';
import { requireStoreMember, requireStoreOwner } from '../stores/access.js';
import { addShift, listVisibleShifts, publishWeek } from './shifts.js';
import { toShiftView } from './views.js';

export const router = Router();

router.get('/stores/:storeId/shifts', requireStoreMember, (req, res) => {
  const { weekStart } = weekInput.parse(req.query);
  const shifts = listVisibleShifts(req.context.db, req.store, req.user.id, weekStart);
  res.json({ items: shifts.map(toShiftView) });
});

router.post('/stores/:storeId/shifts', requireStoreOwner, async (req, res) => {
  const shift = await addShift(req.context, req.store, shiftInput.parse(req.body));
  res.status(201).json(toShiftView(shift));
});

router.post('/stores/:storeId/weeks/:weekStart/publish', requireStoreOwner, async (req, res) => {
  const { weekStart } = weekInput.parse(req.params);
  const shifts = await publishWeek(req.context, req.store, weekStart);
  res.json({ items: shifts.map(toShiftView) });
});
