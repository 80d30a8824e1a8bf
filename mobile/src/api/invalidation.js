const BATCH_INTERVAL_MS = 400;

function isAffectedBy({ meta }, { type, data = {} }) {
  if (!meta?.refreshOn?.includes(type)) return false;
  return Object.entries(meta.scope ?? {}).every(
    ([key, value]) => data[key] === undefined || value === undefined || data[key] === value,
  );
}

/** Refetches the matching mounted queries and marks the other matching ones stale. */
export async function refreshQueries(queryClient, predicate = () => true) {
  // Invalidation reuses a first fetch that is in flight, whose response can predate the change.
  await queryClient.cancelQueries({
    type: 'active',
    predicate: (query) => query.state.data === undefined && predicate(query),
  });
  await queryClient.invalidateQueries({ predicate });
}

/** Refreshes the queries whose `refreshOn` and `scope` match one of the `{ type, data }` events. */
export function refreshForEvents(queryClient, events) {
  return refreshQueries(queryClient, (query) => events.some((event) => isAffectedBy(query, event)));
}

/** Refreshes for the first event at once, and for a burst of events at most once per interval. */
export function createEventBatcher(queryClient) {
  const queuedEvents = [];
  let timer = null;

  function flushEvents() {
    timer = null;
    if (queuedEvents.length === 0) return;
    refreshForEvents(queryClient, queuedEvents.splice(0));
    timer = setTimeout(flushEvents, BATCH_INTERVAL_MS);
  }

  return {
    addEvent(event) {
      queuedEvents.push(event);
      if (timer === null) flushEvents();
    },
    stop: () => clearTimeout(timer),
  };
}
