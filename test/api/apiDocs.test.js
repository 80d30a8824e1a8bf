import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { listRoutes } from '../support/routes/listRoutes.js';
import { startTestApi } from '../support/scenario.js';

test('docs/api.md has exactly one table row per route', async (t) => {
  const api = await startTestApi(t);
  const markdown = await readFile(new URL('../../docs/api.md', import.meta.url), 'utf8');
  const rows = [...markdown.matchAll(/^\| `([A-Z]+ \/[^`]*)`/gm)];
  assert.deepEqual(rows.map(([, route]) => route).sort(), listRoutes(api.app));
});
