import { describeError } from '../api/errors';
import { reportError } from '../device/errorReporting';
import { createObservableState } from '../utils/observableState';

/**
 * @typedef {object} Check
 * @property {string} id Made before the first attempt; the server applies each id once.
 * @property {string} storeId
 * @property {string} storeName
 * @property {string} [shiftId] Prefills a correction request.
 * @property {'in' | 'out'} kind
 * @property {boolean} unscheduled
 * @property {object} proof
 * @property {number} capturedAt The device's time, in epoch milliseconds.
 */

/**
 * @typedef {{ status: 'recorded', record: object }
 *   | { status: 'queued', isStored?: boolean }
 *   | { status: 'refused', code: string, message: string }} CheckOutcome
 */

/** Stored per user as `{ version, pending: Check[], refused: Array<Check & { message }> }`. */
const FORMAT_VERSION = 1;

function getStorageKey(userId) {
  return `dangbeon.checks.${userId}`;
}

/** @returns {Promise<{ pending: Check[], refused: object[] }>} */
export async function loadStoredChecks(storage, userId) {
  const { pending = [], refused = [] } =
    JSON.parse(await storage.getItem(getStorageKey(userId))) ?? {};
  return { pending, refused };
}

/**
 * One user's ordered, durable queue of checks.
 * @param {object} options
 * @param {(check: Check, options: { isLive: boolean }) => Promise<object>} options.sendCheck
 * @param {() => boolean} options.isOnline
 */
export function createCheckQueue({ storage, userId, sendCheck, isOnline }) {
  const { getState, setState, subscribe } = createObservableState({
    pending: [],
    refused: [],
    liveCheckId: null,
  });
  let loading;
  let isOpen = false;
  let isSending = false;

  async function loadState() {
    const storedChecks = await loadStoredChecks(storage, userId);
    setState({ ...getState(), ...storedChecks });
  }

  /** Returns false if the phone could not store the change, which then lives only in memory. */
  async function saveChanges(changes) {
    // The next session has its own queue on this key and resends what is left; the ids make that safe.
    if (!isOpen) return false;
    setState({ ...getState(), ...changes });
    const { pending, refused } = getState();
    try {
      await storage.setItem(
        getStorageKey(userId),
        JSON.stringify({ version: FORMAT_VERSION, pending, refused }),
      );
      return true;
    } catch (error) {
      reportError(error);
      return false;
    }
  }

  function listPendingExcept(check) {
    return getState().pending.filter(({ id }) => id !== check.id);
  }

  /** @returns {Promise<CheckOutcome>} */
  async function attemptDelivery(check, isLive) {
    try {
      return { status: 'recorded', record: await sendCheck(check, { isLive }) };
    } catch (error) {
      const message = describeError(error);
      const isRefusal = error.isTransient === false && error.status !== 401;
      return isRefusal ? { status: 'refused', code: error.code, message } : { status: 'queued' };
    }
  }

  /** Sends pending checks oldest first, and stops at the first that cannot be delivered now. */
  async function flush() {
    await loading;
    if (isSending) return;
    isSending = true;
    while (isOpen && isOnline() && getState().pending.length > 0) {
      const [check] = getState().pending;
      const { status, message } = await attemptDelivery(check, false);
      if (status === 'queued') break;
      const refusals = status === 'refused' ? [{ ...check, message }] : [];
      await saveChanges({
        pending: listPendingExcept(check),
        refused: [...getState().refused, ...refusals],
      });
    }
    isSending = false;
  }

  function canSendLive() {
    return isOnline() && !isSending && getState().pending.length === 0;
  }

  /**
   * Stores the check before sending it, so that it survives the app being killed mid-request.
   * @returns {Promise<CheckOutcome>}
   */
  async function submitCheck(check) {
    await loading;
    const isLive = canSendLive();
    if (isLive) isSending = true;
    const isStored = await saveChanges({
      pending: [...getState().pending, check],
      liveCheckId: isLive ? check.id : null,
    });
    if (!isLive) {
      flush();
      return { status: 'queued', isStored };
    }
    const outcome = await attemptDelivery(check, true);
    if (outcome.status !== 'queued') await saveChanges({ pending: listPendingExcept(check) });
    setState({ ...getState(), liveCheckId: null });
    isSending = false;
    return { ...outcome, isStored };
  }

  /** Lets the server judge a check that must not be queued. Returns null if it cannot be asked now. */
  async function sendWithoutQueuing(check) {
    await loading;
    const outcome = canSendLive() ? await attemptDelivery(check, true) : null;
    return outcome?.status === 'queued' ? null : outcome;
  }

  return {
    getState,
    subscribe,
    flush,
    submitCheck,
    sendWithoutQueuing,
    dismissRefusal: (checkId) =>
      saveChanges({ refused: getState().refused.filter(({ id }) => id !== checkId) }),
    open() {
      isOpen = true;
      loading = loadState();
      return flush();
    },
    close() {
      isOpen = false;
    },
  };
}
