import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRunStoreCalculation } from '../../api/calculators';
import { Button, Notice, QueryList, Sheet } from '../ui';
import { CalculatorInputsSheet } from './CalculatorInputs';
import { setOverride } from './overrides';
import { PersonResultCard } from './PersonCards';
import { EstimateNotice, OutcomeDetails, ResultHero } from './ResultParts';

/** Shows one person's steps. An incomplete person has none, so their inputs open at once. */
function PersonSheet({ kind, person, onSubmit, onClose }) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const isIncomplete = person.result === null;
  const inputsSheet = (
    <CalculatorInputsSheet
      title={person.name}
      submitLabel={t('calculators.calculate')}
      kind={kind}
      inputs={person.inputs}
      coverage={person.coverage}
      onSubmit={onSubmit}
      onClose={isIncomplete ? onClose : () => setIsEditing(false)}
    />
  );
  if (isIncomplete) return inputsSheet;

  const editButton = (
    <Button
      variant="tinted"
      label={t('calculators.result.edit')}
      onPress={() => setIsEditing(true)}
    />
  );
  return (
    <Sheet title={person.name} footer={editButton} onClose={onClose}>
      <OutcomeDetails kind={kind} outcome={person} />
      {isEditing && inputsSheet}
    </Sheet>
  );
}

function StoreResultHeader({ run }) {
  const { t } = useTranslation();
  const legalTotal = run.people.reduce(
    (sum, { legalMinimum, result }) => sum + (legalMinimum ?? result ?? 0),
    0,
  );
  const caption =
    legalTotal > run.result && t('calculators.staff.legalMinimumTotal', { amount: legalTotal });
  return (
    <>
      <ResultHero run={run} caption={caption} />
      {run.incompleteCount > 0 && (
        <Notice
          tone="warning"
          message={t('calculators.staff.incompleteCount', { count: run.incompleteCount })}
        />
      )}
    </>
  );
}

/** `query` holds a store-wide run. Editing saves a new run, which is passed to `onRecalculated`. */
export function StoreResult({ query, onRecalculated }) {
  const run = query.data;
  const [openPerson, setOpenPerson] = useState(null);
  const runCalculation = useRunStoreCalculation(run.storeId);

  async function recalculateRun(editedInputs) {
    const earlierOverrides = run.people
      .filter((person) => person.isEdited)
      .map(({ membershipId, inputs }) => ({ membershipId, inputs }));
    const overrides = setOverride(earlierOverrides, openPerson.membershipId, editedInputs);
    onRecalculated(await runCalculation({ kind: run.kind, date: run.inputs.date, overrides }));
  }

  return (
    <>
      <QueryList
        query={query}
        items={run.people}
        getKey={(person) => person.membershipId}
        header={<StoreResultHeader run={run} />}
        renderItem={(person) => (
          <PersonResultCard person={person} onPress={() => setOpenPerson(person)} />
        )}
        footer={<EstimateNotice kind={run.kind} />}
      />
      {openPerson && (
        <PersonSheet
          kind={run.kind}
          person={openPerson}
          onSubmit={recalculateRun}
          onClose={() => setOpenPerson(null)}
        />
      )}
    </>
  );
}
