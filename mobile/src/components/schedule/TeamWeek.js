import { listWeekDates } from '@dangbeon/rules/time.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useTeamShifts } from '../../api/schedule';
import { useMe } from '../../api/users';
import { Pill, Row, StateMessage, Text } from '../ui';
import { EmptyCell, ShiftCell } from './GridCells';
import { GridColumn, GridLine } from './GridLine';
import { useShiftText } from './useShiftText';
import { WeekGrid } from './WeekGrid';

/** Returns the viewer's row first, then open shifts, then colleagues by name. */
function buildTeamRows(shifts, viewerId, t) {
  const rowsByWorkerId = new Map();
  for (const shift of shifts) {
    const { workerId, workerName } = shift;
    if (!rowsByWorkerId.has(workerId)) {
      const name = workerName ?? t(workerId ? 'account.erasedName.worker' : 'schedule.openRow');
      const isOwn = workerId === viewerId;
      rowsByWorkerId.set(workerId, { id: workerId ?? 'open', workerId, name, isOwn, shifts: [] });
    }
    rowsByWorkerId.get(workerId).shifts.push(shift);
  }
  return [...rowsByWorkerId.values()].sort(
    (first, second) =>
      second.isOwn - first.isOwn ||
      Boolean(first.workerId) - Boolean(second.workerId) ||
      first.name.localeCompare(second.name),
  );
}

function TeamDay({ row, date }) {
  const { formatDayAndTimes } = useShiftText();
  const shifts = row.shifts.filter((shift) => shift.date === date);
  return (
    <GridColumn>
      {shifts.length === 0 && <EmptyCell state="blank" />}
      {shifts.map((shift, index) => (
        <ShiftCell
          key={index}
          shift={shift}
          isMuted={!row.isOwn}
          label={`${row.name}, ${formatDayAndTimes(shift)}`}
        />
      ))}
    </GridColumn>
  );
}

function TeamRow({ row, weekStart }) {
  const { t } = useTranslation();
  const label = (
    <Row gap="sm">
      <Text variant="title" numberOfLines={1}>
        {row.name}
      </Text>
      {row.isOwn && <Pill tone="action" label={t('schedule.team.me')} />}
    </Row>
  );
  return (
    <GridLine label={label}>
      {listWeekDates(weekStart).map((date) => (
        <TeamDay key={date} row={row} date={date} />
      ))}
    </GridLine>
  );
}

/** A store's published week, as its staff see it. */
export function TeamWeek({ storeId, weekStart, header }) {
  const { t } = useTranslation();
  const viewerId = useMe().id;
  const query = useTeamShifts(storeId, weekStart);
  const shifts = query.data?.items;
  const rows = useMemo(() => buildTeamRows(shifts ?? [], viewerId, t), [shifts, viewerId, t]);
  return (
    <WeekGrid
      query={query}
      weekStart={weekStart}
      rows={rows}
      renderRow={(row) => <TeamRow row={row} weekStart={weekStart} />}
      header={header}
      empty={
        <StateMessage
          icon="calendar-outline"
          title={t('schedule.team.emptyTitle')}
          message={t('schedule.team.emptyBody')}
        />
      }
    />
  );
}
