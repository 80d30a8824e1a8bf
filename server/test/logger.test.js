import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createLogger } from '../logger.js';

function logError(error) {
  const lines = [];
  createLogger('info', { write: (line) => lines.push(line) }).error({ err: error }, 'Failed');
  return lines[0];
}

test('an e-mail address in an error message is redacted', () => {
  assert.match(logError(new Error('550 <minsu@example.com> rejected')), /550 <\[e-mail]> rejected/);
});

test('properties that a library attached to an error are left out', () => {
  const error = Object.assign(new Error('Parse failed'), { body: '{"name":"Kim Minsu"}' });
  assert.doesNotMatch(logError(error), /Kim Minsu/);
});

test('the causes of failed jobs are logged', () => {
  const jobError = new Error('Job failed', { cause: new Error('Disk full') });
  assert.match(logError(new AggregateError([jobError])), /Disk full/);
});
