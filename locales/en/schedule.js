export default {
  notifications: {
    published: {
      title: 'Schedule published',
      body: '{{storeName}} published your shifts for the week of {{weekStart, monthDay}}.',
    },
  },
  validation: {
    monday: 'A week starts on a Monday.',
    equalTimes: 'The end must differ from the start.',
    breakTooLong: 'The break must be shorter than the shift.',
  },
  errors: {
    overlap: 'This overlaps their shift on {{date, day}}, {{start}}–{{end}}.',
    overlapElsewhere: 'This overlaps a shift that they have elsewhere.',
    notEmployed: 'This person does not work here on {{date, day}}.',
  },
};
