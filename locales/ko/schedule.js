export default {
  notifications: {
    published: {
      title: '근무표가 나왔어요',
      body: '{{storeName}}의 {{weekStart, monthDay}} 주 근무표를 확인해 보세요.',
    },
  },
  validation: {
    monday: '한 주는 월요일에 시작해요.',
    equalTimes: '종료 시각은 시작 시각과 달라야 해요.',
    breakTooLong: '휴게 시간은 근무 시간보다 짧아야 해요.',
  },
  errors: {
    overlap: '{{date, day}} {{start}}–{{end}} 근무와 겹쳐요.',
    overlapElsewhere: '다른 곳의 근무와 겹쳐요.',
    notEmployed: '{{date, day}}에는 이 매장 직원이 아니에요.',
  },
};
