import { useTranslation } from 'react-i18next';
import { useAllowancePreview } from '../../api/requests';
import { useMe } from '../../api/users';
import { Notice, QueryView } from '../ui';

const TONE_BY_SIGN = { '-1': 'warning', 0: 'neutral', 1: 'good' };

function AllowanceChange({ change, name }) {
  const { t } = useTranslation();
  const { weekStart, before, after } = change;
  const tone = TONE_BY_SIGN[Math.sign(after.amount - before.amount)];
  const amounts = t(`requests.allowance.${tone === 'neutral' ? 'unchanged' : 'changed'}`, {
    before: before.amount,
    after: after.amount,
  });
  const hasSameHours = before.scheduledMinutes === after.scheduledMinutes;
  const details = [
    name && `${name} ·`,
    t(`requests.allowance.${hasSameHours ? 'hours' : 'changedHours'}`, {
      weekStart,
      before: before.scheduledMinutes,
      after: after.scheduledMinutes,
    }),
    after.amount === 0 && t(`requests.allowance.${after.status}`),
  ];
  return <Notice tone={tone} message={amounts} detail={details.filter(Boolean).join(' ')} />;
}

/** What confirming does to the weekly allowance. `getName` names people other than the viewer. */
export function AllowanceChanges({ changes, getName }) {
  const { t } = useTranslation();
  const viewerId = useMe().id;
  if (changes.length === 0) return <Notice tone="neutral" message={t('requests.allowance.none')} />;
  return changes.map((change) => (
    <AllowanceChange
      key={`${change.workerId} ${change.weekStart}`}
      change={change}
      name={change.workerId === viewerId ? null : getName(change.workerId)}
    />
  ));
}

/** @param {object} subject See `allowancePreviewInput`. */
export function AllowancePreview(subject) {
  return (
    <QueryView query={useAllowancePreview(subject)} cardCount={1}>
      {({ items }) => <AllowanceChanges changes={items} />}
    </QueryView>
  );
}
