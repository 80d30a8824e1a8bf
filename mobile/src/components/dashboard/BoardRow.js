import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePendingCorrection } from '../../api/requests';
import { SPACE } from '../../constants/theme';
import { joinDetails } from '../../utils/joinDetails';
import { DutyPill } from '../attendance/AttendancePills';
import { formatWorkerName } from '../attendance/recordText';
import { FindCoverButton } from '../coverage/FindCoverButton';
import { PendingCorrectionNotice } from '../requests/PendingCorrectionNotice';
import { Button, Card, PersonRow, Pill, Row, Text } from '../ui';

function formatShifts(t, { shift, nextShift, checkIn }) {
  return joinDetails([
    shift && t('attendance.board.shift', shift),
    !shift && checkIn && t('attendance.flags.unscheduled.label'),
    nextShift && t('attendance.board.nextShift', nextShift),
  ]);
}

/** A worker whose check failed is at the store, and has sent a correction instead. */
function OverdueActions({ item: { workerId, shift } }) {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  const pendingCorrection = usePendingCorrection({ shiftId: shift.id });
  return (
    <>
      {pendingCorrection && <PendingCorrectionNotice request={pendingCorrection} />}
      <Button
        variant="secondary"
        icon="chatbubble-outline"
        label={t('attendance.board.message')}
        onPress={() => linkTo(`/chat/${workerId}`)}
      />
      <FindCoverButton shiftId={shift.id} />
    </>
  );
}

export function BoardRow({ item }) {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  const { checkIn, checkOut, lastNight } = item;
  const path = item.attendanceId
    ? `/records/${item.attendanceId}`
    : `/memberships/${item.membershipId}`;
  return (
    <Card style={styles.card}>
      <PersonRow
        name={formatWorkerName(t, item)}
        photoUrl={item.photoUrl}
        detail={formatShifts(t, item)}
        onPress={() => linkTo(path)}
      >
        {item.status !== 'off' && (
          <Row gap="xs" wrap>
            <DutyPill status={item.status} />
            {item.overdue && <Pill tone="bad" icon="alarm" label={t('attendance.tags.overdue')} />}
            {checkIn !== null && (
              <Text variant="pill">
                {t(checkOut ? 'attendance.board.checkInAndOut' : 'attendance.board.checkIn', {
                  checkIn,
                  checkOut,
                })}
              </Text>
            )}
            {item.flagged && (
              <Pill tone="warning" icon="flag" label={t('attendance.tags.flagged')} />
            )}
          </Row>
        )}
        {lastNight && (
          <Text variant="pill" color={lastNight.status === 'absent' ? 'bad' : 'secondary'}>
            {t(`attendance.board.lastNight.${lastNight.status}`, lastNight)}
          </Text>
        )}
      </PersonRow>
      {item.overdue && <OverdueActions key={item.shift.id} item={item} />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACE.sm, paddingVertical: SPACE.md } });
