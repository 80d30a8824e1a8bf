import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { CountBadge, ListRow, RowGroup, Section, Text } from '../ui';
import { getDraftPayslipPath } from './payrollPaths';

const MAX_VISIBLE_COUNT = 10;

const ICONS = {
  runningShift: 'time',
  workingRecord: 'log-in',
  flaggedRecord: 'flag',
  pendingCorrection: 'create',
  negativeNet: 'trending-down',
};

function getBlockerPath(payroll, { kind, id }) {
  if (kind === 'runningShift') return `/stores/${payroll.storeId}`;
  if (kind === 'pendingCorrection') return `/requests/${id}`;
  if (kind === 'negativeNet') return getDraftPayslipPath(payroll, id);
  return `/records/${id}`;
}

/** Each row opens the screen that settles it. Renders nothing without blockers. */
export function ClosingBlockers({ payroll }) {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  const { blockers } = payroll;
  if (blockers.length === 0) return null;
  const hiddenCount = blockers.length - MAX_VISIBLE_COUNT;
  return (
    <Section title={t('payroll.blockers.title')} action={<CountBadge count={blockers.length} />}>
      <RowGroup>
        {blockers.slice(0, MAX_VISIBLE_COUNT).map((blocker) => (
          <ListRow
            key={blocker.id}
            icon={ICONS[blocker.kind]}
            tone="warning"
            title={blocker.name}
            detail={t(`payroll.blockers.${blocker.kind}`, { date: blocker.date })}
            onPress={() => linkTo(getBlockerPath(payroll, blocker))}
          />
        ))}
        {hiddenCount > 0 && (
          <Text variant="caption" color="secondary">
            {t('payroll.blockers.more', { hiddenCount })}
          </Text>
        )}
      </RowGroup>
    </Section>
  );
}
