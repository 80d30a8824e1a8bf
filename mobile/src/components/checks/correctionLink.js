/** Returns the link to a correction request, prefilled with whichever of these values are known. */
export function getCorrectionLink({
  storeId,
  shiftId,
  attendanceId,
  kind,
  capturedAt,
  refusedCheckId,
}) {
  const params = {
    type: 'correction',
    storeId,
    shiftId,
    attendanceId,
    [kind === 'in' ? 'checkIn' : 'checkOut']: capturedAt,
    refusedCheckId,
  };
  const query = Object.entries(params)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${value}`);
  return `/requests/new?${query.join('&')}`;
}
