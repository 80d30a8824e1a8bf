import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { RADIUS, SIZE, SPACE, useColors } from '../../constants/theme';
import { useAction } from '../../utils/useAction';
import { Icon, IconSquare } from './Icon';
import { CountBadge } from './Pill';
import { Text } from './Text';
import { useToast } from './Toast';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: 'actionSolid', text: 'onFill' },
  danger: { fill: 'badSolid', text: 'onFill' },
  secondary: { fill: 'neutralFill', text: 'neutral' },
  tinted: { fill: 'actionFill', text: 'action' },
  dangerTinted: { fill: 'badFill', text: 'bad' },
  plain: { fill: 'transparent', text: 'action' },
  glass: { fill: 'glass', text: 'onFill' },
};

function usePressAction(onPress) {
  const showToast = useToast();
  return useAction(
    () => onPress(),
    (message) => showToast(message, 'bad'),
  );
}

/**
 * An async `onPress` shows a spinner, blocks repeated taps and shows its failure in a toast.
 * `large` is reserved for signing in and for checks.
 * @param {{ label: string, icon?: string, variant?: keyof VARIANTS, large?: boolean, grow?: boolean }} props
 */
export function Button({
  label,
  icon,
  variant = 'primary',
  large,
  grow,
  isBusy,
  onPress,
  ...props
}) {
  const colors = useColors();
  const { run, isPending } = usePressAction(onPress);
  const { fill, text } = VARIANTS[variant];
  const showsSpinner = Boolean(isBusy) || isPending;
  return (
    <Touchable
      aria-busy={showsSpinner}
      onPress={isBusy ? undefined : run}
      style={[
        styles.button,
        large && styles.large,
        grow && styles.grow,
        { backgroundColor: colors[fill] },
      ]}
      {...props}
    >
      {showsSpinner && <ActivityIndicator aria-hidden color={colors[text]} />}
      {!showsSpinner && icon && <Icon name={icon} color={text} />}
      <Text variant="title" color={text} centered>
        {label}
      </Text>
    </Touchable>
  );
}

/** A 40 px square button. `label` is its accessible name; `count` adds a badge. */
export function IconButton({ icon, label, tone = 'neutral', count = 0, onPress, ...props }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { run, isPending } = usePressAction(onPress);
  const name = count > 0 ? t('common.countLabel', { label, count }) : label;
  return (
    <Touchable aria-label={name} onPress={run} style={styles.iconButton} {...props}>
      {isPending ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        <IconSquare name={icon} tone={tone} />
      )}
      <View style={styles.badge}>
        <CountBadge count={count} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZE.field,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
  },
  large: { minHeight: SIZE.largeButton },
  grow: { flex: 1, alignSelf: 'stretch', paddingHorizontal: SPACE.sm },
  iconButton: { alignItems: 'center', justifyContent: 'center' },
  badge: { position: 'absolute', top: -2, right: -2 },
});
