import { StyleSheet, View } from 'react-native';
import { createThemedStyles, RADIUS } from '../../constants/theme';
import { Photo } from './Photo';
import { Text } from './Text';

/** The initial stays visible while the photo loads, and if it cannot. */
export function Avatar({ name, photoUrl, size = 48 }) {
  const [initial] = name;
  return (
    <View aria-hidden style={[useStyles().avatar, { width: size, height: size }]}>
      <Text
        variant="header"
        color="action"
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
      >
        {initial?.toUpperCase()}
      </Text>
      {photoUrl ? <Photo url={photoUrl} style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.round,
    backgroundColor: colors.actionFill,
  },
}));
