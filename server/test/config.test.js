import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { loadServerConfig, loadSmtpConfig } from '../config.js';

for (const [description, environment, expectedProblem] of [
  ['no variables', {}, /PUBLIC_URL: is not set[^]*TLS_MODE: is not set[^]*MAIL_FROM: is not set/],
  ['an http:// address', { PUBLIC_URL: 'http://example.com' }, /PUBLIC_URL: must be an https/],
  ['an address that is no URL', { PUBLIC_URL: 'example.com' }, /PUBLIC_URL: must be an https/],
  ['an address with a path', { PUBLIC_URL: 'https://example.com/app' }, /PUBLIC_URL: must not/],
  ['direct TLS without a certificate', { TLS_MODE: 'direct' }, /TLS_CERT_FILE: is not set/],
  ['a missing key file', { TLS_KEY_FILE: 'missing.pem' }, /TLS_KEY_FILE: names a file/],
  ['an SMTP user without a password', { SMTP_USER: 'mailer' }, /SMTP_PASSWORD: is not set/],
  ['a port that is no number', { PORT: 'https' }, / PORT: /],
  ['a malformed support address', { SUPPORT_EMAILS: 'a@example.com, b' }, /SUPPORT_EMAILS: /],
  ['a short fingerprint', { ANDROID_CERT_FINGERPRINTS: 'AB:CD' }, /ANDROID_CERT_FINGERPRINTS: /],
  ['a web directory without a build', { WEB_DIRECTORY: 'server' }, /npm run build/],
]) {
  test(`the settings check reports ${description}`, () => {
    assert.throws(() => loadServerConfig(environment), expectedProblem);
  });
}

test('an empty variable takes its default', () => {
  const environment = { SMTP_HOST: 'localhost', SMTP_PORT: '', MAIL_FROM: 'a@example.com' };
  assert.equal(loadSmtpConfig(environment).port, 587);
});

test('.env.example describes exactly the variables that the server reads', () => {
  function listNames(filePath, pattern) {
    return readFileSync(new URL(filePath, import.meta.url), 'utf8')
      .match(pattern)
      .sort();
  }
  assert.deepEqual(
    listNames('../../.env.example', /(?<=^(# )?)[A-Z_]+(?==)/gm),
    listNames('../config.js', /(?<=^ {2})[A-Z_]+(?=:)/gm),
  );
});
