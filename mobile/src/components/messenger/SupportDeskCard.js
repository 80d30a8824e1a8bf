import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useInquiries } from '../../api/support';
import { ListRow, RowGroup } from '../ui';

export function SupportDeskCard() {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  const { data } = useInquiries('open');
  return (
    <RowGroup>
      <ListRow
        icon="headset"
        tone="good"
        title={t('support.desk.title')}
        detail={data && t('support.desk.openCount', { count: data.openCount })}
        onPress={() => linkTo('/support')}
      />
    </RowGroup>
  );
}
