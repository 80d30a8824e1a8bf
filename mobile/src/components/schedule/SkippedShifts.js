import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Column, IconButton, Row, Text } from '../ui';
import { useShiftText } from './useShiftText';

const COLLAPSED_COUNT = 3;

/** Lists the shifts that copying or repeating left out, each with its reason. */
export function SkippedShifts({ skipped, onDismiss }) {
  const { t } = useTranslation();
  const { formatDayAndTimes } = useShiftText();
  const [isExpanded, setIsExpanded] = useState(false);
  const listed = isExpanded ? skipped : skipped.slice(0, COLLAPSED_COUNT);
  return (
    <Card role="status">
      <Row spread>
        <Text variant="title">{t('schedule.skipped.title', { count: skipped.length })}</Text>
        <IconButton icon="close" label={t('common.close')} onPress={onDismiss} />
      </Row>
      {listed.map((shift) => (
        <Column key={`${shift.shiftId} ${shift.date}`} gap="xxs">
          <Text>{`${shift.workerName ?? t('schedule.openRow')} · ${formatDayAndTimes(shift)}`}</Text>
          <Text variant="caption" color="warning">
            {t(`schedule.skipped.${shift.reason}`)}
          </Text>
        </Column>
      ))}
      {listed.length < skipped.length && (
        <Button variant="plain" label={t('common.seeAll')} onPress={() => setIsExpanded(true)} />
      )}
    </Card>
  );
}
