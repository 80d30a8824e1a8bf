import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card, PersonRow, Pill, Row, Text } from '../ui';
import { useTenureLabel } from './useTenureLabel';

export function StaffCard({ membership, minimumWage }) {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  const { id, name, photoUrl, hourlyWage, insurance, endDate, status } = membership;
  const wageLabel = t('staff.wagePerHour', { wage: hourlyWage });
  return (
    <Card>
      <PersonRow
        name={name}
        photoUrl={photoUrl}
        detail={`${wageLabel} · ${t(`common.insurance.${insurance}`)}`}
        onPress={() => linkTo(`/memberships/${id}`)}
      >
        <Text variant="caption" color="secondary">
          {useTenureLabel(membership)}
        </Text>
        {status === 'active' && (
          <Row gap="xs" wrap>
            {hourlyWage < minimumWage && <Pill tone="bad" label={t('staff.underMinimum')} />}
            {endDate && <Pill tone="warning" label={t('staff.leavesOn', { date: endDate })} />}
          </Row>
        )}
      </PersonRow>
    </Card>
  );
}
