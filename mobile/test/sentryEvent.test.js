import { removePersonalData } from '../src/device/sentryEvent';

const SCRIPT_FRAME = { filename: 'app:///index.android.bundle', function: 'sendCheck', lineno: 1 };

function redactException(exception) {
  return removePersonalData({ exception: { values: [exception] } }).exception.values[0];
}

test('drops the user, the request, breadcrumbs, contexts and extras', () => {
  const event = removePersonalData({
    message: 'Minsu',
    user: { email: 'Minsu@example.com' },
    request: { url: 'https://example.com/chat/Minsu' },
    breadcrumbs: [{ message: 'Touch on Minsu' }],
    contexts: { device: { name: 'Minsu’s iPhone' } },
    extra: { __serialized__: { name: 'Minsu' } },
  });
  expect(JSON.stringify(event)).not.toContain('Minsu');
});

test('drops the message of an error that can quote data', () => {
  const exception = redactException({ type: 'SyntaxError', value: 'Kim Minsu is not valid JSON' });
  expect(exception).toEqual({ type: 'SyntaxError' });
});

test('keeps the property name in an engine error', () => {
  const value = "Cannot read property 'storeId' of undefined";
  expect(redactException({ type: 'TypeError', value }).value).toBe(value);
});

test.each(['minsu@example.com', '"Kim Minsu"', '김민수', '37.5623', '/places?q=home'])(
  'redacts %s in an engine error',
  (text) => {
    const { value } = redactException({ type: 'RangeError', value: `Invalid value ${text}` });
    expect(value).toBe('Invalid value [redacted]');
  },
);

test('keeps only the stack frames of scripts', () => {
  const frames = [{ filename: 'https://example.com/join/ABCD2345' }, SCRIPT_FRAME];
  const { stacktrace } = redactException({ type: 'Error', stacktrace: { frames } });
  expect(stacktrace.frames).toEqual([SCRIPT_FRAME]);
});
