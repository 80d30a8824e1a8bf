import { listShiftReminders } from '@dangbeon/rules/reminders.js';

/**
 * @param {object} duty The response of `GET /me/duty`.
 * @param {object} settings The response of `GET /notifications/settings`.
 */
export function scheduleShiftReminders(push, { duty, settings, t }) {
  const reminders = settings.reminders ? listShiftReminders(duty, Date.now()) : [];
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
