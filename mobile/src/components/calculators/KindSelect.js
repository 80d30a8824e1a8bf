import { CALCULATION_KINDS } from '@dangbeon/rules/calculators/index.js';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { ChipSelect, Segments } from '../ui';

/** On a narrower screen the segments would break inside words, so wrapping chips replace them. */
const MIN_SEGMENTS_WIDTH = 385;

export function KindSelect({ value, onChange }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const Select = width / fontScale < MIN_SEGMENTS_WIDTH ? ChipSelect : Segments;
  const options = CALCULATION_KINDS.map((kind) => ({
    value: kind,
    label: t(`calculators.kinds.${kind}`),
  }));
  return (
    <Select label={t('calculators.kind')} options={options} value={value} onChange={onChange} />
  );
}
