import { StyleSheet, View } from 'react-native';
import { createThemedStyles, SPACE } from '../../constants/theme';
import { Text } from '../ui';

const BUBBLE_RADIUS = 18;
const CORNER_RADIUS = 4;
const MAX_PHOTO_SIDE = 200;
const MIN_PHOTO_SIDE = 80;

export function TextBubble({ text, isOwn }) {
  const styles = useStyles();
  return (
    <View style={[styles.bubble, isOwn ? styles.own : styles.received]}>
      <Text selectable color={isOwn ? 'onFill' : 'text'} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

/** Has the photo's size before it loads, so that the list does not shift. `children` fill it. */
export function PhotoFrame({ photo, children }) {
  const scale = MAX_PHOTO_SIDE / Math.max(photo.width, photo.height);
  const width = Math.max(Math.round(photo.width * scale), MIN_PHOTO_SIDE);
  const height = Math.max(Math.round(photo.height * scale), MIN_PHOTO_SIDE);
  return <View style={[useStyles().photoFrame, { width, height }]}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  bubble: {
    flexShrink: 1,
    paddingHorizontal: 14,
    paddingVertical: SPACE.sm,
    borderRadius: BUBBLE_RADIUS,
  },
  own: { borderBottomRightRadius: CORNER_RADIUS, backgroundColor: colors.actionSolid },
  received: { borderTopLeftRadius: CORNER_RADIUS, backgroundColor: colors.border },
  text: { fontSize: 15, lineHeight: 22 },
  photoFrame: {
    maxWidth: '100%',
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: BUBBLE_RADIUS,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.neutralFill,
  },
}));
