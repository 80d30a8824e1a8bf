import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Sheet } from './Sheet';

/** react-native-date-picker 5.0.13 is reported to crash iOS at launch, so iOS uses the system picker. */
export function WheelPicker({ mode, title, instant, onConfirm, onCancel }) {
  const { t, i18n } = useTranslation();
  const [date, setDate] = useState(() => new Date(instant));
  const footer = <Button label={t('common.done')} onPress={() => onConfirm(date.getTime())} />;
  return (
    <Sheet title={title} footer={footer} onClose={onCancel}>
      <DateTimePicker
        display="spinner"
        mode={mode}
        value={date}
        locale={i18n.language}
        timeZoneName="Asia/Seoul"
        onValueChange={(event, pickedDate) => setDate(pickedDate)}
      />
    </Sheet>
  );
}
