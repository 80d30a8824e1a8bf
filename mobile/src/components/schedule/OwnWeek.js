import { sumShiftMinutes } from '@dangbeon/rules/shiftWarnings.js';
import { addDays, DAYS_PER_WEEK } from '@dangbeon/rules/time.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequests } from '../../api/requests';
import { useOwnShifts } from '../../api/schedule';
import { useFormats } from '../../utils/useFormats';
import { Column, Pill, QueryView, Row, Scroll, StateMessage, Text } from '../ui';
import { OwnDaySheet } from './OwnDaySheet';
import { OwnShiftCard } from './OwnShiftCard';
import { WeekStrip } from './WeekStrip';

function OwnShiftList({ shifts, onSelectDate }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const pendingRequests = useRequests({ state: 'pending' }).data?.items ?? [];
  if (shifts.length === 0) {
    return (
      <StateMessage
        icon="cafe-outline"
        title={t('schedule.own.emptyTitle')}
        message={t('schedule.own.emptyBody')}
      />
    );
  }
  return (
    <Column>
      <Row spread>
        <Text variant="title" role="heading" aria-level={2}>
          {t('schedule.own.shiftCount', { count: shifts.length })}
        </Text>
        <Pill tone="action" icon="time" label={formats.duration(sumShiftMinutes(shifts))} />
      </Row>
      {shifts.map((shift) => (
        <OwnShiftCard
          key={shift.id}
          shift={shift}
          pendingRequest={pendingRequests.find((request) =>
            request.shifts.some(({ id }) => id === shift.id),
          )}
          onPress={() => onSelectDate(shift.date)}
        />
      ))}
    </Column>
  );
}

/** A worker's shifts across stores. `header` and `footer` scroll with them. */
export function OwnWeek({ weekStart, onChangeWeek, header, footer }) {
  const query = useOwnShifts({ from: weekStart, to: addDays(weekStart, DAYS_PER_WEEK - 1) });
  const [selectedDate, setSelectedDate] = useState(null);
  const shifts = query.data?.items ?? [];
  return (
    <Scroll>
      {header}
      <WeekStrip
        weekStart={weekStart}
        shifts={shifts}
        onChangeWeek={onChangeWeek}
        onSelectDate={setSelectedDate}
      />
      <QueryView query={query}>
        {() => <OwnShiftList shifts={shifts} onSelectDate={setSelectedDate} />}
      </QueryView>
      {footer}
      {selectedDate && (
        <OwnDaySheet
          date={selectedDate}
          shifts={shifts.filter((shift) => shift.date === selectedDate)}
          onClose={() => setSelectedDate(null)}
        />
      )}
    </Scroll>
  );
}
