import { GROSS_LINE_KEYS } from '@dangbeon/rules/pay/lines.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup, Section, Text } from '../ui';
import { LineSheet } from './LineSheet';
import { DeductedAmountRow, DeductionRow, GrossRow, HoursRow, LineRow, NetRow } from './PayRows';

function renderDeduction(deduction) {
  return <DeductionRow key={deduction.key} deduction={deduction} />;
}

/** One membership's lines from hours to net, then the lines that the law adds. */
export function StatementBreakdown({ title, statement }) {
  const { t } = useTranslation();
  const [openLineKey, setOpenLineKey] = useState(null);
  const { earned, expected, lines, deductions, payableDeductions } = statement;
  const grossLines = lines.filter((line) => GROSS_LINE_KEYS.includes(line.key));
  const lawLines = lines.filter((line) => !grossLines.includes(line) && line.amount > 0);
  const openLine = lines.find((line) => line.key === openLineKey);

  function renderLine(line) {
    return <LineRow key={line.key} line={line} onPress={() => setOpenLineKey(line.key)} />;
  }

  return (
    <>
      <Section title={title}>
        <RowGroup>
          <HoursRow earned={earned} expected={expected} />
          {grossLines.map(renderLine)}
          <GrossRow title={t('pay.gross')} amount={expected.gross} />
          {deductions.map(renderDeduction)}
          {deductions.length === 0 && (
            <DeductedAmountRow title={t('pay.totalDeductions')} amount={0} />
          )}
          <NetRow title={t('pay.net')} amount={expected.net} />
        </RowGroup>
      </Section>
      {lawLines.length > 0 && (
        <Section title={t('pay.law.title')}>
          <Text color="secondary">{t('pay.law.body')}</Text>
          <RowGroup>
            {lawLines.map(renderLine)}
            <GrossRow title={t('pay.law.gross')} amount={expected.payable.gross} />
            {payableDeductions.map(renderDeduction)}
            <NetRow title={t('pay.law.net')} amount={expected.payable.net} />
          </RowGroup>
        </Section>
      )}
      {openLine && (
        <LineSheet statement={statement} line={openLine} onClose={() => setOpenLineKey(null)} />
      )}
    </>
  );
}
