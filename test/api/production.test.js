import assert from 'node:assert/strict';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import https from 'node:https';
import { text as readText } from 'node:stream/consumers';
import { test } from 'node:test';
import { WebSocket } from 'ws';
import { getMailedCode } from '../../dev/apiClient.js';
import { createCertificate, createDeployment } from '../support/deployment.js';

const email = 'minsu@example.com';

async function startProduction(t, options) {
  const deployment = await createDeployment(t, options);
  return { ...deployment, server: await deployment.startServer() };
}

/** Uses `https`, because `fetch` cannot trust one more certificate. */
function openRequest({ url, certificate }, route, headers) {
  const [method, path] = route.split(' ');
  return https.request(url + path, {
    method,
    ca: certificate.cert,
    headers: { 'Content-Type': 'application/json', ...headers },
  });
}

async function sendRequest(production, route, { body, token } = {}) {
  const request = openRequest(production, route, token && { Authorization: `Bearer ${token}` });
  const [response] = await once(request.end(JSON.stringify(body)), 'response');
  return { status: response.statusCode, headers: response.headers, text: await readText(response) };
}

async function signInByMail(production) {
  await sendRequest(production, 'POST /api/v1/auth/codes', { body: { email } });
  const body = { email, code: getMailedCode(production, email) };
  const { text } = await sendRequest(production, 'POST /api/v1/auth/sessions', { body });
  return JSON.parse(text).token;
}

test('a user signs in with the mailed code and gets an event over wss://', async (t) => {
  const production = await startProduction(t);
  const token = await signInByMail(production);
  const socket = new WebSocket(`wss://localhost:${production.env.PORT}/api/v1/live`, {
    ca: production.certificate.cert,
  });
  await once(socket, 'open');
  socket.send(JSON.stringify({ type: 'hello', token }));
  await once(socket, 'message');
  const [[frame]] = await Promise.all([
    once(socket, 'message'),
    sendRequest(production, 'PATCH /api/v1/me', { token, body: { name: 'Minsu' } }),
  ]);
  assert.equal(JSON.parse(frame).type, 'user.changed');
});

test('the log holds no token, address or query string', async (t) => {
  const production = await startProduction(t);
  const token = await signInByMail(production);
  await sendRequest(production, 'GET /api/v1/places?q=Yeonnam', { token });
  await production.server.stop();
  const log = production.server.getOutput();
  assert.match(log, /"route":"\/sessions"/);
  assert.deepEqual(
    [token, email, 'Yeonnam'].filter((secret) => log.includes(secret)),
    [],
  );
});

test('a link of the app gets the web app with a CSP and HSTS', async (t) => {
  const { text, headers } = await sendRequest(await startProduction(t), 'GET /schedule');
  assert.equal(text, '<title>Dangbeon</title>');
  assert.match(headers['content-security-policy'], /script-src 'self' 'wasm-unsafe-eval';/);
  assert.match(headers['strict-transport-security'], /max-age=31536000/);
});

test('a missing script is a 404 without details', async (t) => {
  const { status, text } = await sendRequest(await startProduction(t), 'GET /_expo/old.js');
  assert.deepEqual([status, text], [404, 'Not Found']);
});

test('with its own certificate, the server does not answer plain HTTP', async (t) => {
  const { env } = await startProduction(t);
  await assert.rejects(fetch(`http://127.0.0.1:${env.PORT}/health`));
});

test('behind a proxy, only requests that arrived over TLS are served', async (t) => {
  const { env } = await startProduction(t, { variables: { TLS_MODE: 'proxy' } });
  const fetchHealth = (headers) => fetch(`http://127.0.0.1:${env.PORT}/health`, { headers });
  assert.equal((await fetchHealth({})).status, 403);
  assert.equal((await fetchHealth({ 'X-Forwarded-Proto': 'https' })).status, 200);
});

test('SIGHUP loads a renewed certificate', async (t) => {
  const { url, env, server } = await startProduction(t);
  const certificate = await createCertificate();
  await writeFile(env.TLS_CERT_FILE, certificate.cert);
  await writeFile(env.TLS_KEY_FILE, certificate.key);
  server.child.kill('SIGHUP');
  await server.waitForOutput('Certificate reloaded');
  assert.equal((await sendRequest({ url, certificate }, 'GET /health')).status, 200);
});

test('SIGTERM lets a request in progress finish, then exits with code 0', async (t) => {
  const production = await startProduction(t);
  const request = openRequest(production, 'POST /api/v1/auth/codes', { Expect: '100-continue' });
  await once(request, 'continue');
  const exitCode = production.server.stop();
  await production.server.waitForOutput('Server stopping');
  const [response] = await once(request.end(JSON.stringify({ email })), 'response');
  assert.deepEqual([response.resume().statusCode, await exitCode], [204, 0]);
});

test('the server does not start without a required setting, and names it', async (t) => {
  const deployment = await createDeployment(t, { variables: { SMTP_HOST: '' } });
  await assert.rejects(deployment.startServer(), /code 1:[^]*SMTP_HOST: is not set/);
});

test('the test mail is delivered over TLS', async (t) => {
  const { runScript, mail } = await createDeployment(t);
  await runScript('sendTestMail', email);
  assert.deepEqual([mail.sent[0].to, mail.sent[0].isEncrypted], [email, true]);
});

test('no mail goes to an SMTP server without TLS', async (t) => {
  const smtp = { disabledCommands: ['STARTTLS'], allowInsecureAuth: true };
  const { runScript, mail } = await createDeployment(t, { smtp });
  await assert.rejects(runScript('sendTestMail', email), { code: 1, stderr: /STARTTLS/ });
  assert.deepEqual(mail.sent, []);
});
