import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, RADIUS, SIZE } from '../../constants/theme';
import { Icon, Text, Touchable } from '../ui';

/** A cell is a seventh of the screen, so its text can grow only a little. */
const CELL_TEXT = { variant: 'micro', numberOfLines: 1, maxFontSizeMultiplier: 1.15 };

/** Without `onPress` the cell is only read out. */
function CellFrame({ label, onPress, style, children }) {
  const styles = useStyles();
  const face = <View style={[styles.face, style]}>{children}</View>;
  if (onPress) {
    return (
      <Touchable aria-label={label} onPress={onPress} style={styles.frame}>
        {face}
      </Touchable>
    );
  }
  const accessibility = label ? { accessible: true, role: 'img', 'aria-label': label } : {};
  return (
    <View style={styles.frame} {...accessibility}>
      {face}
    </View>
  );
}

/** Dashed for a draft and solid once published. `isMuted` is for a colleague's shift. */
export function ShiftCell({ shift, hasWarning, isMuted, ...props }) {
  const styles = useStyles();
  const isDraft = shift.status === 'draft';
  const isSolid = !isDraft && !isMuted;
  return (
    <CellFrame style={[styles.tinted, isDraft && styles.draft, isSolid && styles.solid]} {...props}>
      <Text {...CELL_TEXT} color={isSolid ? 'onFill' : 'action'} style={styles.time}>
        {shift.start}
      </Text>
      <Text {...CELL_TEXT} color={isSolid ? 'onFill' : 'action'} style={[styles.time, styles.end]}>
        {shift.end}
      </Text>
      {hasWarning && (
        <View style={styles.warning}>
          <Icon name="warning" size={10} color="warning" />
        </View>
      )}
    </CellFrame>
  );
}

/** @param {{ state: 'free' | 'partial' | 'unavailable' | 'leave' | 'blank' }} props */
export function EmptyCell({ state, ...props }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <CellFrame style={styles[state]} {...props}>
      {state === 'partial' && <View style={styles.partialShade} />}
      {(state === 'free' || state === 'partial') && <Icon name="add" size={14} color="secondary" />}
      {state === 'unavailable' && <Icon name="ban-outline" size={14} color="secondary" />}
      {state === 'leave' && (
        <Text {...CELL_TEXT} color="warning" style={styles.time}>
          {t('schedule.grid.leaveShort')}
        </Text>
      )}
    </CellFrame>
  );
}

/** A miniature cell for the legend. */
export function CellSwatch({ kind }) {
  const styles = useStyles();
  return (
    <View style={[styles.swatch, styles.tinted, styles[kind]]}>
      {kind === 'partial' && <View style={styles.partialShade} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { flexGrow: 1, minHeight: SIZE.field, padding: 1.5 },
  face: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.small,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  swatch: { width: 16, height: 16, borderRadius: 5, borderWidth: 1 },
  time: { letterSpacing: -0.3 },
  end: { fontWeight: '500' },
  tinted: { borderColor: colors.border, backgroundColor: colors.actionFill },
  draft: { borderStyle: 'dashed', borderColor: colors.action },
  solid: { borderColor: colors.actionSolid, backgroundColor: colors.actionSolid },
  free: { borderColor: colors.border, backgroundColor: colors.card },
  partial: { overflow: 'hidden', borderColor: colors.border, backgroundColor: colors.card },
  partialShade: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: '35%',
    backgroundColor: colors.border,
  },
  unavailable: { backgroundColor: colors.border },
  leave: { backgroundColor: colors.warningFill },
  blank: { backgroundColor: colors.neutralFill },
  warning: {
    position: 'absolute',
    top: -6,
    right: -2,
    width: 16,
    height: 16,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.warningFill,
  },
}));
