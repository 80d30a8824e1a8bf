import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../utils/joinDetails';
import { useFormats } from '../../utils/useFormats';
import { METHOD_ICONS } from '../checks/methodIcons';
import { Card, Inset, ListRow, Row, RowGroup, Section, Text } from '../ui';
import { formatRecordTimes } from './recordText';

const EDIT_ICONS = {
  edit: 'pencil',
  add: 'add',
  void: 'ban',
  review: 'checkmark-done',
  correction: 'swap-horizontal',
};

function TimesRow({ label, color, ...times }) {
  const { t } = useTranslation();
  return (
    <Row spread wrap gap="xs">
      <Text variant="pill" color="neutral">
        {label}
      </Text>
      <Text color={color}>{formatRecordTimes(t, times)}</Text>
    </Row>
  );
}

function EditCard({ edit }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { oldIn, oldOut, oldBreakMin, newIn, newOut, newBreakMin } = edit;
  const hasChanges = oldIn !== newIn || oldOut !== newOut || oldBreakMin !== newBreakMin;
  return (
    <Card>
      <ListRow
        icon={EDIT_ICONS[edit.kind]}
        title={t(`attendance.history.kind.${edit.kind}`)}
        detail={joinDetails([edit.editorName, formats.dateTime(edit.at)])}
      />
      {hasChanges && (
        <Inset>
          <TimesRow
            label={t('attendance.history.before')}
            color="neutral"
            checkIn={oldIn}
            checkOut={oldOut}
            breakMin={oldBreakMin}
          />
          <TimesRow
            label={t('attendance.history.after')}
            color="text"
            checkIn={newIn}
            checkOut={newOut}
            breakMin={newBreakMin}
          />
        </Inset>
      )}
      {edit.reason ? <Text>{edit.reason}</Text> : null}
    </Card>
  );
}

function CheckRow({ check }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { kind, method, distanceM, accuracyM, capturedAt, receivedAt } = check;
  const kindLabel = t(kind === 'in' ? 'attendance.fields.checkIn' : 'attendance.fields.checkOut');
  return (
    <ListRow
      icon={METHOD_ICONS[method]}
      tone="neutral"
      title={joinDetails([kindLabel, formats.dateTime(capturedAt ?? receivedAt)])}
      detail={joinDetails([
        t(`common.method.${method}`),
        method === 'gps' && t('attendance.history.distance', { distanceM, accuracyM }),
        capturedAt && t('attendance.history.received', { receivedAt }),
      ])}
    />
  );
}

/** Every edit, newest first, and the checks that the worker made. */
export function RecordHistory({ record: { edits, checks } }) {
  const { t } = useTranslation();
  return (
    <>
      <Section title={t('attendance.history.title')}>
        {edits.length === 0 && (
          <Card>
            <Text color="secondary">{t('attendance.history.empty')}</Text>
          </Card>
        )}
        {edits.map((edit) => <EditCard key={edit.id} edit={edit} />).reverse()}
      </Section>
      {checks.length > 0 && (
        <Section title={t('attendance.history.checksTitle')}>
          <RowGroup>
            {checks.map((check) => (
              <CheckRow key={check.id} check={check} />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
