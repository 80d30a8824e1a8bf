import {
  allowancePreviewInput,
  requestInput,
  requestListInput,
} from '@dangbeon/rules/inputs/requests.js';
import { Router } from 'express';
import { toPage } from '../../http/pagination.js';
import { requireWorker } from '../auth/access.js';
import {
  cancelRequest,
  confirmRequest,
  countWaitingRequests,
  createRequest,
  declineRequest,
  getVisibleRequest,
} from './actions.js';
import { previewAllowanceChanges } from './allowance.js';
import { listRequestPage } from './queries.js';
import { listSwapCandidates } from './swaps.js';
import { toRequestView, toSwapCandidateView } from './views.js';

export const router = Router();

function createStatusHandler(changeStatus) {
  return async (req, res) => {
    const request = await changeStatus(req.context, req.user, req.params.requestId);
    res.json(toRequestView(req.context, request, req.user.id));
  };
}

router.get('/requests', (req, res) => {
  const rows = listRequestPage(req.context.db, req.user, requestListInput.parse(req.query));
  const { items, next } = toPage(rows, (row) => row.id);
  res.json({ items: items.map((row) => toRequestView(req.context, row, req.user.id)), next });
});

router.post('/requests', requireWorker, async (req, res) => {
  const request = await createRequest(req.context, req.user, requestInput.parse(req.body));
  res.status(201).json(toRequestView(req.context, request, req.user.id));
});

router.get('/requests/waiting', (req, res) => {
  res.json(countWaitingRequests(req.context.db, req.user));
});

router.get('/requests/preview', requireWorker, (req, res) => {
  const input = allowancePreviewInput.parse(req.query);
  res.json({ items: previewAllowanceChanges(req.context, req.user.id, input) });
});

router.get('/requests/:requestId', (req, res) => {
  const request = getVisibleRequest(req.context.db, req.params.requestId, req.user.id);
  res.json(toRequestView(req.context, request, req.user.id));
});

router.post('/requests/:requestId/confirm', createStatusHandler(confirmRequest));
router.post('/requests/:requestId/decline', createStatusHandler(declineRequest));
router.post('/requests/:requestId/cancel', createStatusHandler(cancelRequest));

router.get('/shifts/:shiftId/colleagues', requireWorker, (req, res) => {
  const candidates = listSwapCandidates(req.context, req.user.id, req.params.shiftId);
  res.json({ items: candidates.map(toSwapCandidateView) });
});
