import { describeAdjustment } from '@dangbeon/locales/payslipText.js';
import { isDeduction } from '@dangbeon/rules/payroll.js';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../utils/useFormats';
import { FormulaRow } from '../pay/FormulaRow';
import { DeductedAmountRow } from '../pay/PayRows';

export function AdjustmentRow({ adjustment, onPress }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { label, formula } = describeAdjustment(t, adjustment);
  const rowProps = { title: label, formulas: [formula], onPress };
  if (isDeduction(adjustment))
    return <DeductedAmountRow amount={adjustment.amount} {...rowProps} />;
  return (
    <FormulaRow icon="gift" tone="good" value={formats.won(adjustment.amount)} {...rowProps} />
  );
}
