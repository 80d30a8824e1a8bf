import { createSession } from '@dangbeon/server/domains/auth/sessions.js';
import { findUserByEmail } from '@dangbeon/server/domains/users/queries.js';
import { Router } from 'express';
import { extractSignInCode } from '../apiClient.js';
import { TEST_LOGINS } from '../demo/people.js';

const LISTED_CODE_COUNT = 3;

/** The data behind the dev panel. */
export function createDevRouter(context) {
  const { db, mail } = context;
  const router = Router();

  router.get('/panel', (req, res) => {
    res.json({
      logins: TEST_LOGINS.filter((login) => findUserByEmail(db, login.email)),
      codes: mail.sent
        .slice(-LISTED_CODE_COUNT)
        .reverse()
        .map((message) => ({ email: message.to, code: extractSignInCode(message) })),
      stores: db.all(
        `SELECT id, name, lat, lng, wifiBssids ->> 0 AS bssid FROM stores
         WHERE id IN (SELECT storeId FROM memberships) ORDER BY rowid`,
      ),
    });
  });

  router.post('/logins/:email', async (req, res) => {
    const userId = findUserByEmail(db, req.params.email).id;
    const token = await db.write(() =>
      createSession(context, { userId, deviceName: 'Test login' }),
    );
    res.json({ token, userId });
  });

  return router;
}
