import { toIsoInstant } from '@dangbeon/rules/time.js';

export function toSessionView(session, currentSessionId) {
  return {
    id: session.id,
    deviceName: session.deviceName,
    displayStoreName: session.displayStoreName,
    isCurrent: session.id === currentSessionId,
    createdAt: toIsoInstant(session.createdAt),
    lastUsedAt: toIsoInstant(session.lastUsedAt),
  };
}
