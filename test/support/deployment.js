/** Runs the production commands as child processes, against a real SMTP server on loopback. */
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import getPort from 'get-port';
import { simpleParser } from 'mailparser';
import { generate as generateCertificate } from 'selfsigned';
import { SMTPServer } from 'smtp-server';

const PROJECT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const DNS_NAME_TYPE = 2;
const IP_ADDRESS_TYPE = 7;
const ULIMIT_BLOCK_BYTES = 512;

export async function createCertificate() {
  const altNames = [
    { type: DNS_NAME_TYPE, value: 'localhost' },
    { type: IP_ADDRESS_TYPE, ip: '127.0.0.1' },
  ];
  const pems = await generateCertificate([{ name: 'commonName', value: 'localhost' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames }],
  });
  return { cert: pems.cert, key: pems.private };
}

async function startSmtpServer(certificate, options) {
  const sent = [];
  const server = new SMTPServer({
    ...certificate,
    onAuth: ({ username }, session, callback) => callback(null, { user: username }),
    async onData(stream, session, callback) {
      const { to, text } = await simpleParser(stream);
      sent.push({ to: to.text, text, isEncrypted: session.secure });
      callback();
    },
    ...options,
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { sent, port: server.server.address().port, close: () => server.close() };
}

/** With `maxFileBytes`, the kernel fails each of the server's writes past that offset in a file. */
function spawnServer(env, maxFileBytes) {
  const options = { cwd: PROJECT_DIRECTORY, env };
  if (!maxFileBytes) return spawn(process.execPath, ['server/index.js'], options);
  const script = `ulimit -f ${maxFileBytes / ULIMIT_BLOCK_BYTES} && exec "$0" server/index.js`;
  return spawn('/bin/sh', ['-c', script, process.execPath], options);
}

async function startServerProcess(env, { maxFileBytes } = {}) {
  const child = spawnServer(env, maxFileBytes);
  const exitCode = once(child, 'close').then(([code]) => code);
  let output = '';
  await new Promise((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => {
        output += chunk;
        if (output.includes('Server started')) resolve();
      });
    }
    exitCode.then((code) => reject(new Error(`The server exited with code ${code}:\n${output}`)));
  });

  /** Sends `signal` and returns the exit code. */
  function stop(signal = 'SIGTERM') {
    child.kill(signal);
    return exitCode;
  }

  async function waitForOutput(text) {
    while (!output.includes(text)) await once(child.stdout, 'data');
  }

  return { child, stop, waitForOutput, getOutput: () => output };
}

/**
 * Prepares a certificate, a mail server and empty directories, all removed when `t` ends.
 * @param {object} [options]
 * @param {object} [options.variables] Overrides the environment of the commands.
 * @param {object} [options.smtp] Options of the SMTPServer.
 */
export async function createDeployment(t, { variables, smtp } = {}) {
  const directory = await mkdtemp(path.join(tmpdir(), 'dangbeon-deployment-'));
  const certificate = await createCertificate();
  const mail = await startSmtpServer(certificate, smtp);
  const port = await getPort({ host: '127.0.0.1' });
  const url = `https://localhost:${port}`;
  const servers = [];

  await mkdir(path.join(directory, 'web'));
  await writeFile(path.join(directory, 'web/index.html'), '<title>Dangbeon</title>');
  await writeFile(path.join(directory, 'cert.pem'), certificate.cert);
  await writeFile(path.join(directory, 'key.pem'), certificate.key);
  const env = {
    PUBLIC_URL: url,
    PORT: port,
    LISTEN_ADDRESS: '127.0.0.1',
    TLS_MODE: 'direct',
    TLS_CERT_FILE: path.join(directory, 'cert.pem'),
    TLS_KEY_FILE: path.join(directory, 'key.pem'),
    NODE_EXTRA_CA_CERTS: path.join(directory, 'cert.pem'),
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: mail.port,
    SMTP_USER: 'dangbeon',
    SMTP_PASSWORD: 'smtp-password',
    MAIL_FROM: 'no-reply@example.com',
    DATA_DIRECTORY: path.join(directory, 'data'),
    BACKUP_DIRECTORY: path.join(directory, 'backups'),
    WEB_DIRECTORY: path.join(directory, 'web'),
    LOG_LEVEL: 'debug',
    ...variables,
  };

  t.after(async () => {
    await Promise.all(servers.map((server) => server.stop()));
    mail.close();
    await rm(directory, { recursive: true });
  });

  async function startServer(options) {
    servers.push(await startServerProcess(env, options));
    return servers.at(-1);
  }

  /** Resolves with `{ stdout }`, or rejects with `{ code, stderr }`. */
  function runScript(name, ...args) {
    const scriptArgs = [`server/scripts/${name}.js`, ...args];
    return promisify(execFile)(process.execPath, scriptArgs, { cwd: PROJECT_DIRECTORY, env });
  }

  return { url, env, certificate, mail, startServer, runScript };
}
