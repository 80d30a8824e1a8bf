import { getTranslator } from '@dangbeon/locales';
import {
  calculationInput,
  calculationListInput,
  prefillQueryInput,
  storeCalculationInput,
  storePrefillQueryInput,
} from '@dangbeon/rules/inputs/calculators.js';
import { Router } from 'express';
import { getRequestLanguage } from '../../http/language.js';
import { toPage } from '../../http/pagination.js';
import { requireStoreOwner } from '../stores/access.js';
import { getPrefill, listStorePrefills } from './prefill.js';
import { listRuns, listMembershipSummaries } from './queries.js';
import {
  getOwnRun,
  getVisibleMembership,
  removeRun,
  saveIndividualRun,
  saveStoreRun,
} from './runs.js';
import { toRunSummaryView, toRunView } from './views.js';

export const router = Router();

function toLocalizedRunView(req, run) {
  return toRunView(req.context.db, getTranslator(getRequestLanguage(req)), run);
}

router.get('/me/memberships', (req, res) => {
  res.json({ items: listMembershipSummaries(req.context.db, req.user.id) });
});

router.get('/memberships/:membershipId/calculator-prefill', (req, res) => {
  const membership = getVisibleMembership(req.context.db, req.params.membershipId, req.user.id);
  const options = { ...prefillQueryInput.parse(req.query), viewerId: req.user.id };
  res.json(getPrefill(req.context, membership, options));
});

router.get('/stores/:storeId/calculator-prefill', requireStoreOwner, (req, res) => {
  const options = storePrefillQueryInput.parse(req.query);
  res.json({ items: listStorePrefills(req.context, req.store, options) });
});

router.post('/stores/:storeId/calculations', requireStoreOwner, async (req, res) => {
  const run = await saveStoreRun(req.context, req.store, storeCalculationInput.parse(req.body));
  res.status(201).json(toLocalizedRunView(req, run));
});

router.post('/calculations', async (req, res) => {
  const run = await saveIndividualRun(req.context, req.user.id, calculationInput.parse(req.body));
  res.status(201).json(toLocalizedRunView(req, run));
});

router.get('/calculations', (req, res) => {
  const { cursor } = calculationListInput.parse(req.query);
  const runs = listRuns(req.context.db, req.user.id, cursor);
  res.json(toPage(runs.map(toRunSummaryView), (run) => run.id));
});

router.get('/calculations/:calculationId', (req, res) => {
  const run = getOwnRun(req.context.db, req.params.calculationId, req.user.id);
  res.json(toLocalizedRunView(req, run));
});

router.delete('/calculations/:calculationId', async (req, res) => {
  await removeRun(req.context, req.params.calculationId, req.user.id);
  res.status(204).end();
});
