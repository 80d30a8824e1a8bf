import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { reportUnexpectedError } from '../../api/errors';
import { useMarkNotificationRead } from '../../api/notifications';
import { useFormats } from '../../utils/useFormats';
import { Card, Column, IconSquare, Pill, Row, Text } from '../ui';
import { CATEGORY_ICONS } from './categoryIcons';

export function NotificationRow({ notification }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const linkTo = useLinkTo();
  const markRead = useMarkNotificationRead();
  const { id, category, title, body, link, createdAt, readAt } = notification;
  const isUnread = readAt === null;

  function openNotification() {
    // The link must also open offline, so it does not wait for the server.
    if (isUnread) markRead(id).catch(reportUnexpectedError);
    linkTo(link);
  }

  return (
    <Card onPress={openNotification}>
      <Row alignTop>
        <IconSquare name={CATEGORY_ICONS[category]} tone={isUnread ? 'action' : 'neutral'} />
        <Column gap="xs" grow>
          <Row spread gap="sm">
            <Text variant="title" color={isUnread ? 'text' : 'neutral'} numberOfLines={2}>
              {title}
            </Text>
            {isUnread && <Pill tone="action" label={t('notifications.unread')} />}
          </Row>
          <Text color="neutral">{body}</Text>
          <Text variant="caption" color="secondary">
            {formats.dateTime(createdAt)}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
