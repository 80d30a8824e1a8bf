export default {
  notifications: {
    applied: { title: 'New application', body: '{{name}} applied to {{storeName}}.' },
    accepted: {
      title: 'You are hired',
      body: '{{storeName}} hired you at {{hourlyWage, won}} an hour.',
    },
  },
  errors: {
    alreadyApplied: 'You already have a pending application at this store.',
    alreadyEmployed: 'You already work at this store.',
    alreadyDecided: 'This application is no longer pending.',
    closedToApplicants: 'This store is not taking applications.',
    tooManyStaff: 'A store can have at most {{limit}} active staff.',
  },
};
