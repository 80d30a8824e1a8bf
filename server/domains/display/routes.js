import { displayInput } from '@dangbeon/rules/inputs/attendance.js';
import { toIsoInstant } from '@dangbeon/rules/time.js';
import { Router } from 'express';
import { assertAllowed } from '../../http/ApiError.js';
import { requireStoreOwner } from '../stores/access.js';
import { exchangeSessionForDisplay, revokeDisplay } from './displays.js';
import { listQrCodes } from './qrCodes.js';
import { listDisplaySessions } from './queries.js';
import { toDisplayView, toQrCodeView } from './views.js';

/** The only routes that a display token reaches. */
export const displayRouter = Router();

displayRouter.get('/stores/:storeId/qr', requireStoreOwner, (req, res) => {
  const { displayStoreId } = req.session;
  assertAllowed(displayStoreId === null || displayStoreId === req.store.id);
  const now = req.context.clock.now();
  res.json({
    items: listQrCodes(req.store, now).map(toQrCodeView),
    storeName: req.store.name,
    // A display selects the current code by the server's clock, because its own may be wrong.
    now: toIsoInstant(now),
  });
});

displayRouter.delete('/stores/:storeId/displays/current', requireStoreOwner, async (req, res) => {
  await revokeDisplay(req.context, req.store, req.session.id);
  res.status(204).end();
});

export const router = Router();

router.get('/stores/:storeId/displays', requireStoreOwner, (req, res) => {
  res.json({ items: listDisplaySessions(req.context.db, req.store).map(toDisplayView) });
});

router.post('/stores/:storeId/displays', requireStoreOwner, async (req, res) => {
  const input = displayInput.parse(req.body);
  const token = await exchangeSessionForDisplay(req.context, req.store, req.session, input);
  res.status(201).json({ token, storeId: req.store.id, storeName: req.store.name });
});

router.delete('/stores/:storeId/displays/:displayId', requireStoreOwner, async (req, res) => {
  await revokeDisplay(req.context, req.store, req.params.displayId);
  res.status(204).end();
});
