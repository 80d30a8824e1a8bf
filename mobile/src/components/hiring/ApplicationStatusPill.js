import { useTranslation } from 'react-i18next';
import { Pill } from '../ui';

const TONE_BY_STATUS = {
  pending: 'warning',
  accepted: 'good',
  rejected: 'bad',
  withdrawn: 'neutral',
};

export function ApplicationStatusPill({ status }) {
  const { t } = useTranslation();
  return <Pill tone={TONE_BY_STATUS[status]} label={t(`hiring.status.${status}`)} />;
}
