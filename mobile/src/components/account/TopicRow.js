import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import { Column, IconSquare, Row, Text } from '../ui';

/** A paragraph for a RowGroup. `textKey` is a translation with a `title` and a `body`. */
export function TopicRow({ icon, tone, textKey, trailing }) {
  const { t } = useTranslation();
  return (
    <Column gap="sm" style={styles.row}>
      <Row>
        <IconSquare name={icon} tone={tone} size={32} />
        <Text variant="title" style={styles.title}>
          {t(`${textKey}.title`)}
        </Text>
        {trailing}
      </Row>
      <Text color="neutral">{t(`${textKey}.body`)}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACE.xs }, title: { flex: 1 } });
