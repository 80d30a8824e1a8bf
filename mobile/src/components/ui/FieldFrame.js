import { Column } from './Layout';
import { Text } from './Text';

/** A label above an input, and its error or hint below. The input carries the accessible name. */
export function FieldFrame({ label, hint, error, grow, children }) {
  return (
    <Column gap="xs" grow={grow}>
      <Text aria-hidden variant="pill" color="neutral">
        {label}
      </Text>
      {children}
      {error || hint ? (
        <Text
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'bad' : 'secondary'}
        >
          {error || hint}
        </Text>
      ) : null}
    </Column>
  );
}
