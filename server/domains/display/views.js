import { toIsoInstant } from '@dangbeon/rules/time.js';

export function toQrCodeView({ code, from, until }) {
  return { code, from: toIsoInstant(from), until: toIsoInstant(until) };
}

export function toDisplayView({ id, deviceName, createdAt, lastUsedAt }) {
  return {
    id,
    deviceName,
    createdAt: toIsoInstant(createdAt),
    lastUsedAt: toIsoInstant(lastUsedAt),
  };
}
