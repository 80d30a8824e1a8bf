import { StyleSheet, View } from 'react-native';
import { SIZE, SPACE } from '../../constants/theme';
import { useFormats } from '../../utils/useFormats';
import { Avatar } from './Avatar';
import { Icon, IconSquare } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A row for a Card or RowGroup: `icon` or `leading`, text, `trailing`, and a chevron with `onPress`. */
export function ListRow({ icon, tone, leading, title, detail, trailing, onPress, children }) {
  const content = (
    <>
      {icon ? <IconSquare name={icon} tone={tone} /> : leading}
      <Column gap="xxs" grow>
        <Text variant="title">{title}</Text>
        {detail ? (
          <Text variant="caption" color="secondary">
            {detail}
          </Text>
        ) : null}
        {children}
      </Column>
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
      <Icon name="chevron-forward" size={16} color="secondary" />
    </Touchable>
  );
}

export function PersonRow({ name, photoUrl, ...props }) {
  return <ListRow leading={<Avatar name={name} photoUrl={photoUrl} />} title={name} {...props} />;
}

/** A negative `amount` is a deduction. */
export function MoneyRow({ amount, ...props }) {
  const formats = useFormats();
  const trailing = (
    <Text variant="amount" color={amount < 0 ? 'bad' : 'text'}>
      {formats.won(amount)}
    </Text>
  );
  return <ListRow trailing={trailing} {...props} />;
}

const styles = StyleSheet.create({
  row: { minHeight: SIZE.touch, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
});
