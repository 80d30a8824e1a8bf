import { pino } from 'pino';

const EMAIL_PATTERN = /[^\s<>"'(/]+@[^\s<>"')/]+/g;

/**
 * Keeps only listed properties. pino's default copies all of them, and libraries attach request
 * bodies and mail recipients to their errors.
 */
function serializeError(error) {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.name,
    code: error.code,
    stack: error.stack?.replace(EMAIL_PATTERN, '[e-mail]'),
    cause: error.cause && serializeError(error.cause),
    errors: error instanceof AggregateError ? error.errors.map(serializeError) : undefined,
  };
}

/** Writes JSON lines to `destination`, by default standard output. */
export function createLogger(level, destination) {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
