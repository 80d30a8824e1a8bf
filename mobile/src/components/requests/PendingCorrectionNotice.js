import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePendingCorrection } from '../../api/requests';
import { Button, Notice } from '../ui';

/** Shown beside the shift or record that `request` would correct. */
export function PendingCorrectionNotice({ request }) {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  return (
    <Notice message={t(`requests.correction.${request.isMyTurn ? 'toDecide' : 'waiting'}`)}>
      <Button
        variant="plain"
        label={t('requests.correction.view')}
        onPress={() => linkTo(`/requests/${request.id}`)}
      />
    </Notice>
  );
}

/** Renders nothing unless `record` has a pending correction. */
export function RecordCorrectionNotice({ record }) {
  const request = usePendingCorrection({ shiftId: record.shiftId, attendanceId: record.id });
  return request ? <PendingCorrectionNotice request={request} /> : null;
}
