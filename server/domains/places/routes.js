import { nearbyQuery, placesQuery } from '@dangbeon/rules/inputs/places.js';
import { Router } from 'express';
import { searchNearbyStores } from './nearbyStores.js';
import { ensureDistricts } from './placeImport.js';
import { searchPlaces } from './placeSearch.js';

export const router = Router();

router.get('/stores/nearby', (req, res) => {
  res.json(searchNearbyStores(req.context.db, nearbyQuery.parse(req.query)));
});

router.get('/places', async (req, res) => {
  const { q: query } = placesQuery.parse(req.query);
  await ensureDistricts(req.context.db);
  res.json({ items: searchPlaces(req.context.db, query) });
});
