import { useTranslation } from 'react-i18next';
import { useFormats } from '../../utils/useFormats';
import { Card, Icon, PersonRow, Pill, Row, Text } from '../ui';
import { describeInputs, describeMissingFields } from './calculatorFields';

/** `summary` is shown only for a person whose inputs are complete. */
function PersonCard({ person: { name, missingFields, isEdited }, amountText, summary, onPress }) {
  const { t } = useTranslation();
  const isIncomplete = missingFields.length > 0;
  const chevron = <Icon name="chevron-forward" size={16} color="secondary" />;
  return (
    <Card onPress={onPress}>
      <PersonRow name={name} trailing={chevron}>
        <Row gap="sm" wrap>
          {amountText && <Text variant="header">{amountText}</Text>}
          {isIncomplete && <Pill tone="warning" label={t('calculators.staff.incomplete')} />}
          {isEdited && <Pill tone="action" label={t('calculators.staff.edited')} />}
        </Row>
      </PersonRow>
      <Text variant="caption" color="secondary">
        {isIncomplete ? describeMissingFields(t, missingFields) : summary}
      </Text>
    </Card>
  );
}

export function PersonInputsCard({ kind, person, onPress }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const summary = describeInputs(t, formats, kind, person.inputs)
    .filter(({ name }) => name !== 'lastDay')
    .map(({ label, text }) => `${label}: ${text}`)
    .join('\n');
  return <PersonCard person={person} summary={summary} onPress={onPress} />;
}

function summarizeResult(t, { reasons, legalMinimum, steps }) {
  if (reasons.length > 0) return reasons.join('\n');
  if (legalMinimum) return t('calculators.staff.legalMinimum', { amount: legalMinimum });
  return steps.at(-1)?.formula;
}

export function PersonResultCard({ person, onPress }) {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <PersonCard
      person={person}
      amountText={person.result === null ? undefined : formats.won(person.result)}
      summary={summarizeResult(t, person)}
      onPress={onPress}
    />
  );
}
