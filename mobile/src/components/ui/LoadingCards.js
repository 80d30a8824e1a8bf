import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform, View } from 'react-native';
import { createThemedStyles, RADIUS, SPACE } from '../../constants/theme';

const PULSE = { duration: 700, useNativeDriver: Platform.OS !== 'web', isInteraction: false };

export function LoadingCards({ count = 3 }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [opacity] = useState(() => new Animated.Value(0.4));

  useEffect(() => {
    const steps = [1, 0.4].map((toValue) => Animated.timing(opacity, { ...PULSE, toValue }));
    const animation = Animated.loop(Animated.sequence(steps));
    animation.start();
    return () => animation.stop();
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.list, { opacity }]}
    >
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={styles.card} />
      ))}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { gap: SPACE.md },
  card: { height: 88, borderRadius: RADIUS.card, backgroundColor: colors.border },
}));
