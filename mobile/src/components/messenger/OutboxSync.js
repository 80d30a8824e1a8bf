import { useLiveEvent } from '../../store/LiveProvider';
import { useSessionEnd } from '../../store/SessionProvider';
import { useOutbox } from '../../store/useOutbox';

/** Confirms a message whose response was lost, and clears the outbox when the session ends. */
export function OutboxSync() {
  const outbox = useOutbox();
  useLiveEvent('message.new', outbox.confirmMessage);
  useSessionEnd(outbox.clear);
  return null;
}
