import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRunCalculation } from '../../api/calculators';
import { Button, Scroll } from '../ui';
import { CalculatorInputsSheet } from './CalculatorInputs';
import { EstimateNotice, OutcomeDetails, ResultHero } from './ResultParts';

/** Editing saves a new run, which is passed to `onRecalculated`. */
export function IndividualResult({ run, onRecalculated }) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const runCalculation = useRunCalculation();

  async function recalculateRun(inputs) {
    onRecalculated(
      await runCalculation({ kind: run.kind, inputs, membershipId: run.membershipId }),
    );
  }

  return (
    <Scroll>
      <ResultHero run={run} />
      <OutcomeDetails kind={run.kind} outcome={run} />
      <Button
        variant="tinted"
        icon="create-outline"
        label={t('calculators.result.edit')}
        onPress={() => setIsEditing(true)}
      />
      <EstimateNotice kind={run.kind} />
      {isEditing && (
        <CalculatorInputsSheet
          title={t('calculators.result.edit')}
          submitLabel={t('calculators.calculate')}
          kind={run.kind}
          inputs={run.inputs}
          onSubmit={recalculateRun}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Scroll>
  );
}
