import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { createThemedStyles, RADIUS, SIZE, SPACE, useColors } from '../../constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** A text box with a leading `icon`, and a `unit` or `trailing` control. Other props go to TextInput. */
export function Input({
  label,
  value,
  onChange,
  onBlur,
  icon,
  unit,
  trailing,
  hasError,
  ...props
}) {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View
      style={[
        styles.box,
        trailing && styles.withTrailing,
        isFocused && styles.focused,
        hasError && styles.invalid,
      ]}
    >
      {icon && <Icon name={icon} size={18} color="secondary" />}
      <TextInput
        aria-label={label}
        aria-invalid={hasError}
        value={String(value ?? '')}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        placeholderTextColor={colors.secondary}
        maxFontSizeMultiplier={1.6}
        style={[styles.input, props.multiline && styles.multiline]}
        {...props}
      />
      {unit && <Text color="secondary">{unit}</Text>}
      {trailing}
    </View>
  );
}

/** Holds the typed text; the form's schema reads the number from it. */
export function NumberInput({ allowsDecimals, ...props }) {
  return (
    <Input
      inputMode={allowsDecimals ? 'decimal' : 'numeric'}
      enterKeyHint="done"
      selectTextOnFocus
      {...props}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  withTrailing: { gap: 0, paddingRight: SPACE.xxs },
  focused: { borderColor: colors.action },
  invalid: { borderColor: colors.badSolid },
  // Mobile Safari zooms into a field whose font is under 16 px. The box's border shows the focus.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.field - 2,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 96, paddingVertical: SPACE.md, verticalAlign: 'top' },
}));
