import { strictTransportSecurity, xContentTypeOptions } from 'helmet';
import { ApiError } from './ApiError.js';
import { handleError } from './errorHandler.js';

/** Refuses instead of redirecting: a redirect would let a client keep sending tokens in clear text. */
function rejectPlainHttp(req, res, next) {
  if (req.secure) next();
  else handleError(new ApiError(403, 'account.tlsRequired'), req, res, next);
}

/** Middleware for every production request. Pages get further headers from the web router. */
export const transportSecurity = [
  rejectPlainHttp,
  strictTransportSecurity(),
  xContentTypeOptions(),
];
