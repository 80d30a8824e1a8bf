import assert from 'node:assert/strict';
import { test } from 'node:test';
import en from '../en/index.js';
import { formatsByLanguage, getTranslator } from '../index.js';
import ko from '../ko/index.js';

function listKeys(resource, prefix = '') {
  return Object.entries(resource)
    .flatMap(([key, value]) =>
      typeof value === 'string' ? [prefix + key] : listKeys(value, `${prefix}${key}.`),
    )
    .sort();
}

// Hermes has no Intl.PluralRules, so i18next looks for `_one` in every language. A Korean `_other`
// key would fall back to English for a count of 1; a key without a suffix matches every count.
test('Korean defines every English key, without its plural suffix', () => {
  const englishKeys = listKeys(en).map((key) => key.replace(/_(one|other)$/, ''));
  assert.deepEqual(listKeys(ko), [...new Set(englishKeys)].sort());
});

test('an interpolated value is not interpreted as a template', () => {
  const name = '$t(common.appName) {{storeName}} <b>';
  const text = getTranslator('en')('hiring.notifications.applied.body', { name, storeName: 'Moa' });
  assert.equal(text, `${name} applied to Moa.`);
});

for (const [format, value, english, korean] of [
  ['won', 40_000, '₩40,000', '40,000원'],
  ['won', -6470, '−₩6,470', '−6,470원'],
  ['duration', 0, '0 h', '0시간'],
  ['duration', 20, '20 min', '20분'],
  ['duration', 810, '13 h 30 min', '13시간 30분'],
  ['day', '2027-03-08', 'Mon, Mar 8', '3월 8일 (월)'],
  ['dateTime', '2027-03-07T15:30:00Z', 'Mar 8 00:30', '3월 8일 00:30'],
]) {
  test(`format ${format} renders ${value}`, () => {
    assert.equal(formatsByLanguage.en[format](value), english);
    assert.equal(formatsByLanguage.ko[format](value), korean);
  });
}
