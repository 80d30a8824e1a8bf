import { Router } from 'express';

export const router = Router();

router.get('/rates', (req, res) => {
  res.json(req.context.settings.rates);
});
