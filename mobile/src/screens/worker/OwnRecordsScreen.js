import { addMonths } from '@dangbeon/rules/time.js';
import { useTranslation } from 'react-i18next';
import { useMonthRecords } from '../../api/attendance';
import { CorrectionButton } from '../../components/attendance/CorrectionButton';
import { RecordCalendar } from '../../components/attendance/RecordCalendar';
import { RecordCard } from '../../components/attendance/RecordCard';
import { RecordTotals } from '../../components/attendance/RecordTotals';
import { useDateParam } from '../../components/attendance/useDateParam';
import { Card, Page, QueryView, Scroll, Section, Text } from '../../components/ui';
import { useFormats } from '../../utils/useFormats';
import { useToday } from '../../utils/useNow';

function DayRecords({ date, records }) {
  const { t } = useTranslation();
  const isFuture = date > useToday();
  if (records.length > 0) {
    return records.map((record) => <RecordCard key={record.id} showsStore record={record} />);
  }
  return (
    <Card>
      <Text color="secondary">
        {t(isFuture ? 'attendance.calendar.futureDay' : 'attendance.calendar.noRecords')}
      </Text>
      {!isFuture && <CorrectionButton variant="tinted" date={date} />}
    </Card>
  );
}

export function OwnRecordsScreen() {
  const { t } = useTranslation();
  const formats = useFormats();
  const [date, setDate] = useDateParam();
  const monthStart = addMonths(date, 0, 1);
  const query = useMonthRecords(monthStart);
  return (
    <Page title={t('attendance.calendar.title')}>
      <Scroll>
        <RecordCalendar
          records={query.data?.items ?? []}
          monthStart={monthStart}
          date={date}
          onChange={setDate}
        />
        <Section title={formats.day(date)}>
          <QueryView query={query} cardCount={1}>
            {({ items }) => (
              <DayRecords date={date} records={items.filter((record) => record.date === date)} />
            )}
          </QueryView>
        </Section>
        <Section title={t('attendance.calendar.totals', { monthStart })}>
          <RecordTotals records={query.data?.items} firstCount="days" />
        </Section>
      </Scroll>
    </Page>
  );
}
