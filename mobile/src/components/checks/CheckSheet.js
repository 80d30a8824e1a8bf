import { useLinkTo } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, Sheet } from '../ui';
import { CheckOutcome } from './CheckOutcome';
import { CheckSteps } from './CheckSteps';
import { getCorrectionLink } from './correctionLink';
import { QrScanner } from './QrScanner';
import { isAccepted, useCheckAttempt } from './useCheckAttempt';

function CheckAttempt({ request, onRetry, onClose }) {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  const { store, kind, shiftId } = request;
  const { steps, outcome, finishScan } = useCheckAttempt(request);

  function openCorrection() {
    onClose();
    linkTo(getCorrectionLink({ storeId: store.id, shiftId, kind, capturedAt: outcome.finishedAt }));
  }

  return (
    <>
      {outcome && <CheckOutcome kind={kind} outcome={outcome} />}
      <CheckSteps methods={outcome ? Object.keys(steps) : store.methods} steps={steps} />
      {isAccepted(outcome) && <Button large label={t('common.done')} onPress={onClose} />}
      {outcome && !isAccepted(outcome) && (
        <Column gap="sm">
          <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
          <Button
            variant="secondary"
            label={t('checks.requestCorrection')}
            onPress={openCorrection}
          />
        </Column>
      )}
      {finishScan && <QrScanner onFinish={finishScan} />}
    </>
  );
}

/**
 * Starts a check as soon as it is mounted, and shows each step and the result.
 * @param {{ request: { store: object, kind: 'in' | 'out', shiftId?: string, unscheduled?: boolean } }} props
 */
export function CheckSheet({ request, onClose }) {
  const { t } = useTranslation();
  const [attemptCount, setAttemptCount] = useState(1);
  return (
    <Sheet title={t(`checks.kind.${request.kind}`)} overline={request.store.name} onClose={onClose}>
      <CheckAttempt
        key={attemptCount}
        request={request}
        onRetry={() => setAttemptCount(attemptCount + 1)}
        onClose={onClose}
      />
    </Sheet>
  );
}
