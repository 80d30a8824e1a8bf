import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { Card } from './Card';
import { IconSquare } from './Icon';
import { Column } from './Layout';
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
        <Text variant="title">{title}</Text>
        <Text variant="caption" color="secondary">
          {caption}
        </Text>
      </Column>
      <View style={styles.badge}>
        <CountBadge count={count} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
  badge: { position: 'absolute', top: SPACE.lg, right: SPACE.lg },
  tile: { flexGrow: 1, flexBasis: '40%' },
});
