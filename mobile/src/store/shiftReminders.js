import { applyUnsentChecks } from '@dangbeon/rules/duty.js';
import { listShiftReminders } from '@dangbeon/rules/reminders.js';

/**
 * @param {object} options.duty From `useDutyQuery` or `fetchDuty`.
 * @param {import('./checkQueue').Check[]} options.unsentChecks They cancel reminders as sent ones do.
 * @param {object} options.settings The response of `GET /notifications/settings`.
 */
export function scheduleShiftReminders(push, { duty, unsentChecks, settings, t }) {
  const records = applyUnsentChecks(duty, unsentChecks);
  const reminders = settings.reminders ? listShiftReminders({ ...duty, records }, Date.now()) : [];
  return push.replaceReminders(
    reminders.map(({ kind, at, shift }) => ({
      id: `${kind}-${shift.id}`,
      at,
      title: t(`notifications.reminders.${kind}.title`, shift),
      body: t(`notifications.reminders.${kind}.body`, shift),
      link: '/',
    })),
  );
}
