import { View } from 'react-native';
import { createThemedStyles, RADIUS, SPACE } from '../../constants/theme';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

/** The empty, failed or offline state of a screen. `children` are the next actions. */
export function StateMessage({ icon, title, message, children }) {
  const styles = useStyles();
  return (
    <Column style={styles.container}>
      <View style={styles.disc}>
        <Icon name={icon} size={42} />
      </View>
      <Text variant="header" centered>
        {title}
      </Text>
      <Text color="secondary" centered>
        {message}
      </Text>
      {children ? (
        <Column gap="sm" style={styles.actions}>
          {children}
        </Column>
      ) : null}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { alignItems: 'center', paddingVertical: SPACE.xxl, paddingHorizontal: SPACE.gutter },
  actions: { minWidth: 200, maxWidth: '100%', marginTop: SPACE.sm },
  disc: {
    width: 92,
    height: 92,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.actionFill,
  },
}));
