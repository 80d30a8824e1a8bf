/** Reads the environment variables that `.env.example` describes. */
import { existsSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { z } from 'zod';
import { CommandError } from './runCommand.js';

const PROJECT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

const port = z.coerce.number().int().min(1).max(65_535);
const requestsPerMinute = z.coerce.number().int().positive();
const absolutePath = z.string().transform((value) => path.resolve(PROJECT_DIRECTORY, value));
const existingFile = absolutePath.refine(existsSync, 'names a file that does not exist');
const httpsUrl = z.url({ protocol: /^https$/, abort: true, error: describeUrlIssue });

function describeUrlIssue(issue) {
  return issue.input === undefined ? undefined : 'must be an https:// URL';
}

function defineList(itemSchema) {
  return z
    .string()
    .transform((text) => text.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(itemSchema))
    .default([]);
}

const storageVariables = z.object({
  DATA_DIRECTORY: absolutePath.prefault('data'),
  BACKUP_DIRECTORY: absolutePath.prefault('backups'),
});

const smtpVariables = z.object({
  SMTP_HOST: z.string(),
  SMTP_PORT: port.default(587),
  SMTP_USER: z.string().optional(),
  SMTP_PASSWORD: z.string().optional(),
  MAIL_FROM: z.string().includes('@', 'must contain an e-mail address'),
});

const serverVariables = z.object({
  PUBLIC_URL: httpsUrl
    .refine((url) => new URL(url).pathname === '/', 'must not have a path')
    .transform((url) => new URL(url).origin),
  TLS_MODE: z.enum(['direct', 'proxy']),
  TLS_CERT_FILE: existingFile.optional(),
  TLS_KEY_FILE: existingFile.optional(),
  LISTEN_ADDRESS: z.string().optional(),
  PORT: port.default(8443),
  ...smtpVariables.shape,
  ...storageVariables.shape,
  WEB_DIRECTORY: absolutePath
    .refine(
      (directory) => existsSync(path.join(directory, 'index.html')),
      'has no index.html; run `npm run build` first',
    )
    .prefault('mobile/dist'),
  RATES_FILE: existingFile.optional(),
  SUPPORT_EMAILS: defineList(z.email().toLowerCase()),
  APP_ID: z.string().default('kr.dangbeon.app'),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}$/, 'must be 10 capital letters or digits')
    .optional(),
  ANDROID_CERT_FINGERPRINTS: defineList(
    z
      .string()
      .toUpperCase()
      .regex(/^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/, 'must be SHA-256 fingerprints, such as AB:CD:…'),
  ),
  SENTRY_DSN: httpsUrl.optional(),
  RATE_LIMIT_PER_ACCOUNT: requestsPerMinute.default(1200),
  RATE_LIMIT_PER_ADDRESS: requestsPerMinute.default(300),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
});

/** Lists the variables that only another variable's value makes mandatory. */
function listDependentNames(variables) {
  return [
    ...(variables.TLS_MODE === 'direct' ? ['TLS_CERT_FILE', 'TLS_KEY_FILE'] : []),
    ...(variables.SMTP_USER ? ['SMTP_PASSWORD'] : []),
  ];
}

function describeIssue(issue) {
  return issue.input === undefined ? 'is not set' : z.locales.en().localeError(issue);
}

/** Treats an empty variable as unset. The error names every invalid variable, but never a value. */
function parseVariables(schema, environment) {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const { data, error } = schema.safeParse(variables, { error: describeIssue });
  const problems = [
    ...(error?.issues ?? []).map((issue) => `${issue.path[0]}: ${issue.message}`),
    ...listDependentNames(variables)
      .filter((name) => name in schema.shape && !variables[name])
      .map((name) => `${name}: is not set`),
  ];
  if (problems.length > 0) {
    throw new CommandError(['Invalid settings (see .env.example):', ...problems].join('\n  '));
  }
  return data;
}

/** A data directory and a backup have the same layout. */
export function getDataPaths(directory) {
  return {
    databasePath: path.join(directory, 'dangbeon.sqlite'),
    photoDirectory: path.join(directory, 'photos'),
  };
}

function toStorageConfig(variables) {
  return {
    dataDirectory: variables.DATA_DIRECTORY,
    backupDirectory: variables.BACKUP_DIRECTORY,
    ...getDataPaths(variables.DATA_DIRECTORY),
  };
}

function toSmtpConfig(variables) {
  return {
    host: variables.SMTP_HOST,
    port: variables.SMTP_PORT,
    user: variables.SMTP_USER,
    password: variables.SMTP_PASSWORD,
    from: variables.MAIL_FROM,
  };
}

export function loadStorageConfig(environment = process.env) {
  return toStorageConfig(parseVariables(storageVariables, environment));
}

export function loadSmtpConfig(environment = process.env) {
  return toSmtpConfig(parseVariables(smtpVariables, environment));
}

export function loadServerConfig(environment = process.env) {
  const variables = parseVariables(serverVariables, environment);
  const isBehindProxy = variables.TLS_MODE === 'proxy';
  return {
    publicUrl: variables.PUBLIC_URL,
    tls: isBehindProxy
      ? null
      : { certFile: variables.TLS_CERT_FILE, keyFile: variables.TLS_KEY_FILE },
    // The hop from the proxy is unencrypted, so it must not leave the machine.
    listenAddress: isBehindProxy ? '127.0.0.1' : variables.LISTEN_ADDRESS,
    port: variables.PORT,
    smtp: toSmtpConfig(variables),
    storage: toStorageConfig(variables),
    webDirectory: variables.WEB_DIRECTORY,
    ratesFile: variables.RATES_FILE,
    supportEmails: variables.SUPPORT_EMAILS,
    phoneApps: {
      appId: variables.APP_ID,
      appleTeamId: variables.APPLE_TEAM_ID,
      androidFingerprints: variables.ANDROID_CERT_FINGERPRINTS,
    },
    sentryDsn: variables.SENTRY_DSN,
    rateLimits: {
      perAccount: variables.RATE_LIMIT_PER_ACCOUNT,
      perAddress: variables.RATE_LIMIT_PER_ADDRESS,
    },
    logLevel: variables.LOG_LEVEL,
  };
}
