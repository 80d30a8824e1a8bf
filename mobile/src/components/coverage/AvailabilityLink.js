import { FULL_HOUR_MASK } from '@dangbeon/rules/availability.js';
import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOwnAvailability } from '../../api/coverage';
import { ListRow, RowGroup } from '../ui';

function describeAvailability(t, hourMask) {
  if (hourMask === null || hourMask === FULL_HOUR_MASK) return t('coverage.availability.linkUnset');
  return t('coverage.availability.linkSet', { hourCount: hourMask.replaceAll('0', '').length });
}

export function AvailabilityLink() {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  const availability = useOwnAvailability().data;
  return (
    <RowGroup>
      <ListRow
        icon="time"
        title={t('coverage.availability.title')}
        detail={availability && describeAvailability(t, availability.hourMask)}
        onPress={() => linkTo('/availability')}
      />
    </RowGroup>
  );
}
