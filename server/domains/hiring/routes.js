import { acceptanceInput, applicationInput } from '@dangbeon/rules/inputs/hiring.js';
import { Router } from 'express';
import { requireOwner, requireWorker } from '../auth/access.js';
import { toMembershipView } from '../memberships/views.js';
import { loadStore } from '../stores/access.js';
import { acceptApplication, submitApplication } from './applications.js';
import { toApplicationView } from './views.js';

export const router = Router();

router.post('/stores/:storeId/applications', requireWorker, loadStore, async (req, res) => {
  const input = applicationInput.parse(req.body);
  const application = await submitApplication(req.context, req.store, req.user.id, input);
  res.status(201).json(toApplicationView(application));
});

router.post('/applications/:applicationId/accept', requireOwner, async (req, res) => {
  const input = acceptanceInput.parse(req.body);
  const { applicationId } = req.params;
  const membership = await acceptApplication(req.context, req.user.id, applicationId, input);
  res.status(201).json(toMembershipView(req.context, membership));
});
