import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import { Column, Row } from './Layout';
import { Text } from './Text';

/** A titled group of cards. `action` sits to the right of the title. */
export function Section({ title, action, children }) {
  return (
    <Column style={styles.section}>
      <Row spread>
        <Text variant="title" role="heading" aria-level={2}>
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ section: { marginTop: SPACE.sm } });
