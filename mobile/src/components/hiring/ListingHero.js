import { useCategoryLabel } from '../stores/useCategoryLabel';
import { Column, Hero, HeroName, Text } from '../ui';

/** Introduces a store to a worker who may join it. */
export function ListingHero({ store, children }) {
  return (
    <Hero>
      <Column gap="xs">
        <Text variant="label" color="onFillMuted">
          {useCategoryLabel(store.category)}
        </Text>
        <HeroName name={store.name} />
        <Text selectable color="onFillMuted">
          {store.address}
        </Text>
      </Column>
      {children}
    </Hero>
  );
}
