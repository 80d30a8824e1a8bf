import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { joinDetails } from '../../utils/joinDetails';
import { useFormats } from '../../utils/useFormats';
import { Avatar, Card, IconSquare, ListRow, Text } from '../ui';
import { RecordPills } from './AttendancePills';
import { formatRecordTimes, formatWorkerName } from './recordText';

function formatDetail(t, record) {
  if (record.checkIn !== null || record.shiftId === null) return formatRecordTimes(t, record);
  return t('attendance.board.shift', { startAt: record.shiftStartAt, endAt: record.shiftEndAt });
}

/** Titled with the worker, or with the store if `showsStore`. `children` go below the summary. */
export function RecordCard({ record, showsStore, showsDate, children }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const linkTo = useLinkTo();
  const name = formatWorkerName(t, record);
  return (
    <Card>
      <ListRow
        leading={showsStore ? <IconSquare name="storefront" /> : <Avatar name={name} size={40} />}
        title={showsStore ? record.storeName : name}
        detail={joinDetails([showsDate && formats.day(record.date), formatDetail(t, record)])}
        onPress={() => linkTo(`/records/${record.id}`)}
      />
      <RecordPills record={record}>
        {record.state === 'left' && (
          <Text variant="amount" style={styles.duration}>
            {formats.duration(record.minutes)}
          </Text>
        )}
      </RecordPills>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ duration: { marginLeft: 'auto' } });
