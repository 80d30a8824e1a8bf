import { createEmitter } from '@dangbeon/mobile/src/utils/emitter';
import { createObservableState } from '@dangbeon/mobile/src/utils/observableState';

/**
 * Returns a PushGateway that displays nothing and records what it is given in `recording`.
 * `present(message)` fires a receive event, and `open(message)` acts as a tap.
 * @param {() => boolean} [isRefused] Whether the user refuses the permission.
 */
export function createRecordingPush(isRefused = () => false) {
  const recording = createObservableState({ messages: [], reminders: [], badgeCount: 0 });
  const receiveEmitter = createEmitter();
  const openEmitter = createEmitter();
  const token = `recording-${Math.random().toString(36).slice(2)}`;

  async function recordChanges(changes) {
    recording.setState({ ...recording.getState(), ...changes });
  }

  return {
    recording,
    open: openEmitter.emit,

    register: async () => (isRefused() ? null : token),
    onReceive: receiveEmitter.subscribe,
    onOpen: openEmitter.subscribe,
    unregister: () => recordChanges({ messages: [], reminders: [], badgeCount: 0 }),
    getPermission: async () => (isRefused() ? 'denied' : 'granted'),
    async present(message) {
      await recordChanges({ messages: [...recording.getState().messages, message] });
      receiveEmitter.emit(message);
    },
    dismiss(collapseKey) {
      const { messages } = recording.getState();
      return recordChanges({
        messages: messages.filter((message) => message.collapseKey !== collapseKey),
      });
    },
    replaceReminders: (reminders) => recordChanges({ reminders }),
    setBadgeCount: (badgeCount) => recordChanges({ badgeCount }),
  };
}
