import { useFormats } from '../../utils/useFormats';
import { Text } from '../ui';

/** A larger amount in the `money` variant is wider than a hero on a 320 px screen. */
const MAX_FULL_SIZE_AMOUNT = 9_999_999;

export function HeroAmount({ amount }) {
  const formats = useFormats();
  return (
    <Text
      variant={amount > MAX_FULL_SIZE_AMOUNT ? 'figure' : 'money'}
      color="onFill"
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {formats.won(amount)}
    </Text>
  );
}
