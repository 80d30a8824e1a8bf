import { useTranslation } from 'react-i18next';
import { useFormats } from '../../utils/useFormats';
import { Column, Hero, HeroFigures, Text } from '../ui';
import { EarnedBar } from './EarnedBar';
import { HeroAmount } from './HeroAmount';

/** `earned` and `expected` are PayTotals. */
export function PayHero({ earned, expected }) {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <Hero>
      <Column gap="xs">
        <Text variant="label" color="onFillMuted">
          {t('pay.expectedNet')}
        </Text>
        <HeroAmount amount={expected.net} />
        {expected.payable.gross > expected.gross && (
          <Text color="onFillMuted">
            {t('pay.withLawAdditions', { amount: expected.payable.net })}
          </Text>
        )}
      </Column>
      <EarnedBar isOnHero earned={earned.net} expected={expected.net} />
      <HeroFigures
        variant="amount"
        figures={[
          { label: t('pay.earned'), value: formats.won(earned.net) },
          { label: t('pay.toCome'), value: formats.won(expected.net - earned.net) },
        ]}
      />
    </Hero>
  );
}
