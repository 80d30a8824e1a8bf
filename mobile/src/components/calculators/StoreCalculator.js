import { dateField } from '@dangbeon/rules/inputs/fields.js';
import { useLinkTo } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRunStoreCalculation, useStorePrefills } from '../../api/calculators';
import { useToday } from '../../utils/useNow';
import {
  Button,
  DateInput,
  DiscardGuard,
  FieldFrame,
  Page,
  QueryList,
  StateMessage,
  Text,
} from '../ui';
import { CalculatorInputsSheet } from './CalculatorInputs';
import { CalculatorWeekStepper } from './CalculatorWeekStepper';
import { applyOverride, setOverride } from './overrides';
import { PersonInputsCard } from './PersonCards';
import { HasUnsavedChangesContext } from './useConfirmedChange';

/** The page that lists everyone's prefilled inputs. */
export function StoreCalculator({ kind, storeId, layout }) {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  const [date, setDate] = useState(useToday());
  const [dateText, setDateText] = useState(date);
  const [overridesByDate, setOverridesByDate] = useState({});
  const [openPerson, setOpenPerson] = useState(null);
  const [hasUnsavedChanges, setHasUnsavedChanges] = useState(false);
  const prefills = useStorePrefills(storeId, { kind, date });
  const runCalculation = useRunStoreCalculation(storeId);

  // Inputs depend on the date, so each date keeps its own edits.
  const overrides = overridesByDate[date] ?? [];
  const people = prefills.data?.items.map((prefill) => applyOverride(prefill, overrides)) ?? [];
  const isDateValid = dateField.safeParse(dateText).success;

  function changeDateText(text) {
    setDateText(text);
    setDate(dateField.safeParse(text).data ?? date);
  }

  function saveInputs(inputs) {
    const dateOverrides = setOverride(overrides, openPerson.membershipId, inputs);
    setOverridesByDate({ ...overridesByDate, [date]: dateOverrides });
    setHasUnsavedChanges(true);
  }

  async function calculateAndOpen() {
    const run = await runCalculation({ kind, date, overrides });
    setHasUnsavedChanges(false);
    linkTo(`/calculations/${run.id}`);
  }

  const dateLabel = t('calculators.staff.lastDay');
  const listHeader = (
    <>
      <HasUnsavedChangesContext value={hasUnsavedChanges}>
        {layout.selects}
      </HasUnsavedChangesContext>
      {kind === 'weekly' ? (
        <CalculatorWeekStepper date={date} onChange={setDate} />
      ) : (
        <FieldFrame label={dateLabel} error={!isDateValid && t('common.validation.date')}>
          <DateInput
            label={dateLabel}
            value={dateText}
            onChange={changeDateText}
            hasError={!isDateValid}
          />
        </FieldFrame>
      )}
      {people.length > 0 && <Text color="secondary">{t('calculators.staff.hint')}</Text>}
    </>
  );
  const footer = people.length > 0 && (
    <Button label={t('calculators.calculate')} disabled={!isDateValid} onPress={calculateAndOpen} />
  );

  return (
    <Page footer={footer} {...layout.pageProps}>
      <QueryList
        query={prefills}
        items={people}
        getKey={(person) => person.membershipId}
        header={listHeader}
        renderItem={(person) => (
          <PersonInputsCard kind={kind} person={person} onPress={() => setOpenPerson(person)} />
        )}
        empty={
          <StateMessage
            icon="people-outline"
            title={t('calculators.staff.emptyTitle')}
            message={t('calculators.staff.emptyBody')}
          />
        }
      />
      {openPerson && (
        <CalculatorInputsSheet
          title={openPerson.name}
          submitLabel={t('common.done')}
          kind={kind}
          inputs={openPerson.inputs}
          coverage={openPerson.coverage}
          onSubmit={saveInputs}
          onClose={() => setOpenPerson(null)}
        />
      )}
      <DiscardGuard hasUnsavedChanges={hasUnsavedChanges} />
    </Page>
  );
}
