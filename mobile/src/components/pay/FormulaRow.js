import { StyleSheet, View } from 'react-native';
import { SIZE, SPACE } from '../../constants/theme';
import { Column, Icon, IconSquare, Row, Text, Touchable } from '../ui';

/**
 * A figure above the formulas that produce it, which get the row's full width.
 * @param {{ title: string, value: string, formulas?: string[], isTotal?: boolean }} props
 */
export function FormulaRow({
  icon,
  tone,
  title,
  value,
  valueColor,
  formulas = [],
  isTotal,
  onPress,
  children,
}) {
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={styles.row}>
      {icon && <IconSquare name={icon} tone={tone} size={34} />}
      <Column gap="xxs" grow>
        <Row gap="sm" spread>
          <Text variant="title">{title}</Text>
          <Text variant={isTotal ? 'header' : 'amount'} color={valueColor} style={styles.value}>
            {value}
          </Text>
        </Row>
        {formulas.length > 0 && (
          <Row gap="xs">
            <Column gap="xxs" grow>
              {formulas.map((formula) => (
                <Text key={formula} variant="caption" color="secondary">
                  {formula}
                </Text>
              ))}
            </Column>
            {onPress && <Icon name="chevron-forward" size={16} color="secondary" />}
          </Row>
        )}
        {children}
      </Column>
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZE.touch, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  value: { flexShrink: 0 },
});
