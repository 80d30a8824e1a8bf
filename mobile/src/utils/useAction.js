import { useRef, useState } from 'react';
import { describeError } from '../api/errors';

/**
 * Wraps an event handler that may be async. `run` ignores calls while one is pending, and passes a
 * failure's message to `onError` instead of rejecting.
 */
export function useAction(action, onError) {
  const [isPending, setIsPending] = useState(false);
  const isPendingRef = useRef(false);

  async function run(...args) {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    try {
      const result = action(...args);
      // Only an async action shows a spinner.
      if (typeof result?.then === 'function') {
        setIsPending(true);
        await result;
      }
    } catch (error) {
      onError(describeError(error));
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { run, isPending };
}
