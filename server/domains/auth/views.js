import { toIsoInstant } from '@dangbeon/rules/time.js';

function toSessionView(session, currentSessionId) {
  return {
    id: session.id,
    deviceName: session.deviceName,
    displayStoreName: session.displayStoreName,
    isCurrent: session.id === currentSessionId,
    createdAt: toIsoInstant(session.createdAt),
    lastUsedAt: toIsoInstant(session.lastUsedAt),
  };
}

/** Puts the current session first and keeps the order of the rest. */
export function toSessionViews(sessions, currentSessionId) {
  return sessions
    .map((session) => toSessionView(session, currentSessionId))
    .sort((first, second) => Number(second.isCurrent) - Number(first.isCurrent));
}
