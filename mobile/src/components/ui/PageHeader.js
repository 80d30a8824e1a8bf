import { useLinkTo, useNavigation } from '@react-navigation/native';
import { useIsFetching } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useUnreadNotificationCount } from '../../api/notifications';
import { SPACE, useColors } from '../../constants/theme';
import { useDebouncedValue } from '../../utils/useDebouncedValue';
import { IconButton } from './Button';
import { Column, Row } from './Layout';
import { Logo } from './Logo';
import { Text } from './Text';

const SLOW_FETCH_MS = 600;

/** Appears only when the server is slow, so that fast refetches do not flicker. */
function SlowFetchSpinner() {
  const { t } = useTranslation();
  const colors = useColors();
  const isFetching = useIsFetching() > 0;
  const isSlow = useDebouncedValue(isFetching, SLOW_FETCH_MS);
  if (!isFetching || !isSlow) return null;
  return <ActivityIndicator aria-label={t('common.refreshing')} color={colors.action} />;
}

function NotificationBell() {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  return (
    <IconButton
      icon="notifications-outline"
      label={t('common.notifications')}
      count={useUnreadNotificationCount()}
      onPress={() => linkTo('/notifications')}
    />
  );
}

export function PageHeader({ title, overline, actions, isTab, style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const overlineText = overline ?? (isTab ? t('common.appName') : null);
  return (
    <Row gap="sm" style={[styles.header, style]}>
      {isTab ? (
        <Logo size={40} />
      ) : (
        <IconButton icon="arrow-back" label={t('common.back')} onPress={navigation.goBack} />
      )}
      <Column gap="xxs" grow style={styles.titles}>
        {overlineText ? (
          <Text variant="label" color="action" numberOfLines={1}>
            {overlineText}
          </Text>
        ) : null}
        <Text variant="header" role="heading" aria-level={1} numberOfLines={1}>
          {title}
        </Text>
      </Column>
      <SlowFetchSpinner />
      {actions}
      {isTab && <NotificationBell />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60, paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.sm },
  titles: { paddingLeft: SPACE.xs },
});
