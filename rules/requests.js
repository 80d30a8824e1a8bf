export const REQUEST_TYPES = ['swap', 'correction', 'leave'];

/** @returns {'colleague' | 'owner' | null} Who must decide next; null once the request is closed. */
export function getRequestTurn({ type, status, colleagueConfirmedAt }) {
  if (status !== 'pending') return null;
  return type === 'swap' && colleagueConfirmedAt === null ? 'colleague' : 'owner';
}

export function isTurnOf(request, userId) {
  const turn = getRequestTurn(request);
  return turn !== null && userId === (turn === 'colleague' ? request.toId : request.ownerId);
}
