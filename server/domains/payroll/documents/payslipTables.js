import { describeDeduction, describeSegment } from '@dangbeon/locales/payFormulas.js';
import { describeAdjustment } from '@dangbeon/locales/payslipText.js';
import { isDeduction, isEarning, listPaidLines } from '@dangbeon/rules/payroll.js';

function toLineRow(t, { key, amount, segments }) {
  const formulas = segments.map((segment) => describeSegment(t, key, segment));
  return { label: t(`pay.lines.${key}`), formulas, amount };
}

function toDeductionRow(t, deduction) {
  const { key, amount } = deduction;
  return { label: t(`pay.deductions.${key}`), formulas: [describeDeduction(t, deduction)], amount };
}

function toAdjustmentRow(t, adjustment) {
  const { label, formula } = describeAdjustment(t, adjustment);
  return { label, formulas: [formula], amount: adjustment.amount };
}

/** Returns the earnings table and the deductions table. A row's `amount` is the sum of its `formulas`. */
export function listPayslipTables(t, statement) {
  const { adjustments, statutoryDeductions } = statement;
  return [
    {
      title: t('payroll.payslip.earnings'),
      rows: [
        ...listPaidLines(statement).map((line) => toLineRow(t, line)),
        ...adjustments.filter(isEarning).map((adjustment) => toAdjustmentRow(t, adjustment)),
      ],
      totalLabel: t('payroll.fields.gross'),
      total: statement.gross,
    },
    {
      title: t('payroll.payslip.deductions'),
      rows: [
        ...statutoryDeductions.map((deduction) => toDeductionRow(t, deduction)),
        ...adjustments.filter(isDeduction).map((adjustment) => toAdjustmentRow(t, adjustment)),
      ],
      totalLabel: t('payroll.fields.deductions'),
      total: statement.deductions,
    },
  ];
}
