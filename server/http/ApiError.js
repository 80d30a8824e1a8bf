/** A refusal that the client may show to the user. */
export class ApiError extends Error {
  /**
   * @param {number} status
   * @param {string} code `<domain>.<name>`; its message is the translation `<domain>.errors.<name>`.
   * @param {object} [params] Interpolated into the message. `params.field` also reports the message
   *   under that input field.
   */
  constructor(status, code, params = {}) {
    super(`${status} ${code}`);
    this.status = status;
    this.code = code;
    this.params = params;
  }

  translateMessage(t) {
    return t(this.code.replace('.', '.errors.'), this.params);
  }
}

/** Returns `row`, or throws a 404 when the lookup found nothing. */
export function assertFound(row) {
  if (!row) throw new ApiError(404, 'common.notFound');
  return row;
}

export function assertAllowed(isAllowed) {
  if (!isAllowed) throw new ApiError(403, 'common.forbidden');
}
