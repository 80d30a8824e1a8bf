import { z } from 'zod';
import { parseSignInCode } from '../typedInput.js';
import { defineParsedField, defineText, emailField, makeOptional } from './fields.js';

export const deviceNameField = makeOptional(defineText({ maxLength: 100 }));

export const signInCodeInput = z.object({ email: emailField });

export const sessionInput = z.object({
  email: emailField,
  code: defineParsedField(parseSignInCode, 'auth.validation.code'),
  deviceName: deviceNameField,
});
