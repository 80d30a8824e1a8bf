import { GROSS_LINE_KEYS } from '@dangbeon/rules/pay/lines.js';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../utils/useFormats';
import { RowGroup, Section } from '../ui';
import { FormulaRow } from './FormulaRow';
import { PayHero } from './PayHero';
import { DeductedAmountRow, GrossRow, HoursRow, LineAmountRow, NetRow } from './PayRows';

/** The sum over several stores, with a row that opens each. */
export function TotalPay({ stores, total: { earned, expected }, onSelectStore }) {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <>
      <PayHero earned={earned} expected={expected} />
      <Section title={t('pay.byStore')}>
        <RowGroup>
          {stores.map((store) => (
            <FormulaRow
              key={store.storeId}
              icon="storefront"
              title={store.storeName}
              value={formats.won(store.expected.net)}
              formulas={[t('pay.storeDetail', store)]}
              onPress={() => onSelectStore(store.storeId)}
            />
          ))}
        </RowGroup>
      </Section>
      <Section title={t('pay.totalBreakdown')}>
        <RowGroup>
          <HoursRow earned={earned} expected={expected} />
          {GROSS_LINE_KEYS.map((key) => (
            <LineAmountRow key={key} lineKey={key} amount={expected[key]} />
          ))}
          <GrossRow title={t('pay.gross')} amount={expected.gross} />
          <DeductedAmountRow title={t('pay.totalDeductions')} amount={expected.deductions} />
          <NetRow title={t('pay.net')} amount={expected.net} />
        </RowGroup>
      </Section>
    </>
  );
}
