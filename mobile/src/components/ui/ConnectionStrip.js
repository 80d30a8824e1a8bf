import { useTranslation } from 'react-i18next';
import { createThemedStyles, SPACE } from '../../constants/theme';
import { useCheckQueue } from '../../store/CheckQueueProvider';
import { useIsOnline, useIsServerUnreachable } from '../../store/connectivity';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

/** Says when the screen shows cached data, and how many checks are still unsent. */
export function ConnectionStrip() {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const isUnreachable = useIsServerUnreachable();
  const count = useCheckQueue().unsentChecks.length;
  const lines = [
    !isOnline && t('common.state.offlineStrip'),
    isOnline && isUnreachable && t('common.state.unreachableStrip'),
    count > 0 && t('common.state.unsentChecks', { count }),
  ].filter(Boolean);
  if (lines.length === 0) return null;
  return (
    <Row role="status" gap="sm" style={styles.strip}>
      <Icon name="cloud-offline" size={16} color="warning" />
      <Text variant="pill" color="warning">
        {lines.join('\n')}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: {
    justifyContent: 'center',
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.sm,
    backgroundColor: colors.warningFill,
  },
}));
