import { shiftInput } from '@dangbeon/rules/inputs/schedule.js';
import { suggestBreakMinutes, sumShiftMinutes } from '@dangbeon/rules/shiftWarnings.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../utils/joinDetails';
import { Button, Field, Inset, Row, Text, TimeInput } from '../ui';
import { BreakField } from './BreakField';
import { listLegalWarnings } from './plannerRows';
import { WarningLines } from './WarningList';

/** The hours and warnings that saving `shift` and its repeats would give the person of `row`. */
function ShiftOutcome({ form, shift, repeatDates, row, editedShiftId, fivePlus }) {
  const { t } = useTranslation();
  const dates = [...new Set([shift.date, ...repeatDates])];
  const unsaved = dates.map((date) => ({ ...shift, date, id: 'unsaved' }));
  const weekShifts = [...row.shifts.filter(({ id }) => id !== editedShiftId), ...unsaved];
  const warnings = listLegalWarnings(row, weekShifts, fivePlus).filter(({ shiftIds }) =>
    shiftIds.includes('unsaved'),
  );
  const breakMin = suggestBreakMinutes(shift);
  const summary = [
    t('schedule.sheet.paidTime', { minutes: sumShiftMinutes([shift]) }),
    shift.end < shift.start && t('schedule.sheet.endsNextDay'),
    row.workerId && t('schedule.sheet.weekTotal', { minutes: sumShiftMinutes(weekShifts) }),
  ];
  return (
    <Inset aria-live="polite">
      <Text variant="pill" color="neutral">
        {joinDetails(summary)}
      </Text>
      <WarningLines warnings={warnings} />
      {warnings.some(({ code }) => code === 'shortBreak') && (
        <Button
          variant="plain"
          label={t('schedule.sheet.setBreak', { breakMin })}
          onPress={() => form.setValue('breakMin', breakMin)}
        />
      )}
    </Inset>
  );
}

export function ShiftTimeFields({ form, week, row, editedShiftId }) {
  const { t } = useTranslation();
  const values = useWatch({ control: form.control });
  const shift = shiftInput.safeParse(values).data;
  return (
    <>
      <Row alignTop>
        <Field grow form={form} name="start" label={t('schedule.sheet.start')} input={TimeInput} />
        <Field grow form={form} name="end" label={t('schedule.sheet.end')} input={TimeInput} />
      </Row>
      <BreakField form={form} />
      {shift && (
        <ShiftOutcome
          form={form}
          shift={shift}
          repeatDates={values.repeatDates}
          row={row}
          editedShiftId={editedShiftId}
          fivePlus={week.fivePlus}
        />
      )}
    </>
  );
}
