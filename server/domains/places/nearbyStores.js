import { getBoundingBox } from '@dangbeon/rules/coordinates.js';
import { PAGE_SIZE, toPage } from '../../http/pagination.js';
import { toPublicStoreView } from '../stores/views.js';
import { listOpenStoresWithin } from './queries.js';

const INITIAL_RADIUS_M = 250;

/** The radius doubles until the page is full, so a dense city never ranks more stores than it must. */
function listNearestStores(db, filter, maxRadiusM) {
  const limit = PAGE_SIZE + 1;
  for (let radiusM = INITIAL_RADIUS_M; ; radiusM = Math.min(radiusM * 2, maxRadiusM)) {
    const bounds = getBoundingBox(filter, radiusM);
    const rows = listOpenStoresWithin(db, { ...filter, ...bounds, radiusM, limit });
    if (rows.length === limit || radiusM === maxRadiusM) return rows;
  }
}

/** Returns a page of open stores in their public view, nearest first. */
export function searchNearbyStores(db, { lat, lng, radiusKm, category, cursor: offset = 0 }) {
  const rows = listNearestStores(db, { lat, lng, category, offset }, radiusKm * 1000);
  const stores = rows.map((row) => ({
    ...toPublicStoreView(row),
    distanceM: Math.round(row.distanceM),
  }));
  return toPage(stores, () => offset + PAGE_SIZE);
}
