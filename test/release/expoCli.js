import { execFile } from 'node:child_process';
import { mkdir } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const MOBILE_DIRECTORY = fileURLToPath(new URL('../../mobile', import.meta.url));

/** Metro caches inlined settings under TMPDIR, so these builds must not share it with real ones. */
const CACHE_DIRECTORY = path.join(tmpdir(), 'dangbeon-release-cache');

export const SERVER_HOST = 'app.dangbeon.example';
export const SENTRY_ORIGIN = 'https://sentry.dangbeon.example';
export const SENTRY_DSN = 'https://key@sentry.dangbeon.example/1';

/** Runs an installed Expo tool on the production app with release settings. Returns its output. */
export async function runExpoTool(...args) {
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  const { stdout } = await promisify(execFile)('npx', ['--no', '--', ...args], {
    cwd: MOBILE_DIRECTORY,
    env: {
      ...process.env,
      TMPDIR: CACHE_DIRECTORY,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      EXPO_PUBLIC_SERVER_URL: `https://${SERVER_HOST}`,
      EXPO_PUBLIC_SENTRY_DSN: SENTRY_DSN,
    },
  });
  return stdout;
}
