import { Pressable, StyleSheet, Switch } from 'react-native';
import { useColors } from '../../constants/theme';
import { Row } from './Layout';
import { ListRow } from './ListRow';

/** The label extends the switch's touch target; assistive technology sees only the switch. */
export function Toggle({ label, detail, icon, value, onChange }) {
  const colors = useColors();
  return (
    <Row>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={styles.label}
      >
        <ListRow icon={icon} title={label} detail={detail} />
      </Pressable>
      <Switch
        // Android ignores `aria-label` on a Switch.
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        trackColor={{ true: colors.actionSolid, false: colors.secondary }}
        thumbColor={colors.white}
        activeThumbColor={colors.white}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 } });
