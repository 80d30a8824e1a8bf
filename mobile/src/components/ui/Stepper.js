import { IconButton } from './Button';
import { Column, Row } from './Layout';
import { Text } from './Text';

/** Steps through days, weeks or pay periods. `previousLabel` and `nextLabel` name the buttons. */
export function Stepper({ title, caption, previousLabel, nextLabel, onPrevious, onNext }) {
  return (
    <Row gap="sm">
      <IconButton icon="chevron-back" tone="action" label={previousLabel} onPress={onPrevious} />
      <Column gap="xxs" grow aria-live="polite">
        <Text variant="title" centered>
          {title}
        </Text>
        {caption ? (
          <Text variant="caption" color="secondary" centered>
            {caption}
          </Text>
        ) : null}
      </Column>
      <IconButton icon="chevron-forward" tone="action" label={nextLabel} onPress={onNext} />
    </Row>
  );
}
