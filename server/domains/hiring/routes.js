import {
  acceptanceInput,
  applicationInput,
  inviteCodeInput,
  inviteInput,
  ownApplicationsQuery,
  storeApplicationsQuery,
} from '@dangbeon/rules/inputs/hiring.js';
import { Router } from 'express';
import { requireOwner, requireWorker } from '../auth/access.js';
import { requireEmployer } from '../staff/access.js';
import { getStaffDetailView } from '../staff/views.js';
import { loadStore, requireStoreOwner } from '../stores/access.js';
import { toPublicStoreView } from '../stores/views.js';
import * as applications from './applications.js';
import { createInvite, getUsableInvite, revokeInvite } from './invites.js';
import * as queries from './queries.js';
import { toApplicationPage, toApplicationView, toInviteView } from './views.js';

export const router = Router();

router.get('/applications', requireWorker, (req, res) => {
  const { context, user } = req;
  const filter = ownApplicationsQuery.parse(req.query);
  res.json(toApplicationPage(context, queries.listWorkerApplications(context.db, user.id, filter)));
});

router.get('/stores/:storeId/applications', requireStoreOwner, (req, res) => {
  const { context, store } = req;
  const filter = storeApplicationsQuery.parse(req.query);
  res.json({
    ...toApplicationPage(context, queries.listStoreApplications(context.db, store.id, filter)),
    pendingCount: queries.countPendingApplications(context.db, store.id),
  });
});

router.post('/stores/:storeId/applications', requireWorker, loadStore, async (req, res) => {
  const { context, store, user } = req;
  const input = applicationInput.parse(req.body);
  const application = await applications.submitApplication(context, store, user.id, input);
  res.status(201).json(toApplicationView(context, application));
});

router.post('/applications/:applicationId/accept', requireOwner, async (req, res) => {
  const { context, user, params } = req;
  const terms = acceptanceInput.parse(req.body);
  const { id } = await applications.acceptApplication(
    context,
    user.id,
    params.applicationId,
    terms,
  );
  res.status(201).json(getStaffDetailView(context, id));
});

router.post('/applications/:applicationId/reject', requireOwner, async (req, res) => {
  const { context, user, params } = req;
  const application = await applications.rejectApplication(context, user.id, params.applicationId);
  res.json(toApplicationView(context, application));
});

router.post('/applications/:applicationId/withdraw', requireWorker, async (req, res) => {
  const { context, user, params } = req;
  const application = await applications.withdrawApplication(
    context,
    user.id,
    params.applicationId,
  );
  res.json(toApplicationView(context, application));
});

router.post('/memberships/:membershipId/rehire', requireEmployer, async (req, res) => {
  const { context, store, params } = req;
  const terms = acceptanceInput.parse(req.body);
  const { id } = await applications.rehireWorker(context, store, params.membershipId, terms);
  res.status(201).json(getStaffDetailView(context, id));
});

router.get('/stores/:storeId/invites', requireStoreOwner, (req, res) => {
  const { context, store } = req;
  const invites = queries.listActiveInvites(context.db, store.id, context.clock.now());
  res.json({ items: invites.map((invite) => toInviteView(context, invite)) });
});

router.post('/stores/:storeId/invites', requireStoreOwner, async (req, res) => {
  const invite = await createInvite(req.context, req.store, inviteInput.parse(req.body));
  res.status(201).json(toInviteView(req.context, invite));
});

router.post('/invites/:inviteId/revoke', requireOwner, async (req, res) => {
  const invite = await revokeInvite(req.context, req.user.id, req.params.inviteId);
  res.json(toInviteView(req.context, invite));
});

router.get('/invites/:code/store', requireWorker, (req, res) => {
  const { store } = getUsableInvite(req.context, inviteCodeInput.parse(req.params).code);
  res.json(toPublicStoreView(store));
});

router.post('/invites/:code/applications', requireWorker, async (req, res) => {
  const { context, user } = req;
  const { code } = inviteCodeInput.parse(req.params);
  const input = applicationInput.parse(req.body);
  const application = await applications.submitInvitedApplication(context, code, user.id, input);
  res.status(201).json(toApplicationView(context, application));
});
