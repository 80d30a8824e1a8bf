import { addDays } from '@dangbeon/rules/time.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDayRecords } from '../../api/attendance';
import { useStore } from '../../api/stores';
import { AddRecordSheet } from '../../components/attendance/AddRecordSheet';
import { FlaggedNotice } from '../../components/attendance/FlaggedNotice';
import { RecordCard } from '../../components/attendance/RecordCard';
import { RecordTotals } from '../../components/attendance/RecordTotals';
import { useDateParam } from '../../components/attendance/useDateParam';
import {
  Button,
  CalendarSheet,
  Column,
  IconButton,
  Page,
  QueryList,
  Row,
  StateMessage,
  Stepper,
} from '../../components/ui';
import { useFormats } from '../../utils/useFormats';
import { useToday } from '../../utils/useNow';

export function StoreRecordsScreen({ route }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useToday();
  const { storeId } = route.params;
  const [date, setDate] = useDateParam();
  const [sheetName, setSheetName] = useState(null);
  const { data: store } = useStore(storeId);
  const records = useDayRecords(storeId, date);
  const closeSheet = () => setSheetName(null);

  function showDate(nextDate) {
    setDate(nextDate);
    closeSheet();
  }

  const header = (
    <>
      <Row gap="xs">
        <Column grow>
          <Stepper
            title={formats.day(date)}
            caption={date === today ? t('common.today') : null}
            previousLabel={t('attendance.records.previousDay')}
            nextLabel={t('attendance.records.nextDay')}
            onPrevious={() => setDate(addDays(date, -1))}
            onNext={() => setDate(addDays(date, 1))}
          />
        </Column>
        <IconButton
          icon="calendar-outline"
          label={t('attendance.records.chooseDate')}
          onPress={() => setSheetName('date')}
        />
      </Row>
      {records.data?.items.length > 0 && (
        <RecordTotals records={records.data.items} firstCount="people" />
      )}
      <FlaggedNotice storeId={storeId} />
    </>
  );
  return (
    <Page
      title={t('attendance.records.title')}
      overline={store?.name}
      footer={
        <Button
          icon="add"
          label={t('attendance.records.add')}
          onPress={() => setSheetName('add')}
        />
      }
    >
      <QueryList
        query={records}
        header={header}
        renderItem={(record) => <RecordCard record={record} />}
        empty={
          <StateMessage
            icon="time-outline"
            title={t('attendance.records.emptyTitle')}
            message={t('attendance.records.emptyBody')}
          />
        }
      />
      {sheetName === 'date' && (
        <CalendarSheet
          title={t('attendance.records.chooseDate')}
          selectedDates={[date]}
          shortcuts={[{ label: t('common.today'), date: today }]}
          onSelect={showDate}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'add' && (
        <AddRecordSheet
          storeId={storeId}
          date={date}
          onAdded={(record) => showDate(record.date)}
          onClose={closeSheet}
        />
      )}
    </Page>
  );
}
