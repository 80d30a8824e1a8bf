import { CALCULATION_KINDS } from '@dangbeon/rules/calculators/index.js';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { StoreSelect } from '../stores/StoreSelect';
import { ChipSelect, Segments } from '../ui';
import { useConfirmedChange } from './useConfirmedChange';

export const SCOPES = ['store', 'individual'];

/** On a narrower screen the segments would break inside words, so wrapping chips replace them. */
const MIN_SEGMENTS_WIDTH = 385;

function ConfirmedSelect({ input: Select, value, onChange, ...props }) {
  const { requestChange, discardSheet } = useConfirmedChange(value, onChange);
  return (
    <>
      <Select value={value} onChange={requestChange} {...props} />
      {discardSheet}
    </>
  );
}

export function KindSelect({ value, onChange }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const options = CALCULATION_KINDS.map((kind) => ({
    value: kind,
    label: t(`calculators.kinds.${kind}`),
  }));
  return (
    <ConfirmedSelect
      input={width / fontScale < MIN_SEGMENTS_WIDTH ? ChipSelect : Segments}
      label={t('calculators.kind')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}

export function ScopeSelect({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <ConfirmedSelect
      input={Segments}
      label={t('calculators.scope')}
      options={SCOPES.map((scope) => ({ value: scope, label: t(`calculators.scopes.${scope}`) }))}
      value={value}
      onChange={onChange}
    />
  );
}

export function OwnedStoreSelect(props) {
  return <ConfirmedSelect input={StoreSelect} {...props} />;
}
