import { useTranslation } from 'react-i18next';
import { useMe } from '../../api/users';
import { useFormats } from '../../utils/useFormats';
import { useToday } from '../../utils/useNow';
import { Column, Hero, HeroName, Pill, Row, Text } from '../ui';

export function GreetingHero({ storeCount }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const me = useMe();
  const today = useToday();
  return (
    <Hero>
      <Column gap="xs">
        <Text color="onFillMuted">{t('home.greeting')}</Text>
        <HeroName name={me.name} />
      </Column>
      <Row gap="sm" wrap>
        <Pill tone="glass" icon="calendar" label={formats.day(today)} />
        {storeCount > 0 && (
          <Pill
            tone="glass"
            icon="storefront"
            label={t('home.storeCount', { count: storeCount })}
          />
        )}
      </Row>
    </Hero>
  );
}
