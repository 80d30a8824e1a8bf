import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

// The first two start extra renderers for each browser context. The flag replaces Playwright's own
// list, so the rest repeat the entries that Playwright relies on.
const DISABLED_FEATURES = [
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'MediaRouter',
  'OptimizationHints',
  'PaintHolding',
  'AimEnabled',
  'NetworkTimeServiceQuerying',
  'PreconnectToSearch',
];

function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    EXECUTABLE_NAMES.map((name) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
  return executablePath;
}

/** Playwright launch options for the system's Chromium. */
export function getLaunchOptions(extraArgs = []) {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-gpu',
      '--disable-quic',
      `--disable-features=${DISABLED_FEATURES.join(',')}`,
      ...extraArgs,
    ],
  };
}
