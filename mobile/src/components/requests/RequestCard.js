import { useTranslation } from 'react-i18next';
import { useMe } from '../../api/users';
import { Card, Notice, PersonRow, Pill, Row } from '../ui';
import { AllowanceChanges } from './AllowanceChanges';
import { RequestActions } from './RequestActions';
import { RequestFacts } from './RequestFacts';
import { usePartyNames } from './usePartyNames';

const TONE_BY_STATUS = { confirmed: 'good', declined: 'bad', cancelled: 'neutral' };

function RequestStatusPill({ request }) {
  const { t } = useTranslation();
  const { recipient } = usePartyNames(request);
  const { status, turn, isMyTurn } = request;
  if (isMyTurn) return <Pill tone="warning" icon="hand-left" label={t('requests.turn.mine')} />;
  if (turn)
    return <Pill icon="hourglass" label={t(`requests.turn.${turn}`, { name: recipient })} />;
  return <Pill tone={TONE_BY_STATUS[status]} label={t(`requests.status.${status}`)} />;
}

function PendingDetails({ request, onConfirmed }) {
  const { t } = useTranslation();
  const viewerId = useMe().id;
  const { getName } = usePartyNames(request);
  return (
    <>
      {request.conflicts.map(({ workerId, code }) => (
        <Notice
          key={workerId}
          tone="warning"
          message={t(`requests.${workerId === viewerId ? 'ownConflict' : 'conflict'}.${code}`, {
            name: getName(workerId),
          })}
        />
      ))}
      <AllowanceChanges changes={request.allowanceChanges} getName={getName} />
      {/* A list recycles the card, and an open sheet must not pass to another request. */}
      <RequestActions key={request.id} request={request} onConfirmed={onConfirmed} />
    </>
  );
}

export function RequestCard({ request, onOpen, onConfirmed }) {
  const { t } = useTranslation();
  const { sender } = usePartyNames(request);
  return (
    <Card>
      <PersonRow
        name={sender}
        photoUrl={request.fromPhotoUrl}
        detail={`${t(`requests.type.${request.type}`)} · ${request.storeName}`}
        onPress={onOpen}
      >
        <Row>
          <RequestStatusPill request={request} />
        </Row>
      </PersonRow>
      <RequestFacts request={request} />
      {request.status === 'pending' && (
        <PendingDetails request={request} onConfirmed={onConfirmed} />
      )}
    </Card>
  );
}
