import { CHECK_IN_LEAD_MS } from '@dangbeon/rules/attendance.js';
import { getShiftSpan } from '@dangbeon/rules/spans.js';
import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../utils/useFormats';
import { useNow, useToday } from '../../utils/useNow';
import { RequestTypeRow } from '../requests/RequestTypeRow';
import { ListRow, RowGroup, Sheet } from '../ui';
import { formatShiftTimes, useShiftText } from './useShiftText';

function ShiftActions({ shift, onOpenPath }) {
  const { t } = useTranslation();
  const { formatLength } = useShiftText();
  const untilStartMs = getShiftSpan(shift).startAt - useNow();
  const { id, storeId, date, attendanceId, attendanceState } = shift;
  const hasCheckIn = attendanceState === 'working' || attendanceState === 'left';
  const openForm = (type) =>
    onOpenPath(`/requests/new?type=${type}&storeId=${storeId}&date=${date}&shiftId=${id}`);
  return (
    <RowGroup>
      <ListRow
        title={formatShiftTimes(shift)}
        detail={`${formatLength(shift)}\n${shift.storeName}`}
      />
      {untilStartMs > 0 && !hasCheckIn && <RequestTypeRow type="swap" onSelect={openForm} />}
      {untilStartMs <= CHECK_IN_LEAD_MS && <RequestTypeRow type="correction" onSelect={openForm} />}
      {!hasCheckIn && <RequestTypeRow type="leave" onSelect={openForm} />}
      {attendanceId && (
        <ListRow
          icon="document-text"
          tone="neutral"
          title={t('schedule.own.viewRecord')}
          onPress={() => onOpenPath(`/records/${attendanceId}`)}
        />
      )}
    </RowGroup>
  );
}

/** What a worker can ask for about their `shifts` on `date`, which may be none. */
export function OwnDaySheet({ date, shifts, onClose }) {
  const formats = useFormats();
  const linkTo = useLinkTo();
  const dayOffTypes = date > useToday() ? ['leave'] : ['correction', 'leave'];

  function openPath(path) {
    onClose();
    linkTo(path);
  }

  return (
    <Sheet title={formats.day(date)} onClose={onClose}>
      {shifts.map((shift) => (
        <ShiftActions key={shift.id} shift={shift} onOpenPath={openPath} />
      ))}
      {shifts.length === 0 && (
        <RowGroup>
          {dayOffTypes.map((type) => (
            <RequestTypeRow
              key={type}
              type={type}
              onSelect={() => openPath(`/requests/new?type=${type}&date=${date}`)}
            />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
