import { toInstant, toKoreanDate, toKoreanTime } from '@dangbeon/rules/time.js';
import { parseDate, parseTime } from '@dangbeon/rules/typedInput.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useToday } from '../../utils/useNow';
import { IconButton } from './Button';
import { NumberInput } from './Input';
import { WheelPicker } from './WheelPicker';

/** A typed value with the platform's picker beside it. `parse` normalizes the text on blur. */
function PickerInput({ mode, parse, instant, formatInstant, ...props }) {
  const { t } = useTranslation();
  const { label, value, onChange } = props;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const icon = mode === 'time' ? 'time-outline' : 'calendar-outline';

  function normalizeValue() {
    if (value) onChange(parse(value) ?? value);
  }

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function applyPickedInstant(pickedInstant) {
    setIsPickerOpen(false);
    onChange(formatInstant(pickedInstant));
  }

  if (!WheelPicker) return <NumberInput {...props} icon={icon} onBlur={normalizeValue} />;
  const pickerButton = (
    <IconButton
      icon={icon}
      tone="action"
      label={t('common.openPicker', { label })}
      onPress={openPicker}
    />
  );
  return (
    <>
      <NumberInput {...props} trailing={pickerButton} onBlur={normalizeValue} />
      {isPickerOpen && (
        <WheelPicker
          mode={mode}
          title={label}
          instant={instant}
          onConfirm={applyPickedInstant}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

/** `value` is the text of a Korean date. */
export function DateInput(props) {
  const today = useToday();
  const instant = toInstant(parseDate(props.value ?? '') ?? today, '12:00');
  return (
    <PickerInput
      mode="date"
      placeholder="YYYY-MM-DD"
      parse={parseDate}
      instant={instant}
      formatInstant={toKoreanDate}
      {...props}
    />
  );
}

/** `value` is the text of a Korean time of day. */
export function TimeInput(props) {
  const instant = toInstant(useToday(), parseTime(props.value ?? '') ?? '09:00');
  return (
    <PickerInput
      mode="time"
      placeholder="HH:MM"
      parse={parseTime}
      instant={instant}
      formatInstant={toKoreanTime}
      {...props}
    />
  );
}
