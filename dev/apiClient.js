/** A non-2xx response, with the `code`, `message` and `fields` of its body. */
export class ResponseError extends Error {
  constructor(request, status, { code, message, fields }) {
    super(message);
    Object.assign(this, { request, status, code, fields });
  }
}

/**
 * Returns an HTTP client for tests and demo data. Each method resolves with the parsed JSON body or
 * rejects with a ResponseError; `fetch` returns the raw Response.
 * @param {{ url: string, headers?: object }} api
 */
export function createApiClient(api, { token, language = 'en', headers: defaultHeaders } = {}) {
  function fetchResponse(path, { headers, ...options } = {}) {
    return fetch(`${api.url}/api/v1${path}`, {
      ...options,
      headers: {
        ...api.headers,
        'Accept-Language': language,
        ...(token && { Authorization: `Bearer ${token}` }),
        ...defaultHeaders,
        ...headers,
      },
    });
  }

  async function requestJson(method, path, body) {
    const response = await fetchResponse(path, {
      method,
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
    if (response.status === 204) return null;
    const json = await response.json();
    if (!response.ok) throw new ResponseError(`${method} ${path}`, response.status, json.error);
    return json;
  }

  return {
    token,
    fetch: fetchResponse,
    get: (path, query) =>
      requestJson('GET', query ? `${path}?${new URLSearchParams(query)}` : path),
    post: (path, body) => requestJson('POST', path, body),
    put: (path, body) => requestJson('PUT', path, body),
    patch: (path, body) => requestJson('PATCH', path, body),
    delete: (path, body) => requestJson('DELETE', path, body),
  };
}

export function extractSignInCode(mail) {
  return /\d{6}/.exec(mail.text)[0];
}

export function getMailedCode(api, email) {
  return extractSignInCode(api.mail.sent.findLast((mail) => mail.to === email));
}

/** Signs in by e-mail code. The returned client also has the user's `id` and `email`. */
export async function signIn(api, email, language) {
  const anonymous = createApiClient(api, { language });
  await anonymous.post('/auth/codes', { email });
  const code = getMailedCode(api, email);
  const { token, user } = await anonymous.post('/auth/sessions', { email, code });
  return { ...createApiClient(api, { token, language }), id: user.id, email };
}

/** Signs in and completes the profile. The returned client also has the user's `name`. */
export async function signUp(api, { email, language, ...profile }) {
  const client = await signIn(api, email, language);
  const { name } = await client.patch('/me', profile);
  return { ...client, name };
}
