import { payQueryInput } from '@dangbeon/rules/inputs/pay.js';
import { Router } from 'express';
import { getExpectedPay } from './expectedPay.js';

export const router = Router();

router.get('/rates', (req, res) => {
  res.json(req.context.settings.rates);
});

router.get('/pay', (req, res) => {
  const { date } = payQueryInput.parse(req.query);
  res.json(getExpectedPay(req.context, req.user.id, date));
});
