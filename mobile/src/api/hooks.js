import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { http } from './http';
import { refreshForEvents } from './invalidation';

/**
 * Options other than these go to react-query.
 * @typedef {object} ApiQueryOptions
 * @property {object} [params] The query string.
 * @property {string[]} [refreshOn] Socket event types that make the data stale.
 * @property {object} [scope] Ignores events whose data has other values, such as `{ storeId }`.
 * @property {boolean} [persist] False keeps the data out of the stored cache.
 */

/** @param {ApiQueryOptions} [options] */
export function buildQueryOptions(
  path,
  { params = {}, refreshOn, scope, persist, ...options } = {},
) {
  return {
    queryKey: [path, params],
    queryFn: ({ pageParam }) => http.get(path, { params: { ...params, cursor: pageParam } }),
    meta: { refreshOn, scope, persist },
    ...options,
  };
}

/** @param {ApiQueryOptions} [options] */
export function useApiQuery(path, options) {
  return useQuery(buildQueryOptions(path, options));
}

function mergePages({ pages }) {
  return { ...pages[0], items: pages.flatMap((page) => page.items) };
}

/**
 * Reads a `{ items, next }` list. `data.items` holds every loaded page.
 * @param {ApiQueryOptions} [options]
 */
export function usePagedApiQuery(path, options) {
  return useInfiniteQuery({
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
    select: mergePages,
    ...buildQueryOptions(path, options),
  });
}

/**
 * Returns an async function that sends the request and resolves once the affected queries are fresh,
 * so screens are current even while the socket is down.
 * @param {(variables: any) => Promise<any>} sendRequest
 * @param {string[]} eventTypes The events that the server emits for this change.
 * @param {object} [eventData] Narrows the refresh, such as `{ storeId }`.
 */
export function useApiMutation(sendRequest, eventTypes, eventData) {
  const queryClient = useQueryClient();
  const events = eventTypes.map((type) => ({ type, data: eventData }));
  const mutation = useMutation({
    mutationFn: (variables) => sendRequest(variables),
    onSuccess: () => refreshForEvents(queryClient, events),
  });
  return mutation.mutateAsync;
}
