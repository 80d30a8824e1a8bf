import { formatInviteCode } from '@dangbeon/rules/invites.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QrCode from 'react-native-qrcode-svg';
import { useRevokeInvite } from '../../api/hiring';
import { RADIUS, SPACE } from '../../constants/theme';
import { canShareText, shareText } from '../../device/textSharing';
import { Button, Card, Column, ConfirmButton, Row, Text } from '../ui';
import { useCopyText } from './useCopyText';

const QR_SIZE = 200;

export function InviteCard({ invite, storeName }) {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const revokeInvite = useRevokeInvite(invite);
  const { url, expiresAt } = invite;
  const code = formatInviteCode(invite.code);

  return (
    <Card>
      <View accessible role="img" aria-label={t('hiring.invites.qrLabel')} style={styles.qrCode}>
        <QrCode value={url} size={QR_SIZE} quietZone={SPACE.gutter} />
      </View>
      <Column gap="xs">
        <Text selectable variant="figure" centered>
          {code}
        </Text>
        <Text selectable variant="caption" color="action" centered>
          {url}
        </Text>
        <Text variant="caption" color="secondary" centered>
          {t('hiring.invites.expires', { expiresAt })}
        </Text>
      </Column>
      <Text color="neutral" centered>
        {t('hiring.invites.instructions')}
      </Text>
      {canShareText && (
        <Button
          icon="share-outline"
          label={t('hiring.invites.share')}
          onPress={() => shareText(t('hiring.invites.shareMessage', { storeName, url, code }))}
        />
      )}
      <Row>
        <ConfirmButton
          grow
          label={t('hiring.invites.revoke')}
          title={t('hiring.invites.revokeTitle')}
          message={t('hiring.invites.revokeBody')}
          onConfirm={revokeInvite}
        />
        <Button
          grow
          variant="tinted"
          label={t('hiring.invites.copy')}
          onPress={() => copyText(url)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  qrCode: { alignSelf: 'center', overflow: 'hidden', borderRadius: RADIUS.control },
});
