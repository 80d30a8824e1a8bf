import { storeChangesInput, storeInput } from '@dangbeon/rules/inputs/stores.js';
import { Router } from 'express';
import { requireOwner } from '../auth/access.js';
import { loadStore, requireStoreOwner } from './access.js';
import { createStore, editStore } from './actions.js';
import { listUserStores } from './queries.js';
import { toStoreView } from './views.js';

export const router = Router();

router.get('/stores', (req, res) => {
  const stores = listUserStores(req.context.db, req.user.id);
  res.json({ items: stores.map((store) => toStoreView(req.context, store, req.user.id)) });
});

router.post('/stores', requireOwner, async (req, res) => {
  const store = await createStore(req.context, req.user.id, storeInput.parse(req.body));
  res.status(201).json(toStoreView(req.context, store, req.user.id));
});

router.get('/stores/:storeId', loadStore, (req, res) => {
  res.json(toStoreView(req.context, req.store, req.user.id));
});

router.patch('/stores/:storeId', requireStoreOwner, async (req, res) => {
  const store = await editStore(req.context, req.store.id, storeChangesInput.parse(req.body));
  res.json(toStoreView(req.context, store, req.user.id));
});
