import { useTranslation } from 'react-i18next';
import { useFormats } from '../../utils/useFormats';
import { ListRow, RowGroup, Section, Text } from '../ui';

const APPEARANCE_BY_KIND = {
  closed: { icon: 'lock-closed', tone: 'good' },
  reopened: { icon: 'lock-open', tone: 'warning' },
};

/** A period's closings and reopenings. Renders nothing without any. */
export function PeriodHistory({ events }) {
  const { t } = useTranslation();
  const formats = useFormats();
  if (events.length === 0) return null;
  return (
    <Section title={t('payroll.history.title')}>
      <RowGroup>
        {events.map(({ id, kind, net, reason, at }) => (
          <ListRow
            key={id}
            {...APPEARANCE_BY_KIND[kind]}
            title={t(`payroll.history.${kind}`, { net })}
            detail={formats.dateTime(at)}
          >
            {reason ? <Text>{reason}</Text> : null}
          </ListRow>
        ))}
      </RowGroup>
    </Section>
  );
}
