import { STORE_CATEGORIES } from '@dangbeon/rules/inputs/stores.js';

const ICON_BY_CATEGORY = new Map([
  ['cafe', 'cafe'],
  ['restaurant', 'restaurant'],
  ['convenience', 'basket'],
  ['bar', 'beer'],
  ['retail', 'bag-handle'],
  ['leisure', 'game-controller'],
]);

export function getCategoryIcon(category) {
  return ICON_BY_CATEGORY.get(category) ?? 'storefront';
}

export function listCategoryOptions(t) {
  return STORE_CATEGORIES.map((value) => ({ value, label: t(`stores.category.${value}`) }));
}
