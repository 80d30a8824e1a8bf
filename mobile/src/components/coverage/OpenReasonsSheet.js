import { MIN_REST_HOURS } from '@dangbeon/rules/coverage/obstacles.js';
import { useTranslation } from 'react-i18next';
import { Column, Inset, Pill, Row, Sheet, Text } from '../ui';
import { useCoverageText } from './useCoverageText';

function OpenSlot({ slot }) {
  const { t } = useTranslation();
  const { formatNames } = useCoverageText();
  return (
    <Inset>
      <Row spread wrap gap="xs">
        <Text variant="title">{t('coverage.hours', slot)}</Text>
        <Pill tone="warning" label={t('coverage.autoFill.openCount', slot)} />
      </Row>
      {slot.reasons.length === 0 && <Text color="neutral">{t('coverage.autoFill.noStaff')}</Text>}
      {slot.reasons.map(({ code, count, names }) => (
        <Column key={code} gap="xxs">
          <Text>{t(`coverage.autoFill.reasons.${code}`, { restHours: MIN_REST_HOURS })}</Text>
          <Text variant="caption" color="neutral">
            {formatNames(names, count)}
          </Text>
        </Column>
      ))}
    </Inset>
  );
}

export function OpenReasonsSheet({ slots, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('coverage.autoFill.whyTitle')} onClose={onClose}>
      {slots.map((slot) => (
        <OpenSlot key={`${slot.date} ${slot.start} ${slot.end}`} slot={slot} />
      ))}
    </Sheet>
  );
}
