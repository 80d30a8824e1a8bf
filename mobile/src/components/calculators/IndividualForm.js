import { dateField } from '@dangbeon/rules/inputs/fields.js';
import { useLinkTo } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePrefill, useRunCalculation } from '../../api/calculators';
import { useToday } from '../../utils/useNow';
import { Button, FormPage, Notice } from '../ui';
import { CalculatorInputs } from './CalculatorInputs';
import { appendSelect, CalculatorQueryPage } from './CalculatorQueryPage';
import { CalculatorWeekStepper } from './CalculatorWeekStepper';
import { useCalculatorForm } from './useCalculatorForm';
import { HasUnsavedChangesContext } from './useConfirmedChange';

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

function CalculatorForm({ kind, layout, prefill: { membershipId, inputs, coverage }, onRefill }) {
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
    <FormPage form={form} submitLabel={t('calculators.calculate')} {...layout.pageProps}>
      <HasUnsavedChangesContext value={form.hasUnsavedChanges}>
        {layout.selects}
      </HasUnsavedChangesContext>
      <CalculatorInputs
        form={form}
        kind={kind}
        inputs={inputs}
        coverage={coverage}
        lastDayNotice={refillNotice}
      />
    </FormPage>
  );
}

export function ManualForm({ kind, layout }) {
  const inputs = { lastDay: useToday(), attendedAll: true };
  return <CalculatorForm key={kind} kind={kind} layout={layout} prefill={{ inputs }} />;
}

export function PrefilledForm({ kind, membershipId, layout }) {
  const today = useToday();
  const [date, setDate] = useState();
  const prefillQuery = usePrefill(membershipId, { kind, date });
  const weekStepper = kind === 'weekly' && (
    <CalculatorWeekStepper date={date ?? today} onChange={setDate} />
  );
  const formLayout = appendSelect(layout, weekStepper);
  return (
    <CalculatorQueryPage query={prefillQuery} layout={formLayout}>
      {(prefill) => (
        <CalculatorForm
          key={date}
          kind={kind}
          layout={formLayout}
          prefill={prefill}
          onRefill={setDate}
        />
      )}
    </CalculatorQueryPage>
  );
}
