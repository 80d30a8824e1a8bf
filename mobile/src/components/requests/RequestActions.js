import { useTranslation } from 'react-i18next';
import { useCloseRequest, useConfirmRequest } from '../../api/requests';
import { useMe } from '../../api/users';
import { Button, ConfirmButton, Row, useToast } from '../ui';

/** @param {{ action: 'decline' | 'cancel' }} props */
function CloseButton({ request, action }) {
  const { t } = useTranslation();
  const closeRequest = useCloseRequest(request, action);
  const label = t(`requests.${action}.action`);
  return (
    <ConfirmButton
      grow
      label={label}
      title={t(`requests.${action}.title`)}
      message={t(`requests.${action}.body`)}
      cancelLabel={t('common.back')}
      onConfirm={closeRequest}
    />
  );
}

/** The buttons that the viewer has on a pending request, if any. */
export function RequestActions({ request, onConfirmed }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const confirmRequest = useConfirmRequest(request);
  const isSender = useMe().id === request.fromId;

  async function confirmAndReport() {
    const confirmed = await confirmRequest();
    showToast(t(confirmed.turn ? 'requests.confirm.forwarded' : 'requests.confirm.done'));
    onConfirmed?.(confirmed);
  }

  if (!isSender && !request.isMyTurn) return null;
  return (
    <Row>
      <CloseButton request={request} action={isSender ? 'cancel' : 'decline'} />
      {request.isMyTurn && (
        <Button grow label={t(`requests.confirm.${request.turn}`)} onPress={confirmAndReport} />
      )}
    </Row>
  );
}
