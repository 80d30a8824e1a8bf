import { i18n } from '@dangbeon/locales';
import { create } from 'axios';

const REQUEST_TIMEOUT_MS = 15_000;

/** A failed API call. `message` is fit to show; `status` is undefined when no response arrived. */
export class RequestError extends Error {
  constructor(response) {
    const refusal = response?.data?.error;
    super(refusal?.message ?? i18n.t('common.errors.unreachable'));
    this.status = response?.status;
    this.code = refusal?.code;
    this.fields = refusal?.fields;
  }

  /** True when the same request can succeed later. A response without `code` is a proxy's. */
  get isTransient() {
    return this.code === undefined || this.status === 429 || this.status >= 500;
  }
}

/** The one axios instance. Its methods resolve with the response body or reject with a RequestError. */
export const http = create({ timeout: REQUEST_TIMEOUT_MS });

let authorization = null;

export function configureHttp({ serverUrl, httpAdapter }) {
  http.defaults.baseURL = `${serverUrl}/api/v1`;
  http.defaults.adapter = httpAdapter;
}

/** @param {{ token: string, onRejected: () => void } | null} nextAuthorization */
export function setAuthorization(nextAuthorization) {
  authorization = nextAuthorization;
}

function addHeaders(config) {
  config.headers['Accept-Language'] = i18n.language;
  if (authorization) config.headers.Authorization ??= `Bearer ${authorization.token}`;
  return config;
}

function throwRequestError({ response, config }) {
  // A late 401 for the previous user's token must not sign out the current user.
  const usedCurrentToken = config?.headers.Authorization === `Bearer ${authorization?.token}`;
  if (response?.status === 401 && usedCurrentToken) authorization.onRejected();
  throw new RequestError(response);
}

// Synchronous, so a request carries the token that was current when it was made.
http.interceptors.request.use(addHeaders, null, { synchronous: true });
http.interceptors.response.use((response) => response.data, throwRequestError);
