import { View } from 'react-native';
import { createThemedStyles, SPACE } from '../../constants/theme';

/** Stacks its children. `gap` names a SPACE entry; `grow` takes the parent's remaining space. */
export function Column({ gap = 'md', grow, style, ...props }) {
  const styles = useStyles();
  return <View style={[{ gap: SPACE[gap] }, grow && styles.grow, style]} {...props} />;
}

/** `spread` pushes the children apart; `alignTop` suits fields whose errors differ in height. */
export function Row({ spread, wrap, alignTop, style, ...props }) {
  const styles = useStyles();
  return (
    <Column
      style={[
        styles.row,
        spread && styles.spread,
        wrap && styles.wrap,
        alignTop && styles.alignTop,
        style,
      ]}
      {...props}
    />
  );
}

export function Hairline() {
  return <View style={useStyles().hairline} />;
}

const useStyles = createThemedStyles((colors) => ({
  grow: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
  alignTop: { alignItems: 'flex-start' },
  hairline: { height: 1, backgroundColor: colors.border },
}));
