import { getHolidayKey } from '@dangbeon/rules/holidays.js';
import { countLineMinutes } from '@dangbeon/rules/pay/lines.js';
import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../utils/joinDetails';
import { useFormats } from '../../utils/useFormats';
import { Notice, Pill, Row, RowGroup, Sheet, Text } from '../ui';
import { AllowanceWeeks } from './AllowanceWeeks';
import { FormulaRow } from './FormulaRow';
import { LineRow } from './PayRows';

function describeEntry(t, entry, showsWage) {
  const holidayKey = getHolidayKey(entry.date);
  return joinDetails([
    t('pay.entries.times', entry),
    entry.breakMin > 0 && t('pay.entries.break', { minutes: entry.breakMin }),
    showsWage && t('pay.entries.wage', entry),
    holidayKey && t(`pay.holidays.${holidayKey}`),
  ]);
}

function EntryRow({ lineKey, entry, showsWage, onOpenRecord }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const isToCome = entry.status !== 'closed';
  return (
    <FormulaRow
      title={formats.day(entry.date)}
      value={formats.duration(countLineMinutes(lineKey, entry))}
      formulas={[describeEntry(t, entry, showsWage)]}
      onPress={entry.attendanceId ? () => onOpenRecord(entry.attendanceId) : undefined}
    >
      {(isToCome || entry.isFlagged) && (
        <Row gap="xs" wrap>
          {isToCome && <Pill tone="action" label={t(`pay.entries.${entry.status}`)} />}
          {entry.isFlagged && <Pill tone="warning" label={t('pay.entries.flagged')} />}
        </Row>
      )}
    </FormulaRow>
  );
}

function LineEntries({ lineKey, entries, onOpenRecord }) {
  const { t } = useTranslation();
  const lineEntries = entries.filter((entry) => countLineMinutes(lineKey, entry) > 0);
  if (lineEntries.length === 0) return <Notice tone="neutral" message={t('pay.entries.none')} />;
  const hasSeveralWages = new Set(lineEntries.map((entry) => entry.hourlyWage)).size > 1;
  return (
    <RowGroup>
      {lineEntries.map((entry) => (
        <EntryRow
          key={entry.attendanceId ?? entry.shiftId}
          lineKey={lineKey}
          entry={entry}
          showsWage={hasSeveralWages}
          onOpenRecord={onOpenRecord}
        />
      ))}
    </RowGroup>
  );
}

/** One line of `statement`: its formula, its rule, and the records or weeks that it pays. */
export function LineSheet({ statement, line, onClose }) {
  const { t } = useTranslation();
  const linkTo = useLinkTo();

  function navigateToRecord(attendanceId) {
    onClose();
    linkTo(`/records/${attendanceId}`);
  }

  return (
    <Sheet title={t('pay.lineSheetTitle')} onClose={onClose}>
      <LineRow line={line} />
      <Text color="neutral">{t(`pay.rules.${line.key}`)}</Text>
      {line.key === 'weeklyAllowance' ? (
        <AllowanceWeeks weeks={statement.weeks} />
      ) : (
        <LineEntries
          lineKey={line.key}
          entries={statement.entries}
          onOpenRecord={navigateToRecord}
        />
      )}
    </Sheet>
  );
}
