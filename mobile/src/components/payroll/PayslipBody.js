import { listWorkFigureRows } from '@dangbeon/locales/payslipText.js';
import { isDeduction, isEarning, listPaidLines } from '@dangbeon/rules/payroll.js';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../utils/useFormats';
import { AllowanceWeeks } from '../pay/AllowanceWeeks';
import { DeductionRow, GrossRow, LineRow, NetRow } from '../pay/PayRows';
import { Column, Pill, Row, RowGroup, Section, Text } from '../ui';
import { AdjustmentRow } from './AdjustmentRow';
import { NetPayHero } from './NetPayHero';

function WorkFigures({ statement }) {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <RowGroup>
      {listWorkFigureRows(t, formats, statement).map((figures) => (
        <Row key={figures[0].label} gap="xs" alignTop>
          {figures.map(({ label, value }) => (
            <Column key={label} accessible gap="xxs" grow>
              <Text variant="amount" centered>
                {value}
              </Text>
              <Text variant="caption" color="secondary" centered>
                {label}
              </Text>
            </Column>
          ))}
        </Row>
      ))}
    </RowGroup>
  );
}

/** The content of an issued or draft payslip. `onEditAdjustment` makes its adjustments tappable. */
export function PayslipBody({ payslip, onEditAdjustment }) {
  const { t } = useTranslation();
  const { name, payDate, statement } = payslip;

  function renderAdjustment(adjustment) {
    const onPress = onEditAdjustment && (() => onEditAdjustment(adjustment));
    return <AdjustmentRow key={adjustment.id} adjustment={adjustment} onPress={onPress} />;
  }

  return (
    <>
      <NetPayHero
        label={t('payroll.fields.net')}
        amounts={statement}
        pills={[
          { icon: 'person', label: name },
          { icon: 'calendar', label: t('pay.dateRange', payslip) },
          { icon: 'cash', label: t('pay.payDate', { date: payDate }) },
        ]}
      />
      <WorkFigures statement={statement} />
      <Section title={t('payroll.payslip.earnings')}>
        <RowGroup>
          {listPaidLines(statement).map((line) => (
            <LineRow key={line.key} line={line} />
          ))}
          {statement.adjustments.filter(isEarning).map(renderAdjustment)}
          <GrossRow title={t('payroll.fields.gross')} amount={statement.gross} />
        </RowGroup>
      </Section>
      <Section
        title={t('payroll.payslip.deductions')}
        action={<Pill label={t(`common.insurance.${statement.insurance}`)} />}
      >
        <RowGroup>
          {statement.statutoryDeductions.map((deduction) => (
            <DeductionRow key={deduction.key} deduction={deduction} />
          ))}
          {statement.adjustments.filter(isDeduction).map(renderAdjustment)}
          <GrossRow title={t('payroll.fields.deductions')} amount={-statement.deductions} />
          <NetRow title={t('payroll.fields.net')} amount={statement.net} />
        </RowGroup>
      </Section>
      {statement.weeks.length > 0 && (
        <Section title={t('pay.weeks.title')}>
          <AllowanceWeeks weeks={statement.weeks} />
        </Section>
      )}
      <Text variant="caption" color="secondary">
        {`${t('pay.notes.rounding')} ${t('payroll.payslip.hoursNote')}`}
      </Text>
    </>
  );
}
