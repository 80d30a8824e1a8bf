import { z } from 'zod';
import { dateField, defineText, makeClearable, nameField } from './fields.js';

export const profileInput = z.object({
  role: z.enum(['owner', 'worker'], 'auth.validation.role'),
  name: nameField,
  birthDate: makeClearable(dateField),
});

export const userChangesInput = profileInput.partial().extend({
  language: z.enum(['en', 'ko']).optional(),
  pushToken: makeClearable(defineText({ maxLength: 500 })),
});
