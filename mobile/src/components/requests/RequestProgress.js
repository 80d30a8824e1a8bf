import { useTranslation } from 'react-i18next';
import { useFormats } from '../../utils/useFormats';
import { ListRow, RowGroup, Section } from '../ui';
import { usePartyNames } from './usePartyNames';

const APPEARANCE_BY_OUTCOME = {
  sent: { icon: 'paper-plane', tone: 'action' },
  waiting: { icon: 'hourglass', tone: 'warning' },
  upcoming: { icon: 'ellipse-outline', tone: 'neutral' },
  confirmed: { icon: 'checkmark', tone: 'good' },
  declined: { icon: 'close', tone: 'bad' },
  cancelled: { icon: 'remove', tone: 'neutral' },
};

function listRemainingSteps({ type, status, turn, toId, decidedAt, decidedById, cancelCause }) {
  if (turn === 'owner') return [{ party: 'owner', outcome: 'waiting' }];
  if (turn === 'colleague') {
    return [
      { party: 'recipient', outcome: 'waiting' },
      { party: 'owner', outcome: 'upcoming' },
    ];
  }
  const step = { outcome: status, at: decidedAt };
  if (status === 'cancelled') return [{ ...step, party: 'sender', cause: cancelCause }];
  return [{ ...step, party: type === 'swap' && decidedById === toId ? 'recipient' : 'owner' }];
}

function listSteps(request) {
  const { createdAt, colleagueConfirmedAt } = request;
  const steps = [{ party: 'sender', outcome: 'sent', at: createdAt }];
  if (colleagueConfirmedAt) {
    steps.push({ party: 'recipient', outcome: 'confirmed', at: colleagueConfirmedAt });
  }
  return [...steps, ...listRemainingSteps(request)];
}

/** Who did what when, and whose turn it is. */
export function RequestProgress({ request }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { sender, recipient } = usePartyNames(request);
  const names = { sender, recipient, owner: t('common.role.owner') };
  return (
    <Section title={t('requests.progress.title')}>
      <RowGroup>
        {listSteps(request).map(({ party, outcome, at, cause }) => (
          <ListRow
            key={`${party} ${outcome}`}
            {...APPEARANCE_BY_OUTCOME[outcome]}
            title={
              cause
                ? t(`requests.cancelCause.${cause}`)
                : `${names[party]} · ${t(`requests.progress.${outcome}`)}`
            }
            detail={at && formats.dateTime(at)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
