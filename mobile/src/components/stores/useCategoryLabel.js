import { STORE_CATEGORIES } from '@dangbeon/rules/inputs/stores.js';
import { useTranslation } from 'react-i18next';

/** Translates a known category; any other is the owner's own text. */
export function useCategoryLabel(category) {
  const { t } = useTranslation();
  return STORE_CATEGORIES.includes(category) ? t(`stores.category.${category}`) : category;
}
