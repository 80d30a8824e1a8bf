import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, RADIUS } from '../../constants/theme';

/** Shows the amount `earned` as a share of the amount `expected`. */
export function EarnedBar({ earned, expected, isOnHero }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const percent = expected > 0 ? Math.min(100, Math.floor((earned * 100) / expected)) : 0;
  return (
    <View
      role="progressbar"
      aria-label={t('pay.earnedShare')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, isOnHero && styles.heroTrack]}
    >
      <View style={[styles.fill, isOnHero && styles.heroFill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: RADIUS.round,
    backgroundColor: colors.border,
  },
  fill: { height: '100%', borderRadius: RADIUS.round, backgroundColor: colors.action },
  heroTrack: { backgroundColor: colors.glass },
  heroFill: { backgroundColor: colors.onFill },
}));
