import { accountSamples } from './accountSamples.js';
import { attendanceSamples } from './attendanceSamples.js';
import { hiringSamples } from './hiringSamples.js';
import { messengerSamples } from './messengerSamples.js';
import { paySamples } from './paySamples.js';
import { scheduleSamples } from './scheduleSamples.js';

export { createRouteFixture } from './fixture.js';
export { listRoutes } from './listRoutes.js';

/**
 * A request that succeeds against `createRouteFixture`, in any order and any number of times.
 * @typedef {object} RouteSample
 * @property {'owner' | 'worker' | 'support'} [caller] Who sends it; by default the owner.
 * @property {string[]} [admits] The fixture's outsiders who may also call it; by default none.
 * @property {object} [query]
 * @property {object} [body]
 * @property {(fixture: object) => object} [prepare] May be async. Creates what the request consumes,
 *   and returns any of `client`, `params`, `query`, `body` and `photo`. `params` extends `fixture.ids`.
 */

/** @type {Record<string, RouteSample>} Keyed like `listRoutes`. */
export const ROUTE_SAMPLES = {
  ...accountSamples,
  ...hiringSamples,
  ...scheduleSamples,
  ...attendanceSamples,
  ...paySamples,
  ...messengerSamples,
};

/** Returns `{ client, method, path, query?, body?, photo? }`, which succeeds if it is sent next. */
export async function prepareRequest(fixture, route) {
  const { caller = 'owner', admits, prepare, ...fields } = ROUTE_SAMPLES[route];
  const { params, ...preparedFields } = (await prepare?.(fixture)) ?? {};
  const values = { ...fixture.ids, ...params };
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/:(\w+)/g, (match, name) => values[name]);
  return { client: fixture[caller], method, path, ...fields, ...preparedFields };
}

/** Repeats the key for each element of an array, and omits it for undefined. */
function serializeQuery(query) {
  const entries = Object.entries(query).flatMap(([key, values = []]) =>
    [values]
      .flat()
      .map((value) => [key, typeof value === 'string' ? value : JSON.stringify(value)]),
  );
  return new URLSearchParams(entries);
}

/** Returns the raw Response. `bodyText` is sent verbatim, in place of `body`. */
export function sendRequest({ client, method, path, query, body, bodyText, photo }) {
  const url = query ? `${path}?${serializeQuery(query)}` : path;
  if (photo) {
    const form = new FormData();
    form.append('photo', new Blob([photo]), 'photo.jpg');
    return client.fetch(url, { method, body: form });
  }
  const headers = { 'Content-Type': 'application/json' };
  return client.fetch(url, { method, headers, body: bodyText ?? JSON.stringify(body) });
}
