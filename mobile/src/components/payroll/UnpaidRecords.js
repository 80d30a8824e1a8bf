import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../utils/joinDetails';
import { useFormats } from '../../utils/useFormats';
import { ListRow, Notice, Pill, RowGroup, Section } from '../ui';

function UnpaidRecordRow({ record, isOwner }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const linkTo = useLinkTo();
  const day = formats.day(record.date);
  const isPartlyPaid = record.paidCheckIn !== null;
  const details = [
    isOwner && day,
    t(record.checkOut === null ? 'payroll.unpaid.openTimes' : 'payroll.unpaid.times', record),
    isPartlyPaid && t('payroll.unpaid.paidTimes', record),
  ];
  const label = t(isPartlyPaid ? 'payroll.unpaid.partLabel' : 'payroll.unpaid.label');
  return (
    <ListRow
      title={isOwner ? record.name : day}
      detail={joinDetails(details)}
      trailing={<Pill tone="warning" label={label} />}
      onPress={() => linkTo(`/records/${record.id}`)}
    />
  );
}

/** The records whose checks arrived after the period was closed. Renders nothing without any. */
export function UnpaidRecords({ records, isOwner }) {
  const { t } = useTranslation();
  if (records.length === 0) return null;
  return (
    <Section title={t('payroll.unpaid.title')}>
      <Notice
        tone="warning"
        message={t(isOwner ? 'payroll.unpaid.ownerBody' : 'payroll.unpaid.workerBody')}
      />
      <RowGroup>
        {records.map((record) => (
          <UnpaidRecordRow key={record.id} record={record} isOwner={isOwner} />
        ))}
      </RowGroup>
    </Section>
  );
}
