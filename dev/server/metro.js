import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { setTimeout as sleep } from 'node:timers/promises';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const POLL_INTERVAL_MS = 250;

/** Starts Expo's dev server for the dev entry, on loopback and without network access. */
export function spawnMetro({ port, serverUrl }) {
  return spawn(process.execPath, [EXPO_CLI_PATH, 'start', '--localhost', '--port', port], {
    cwd: new URL('..', import.meta.url),
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      // One bundle, so that every screen is compiled when the URL is printed.
      EXPO_NO_METRO_LAZY: '1',
      EXPO_PUBLIC_DEV_SERVER_URL: serverUrl,
    },
  });
}

async function fetchWhenListening(url) {
  for (;;) {
    try {
      return await fetch(url);
    } catch (error) {
      if (error.cause?.code !== 'ECONNREFUSED') throw error;
      await sleep(POLL_INTERVAL_MS);
    }
  }
}

/** Resolves once Metro has compiled the web bundle. */
export async function waitForWebBundle(webUrl) {
  const html = await (await fetchWhenListening(webUrl)).text();
  const [, bundlePath] = /<script src="([^"]+\.bundle[^"]*)"/.exec(html);
  const response = await fetch(new URL(bundlePath, webUrl));
  const body = await response.text();
  if (!response.ok) throw new Error(`Bundling failed with status ${response.status}: ${body}`);
}
