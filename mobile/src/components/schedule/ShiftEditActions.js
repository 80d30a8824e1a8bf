import { listWeekDates } from '@dangbeon/rules/time.js';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRemoveShift } from '../../api/schedule';
import { Button, ConfirmSheet, Field, Row } from '../ui';
import { PersonSelect } from './PersonSelect';
import { canTakeShiftOn, getEmptyCellState } from './plannerRows';
import { formatShiftTimes } from './useShiftText';
import { WeekdaySelect } from './WeekdaySelect';

function MoveFields({ form, week, rows }) {
  const { t } = useTranslation();
  const date = useWatch({ control: form.control, name: 'date' });

  function describeDay(row) {
    if (row.workerId === null) return t('schedule.sheet.openDetail');
    const times = row.shifts.filter((shift) => shift.date === date).map(formatShiftTimes);
    const dayText = times.join(', ') || t(`schedule.dayState.${getEmptyCellState(row, date)}`);
    return `${dayText} · ${t('schedule.sheet.weekTotal', { minutes: row.cost.minutes })}`;
  }

  return (
    <>
      <Field
        form={form}
        name="date"
        label={t('schedule.sheet.day')}
        input={WeekdaySelect}
        dates={listWeekDates(week.weekStart)}
      />
      <Field
        form={form}
        name="workerId"
        label={t('schedule.sheet.person')}
        input={PersonSelect}
        people={rows
          .filter((row) => canTakeShiftOn(row, date))
          .map((row) => ({ ...row, detail: describeDay(row) }))}
      />
    </>
  );
}

/** Moves a shift without a check-in to another day or person, or deletes it. */
export function ShiftEditActions({ form, week, rows, cell, onRemoved }) {
  const { t } = useTranslation();
  const removeShift = useRemoveShift(week.storeId);
  const [isMoving, setIsMoving] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const { row, shift } = cell;

  async function removeAndClose() {
    await removeShift(shift.id);
    onRemoved();
  }

  return (
    <>
      {isMoving && <MoveFields form={form} week={week} rows={rows} />}

      <Row gap="sm">
        {!isMoving && (
          <Button
            grow
            variant="tinted"
            icon="swap-horizontal"
            label={t('schedule.sheet.move')}
            onPress={() => setIsMoving(true)}
          />
        )}
        <Button
          grow
          variant="dangerTinted"
          icon="trash-outline"
          label={t('common.delete')}
          onPress={shift.status === 'draft' ? removeAndClose : () => setIsConfirming(true)}
        />
      </Row>
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('schedule.cancelShift.title')}
          message={t(`schedule.cancelShift.${row.workerId ? 'body' : 'openBody'}`, {
            name: row.name,
          })}
          confirmLabel={t('schedule.cancelShift.confirm')}
          cancelLabel={t('schedule.cancelShift.keep')}
          onConfirm={removeAndClose}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
