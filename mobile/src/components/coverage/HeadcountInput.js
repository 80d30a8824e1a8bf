import { MAX_HEADCOUNT } from '@dangbeon/rules/inputs/coverage.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Hairline, IconButton, Row, Text } from '../ui';
import { useCoverageText } from './useCoverageText';

/** Steps every one of `headcounts`, and shows their range if they differ. */
function HeadcountRow({ label, headcounts, onStep }) {
  const { t } = useTranslation();
  const min = Math.min(...headcounts);
  const max = Math.max(...headcounts);
  return (
    <Row gap="xs">
      <Column grow>
        <Text variant={headcounts.length > 1 ? 'title' : 'body'}>{label}</Text>
      </Column>
      <IconButton
        icon="remove"
        label={t('coverage.needs.decrease', { label })}
        disabled={max === 0}
        onPress={() => onStep(-1)}
      />
      <Text variant="amount" centered aria-live="polite" style={styles.count}>
        {min === max ? min : `${min}–${max}`}
      </Text>
      <IconButton
        icon="add"
        tone="action"
        label={t('coverage.needs.increase', { label })}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}

function clampHeadcount(headcount) {
  return Math.min(Math.max(headcount, 0), MAX_HEADCOUNT);
}

/** `value` holds the number of people for Monday through Sunday. */
export function HeadcountInput({ label, value, onChange }) {
  const { t } = useTranslation();
  const { formatWeekday } = useCoverageText();

  function stepWeekday(weekdayIndex, step) {
    onChange(
      value.map((count, index) => (index === weekdayIndex ? clampHeadcount(count + step) : count)),
    );
  }

  return (
    <Column role="group" aria-label={label} gap="xxs">
      <HeadcountRow
        label={t('coverage.needs.everyDay')}
        headcounts={value}
        onStep={(step) => onChange(value.map((count) => clampHeadcount(count + step)))}
      />
      <Hairline />
      {value.map((headcount, weekdayIndex) => (
        <HeadcountRow
          key={weekdayIndex}
          label={formatWeekday(weekdayIndex)}
          headcounts={[headcount]}
          onStep={(step) => stepWeekday(weekdayIndex, step)}
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ count: { minWidth: 44 } });
