/** The kinds of notification that a user can switch off. The phone schedules `reminders` itself. */
export const NOTIFICATION_CATEGORIES = [
  'messenger',
  'schedule',
  'reminders',
  'attendance',
  'requests',
  'hiring',
  'payroll',
  'account',
];

const CATEGORY_BY_DOMAIN = {
  messenger: 'messenger',
  support: 'messenger',
  schedule: 'schedule',
  coverage: 'schedule',
  attendance: 'attendance',
  requests: 'requests',
  hiring: 'hiring',
  staff: 'hiring',
  payroll: 'payroll',
};

/** @param {string} type `<domain>.<name>` */
export function getNotificationCategory(type) {
  const [domain] = type.split('.');
  return CATEGORY_BY_DOMAIN[domain] ?? 'account';
}
