import { countRequiredShifts, sumNeedMinutes } from '@dangbeon/rules/coverage/needs.js';
import { useTranslation } from 'react-i18next';
import { useSaveNeeds } from '../../api/coverage';
import { useFormats } from '../../utils/useFormats';
import { Column, ConfirmButton, Hero, HeroFigures, Text } from '../ui';

function ResetNeedsButton({ storeId }) {
  const { t } = useTranslation();
  const saveNeeds = useSaveNeeds(storeId);
  return (
    <ConfirmButton
      variant="glass"
      label={t('coverage.needs.reset')}
      isDestructive={false}
      title={t('coverage.needs.resetTitle')}
      message={t('coverage.needs.resetBody')}
      confirmLabel={t('common.confirm')}
      onConfirm={() => saveNeeds([])}
    />
  );
}

export function NeedsHero({ storeId, items, isSaved, sourceWeekStart }) {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <Hero>
      <Column gap="xs">
        <Text variant="figure" color="onFill">
          {t('coverage.needs.heroTitle')}
        </Text>
        <Text color="onFillMuted">
          {isSaved ? t('coverage.needs.saved') : t('coverage.needs.fromWeek', { sourceWeekStart })}
        </Text>
      </Column>
      <HeroFigures
        variant="header"
        figures={[
          {
            label: t('coverage.needs.shiftCount'),
            value: formats.number(countRequiredShifts(items)),
          },
          { label: t('coverage.needs.paidTime'), value: formats.duration(sumNeedMinutes(items)) },
        ]}
      />
      {isSaved && <ResetNeedsButton storeId={storeId} />}
    </Hero>
  );
}
