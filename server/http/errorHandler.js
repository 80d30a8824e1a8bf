import { getTranslator } from '@dangbeon/locales';
import { translateIssues } from '@dangbeon/rules/inputs/issues.js';
import { ZodError } from 'zod';
import { ApiError } from './ApiError.js';
import { getRequestLanguage } from './language.js';

function toApiError(error) {
  if (error instanceof ApiError) return error;
  // Express and its body parser set `status` on errors that the request caused.
  if (error.status === 413) return new ApiError(413, 'common.tooLarge');
  if (error.status >= 400 && error.status < 500) {
    return new ApiError(422, 'common.malformedRequest');
  }
  if (/^(SQLITE_(FULL|IOERR|BUSY|READONLY)|ENOSPC|EDQUOT|EFBIG)/.test(error.code)) {
    return new ApiError(503, 'common.storageFailed');
  }
  return new ApiError(500, 'common.internal');
}

/** Answers every failure as `{ error: { code, message, fields? } }` in the request's language. */
export function handleError(error, req, res, next) {
  if (res.headersSent) return next(error);
  const t = getTranslator(getRequestLanguage(req));

  if (error instanceof ZodError) {
    const fields = translateIssues(error.issues, t);
    const [message] = Object.values(fields);
    return res.status(422).json({ error: { code: 'common.invalidInput', message, fields } });
  }

  const apiError = toApiError(error);
  if (apiError.status >= 500) {
    // The route pattern is logged because the URL can hold ids, coordinates and search text.
    const route = req.route?.path;
    req.context.logger.error({ err: error, method: req.method, route }, 'Request failed');
  }
  const message = apiError.translateMessage(t);
  const { field } = apiError.params;
  const fields = field ? { [field]: message } : undefined;
  return res.status(apiError.status).json({ error: { code: apiError.code, message, fields } });
}
