import { z } from 'zod';
import { deviceNameField } from './auth.js';

const encodedBytesField = z.string().min(1).max(20_000);

/** `credential` is a WebAuthn PublicKeyCredential as JSON; `challenge` is that of its options. */
function defineCeremonyInput(responseFields) {
  return z.object({
    challenge: encodedBytesField,
    credential: z.object({
      id: encodedBytesField,
      rawId: encodedBytesField,
      type: z.literal('public-key'),
      response: z.object({ clientDataJSON: encodedBytesField, ...responseFields }),
    }),
    deviceName: deviceNameField,
  });
}

export const passkeyRegistrationInput = defineCeremonyInput({
  attestationObject: encodedBytesField,
});

export const passkeySignInInput = defineCeremonyInput({
  authenticatorData: encodedBytesField,
  signature: encodedBytesField,
});
