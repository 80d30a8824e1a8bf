import { sumShiftMinutes } from '@dangbeon/rules/shiftWarnings.js';
import { listWeekDates } from '@dangbeon/rules/time.js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../utils/useFormats';
import { Column, Icon, Row, Text } from '../ui';
import { EmptyCell, ShiftCell } from './GridCells';
import { GridColumn, GridLine } from './GridLine';
import { getEmptyCellState } from './plannerRows';
import { formatShiftTimes } from './useShiftText';
import { WarningLines } from './WarningList';

function PlannerDay({ row, date, onSelect }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const shifts = row.shifts.filter((shift) => shift.date === date);
  const buildLabel = (...parts) =>
    [row.name, formats.day(date), ...parts].filter(Boolean).join(', ');

  if (shifts.length === 0) {
    const state = getEmptyCellState(row, date);
    if (state === 'blank') return <EmptyCell state={state} />;
    return (
      <EmptyCell
        state={state}
        label={buildLabel(t(`schedule.grid.${state}`))}
        onPress={() => onSelect({ row, date })}
      />
    );
  }
  // Index keys let the list recycle these cells for another person instead of remounting them.
  return shifts.map((shift, index) => {
    const hasWarning = row.warnings.some(
      (warning) => warning.date && warning.shiftIds.includes(shift.id),
    );
    return (
      <ShiftCell
        key={index}
        shift={shift}
        hasWarning={hasWarning}
        label={buildLabel(
          formatShiftTimes(shift),
          t(`schedule.status.${shift.status}`),
          hasWarning && t('schedule.grid.hasWarning'),
        )}
        onPress={() => onSelect({ row, date, shift })}
      />
    );
  });
}

function RowTotal({ row }) {
  const formats = useFormats();
  const minutes = row.cost?.minutes ?? sumShiftMinutes(row.shifts);
  return (
    <Row gap="sm">
      {row.cost?.total > 0 && (
        <Text variant="caption" color="secondary">
          {formats.won(row.cost.total)}
        </Text>
      )}
      <Text variant="pill" color={minutes > 0 ? 'text' : 'secondary'}>
        {formats.duration(minutes)}
      </Text>
    </Row>
  );
}

/** @param {{ onSelect: (cell: { row: object, date: string, shift?: object }) => void }} props */
export const PlannerRow = memo(function PlannerRowContent({ row, weekStart, onSelect }) {
  const isOpenRow = row.workerId === null;
  const label = (
    <Row gap="xs">
      {isOpenRow && <Icon name="megaphone-outline" size={15} color="neutral" />}
      <Text variant="title" color={isOpenRow ? 'neutral' : 'text'} numberOfLines={1}>
        {row.name}
      </Text>
    </Row>
  );
  return (
    <Column gap="xxs">
      <GridLine label={label} total={<RowTotal row={row} />}>
        {listWeekDates(weekStart).map((date) => (
          <GridColumn key={date}>
            <PlannerDay row={row} date={date} onSelect={onSelect} />
          </GridColumn>
        ))}
      </GridLine>
      <WarningLines warnings={row.warnings} />
    </Column>
  );
});
