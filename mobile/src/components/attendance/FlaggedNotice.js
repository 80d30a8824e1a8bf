import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useBoard } from '../../api/attendance';
import { ListRow, RowGroup } from '../ui';

/** Links to the store's flagged records. Renders nothing while there are none. */
export function FlaggedNotice({ storeId }) {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  const count = useBoard(storeId).data?.waiting.flagged;
  if (!count) return null;
  return (
    <RowGroup>
      <ListRow
        icon="flag"
        tone="warning"
        title={t('attendance.records.flaggedCount', { count })}
        onPress={() => linkTo(`/stores/${storeId}/flagged`)}
      />
    </RowGroup>
  );
}
