import { useTranslation } from 'react-i18next';
import { Pill, Row } from '../ui';

const STATUS_TONES = {
  notYet: 'neutral',
  working: 'good',
  late: 'warning',
  left: 'action',
  absent: 'bad',
  voided: 'neutral',
};

export function DutyPill({ status }) {
  const { t } = useTranslation();
  return <Pill tone={STATUS_TONES[status]} label={t(`attendance.status.${status}`)} />;
}

/** The record's state, followed by whatever is notable about it. */
export function RecordPills({ record, children }) {
  const { t } = useTranslation();
  return (
    <Row gap="xs" wrap>
      <DutyPill status={record.voided ? 'voided' : record.state} />
      {record.late && <DutyPill status="late" />}
      {record.offline && <Pill icon="cloud-offline" label={t('attendance.tags.offline')} />}
      {record.edited && !record.voided && (
        <Pill icon="pencil" label={t('attendance.tags.edited')} />
      )}
      {record.flags.map((flag) => (
        <Pill key={flag} tone="warning" icon="flag" label={t(`attendance.flags.${flag}.label`)} />
      ))}
      {children}
    </Row>
  );
}
