import { z } from 'zod';
import { NOTIFICATION_CATEGORIES } from '../notificationCategories.js';
import { defineInteger, makeOptional } from './fields.js';

const notificationIdField = defineInteger({ min: 0, max: Number.MAX_SAFE_INTEGER });

export const notificationListQuery = z.object({ cursor: makeOptional(notificationIdField) });

export const pushListQuery = z.object({ after: makeOptional(notificationIdField) });

export const notificationsReadInput = z.object({ throughId: makeOptional(notificationIdField) });

export const notificationSettingsInput = z.partialRecord(
  z.enum(NOTIFICATION_CATEGORIES),
  z.boolean(),
);
