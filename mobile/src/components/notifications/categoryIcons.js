export const CATEGORY_ICONS = {
  messenger: 'chatbubble-ellipses-outline',
  schedule: 'calendar-outline',
  reminders: 'alarm-outline',
  attendance: 'time-outline',
  requests: 'swap-horizontal-outline',
  hiring: 'person-add-outline',
  payroll: 'wallet-outline',
  account: 'shield-checkmark-outline',
};
