import { useTranslation } from 'react-i18next';
import { useFormats } from '../../utils/useFormats';
import { Column, Icon, Row, Text } from '../ui';

/** One line per distinct warning, with the weekdays on which it applies. */
export function WarningLines({ warnings }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const weekdaysByText = new Map();
  for (const warning of warnings) {
    const text = t(`schedule.warnings.${warning.code}`, warning);
    if (!weekdaysByText.has(text)) weekdaysByText.set(text, new Set());
    if (warning.date) weekdaysByText.get(text).add(formats.weekday(warning.date));
  }
  return [...weekdaysByText].map(([text, weekdays]) => (
    <Row key={text} gap="xs" alignTop>
      <Icon name="warning" size={14} color="warning" />
      <Text variant="caption" color="warning">
        {weekdays.size > 0 ? `${text} (${[...weekdays].join(', ')})` : text}
      </Text>
    </Row>
  ));
}

/** The warnings of planner rows, under each person's name. */
export function WarningList({ rows }) {
  return rows.map((row) => (
    <Column key={row.id} gap="xs">
      <Text variant="title">{row.name}</Text>
      <WarningLines warnings={row.warnings} />
    </Column>
  ));
}
