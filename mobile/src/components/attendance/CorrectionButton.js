import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui';

/** Opens a correction request for `record`, or for a `date` that has no record. */
export function CorrectionButton({ record, date = record.date, ...props }) {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  const recordQuery = record ? `&storeId=${record.storeId}&attendanceId=${record.id}` : '';
  return (
    <Button
      icon="create-outline"
      label={t('attendance.record.requestCorrection')}
      onPress={() => linkTo(`/requests/new?type=correction&date=${date}${recordQuery}`)}
      {...props}
    />
  );
}
