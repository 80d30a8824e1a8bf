export default {
  title: 'Staff',
  filter: 'Employment status',
  current: 'Current ({{staffCount}})',
  former: 'Former',
  hourlyWage: 'Hourly wage',
  wageUnit: 'won',
  wagePerHour: '{{wage, won}} an hour',
  underMinimum: 'Under minimum wage',
  minimumWageWarning: 'This wage is under the legal minimum of {{minimumWage, won}} an hour.',
  startDate: 'Start date',
  startDateHint:
    'For someone who already works here, enter their real first day. Severance counts from it.',
  insurance: 'Insurance',
  effectiveFrom: 'Applies from',
  since: 'Since {{date, date}}',
  startsOn: 'Starts {{date, date}}',
  leavesOn: 'Last day {{date, monthDay}}',
  period: '{{startDate, date}} – {{endDate, date}}',
  empty: {
    activeTitle: 'No staff yet',
    activeBody: 'Send your team an invite, or accept an application.',
    endedTitle: 'No former staff',
    endedBody: 'People whose employment has ended appear here. Their records stay.',
    searchTitle: 'Nobody has that name',
    searchBody: 'Check the spelling, or look under Former.',
  },
  member: {
    title: 'Staff member',
    terms: 'Terms',
    message: 'Message',
    history: 'History',
    atHiring: '{{label}} at hiring',
    changedFrom: '{{label}} from {{date, date}}',
    upcoming: 'Upcoming',
    undoChange: 'Cancel the change from {{date, date}}',
    lastDayNotice: 'Employment ends when {{date, date}} is over.',
    keepEmployed: 'Keep employed',
    rehire: 'Re-hire',
    rehireTitle: 'Re-hire {{name}}',
  },
  change: {
    hourlyWage: { title: 'Change wage', hint: 'Earlier days keep the wage that they had.' },
    insurance: {
      title: 'Change insurance',
      hint: 'A pay period uses the type in force on its last day.',
    },
    startDate: { title: 'Change start date' },
  },
  end: {
    title: 'End employment',
    lastDay: 'Last day',
    lastDayHint: 'Today or earlier takes effect at once. A later day takes effect when it is over.',
    consequences:
      '{{name}} leaves the team channel. Later shifts, and pending swaps and leave, are cancelled. Records and pay stay.',
  },
  notifications: {
    wageChanged: {
      title: 'Your wage changed',
      body: '{{storeName}} pays you {{hourlyWage, won}} an hour from {{effectiveFrom, date}}.',
    },
    insuranceChanged: {
      title: 'Your deductions changed',
      body_none: '{{storeName}} deducts nothing from {{effectiveFrom, date}}.',
      body_withholding3_3: '{{storeName}} withholds 3.3% from {{effectiveFrom, date}}.',
      body_fourInsurances:
        '{{storeName}} deducts the four insurances from {{effectiveFrom, date}}.',
    },
    startChanged: {
      title: 'Your start date changed',
      body: 'Your first day at {{storeName}} is now {{startDate, date}}.',
    },
    lastDaySet: {
      title: 'Your last day is set',
      body: 'Your last day at {{storeName}} is {{endDate, date}}. Later shifts are cancelled.',
    },
    lastDayCleared: {
      title: 'Your employment continues',
      body: '{{storeName}} removed your last day.',
    },
    ended: {
      title: 'Your employment ended',
      body: 'Your last day at {{storeName}} was {{endDate, date}}. You keep your records and pay.',
    },
  },
  errors: {
    alreadyEnded: 'This employment has already ended.',
    afterLastDay: 'Choose a date up to the last day, {{date, date}}.',
    beforeStart: 'The last day cannot be before the start date, {{date, date}}.',
    workBeforeStart:
      'There is a shift or record on {{date, date}}. Choose that day or an earlier one.',
    workAfterEnd: 'There is a check-in on {{date, date}}. Choose that day or a later one.',
  },
};
