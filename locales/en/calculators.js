export default {
  title: 'Calculator',
  calculate: 'Calculate',
  kind: 'Kind',
  kinds: { severance: 'Severance', weekly: 'Weekly allowance', unemployment: 'Unemployment' },
  results: {
    severance: 'Severance pay',
    weekly: 'Weekly holiday allowance',
    unemployment: 'Unemployment benefit',
  },
  scope: 'Scope',
  scopes: { individual: 'Individual', store: 'Whole store' },
  store: 'Store',
  source: {
    label: 'Fill in from records',
    manual: 'Enter by hand',
    manualDetail: 'Use no records',
    since: 'Since {{startDate, date}}',
    ended: '{{startDate, date}} – {{endDate, date}}',
    search: 'Search by name',
    more: 'Show more',
  },
  week: { previous: 'Previous week', next: 'Next week', caption: 'From the published schedule' },
  fields: {
    startDate: 'First day',
    lastDay: 'Last day',
    threeMonthPay: 'Pay of the last 3 months',
    recordedPay: 'Pay in the records',
    unrecordedPay: 'Pay for the days without records',
    weeklyHours: 'Hours a week',
    hourlyWage: 'Hourly wage',
    attendedAll: 'Attended every shift',
    averageDailyWage: 'Average daily wage',
    dailyHours: 'Hours a day',
    age: 'Age on the last day',
    insuredYears: 'Insured years',
    disabled: 'Registered disability',
  },
  hints: {
    threeMonthPay: 'Before deductions, with allowances and premiums.',
    averageHours: 'The average, not counting breaks.',
    scheduledHours: 'Scheduled from Monday to Sunday, not counting breaks.',
    legalMinimum: 'Used to check the legal minimum.',
    averageDailyWage: 'The pay of the last 3 months ÷ their calendar days.',
    dailyHours: 'Hours a week ÷ 5.',
    insuredYears: 'Add any insured time at jobs that are not in the records.',
  },
  units: { won: 'won', hours: 'h', years: 'years', age: 'years' },
  quantities: {
    won: '{{count, won}}',
    hours: '{{count}} h',
    days_one: '{{count, number}} day',
    days_other: '{{count, number}} days',
    years_one: '{{count, number}} year',
    years_other: '{{count, number}} years',
    age: '{{count}}',
  },
  yes: 'Yes',
  no: 'No',
  coverage: {
    full: 'The records cover all {{windowDays}} days from {{window.from, monthDay}} to {{window.to, monthDay}}.',
    severance:
      'The records cover {{recordedDays}} of {{windowDays}} days ({{recorded.from, monthDay}} – {{recorded.to, monthDay}}). Enter the pay for the rest of {{window.from, monthDay}} – {{window.to, monthDay}}.',
    unemployment:
      'The records cover {{recordedDays}} of {{windowDays}} days ({{recorded.from, monthDay}} – {{recorded.to, monthDay}}). Check that the daily wage holds for all of them.',
    none: 'The records cover 0 of {{windowDays}} days. Enter the pay and hours of {{window.from, monthDay}} – {{window.to, monthDay}}.',
    estimate: 'Estimate at the same rate: {{amount, won}}',
    otherLastDay: 'The figures below were filled in for a last day of {{date, date}}.',
    refill: 'Refill from records',
  },
  staff: {
    lastDay: 'If everyone’s last day were',
    hint: 'Tap a person to check or change their figures.',
    incomplete: 'Incomplete',
    edited: 'Edited',
    missing: 'Missing: {{fields}}',
    incompleteCount_one: '{{count}} person is incomplete and not in the total.',
    incompleteCount_other: '{{count}} people are incomplete and not in the total.',
    emptyTitle: 'No staff on this date',
    emptyBody: 'Choose another date, or calculate for an individual.',
    legalMinimum: 'Legal minimum {{amount, won}}',
    legalMinimumTotal: '{{amount, won}} with each person’s legal minimum',
  },
  result: {
    title: 'Result',
    estimate: 'Estimate',
    steps: 'Formula steps',
    inputs: 'Figures used',
    edit: 'Edit and recalculate',
    legalMinimum:
      'The legal minimum is {{amount, won}}: when the ordinary daily wage is higher than the average, the law uses it instead.',
    deleteTitle: 'Delete this calculation?',
    deleteBody: 'It is removed from your saved calculations. Records and pay do not change.',
  },
  notes: {
    severance:
      'This is an estimate. Bonuses and pay for unused leave count only if you add their three-month share to the pay.',
    weekly:
      'This is an estimate for one week. Arriving late or leaving early still counts as attending.',
    unemployment:
      'This is an estimate. To qualify you need 180 paid days under employment insurance, and must not have quit voluntarily. The employment centre decides the real amount.',
  },
  saved: {
    title: 'Saved calculations',
    privacy: 'Only you can see your calculations.',
    emptyTitle: 'No calculations yet',
    emptyBody: 'Every calculation that you run is saved here, for you only.',
    open: 'Open the calculator',
  },
  steps: {
    daysEmployed: {
      label: 'Days employed',
      formula: '{{from, date}} – {{to, date}}, both days included',
    },
    windowDays: { label: 'Last 3 months', formula: '{{from, date}} – {{to, date}}' },
    windowPay: {
      label: 'Pay of the last 3 months',
      formula: '{{threeMonthPay, won}} + {{unrecordedPay, won}}',
    },
    averageDailyWage: {
      label: 'Average daily wage',
      formula: '{{pay, won}} ÷ {{windowDays}}, rounded up to ₩0.01',
    },
    severance: {
      label: 'Severance pay',
      formula: '{{dailyWage, won}} × 30 × {{daysEmployed, number}} ÷ 365',
    },
    ordinaryDailyWage: {
      label: 'Ordinary daily wage',
      formula: '{{hourlyWage, won}} × {{hours}} h ÷ 5',
    },
    legalMinimum: {
      label: 'Legal minimum',
      formula: '{{dailyWage, won}} × 30 × {{daysEmployed, number}} ÷ 365',
    },
    countedHours: { label: 'Hours counted', formula: '{{weeklyHours}} h scheduled, at most 40' },
    weeklyAllowance: {
      label: 'Weekly holiday allowance',
      formula: '{{hours}} h ÷ 40 × 8 × {{hourlyWage, won}}',
    },
    wageShare: {
      label: '60% of the daily wage',
      formula: '{{averageDailyWage, won}} × 60%, cut to whole won',
    },
    floor: {
      label: 'Daily floor',
      formula: '{{floorPerHour, won}} × {{hours}} h (rounded up, at most 8)',
    },
    ceiling: { label: 'Daily ceiling', formula: 'In force on {{lastDay, date}}' },
    unconfirmedCeiling: {
      label: 'Daily ceiling',
      formula: 'Assumed for {{lastDay, date}}; not confirmed yet',
    },
    dailyBenefit: {
      label: 'Daily benefit',
      formula: '{{wageShare, won}}, capped at {{ceiling, won}} but never under {{floor, won}}',
    },
    benefitDays: {
      label: 'Benefit days',
      formula: 'Age {{age}}, insured years: {{insuredYears, number}}',
    },
    disabledBenefitDays: {
      label: 'Benefit days',
      formula: 'Registered disability, insured years: {{insuredYears, number}}',
    },
    totalBenefit: {
      label: 'Total benefit',
      formula: '{{dailyBenefit, won}} × {{benefitDays}} days',
    },
  },
  reasons: {
    underOneYear:
      'The 1-year rule is not met: employed for {{days}} of the 365 days needed. It is met on {{eligibleDate, date}}.',
    underAverageHours: 'The 15-hour rule is not met: the average is {{weeklyHours}} hours a week.',
    noPay: 'The pay of the last 3 months is 0.',
    underScheduledHours: 'The 15-hour rule is not met: {{weeklyHours}} hours are scheduled.',
    missedShift: 'Not every scheduled shift was attended.',
  },
  validation: {
    kind: 'Choose severance, weekly or unemployment.',
    lastDayBeforeStart: 'The last day cannot be before the first day.',
  },
  errors: {
    noStaff: 'Nobody was employed at this store on {{date, date}}.',
    notOnStaff: 'One of these people was not employed at this store on {{date, date}}.',
  },
};
