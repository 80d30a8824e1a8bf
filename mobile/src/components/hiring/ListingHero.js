import { useCategoryLabel } from '../stores/useCategoryLabel';
import { Column, Hero, Text } from '../ui';

/** Introduces a store to a worker who may join it. */
export function ListingHero({ store, children }) {
  return (
    <Hero>
      <Column gap="xs">
        <Text variant="label" color="onFillMuted">
          {useCategoryLabel(store.category)}
        </Text>
        <Text variant="figure" color="onFill">
          {store.name}
        </Text>
        <Text selectable color="onFillMuted">
          {store.address}
        </Text>
      </Column>
      {children}
    </Hero>
  );
}
