import { useTranslation } from 'react-i18next';
import { createThemedStyles, SPACE } from '../../constants/theme';
import { useIsOnline, useIsServerUnreachable } from '../../store/connectivity';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

/** Says when the screen shows cached data because the server cannot be reached. */
export function ConnectionStrip() {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const isUnreachable = useIsServerUnreachable();
  if (isOnline && !isUnreachable) return null;
  return (
    <Row role="status" gap="sm" style={styles.strip}>
      <Icon name="cloud-offline" size={16} color="warning" />
      <Text variant="pill" color="warning">
        {t(isOnline ? 'common.state.unreachableStrip' : 'common.state.offlineStrip')}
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
