import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACE } from '../../constants/theme';

const WIDE_WINDOW_WIDTH = 760;
const NARROW_WINDOW_WIDTH = 360;

/**
 * One line of a week grid: a `label`, seven day columns (`children`) and a `total`. On a phone the
 * label and total go above the days, which extend into the gutter so that each stays thumb-sized.
 */
export function GridLine({ label, total, children }) {
  const { width } = useWindowDimensions();
  if (width >= WIDE_WINDOW_WIDTH) {
    return (
      <View style={styles.wideLine}>
        <View style={styles.wideLabel}>{label}</View>
        <View style={styles.wideDays}>{children}</View>
        <View style={styles.wideTotal}>{total}</View>
      </View>
    );
  }
  return (
    <View style={styles.line}>
      {label ? (
        <View style={styles.heading}>
          <View style={styles.label}>{label}</View>
          {total}
        </View>
      ) : null}
      <View style={[styles.days, width < NARROW_WINDOW_WIDTH && styles.narrowDays]}>
        {children}
      </View>
    </View>
  );
}

export function GridColumn({ style, ...props }) {
  return <View style={[styles.column, style]} {...props} />;
}

const styles = StyleSheet.create({
  line: { gap: SPACE.xxs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  label: { flex: 1 },
  days: { flexDirection: 'row', marginHorizontal: -SPACE.xs },
  narrowDays: { marginHorizontal: -14 },
  column: { flex: 1 },
  wideLine: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  wideLabel: { width: 150 },
  wideDays: { flex: 1, flexDirection: 'row' },
  wideTotal: { width: 170, alignItems: 'flex-end' },
});
