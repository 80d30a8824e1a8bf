import { useTranslation } from 'react-i18next';
import { useFormats } from '../../utils/useFormats';
import { HeroAmount } from '../pay/HeroAmount';
import { Column, Hero, HeroFigures, Pill, Row, Text } from '../ui';

/**
 * @param {object} props
 * @param {{ gross: number, deductions: number, net: number }} props.amounts
 * @param {Array<{ icon: string, label: string }>} props.pills
 */
export function NetPayHero({ label, amounts, pills }) {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <Hero>
      <Column gap="xs">
        <Text variant="label" color="onFillMuted">
          {label}
        </Text>
        <HeroAmount amount={amounts.net} />
      </Column>
      <Row gap="sm" wrap>
        {pills.map((pill) => (
          <Pill key={pill.icon} tone="glass" {...pill} />
        ))}
      </Row>
      <HeroFigures
        variant="amount"
        figures={[
          { label: t('payroll.fields.gross'), value: formats.won(amounts.gross) },
          { label: t('payroll.fields.deductions'), value: formats.won(-amounts.deductions) },
        ]}
      />
    </Hero>
  );
}
