import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCheckQueue } from '../../store/CheckQueueProvider';
import { useFormats } from '../../utils/useFormats';
import { Button, Card, ListRow, Notice, Pill, RowGroup, Section } from '../ui';
import { getCorrectionLink } from './correctionLink';

function CheckRow({ check, ...props }) {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <ListRow
      title={`${t(`checks.kind.${check.kind}`)} · ${formats.dateTime(check.capturedAt)}`}
      detail={check.storeName}
      {...props}
    />
  );
}

export function PendingChecks() {
  const { t } = useTranslation();
  const { unsentChecks } = useCheckQueue();
  if (unsentChecks.length === 0) return null;
  return (
    <Section title={t('checks.pending.title')}>
      <RowGroup>
        {unsentChecks.map((check) => (
          <CheckRow
            key={check.id}
            check={check}
            icon="cloud-upload"
            tone="warning"
            trailing={<Pill tone="warning" label={t('checks.pending.status')} />}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

/** Queued checks that the server refused. Each stays until it is dismissed or sent as a correction. */
export function RefusedChecks() {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  const { refused, dismissRefusal } = useCheckQueue();
  if (refused.length === 0) return null;
  return (
    <Section title={t('checks.refused.title')}>
      {refused.map((check) => (
        <Card key={check.id}>
          <CheckRow check={check} icon="alert-circle" tone="bad" />
          <Notice tone="bad" message={check.message} />
          <Button
            label={t('checks.requestCorrection')}
            onPress={() => linkTo(getCorrectionLink({ ...check, refusedCheckId: check.id }))}
          />
          <Button
            variant="plain"
            label={t('checks.refused.dismiss')}
            onPress={() => dismissRefusal(check.id)}
          />
        </Card>
      ))}
    </Section>
  );
}
