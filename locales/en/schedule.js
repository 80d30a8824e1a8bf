export default {
  notifications: {
    published: {
      title: 'Schedule published',
      body: '{{storeName}} published your shifts for the week of {{weekStart, monthDay}}.',
    },
    publishedWithOpen: {
      title: 'Schedule published',
      body: '{{storeName}} published your shifts for the week of {{weekStart, monthDay}}. There are also open shifts that you can take.',
    },
    openShift: {
      title: 'Open shift',
      body: '{{storeName}} needs someone on {{date, day}}, {{start}}–{{end}}. The first to claim it has it.',
    },
    openShifts: {
      title: 'Open shifts',
      body: '{{storeName}} has {{shiftCount}} open shifts that you are free for, from {{date, day}}.',
    },
    assigned: {
      title: 'New shift',
      body: '{{storeName}} gave you a shift on {{date, day}}, {{start}}–{{end}}.',
    },
    changed: {
      title: 'Shift changed',
      body: '{{storeName}}: your shift of {{oldDate, day}}, {{oldStart}}–{{oldEnd}} is now {{date, day}}, {{start}}–{{end}}, break {{breakMin}} min.',
    },
    changedWithReason: {
      title: 'Shift changed',
      body: '{{storeName}}: your shift of {{oldDate, day}}, {{oldStart}}–{{oldEnd}} is now {{date, day}}, {{start}}–{{end}}, break {{breakMin}} min. Reason: {{reason}}',
    },
    cancelled: {
      title: 'Shift cancelled',
      body: '{{storeName}} cancelled your shift on {{date, day}}, {{start}}–{{end}}.',
    },
  },
  validation: {
    monday: 'A week starts on a Monday.',
    equalTimes: 'The end must differ from the start.',
    breakTooLong: 'The break must be shorter than the shift.',
    range: 'Choose a range of 1 to {{maxDays}} days.',
  },
  errors: {
    overlap: 'This overlaps their shift on {{date, day}}, {{start}}–{{end}}.',
    overlapOwnStore:
      'This overlaps their shift at {{storeName}} on {{date, day}}, {{start}}–{{end}}.',
    overlapElsewhere: 'This overlaps a shift that they have elsewhere.',
    notEmployed: 'This person does not work here on {{date, day}}.',
    hasCheckIn: 'This shift has a check-in, so it cannot be cancelled, moved or reassigned.',
    reasonRequired: 'This shift has a check-in. Give a reason for the change.',
    alreadyCancelled: 'This shift has been cancelled.',
  },
};
