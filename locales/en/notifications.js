export default {
  markAllRead: 'Mark all as read',
  unread: 'New',
  emptyTitle: 'No notifications yet',
  emptyBody: 'News about shifts, requests and messages collects here for 90 days.',
  permission: {
    off: 'Notifications are off on this device. The bell and the badges still work.',
    allow: 'Turn on notifications',
    openSettings: 'Open settings',
    blockedInBrowser: 'To turn them on, allow notifications in your browser’s settings.',
  },
  settings: {
    title: 'Notification settings',
    hint: 'A kind that is switched off no longer alerts you, but is still listed under the bell.',
    delay: 'While the app is closed, alerts other than shift reminders can arrive late.',
  },
  categories: {
    messenger: { label: 'Messages', detail: 'Chats and replies from support' },
    schedule: { label: 'Schedule', detail: 'Published, changed and open shifts' },
    reminders: { label: 'Shift reminders', detail: 'Before a shift starts, and when it ends' },
    attendance: { label: 'Attendance', detail: 'Checks, no-shows and edited records' },
    requests: { label: 'Requests', detail: 'Swaps, corrections and leave' },
    hiring: { label: 'Hiring', detail: 'Applications, decisions and terms' },
    payroll: { label: 'Payroll', detail: 'Payslips and adjustments' },
    account: { label: 'Account', detail: 'Account deletions' },
  },
  reminders: {
    start: {
      title: 'Your shift starts at {{start}}',
      body: '{{storeName}}, {{start}}–{{end}}. Check in when you arrive.',
    },
    end: { title: 'Your shift has ended', body: 'Remember to check out at {{storeName}}.' },
  },
};
