import { useTranslation } from 'react-i18next';

/** Whole metres under a kilometre, and tenths of a kilometre from there. */
export function useDistanceLabel(distanceM) {
  const { t } = useTranslation();
  return distanceM < 1000
    ? t('places.distanceM', { distance: distanceM })
    : t('places.distanceKm', { distance: Math.round(distanceM / 100) / 10 });
}
