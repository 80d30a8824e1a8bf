import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormats } from '../../utils/useFormats';
import { Column, IconSquare, Notice, Pill, Text } from '../ui';

function OutcomeSummary({ icon, tone, title, instant, children }) {
  const formats = useFormats();
  return (
    <Column role="status" gap="sm" style={styles.summary}>
      <IconSquare name={icon} tone={tone} size={64} />
      <Text variant="header" centered>
        {title}
      </Text>
      <Text variant="money">{formats.time(instant)}</Text>
      {children}
    </Column>
  );
}

export function CheckOutcome({ kind, outcome }) {
  const { t } = useTranslation();
  const { status, record } = outcome;

  if (status === 'recorded') {
    return (
      <OutcomeSummary
        icon="checkmark"
        tone="good"
        title={t(`checks.recorded.${kind}`)}
        instant={kind === 'in' ? record.checkIn : record.checkOut}
      >
        {kind === 'in' && record.late && (
          <Pill tone="warning" icon="time" label={t('checks.status.late')} />
        )}
        {kind === 'out' && (
          <Pill tone="good" label={t('checks.recorded.worked', { minutes: record.minutes })} />
        )}
      </OutcomeSummary>
    );
  }
  if (status === 'queued') {
    return (
      <OutcomeSummary
        icon="cloud-upload"
        tone="warning"
        title={t(`checks.queued.${kind}`)}
        instant={outcome.finishedAt}
      >
        <Text color={outcome.isStored ? 'secondary' : 'bad'} centered>
          {t(outcome.isStored ? 'checks.queued.stored' : 'checks.queued.notStored')}
        </Text>
      </OutcomeSummary>
    );
  }
  return <Notice tone="bad" message={outcome.message ?? t('checks.allMethodsFailed')} />;
}

const styles = StyleSheet.create({ summary: { alignItems: 'center' } });
