import { summarizeRecords } from '@dangbeon/rules/attendance.js';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../utils/useFormats';
import { Hero, HeroFigures, Row, Text } from '../ui';
import { EMPTY_FIGURE } from './recordText';

/** @param {{ records?: object[], firstCount: 'days' | 'people' }} props Without `records`, shows no figures. */
export function RecordTotals({ records, firstCount }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const totals = records && summarizeRecords(records);
  const figures = [firstCount, 'late', 'absent'].map((name) => ({
    label: t(`attendance.counts.${name}`),
    value: totals?.[name] ?? EMPTY_FIGURE,
  }));
  return (
    <Hero>
      <Row spread>
        <Text color="onFillMuted">{t('attendance.counts.worked')}</Text>
        <Text variant="figure" color="onFill">
          {totals ? formats.duration(totals.minutes) : EMPTY_FIGURE}
        </Text>
      </Row>
      <HeroFigures variant="header" figures={figures} />
    </Hero>
  );
}
