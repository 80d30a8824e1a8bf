import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { Card } from './Card';
import { IconSquare } from './Icon';
import { Column, Row } from './Layout';
import { CountBadge } from './Pill';
import { Text } from './Text';

/** Lays out Tiles in two columns. */
export function TileGrid({ children }) {
  return <View style={styles.grid}>{children}</View>;
}

/** `count` is the number of items that wait for the user. */
export function Tile({ icon, tone, title, caption, count, onPress }) {
  return (
    <Card onPress={onPress} style={styles.tile}>
      <IconSquare name={icon} tone={tone} />
      <Column gap="xxs">
        <Row gap="sm">
          <Text variant="title">{title}</Text>
          <CountBadge count={count} />
        </Row>
        <Text variant="caption" color="secondary">
          {caption}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
  tile: { flexGrow: 1, flexBasis: '40%' },
});
