import { employmentEndInput } from '@dangbeon/rules/inputs/staff.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRehireWorker } from '../../api/hiring';
import { useClearLastDay, useSetLastDay } from '../../api/staff';
import { useToday } from '../../utils/useNow';
import { Button, DateInput, Field, FormSheet, Notice, Text, useSchemaForm } from '../ui';
import { HireSheet } from './HireSheet';

function EndEmploymentSheet({ membership, onClose }) {
  const { t } = useTranslation();
  const today = useToday();
  const setLastDay = useSetLastDay(membership);
  const form = useSchemaForm({
    schema: employmentEndInput,
    defaultValues: { endDate: membership.endDate ?? today },
    async onSubmit(input) {
      await setLastDay(input);
      onClose();
    },
  });
  const title = t('staff.end.title');
  return (
    <FormSheet isDestructive form={form} title={title} submitLabel={title} onClose={onClose}>
      <Text color="neutral">{t('staff.end.consequences', { name: membership.name })}</Text>
      <Field
        form={form}
        name="endDate"
        input={DateInput}
        label={t('staff.end.lastDay')}
        hint={t('staff.end.lastDayHint')}
      />
    </FormSheet>
  );
}

function RehireSheet({ membership, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rehireWorker = useRehireWorker(membership);

  async function rehireAndOpen(terms) {
    const { id } = await rehireWorker(terms);
    navigation.setParams({ membershipId: id });
  }

  return (
    <HireSheet
      title={t('staff.member.rehireTitle', { name: membership.name })}
      hourlyWage={membership.hourlyWage}
      insurance={membership.insurance}
      onHire={rehireAndOpen}
      onClose={onClose}
    />
  );
}

/** Renders nothing unless the membership has a last day that is still to come. */
export function LastDayNotice({ membership }) {
  const { t } = useTranslation();
  const clearLastDay = useClearLastDay(membership);
  if (membership.status !== 'active' || membership.endDate === null) return null;
  return (
    <Notice tone="warning" message={t('staff.member.lastDayNotice', { date: membership.endDate })}>
      <Button variant="plain" label={t('staff.member.keepEmployed')} onPress={clearLastDay} />
    </Notice>
  );
}

export function EmploymentActions({ membership }) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <>
      {membership.status === 'active' && (
        <Button
          variant="dangerTinted"
          icon="exit-outline"
          label={t('staff.end.title')}
          onPress={() => setOpenSheet('end')}
        />
      )}
      {membership.canRehire && (
        <Button
          icon="person-add-outline"
          label={t('staff.member.rehire')}
          onPress={() => setOpenSheet('rehire')}
        />
      )}
      {openSheet === 'end' && <EndEmploymentSheet membership={membership} onClose={closeSheet} />}
      {openSheet === 'rehire' && <RehireSheet membership={membership} onClose={closeSheet} />}
    </>
  );
}
