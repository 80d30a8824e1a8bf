import express, { Router } from 'express';
import { authenticateRequest, rejectDisplaySession } from '../domains/auth/access.js';
import * as attendance from '../domains/attendance/routes.js';
import * as auth from '../domains/auth/routes.js';
import * as calculators from '../domains/calculators/routes.js';
import * as coverage from '../domains/coverage/routes.js';
import * as deletion from '../domains/deletion/routes.js';
import * as display from '../domains/display/routes.js';
import * as employment from '../domains/employment/routes.js';
import * as hiring from '../domains/hiring/routes.js';
import * as messenger from '../domains/messenger/routes.js';
import * as notifications from '../domains/notifications/routes.js';
import * as passkeys from '../domains/passkeys/routes.js';
import * as pay from '../domains/pay/routes.js';
import * as payroll from '../domains/payroll/routes.js';
import * as photos from '../domains/photos/routes.js';
import * as places from '../domains/places/routes.js';
import * as requests from '../domains/requests/routes.js';
import * as schedule from '../domains/schedule/routes.js';
import * as staff from '../domains/staff/routes.js';
import * as stores from '../domains/stores/routes.js';
import * as support from '../domains/support/routes.js';
import * as users from '../domains/users/routes.js';
import { ApiError } from './ApiError.js';
import { handleError } from './errorHandler.js';
import { createAccountLimiter, createAddressLimiter } from './rateLimits.js';

// Express tries routers in order. Checks are the hot path, and `/stores/nearby` (places) must
// precede `/stores/:storeId`.
const SIGNED_IN_DOMAINS = [
  attendance,
  users,
  passkeys,
  notifications,
  photos,
  places,
  stores,
  staff,
  hiring,
  schedule,
  requests,
  coverage,
  pay,
  calculators,
  payroll,
  messenger,
  support,
  employment,
  deletion,
  auth,
  display,
];

function disableCaching(req, res, next) {
  res.setHeader('Cache-Control', 'no-store');
  next();
}

/** A body of another type would be ignored, and a route with optional fields would use defaults. */
function isJsonExpected(req) {
  return !/^multipart\//i.test(req.headers['content-type']);
}

/** Express leaves `req.body` undefined without a body, which schemas of optional fields reject. */
function setDefaultBody(req, res, next) {
  req.body ??= {};
  next();
}

function rejectUnknownRoute() {
  throw new ApiError(404, 'common.notFound');
}

export function createApiRouter({ rateLimits }) {
  const api = Router();
  api.use(disableCaching, express.json({ limit: '100kb', type: isJsonExpected }), setDefaultBody);

  if (rateLimits) api.use('/auth', createAddressLimiter(rateLimits.perAddress));
  api.use('/auth', auth.signInRouter, passkeys.signInRouter);

  api.use(authenticateRequest);
  if (rateLimits) api.use(createAccountLimiter(rateLimits.perAccount));
  api.use(display.displayRouter, rejectDisplaySession);
  api.use(SIGNED_IN_DOMAINS.map((domain) => domain.router));

  api.use(rejectUnknownRoute, handleError);
  return api;
}
