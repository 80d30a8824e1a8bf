import { toIsoInstant } from '@dangbeon/rules/time.js';

export function toApplicationView(application) {
  return {
    id: application.id,
    storeId: application.storeId,
    workerId: application.workerId,
    message: application.message,
    status: application.status,
    createdAt: toIsoInstant(application.createdAt),
    decidedAt: toIsoInstant(application.decidedAt),
  };
}
