export const CATEGORY_ICONS = {
  messenger: 'chatbubble-ellipses',
  schedule: 'calendar',
  reminders: 'alarm',
  attendance: 'time',
  requests: 'swap-horizontal',
  hiring: 'person-add',
  payroll: 'wallet',
  account: 'shield-checkmark',
};
