import { Pressable, StyleSheet } from 'react-native';
import { SIZE } from '../../constants/theme';

/** The base of every control: a button role, a thumb-sized target and pressed feedback. */
export function Touchable({ style, disabled, ...props }) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZE.touch, minWidth: SIZE.touch },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
