import assert from 'node:assert/strict';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { getRatesOn } from '@dangbeon/rules/rates.js';
import { loadRates } from '@dangbeon/server/rates.js';
import { createDeployment } from '../support/deployment.js';

function writeRatesFile(t, rates) {
  const directory = mkdtempSync(path.join(tmpdir(), 'dangbeon-rates-'));
  t.after(() => rmSync(directory, { recursive: true }));
  const filePath = path.join(directory, 'rates.json');
  writeFileSync(filePath, JSON.stringify(rates));
  return filePath;
}

test('the newest row stays in force', () => {
  const rates = loadRates();
  assert.equal(getRatesOn(rates, '2099-01-01'), rates.rows.at(-1));
});

for (const [table, index, fields, messagePattern] of [
  ['rows', 2, { pensionPercent: '4.75' }, /rows\[2\]\.pensionPercent/],
  ['rows', 0, { benefitCeilingPerDay: null }, /rows\[0\]\.benefitCeilingPerDay/],
  ['rows', 1, { effectiveFrom: '2020-01-01' }, /effectiveFrom must ascend/],
  ['rows', 3, { unconfirmed: ['health'] }, /rows\[3\]\.unconfirmed/],
  ['benefitDays', 0, { minInsuredYears: 0.5 }, /minInsuredYears must start at 0/],
]) {
  test(`the error for ${JSON.stringify(fields)} names the field`, (t) => {
    const rates = loadRates();
    Object.assign(rates[table][index], fields);
    assert.throws(() => loadRates(writeRatesFile(t, rates)), messagePattern);
  });
}

test('a broken rates file stops the server with the field’s name', async (t) => {
  const rates = loadRates();
  delete rates.rows[0].healthPercent;
  const deployment = await createDeployment(t, {
    variables: { RATES_FILE: writeRatesFile(t, rates) },
  });
  await assert.rejects(deployment.startServer(), /code 1:[^]*rows\[0\]\.healthPercent/);
});
