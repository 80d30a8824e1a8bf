import { dateField } from '@dangbeon/rules/inputs/fields.js';
import { useLinkTo } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePrefill, useRunCalculation } from '../../api/calculators';
import { useToday } from '../../utils/useNow';
import { Button, DiscardGuard, Notice, QueryView } from '../ui';
import { CalculatorInputs } from './CalculatorInputs';
import { CalculatorWeekStepper } from './CalculatorWeekStepper';
import { useCalculatorForm } from './useCalculatorForm';

/** Refilling replaces typed values, so a changed last day offers it instead of doing it. */
function RefillNotice({ form, prefilledLastDay, onRefill }) {
  const { t } = useTranslation();
  const lastDay = dateField.safeParse(useWatch({ control: form.control, name: 'lastDay' })).data;
  if (!lastDay || lastDay === prefilledLastDay) return null;
  return (
    <Notice message={t('calculators.coverage.otherLastDay', { date: prefilledLastDay })}>
      <Button
        variant="plain"
        icon="refresh"
        label={t('calculators.coverage.refill')}
        onPress={() => onRefill(lastDay)}
      />
    </Notice>
  );
}

function CalculatorForm({ kind, prefill: { membershipId, inputs, coverage }, onRefill }) {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  const runCalculation = useRunCalculation();

  async function calculateAndOpen(editedInputs) {
    const run = await runCalculation({ kind, inputs: editedInputs, membershipId });
    linkTo(`/calculations/${run.id}`);
  }

  const form = useCalculatorForm({ kind, inputs, onSubmit: calculateAndOpen });
  const refillNotice = coverage && (
    <RefillNotice form={form} prefilledLastDay={inputs.lastDay} onRefill={onRefill} />
  );
  return (
    <>
      <CalculatorInputs
        form={form}
        kind={kind}
        inputs={inputs}
        coverage={coverage}
        lastDayNotice={refillNotice}
      />
      <Notice tone="bad" message={form.errorMessage} />
      <Button
        large
        icon="calculator-outline"
        label={t('calculators.calculate')}
        onPress={form.submit}
      />
      <DiscardGuard hasUnsavedChanges={form.hasUnsavedChanges} />
    </>
  );
}

export function ManualForm({ kind }) {
  const inputs = { lastDay: useToday(), attendedAll: true };
  return <CalculatorForm key={kind} kind={kind} prefill={{ inputs }} />;
}

export function PrefilledForm({ kind, membershipId }) {
  const today = useToday();
  const [date, setDate] = useState();
  const prefillQuery = usePrefill(membershipId, { kind, date });
  return (
    <>
      {kind === 'weekly' && <CalculatorWeekStepper date={date ?? today} onChange={setDate} />}
      <QueryView query={prefillQuery}>
        {(prefill) => (
          <CalculatorForm key={date} kind={kind} prefill={prefill} onRefill={setDate} />
        )}
      </QueryView>
    </>
  );
}
