import { toIsoInstant } from '@dangbeon/rules/time.js';

export function toShiftView(shift) {
  const { id, storeId, workerId, date, start, end, breakMin, weekStart, status } = shift;
  const updatedAt = toIsoInstant(shift.updatedAt);
  return { id, storeId, workerId, date, start, end, breakMin, weekStart, status, updatedAt };
}
