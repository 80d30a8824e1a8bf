import { useTranslation } from 'react-i18next';
import DatePicker from 'react-native-date-picker';

const KOREAN_OFFSET_MINUTES = 540;

export function WheelPicker({ mode, title, instant, onConfirm, onCancel }) {
  const { t, i18n } = useTranslation();
  return (
    <DatePicker
      modal
      open
      mode={mode}
      title={title}
      date={new Date(instant)}
      locale={i18n.language}
      timeZoneOffsetInMinutes={KOREAN_OFFSET_MINUTES}
      confirmText={t('common.done')}
      cancelText={t('common.cancel')}
      onConfirm={(date) => onConfirm(date.getTime())}
      onCancel={onCancel}
    />
  );
}
