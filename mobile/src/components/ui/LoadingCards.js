import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, RADIUS, SPACE } from '../../constants/theme';
import { Pulse } from './Pulse';

export function LoadingCards({ count = 3 }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Pulse accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={styles.card} />
      ))}
    </Pulse>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { gap: SPACE.md },
  card: { height: 88, borderRadius: RADIUS.card, backgroundColor: colors.border },
}));
