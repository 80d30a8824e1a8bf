import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pino } from 'pino';
import { Database } from '../database.js';
import { insertUser } from '../domains/users/queries.js';

function openDatabase(t) {
  const db = new Database(':memory:', pino({ level: 'silent' }));
  t.after(() => db.close());
  return db;
}

function addUser(db, id) {
  return insertUser(db, { id, email: `${id}@example.com`, language: 'en', createdAt: 0 });
}

test('a failing write does not undo the writes that share its commit', async (t) => {
  const db = openDatabase(t);
  const results = await Promise.allSettled([
    db.write(() => addUser(db, 'first')),
    db.write(() => {
      addUser(db, 'second');
      throw new Error('Rule failed');
    }),
    db.write(() => addUser(db, 'third')),
  ]);
  assert.deepEqual(
    results.map((result) => result.status),
    ['fulfilled', 'rejected', 'fulfilled'],
  );
  assert.deepEqual(db.all('SELECT id FROM users ORDER BY id'), [{ id: 'first' }, { id: 'third' }]);
});

test('a rolled-back write runs no afterCommit effect', async (t) => {
  const db = openDatabase(t);
  const effect = t.mock.fn();
  const write = db.write(() => {
    db.afterCommit(effect);
    throw new Error('Rule failed');
  });
  await assert.rejects(write, /Rule failed/);
  assert.equal(effect.mock.callCount(), 0);
});

test('a failing afterCommit effect does not fail the committed write', async (t) => {
  const db = openDatabase(t);
  const user = await db.write(() => {
    db.afterCommit(() => Promise.reject(new Error('Push failed')));
    return addUser(db, 'first');
  });
  assert.equal(user.id, 'first');
});

test('a modifying statement outside write() throws', (t) => {
  assert.throws(() => addUser(openDatabase(t), 'first'), /outside write\(\)/);
});
