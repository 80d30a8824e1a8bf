import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../constants/theme';

/** Decorative: the text or control next to it carries the accessible name. */
export function Icon({ name, size = 20, color = 'action' }) {
  return <Ionicons aria-hidden name={name} size={size} color={useColors()[color]} />;
}

/** An icon in a pastel square. `tone` is action, neutral, good, warning or bad. */
export function IconSquare({ name, tone = 'action', size = 40 }) {
  const backgroundColor = useColors()[`${tone}Fill`];
  return (
    <View
      style={[
        styles.square,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor },
      ]}
    >
      <Icon name={name} size={size / 2} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({ square: { alignItems: 'center', justifyContent: 'center' } });
