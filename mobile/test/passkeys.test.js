import { create, get } from 'react-native-passkeys';
import { reportError } from '../src/device/errorReporting';
import { createPasskey, getPasskeyAssertion } from '../src/device/passkeys';

jest.mock('react-native-passkeys', () => ({ create: jest.fn(), get: jest.fn() }));
jest.mock('../src/device/errorReporting');

// The codes and messages are those of the library's Kotlin and Swift sources.
test.each([
  ['a dismissed Android prompt', 'Passkey Get', 'UserCancelled', 'cancelled'],
  ['an Android phone without a passkey', 'Passkey Get', 'NoCredentials', 'cancelled'],
  ['a dismissed iOS prompt', 'ERR_USER_CANCELLED', '작업을 완료할 수 없습니다.', 'cancelled'],
  ['an iPhone without a screen lock', 'ERR_BIOMETRIC', 'Biometrics must be enabled', 'unavailable'],
])('classifies %s', async (description, code, message, failure) => {
  get.mockRejectedValue(Object.assign(new Error(message), { code }));
  expect(await getPasskeyAssertion({})).toEqual({ failure });
});

test('recognizes an Android phone that already has the passkey', async () => {
  create.mockRejectedValue(new Error('DomError: InvalidStateError - excluded credential'));
  expect(await createPasskey({})).toEqual({ failure: 'duplicate' });
});

test('does not report a dismissed prompt as an error', async () => {
  create.mockRejectedValue(new Error('UserCancelled'));
  await createPasskey({});
  expect(reportError).not.toHaveBeenCalled();
});
