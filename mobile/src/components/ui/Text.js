import { Text as NativeText, Platform, StyleSheet } from 'react-native';
import { useColors } from '../../constants/theme';
import { TYPOGRAPHY } from '../../constants/typography';

const styles = StyleSheet.create({
  ...TYPOGRAPHY,
  // Korean wraps between words, not between syllables.
  base: { flexShrink: 1, minWidth: 0, ...Platform.select({ web: { wordBreak: 'keep-all' } }) },
  centered: { textAlign: 'center' },
});

/** @param {{ variant?: keyof TYPOGRAPHY, color?: string, centered?: boolean }} props `color` names a palette entry. */
export function Text({ variant = 'body', color = 'text', centered, style, ...props }) {
  const colors = useColors();
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={1.6}
      style={[
        styles.base,
        styles[variant],
        centered && styles.centered,
        { color: colors[color] },
        style,
      ]}
      {...props}
    />
  );
}
