import { toKoreanDate } from '@dangbeon/rules/time.js';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../utils/useFormats';
import { Hero, HeroFigures, Pill, Row, Text } from '../ui';

export function BoardHero({ board }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const figures = Object.entries(board.counts).map(([name, value]) => ({
    label: t(`attendance.counts.${name}`),
    value,
  }));
  return (
    <Hero>
      <Row spread wrap gap="sm">
        <Text variant="header" color="onFill" role="heading" aria-level={2}>
          {t('attendance.board.title')}
        </Text>
        {/* The board's own date, so that a cached board is not taken for today's. */}
        <Pill
          tone="glass"
          icon="calendar"
          label={formats.day(toKoreanDate(Date.parse(board.now)))}
        />
      </Row>
      <HeroFigures figures={figures} />
    </Hero>
  );
}
