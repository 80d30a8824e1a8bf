import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { createThemedStyles, RADIUS, SHADOW, SPACE } from '../../constants/theme';
import { Hairline } from './Layout';
import { Touchable } from './Touchable';

/** With `onPress`, the whole card is one button and must contain no other control. */
export function Card({ style, ...props }) {
  const Container = props.onPress ? Touchable : View;
  return <Container style={[useStyles().card, style]} {...props} />;
}

/** A card of rows with a hairline between them. */
export function RowGroup({ children }) {
  return (
    <Card style={useStyles().rowGroup}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Hairline />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

/** A muted box inside a card. Secondary text on it uses the colour `neutral` for contrast. */
export function Inset({ style, ...props }) {
  return <View style={[useStyles().inset, style]} {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: SPACE.md,
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: SHADOW.card,
  },
  rowGroup: { gap: SPACE.sm, paddingVertical: SPACE.md },
  inset: {
    gap: SPACE.sm,
    padding: SPACE.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.neutralFill,
  },
}));
