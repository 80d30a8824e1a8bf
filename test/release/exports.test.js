import assert from 'node:assert/strict';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { chromium } from '@playwright/test';
import { findText, signUpByCode, tapButton, tapTab } from '../browser/page.js';
import { getLaunchOptions } from '../support/chromium.js';
import { createDeployment } from '../support/deployment.js';
import { runExpoTool, SENTRY_DSN, SENTRY_ORIGIN } from './expoCli.js';

/** Source maps give paths from the repository's root. */
const UNSHIPPED_SOURCE_PATTERN = /^\/(dev|test|server|(mobile|rules|locales)\/test)\//;
const DEV_STRINGS = ['dangbeon.test', 'dangbeon.standIns', 'EXPO_PUBLIC_DEV'];

const outputDirectory = await mkdtemp(path.join(tmpdir(), 'dangbeon-export-'));

before(() => {
  const options = ['--no-bytecode', '--source-maps', '--output-dir', outputDirectory];
  return runExpoTool('expo', 'export', '--platform', 'all', ...options);
});

after(() => rm(outputDirectory, { recursive: true, force: true }));

async function readExportedFiles(platform, extension) {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  const fileNames = (await readdir(directory)).filter((name) => name.endsWith(extension));
  return Promise.all(fileNames.map((name) => readFile(path.join(directory, name), 'utf8')));
}

for (const platform of ['android', 'ios', 'web']) {
  test(`the ${platform} export has no module of dev/, test/ or the server`, async () => {
    const sourceMaps = await readExportedFiles(platform, '.map');
    const sources = sourceMaps.flatMap((sourceMap) => JSON.parse(sourceMap).sources);
    assert.ok(sources.includes('/mobile/App.js'), `Unexpected path format: ${sources.at(-1)}`);
    assert.deepEqual(
      sources.filter((source) => UNSHIPPED_SOURCE_PATTERN.test(source)),
      [],
    );
  });

  test(`the ${platform} export has no test login or stand-in`, async () => {
    const code = (await readExportedFiles(platform, '.js')).join('\n');
    assert.deepEqual(
      DEV_STRINGS.filter((text) => code.includes(text)),
      [],
    );
  });
}

test('the scripts that load before sign-in stay within 430 kB gzipped', async () => {
  const html = await readFile(path.join(outputDirectory, 'index.html'), 'utf8');
  let byteCount = 0;
  for (const [, scriptPath] of html.matchAll(/<script src="([^"]+)"/g)) {
    byteCount += gzipSync(await readFile(path.join(outputDirectory, scriptPath))).length;
  }
  assert.ok(byteCount > 0 && byteCount <= 430_000, `The scripts have ${byteCount} bytes`);
});

/** Signs up in the web export, served by the production entry, and opens a screen that crashes. */
async function crashWebScreen(t, handleSentryRequest) {
  const deployment = await createDeployment(t, {
    variables: { WEB_DIRECTORY: outputDirectory, SENTRY_DSN },
  });
  await deployment.startServer();
  const browser = await chromium.launch(getLaunchOptions());
  t.after(() => browser.close());
  const page = await browser.newPage({ ignoreHTTPSErrors: true, locale: 'en-US' });
  await page.route(`${SENTRY_ORIGIN}/**`, handleSentryRequest);
  const invalidPasskey = { id: 'first', createdAt: 'not an instant' };
  await page.route('**/me/passkeys', (route) =>
    route.fulfill({ json: { items: [invalidPasskey] } }),
  );

  await page.goto(deployment.url);
  await signUpByCode(deployment, page, {
    email: 'jiyoung@example.com',
    role: 'Owner',
    name: 'Jiyoung',
  });
  await tapTab(page, 'More');
  const [report] = await Promise.all([
    page.waitForRequest(`${SENTRY_ORIGIN}/**`),
    tapButton(page, 'Passkeys'),
  ]);
  return { page, envelope: report.postData() };
}

test('a crash reaches Sentry with its stack and without personal data', async (t) => {
  const { envelope } = await crashWebScreen(t, (route) => route.fulfill({ json: {} }));
  assert.match(envelope, /"type":"RangeError".*"frames":\[\{/);
  assert.doesNotMatch(envelope, /jiyoung|settings\/passkeys|"breadcrumbs"|"user"|"request"/);
});

test('a crashed screen leads back, also while Sentry is unreachable', async (t) => {
  const { page } = await crashWebScreen(t, (route) => route.abort());
  await tapButton(page, 'Go back');
  await findText(page, 'jiyoung@example.com').waitFor();
});
