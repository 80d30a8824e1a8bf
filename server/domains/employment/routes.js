import { employmentEndInput } from '@dangbeon/rules/inputs/staff.js';
import { Router } from 'express';
import { requireEmployer } from '../staff/access.js';
import { getStaffDetailView } from '../staff/views.js';
import { clearLastDay, setLastDay } from './lastDay.js';

export const router = Router();

router.post('/memberships/:membershipId/end', requireEmployer, async (req, res) => {
  const { membershipId } = req.params;
  await setLastDay(req.context, req.store, membershipId, employmentEndInput.parse(req.body));
  res.json(getStaffDetailView(req.context, membershipId));
});

router.delete('/memberships/:membershipId/end', requireEmployer, async (req, res) => {
  const { membershipId } = req.params;
  await clearLastDay(req.context, req.store, membershipId);
  res.json(getStaffDetailView(req.context, membershipId));
});
