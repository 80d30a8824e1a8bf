import { membershipChangesInput, staffQuery } from '@dangbeon/rules/inputs/staff.js';
import { Router } from 'express';
import { toPage } from '../../http/pagination.js';
import { requireStoreOwner } from '../stores/access.js';
import { requireEmployer } from './access.js';
import { editMembership } from './memberships.js';
import { listActiveStaff, listFormerStaff } from './queries.js';
import { getStaffDetailView, toStaffView } from './views.js';

export const router = Router();

router.get('/stores/:storeId/memberships', requireStoreOwner, (req, res) => {
  const { context, store } = req;
  const { status, cursor } = staffQuery.parse(req.query);
  // Active staff have a limit per store, so only former staff are paged.
  const page =
    status === 'active'
      ? { items: listActiveStaff(context.db, store.id) }
      : toPage(listFormerStaff(context.db, store.id, cursor), (row) => row.id);
  res.json({ ...page, items: page.items.map((row) => toStaffView(context, row)) });
});

router.get('/memberships/:membershipId', requireEmployer, (req, res) => {
  res.json(getStaffDetailView(req.context, req.params.membershipId));
});

router.patch('/memberships/:membershipId', requireEmployer, async (req, res) => {
  const { membershipId } = req.params;
  const changes = membershipChangesInput.parse(req.body);
  await editMembership(req.context, req.store, membershipId, changes);
  res.json(getStaffDetailView(req.context, membershipId));
});
