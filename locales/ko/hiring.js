export default {
  notifications: {
    applied: { title: '새 지원자', body: '{{name}}님이 {{storeName}}에 지원했어요.' },
    accepted: {
      title: '채용되었어요',
      body: '{{storeName}}에 시급 {{hourlyWage, won}}으로 채용되었어요.',
    },
  },
  errors: {
    alreadyApplied: '이 매장에 이미 지원했어요.',
    alreadyEmployed: '이미 이 매장에서 일하고 있어요.',
    alreadyDecided: '이미 처리된 지원서예요.',
    closedToApplicants: '지금은 지원을 받지 않는 매장이에요.',
    tooManyStaff: '재직 직원은 매장당 {{limit}}명까지예요.',
  },
};
