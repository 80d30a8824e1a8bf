import { StyleSheet } from 'react-native';
import { RADIUS, SPACE, useColors } from '../../constants/theme';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

const ICONS = {
  action: 'information-circle',
  neutral: 'information-circle',
  good: 'checkmark-circle',
  warning: 'warning',
  bad: 'alert-circle',
};

/** An inline message. Renders nothing without `message`; `children` can add an action. */
export function Notice({ message, detail, tone = 'action', children }) {
  const colors = useColors();
  if (!message) return null;
  return (
    <Column
      role={tone === 'bad' ? 'alert' : undefined}
      gap="sm"
      style={[styles.notice, { backgroundColor: colors[`${tone}Fill`] }]}
    >
      <Row gap="sm" alignTop>
        <Icon name={ICONS[tone]} size={18} color={tone} />
        <Column gap="xxs" grow>
          <Text color={tone}>{message}</Text>
          {detail ? (
            <Text variant="caption" color={tone}>
              {detail}
            </Text>
          ) : null}
        </Column>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ notice: { padding: SPACE.md, borderRadius: RADIUS.control } });
