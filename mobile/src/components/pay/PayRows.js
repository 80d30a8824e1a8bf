import { describeDeduction, describeSegment } from '@dangbeon/locales/payFormulas.js';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../utils/useFormats';
import { FormulaRow } from './FormulaRow';

const LINE_ICONS = {
  base: 'cash',
  night: 'moon',
  weeklyAllowance: 'calendar',
  overtime: 'hourglass',
  holiday: 'flag',
};

export function HoursRow({ earned, expected }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const hasHoursToCome = earned.minutes < expected.minutes;
  return (
    <FormulaRow
      icon="time"
      tone="neutral"
      title={t('pay.hours')}
      value={formats.duration(expected.minutes)}
      formulas={hasHoursToCome ? [t('pay.hoursDetail', { minutes: earned.minutes })] : []}
    />
  );
}

/** The amount of a pay line. Other props go to FormulaRow. */
export function LineAmountRow({ lineKey, amount, ...props }) {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <FormulaRow
      icon={LINE_ICONS[lineKey]}
      title={t(`pay.lines.${lineKey}`)}
      value={formats.won(amount)}
      {...props}
    />
  );
}

/** A PayLine with one formula for each wage and rate. */
export function LineRow({ line: { key, amount, segments }, onPress }) {
  const { t } = useTranslation();
  const formulas = segments.map((segment) => {
    const formula = describeSegment(t, key, segment);
    return segments.length > 1
      ? t('pay.formulas.equation', { formula, amount: segment.amount })
      : formula;
  });
  return (
    <LineAmountRow
      lineKey={key}
      amount={amount}
      formulas={formulas.length > 0 ? formulas : [t('pay.emptyLine')]}
      onPress={onPress}
    />
  );
}

export function DeductedAmountRow({ amount, ...props }) {
  const formats = useFormats();
  return (
    <FormulaRow
      icon="remove-circle"
      tone="bad"
      value={formats.won(-amount)}
      valueColor={amount > 0 ? 'bad' : 'text'}
      {...props}
    />
  );
}

export function DeductionRow({ deduction }) {
  const { t } = useTranslation();
  return (
    <DeductedAmountRow
      title={t(`pay.deductions.${deduction.key}`)}
      amount={deduction.amount}
      formulas={[describeDeduction(t, deduction)]}
    />
  );
}

export function GrossRow({ title, amount }) {
  const formats = useFormats();
  return <FormulaRow title={title} value={formats.won(amount)} />;
}

export function NetRow({ title, amount }) {
  const formats = useFormats();
  return <FormulaRow isTotal title={title} value={formats.won(amount)} valueColor="good" />;
}
