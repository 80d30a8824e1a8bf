import { shiftFormInput, shiftInput } from '@dangbeon/rules/inputs/schedule.js';
import { listWeekDates } from '@dangbeon/rules/time.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSaveShift } from '../../api/schedule';
import { useFormats } from '../../utils/useFormats';
import { AvailabilityNotice } from '../coverage/AvailabilityNotice';
import { Button, Field, FormSheet, Notice, useSchemaForm, useToast } from '../ui';
import { canTakeShiftOn } from './plannerRows';
import { ShiftEditActions } from './ShiftEditActions';
import { ShiftTimeFields } from './ShiftTimeFields';
import { useShiftText } from './useShiftText';
import { UsualShifts } from './UsualShifts';
import { WeekdaySelect } from './WeekdaySelect';

function DayNotices({ form, week, row, date }) {
  const { t } = useTranslation();
  const { start, end } = shiftInput.safeParse(useWatch({ control: form.control })).data ?? {};
  const holiday = useShiftText().formatHoliday(date);
  return (
    <>
      <AvailabilityNotice
        storeId={week.storeId}
        workerId={row.workerId}
        date={date}
        start={start}
        end={end}
      />
      {row.leaveDates?.includes(date) && (
        <Notice tone="warning" message={t('schedule.sheet.leaveNotice')} />
      )}
      {holiday && week.fivePlus && (
        <Notice message={t('schedule.sheet.holidayNotice', { holiday })} />
      )}
    </>
  );
}

function getDefaultValues({ row, date, shift }) {
  return {
    workerId: row.workerId,
    date,
    start: shift?.start ?? '',
    end: shift?.end ?? '',
    breakMin: shift?.breakMin ?? 0,
    reason: '',
    repeatDates: [],
  };
}

/**
 * Adds a shift in a planner cell, or edits `cell.shift`.
 * @param {{ cell: { row: object, date: string, shift?: object } }} props
 */
export function ShiftSheet({ week, rows, cell, onChangeCell, onClose }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const showToast = useToast();
  const saveShift = useSaveShift(week.storeId);
  const { shift } = cell;
  const findRow = (id) => rows.findLast((row) => row.workerId === id) ?? cell.row;

  const form = useSchemaForm({
    schema: shiftFormInput,
    defaultValues: getDefaultValues(cell),
    async onSubmit(values) {
      const { repeats } = await saveShift({ ...values, shiftId: shift?.id });
      const skippedDays = repeats.skipped.map(
        (skipped) => `${formats.weekday(skipped.date)}: ${t(`schedule.skipped.${skipped.reason}`)}`,
      );
      if (skippedDays.length > 0) {
        showToast([t('schedule.sheet.partlyRepeated'), ...skippedDays].join('\n'), 'bad');
      }
      onClose();
    },
  });
  const [workerId, date] = useWatch({ control: form.control, name: ['workerId', 'date'] });
  const selectedRow = findRow(workerId);

  /** A new shift is saved at once. An edit waits for Save, since it may notify someone. */
  function applyUsualShift(times) {
    Object.entries(times).forEach(([name, value]) => form.setValue(name, value));
    if (!shift) form.submit();
  }

  /** The sheet stays mounted, because iOS cannot present a Modal while it dismisses another. */
  function startAnotherShift() {
    const emptyCell = { row: cell.row, date: cell.date };
    form.reset(getDefaultValues(emptyCell));
    onChangeCell(emptyCell);
  }

  return (
    <FormSheet
      form={form}
      title={selectedRow.name}
      overline={formats.day(date)}
      submitLabel={t(shift ? 'common.save' : 'schedule.sheet.add')}
      onClose={onClose}
    >
      <DayNotices form={form} week={week} row={selectedRow} date={date} />
      {shift && !shift.hasCheckIn && (
        <ShiftEditActions form={form} week={week} rows={rows} cell={cell} onRemoved={onClose} />
      )}
      <Field
        form={form}
        name="repeatDates"
        label={t('schedule.sheet.repeat')}
        input={WeekdaySelect}
        multiple
        dates={listWeekDates(week.weekStart).filter((other) => other !== date)}
      />
      <UsualShifts
        label={t(shift ? 'schedule.sheet.usual' : 'schedule.sheet.usualToAdd')}
        date={date}
        candidates={[...cell.row.shifts, ...week.usualShifts]}
        isDisabled={form.isSubmitting}
        onSelect={applyUsualShift}
      />
      <ShiftTimeFields form={form} week={week} row={selectedRow} editedShiftId={shift?.id} />
      {shift?.status === 'published' && cell.row.workerId !== null && (
        <Field
          form={form}
          name="reason"
          label={t('schedule.sheet.reason')}
          hint={t(`schedule.sheet.${shift.hasCheckIn ? 'checkedInHint' : 'publishedHint'}`, {
            name: cell.row.name,
          })}
          icon="chatbox-outline"
          isOptional={!shift.hasCheckIn}
        />
      )}
      {shift && canTakeShiftOn(cell.row, date) && !form.hasUnsavedChanges && (
        <Button
          variant="plain"
          icon="add"
          label={t('schedule.sheet.addAnother')}
          onPress={startAnotherShift}
        />
      )}
    </FormSheet>
  );
}
