import { getWeekStart } from '@dangbeon/rules/time.js';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../utils/useFormats';
import { FormulaRow } from '../pay/FormulaRow';
import { HeroAmount } from '../pay/HeroAmount';
import { Column, Hero, Notice, Pill, Row, RowGroup, Section, Text } from '../ui';
import { describeInputs } from './calculatorFields';

/** Names whom a run is about: a person, a whole store, or figures typed by hand. */
export function describeRunSubject(t, { scope, kind, workerName, inputs }) {
  if (scope === 'individual') return workerName ?? t('calculators.result.manualSubject');
  if (kind !== 'weekly') return t('calculators.result.storeSubject', inputs);
  return t('calculators.result.storeWeekSubject', { date: getWeekStart(inputs.date) });
}

export function ResultHero({ run, caption }) {
  const { t } = useTranslation();
  return (
    <Hero>
      <Column gap="xs">
        <Text variant="label" color="onFillMuted">
          {t(`calculators.results.${run.kind}`)}
        </Text>
        {run.result === 0 && run.incompleteCount > 0 ? (
          <Text variant="figure" color="onFill">
            {t('calculators.staff.incomplete')}
          </Text>
        ) : (
          <HeroAmount amount={run.result} />
        )}
        {caption && <Text color="onFillMuted">{caption}</Text>}
      </Column>
      <Row gap="sm" wrap>
        <Pill tone="glass" icon="information-circle" label={t('calculators.result.estimate')} />
        <Pill tone="glass" label={describeRunSubject(t, run)} />
      </Row>
    </Hero>
  );
}

/** Explains one person's result: why it is 0, the legal minimum, the steps and the inputs. */
export function OutcomeDetails({ kind, outcome: { reasons, legalMinimum, steps, inputs } }) {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <>
      {reasons.map((reason) => (
        <Notice key={reason} tone="warning" message={reason} />
      ))}
      {legalMinimum > 0 && (
        <Notice
          tone="good"
          message={t('calculators.result.legalMinimum', { amount: legalMinimum })}
        />
      )}
      <Section title={t('calculators.result.steps')}>
        <RowGroup>
          {steps.map(({ key, label, formula, valueText }, index) => (
            <FormulaRow
              key={key}
              title={`${index + 1}. ${label}`}
              value={valueText}
              formulas={[formula]}
            />
          ))}
        </RowGroup>
      </Section>
      <Section title={t('calculators.result.inputs')}>
        <RowGroup>
          {describeInputs(t, formats, kind, inputs).map(({ name, label, text }) => (
            <Row key={name} accessible>
              <Column grow>
                <Text color="secondary">{label}</Text>
              </Column>
              <Text>{text}</Text>
            </Row>
          ))}
        </RowGroup>
      </Section>
    </>
  );
}

export function EstimateNotice({ kind }) {
  const { t } = useTranslation();
  return <Notice tone="neutral" message={t(`calculators.notes.${kind}`)} />;
}
