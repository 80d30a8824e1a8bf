import { QR_SLOT_MS } from '@dangbeon/rules/checkProof.js';
import { SECOND_MS } from '@dangbeon/rules/time.js';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useQrCodes } from '../../api/displays';
import { createThemedStyles, RADIUS, SPACE } from '../../constants/theme';
import { useScreenAwake } from '../../device/useScreenAwake';
import { useNow } from '../../utils/useNow';
import { Button, Card, QueryView, StateMessage, Text } from '../ui';

const MAX_CODE_SIZE = 480;
const HORIZONTAL_INSET = 124;

function CurrentCode({ query }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  // Codes are valid by the server's clock, and the display's own may be wrong.
  const elapsedMs = Math.max(0, useNow(SECOND_MS) - query.dataUpdatedAt);
  const serverNow = Date.parse(query.data.now) + elapsedMs;
  const current = query.data.items.find((item) => serverNow < Date.parse(item.until));

  if (!current) {
    return (
      <StateMessage
        icon="cloud-offline-outline"
        title={t('checks.display.noCodeTitle')}
        message={t('checks.display.noCodeBody')}
      >
        <Button label={t('common.retry')} icon="refresh" onPress={query.refetch} />
      </StateMessage>
    );
  }
  const remainingMs = Date.parse(current.until) - serverNow;
  const size = Math.min(width - HORIZONTAL_INSET, height / 2, MAX_CODE_SIZE);
  return (
    <>
      <View
        accessible
        role="img"
        aria-label={t('checks.display.codeLabel')}
        style={styles.quietZone}
      >
        <QRCode value={current.code} size={size} />
      </View>
      <View style={[styles.track, { width: size }]}>
        <View style={[styles.bar, { width: `${(100 * remainingMs) / QR_SLOT_MS}%` }]} />
      </View>
      <Text variant="amount" color="neutral">
        {t('checks.display.countdown', { seconds: Math.ceil(remainingMs / SECOND_MS) })}
      </Text>
    </>
  );
}

export function RotatingQrCode({ storeId }) {
  const styles = useStyles();
  const query = useQrCodes(storeId);
  useScreenAwake();
  return (
    <Card>
      <QueryView query={query}>
        {() => (
          <View style={styles.content}>
            <CurrentCode query={query} />
          </View>
        )}
      </QueryView>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { alignItems: 'center', gap: SPACE.md },
  quietZone: {
    padding: SPACE.section,
    borderRadius: RADIUS.control,
    backgroundColor: colors.white,
  },
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: RADIUS.round,
    backgroundColor: colors.border,
  },
  bar: { height: '100%', backgroundColor: colors.actionSolid },
}));
