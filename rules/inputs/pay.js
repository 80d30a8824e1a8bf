import { z } from 'zod';
import { dateField, makeOptional } from './fields.js';

export const payQueryInput = z.object({ date: makeOptional(dateField) });
