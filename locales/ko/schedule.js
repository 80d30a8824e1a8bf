export default {
  notifications: {
    published: {
      title: '근무표가 나왔어요',
      body: '{{storeName}}의 {{weekStart, monthDay}} 주 근무표를 확인해 보세요.',
    },
    publishedWithOpen: {
      title: '근무표가 나왔어요',
      body: '{{storeName}}의 {{weekStart, monthDay}} 주 근무표를 확인해 보세요. 맡을 수 있는 빈 근무도 있어요.',
    },
    openShift: {
      title: '빈 근무가 있어요',
      body: '{{storeName}}에서 {{date, day}} {{start}}–{{end}}에 일할 사람을 찾아요. 먼저 신청하면 바로 확정돼요.',
    },
    openShifts: {
      title: '빈 근무가 있어요',
      body: '{{storeName}}에 {{date, day}}부터 맡을 수 있는 빈 근무가 {{shiftCount}}개 있어요.',
    },
    assigned: {
      title: '새 근무가 생겼어요',
      body: '{{storeName}} {{date, day}} {{start}}–{{end}} 근무를 맡게 됐어요.',
    },
    changed: {
      title: '근무가 바뀌었어요',
      body: '{{storeName}}: {{oldDate, day}} {{oldStart}}–{{oldEnd}} → {{date, day}} {{start}}–{{end}}, 휴게 {{breakMin}}분',
    },
    changedWithReason: {
      title: '근무가 바뀌었어요',
      body: '{{storeName}}: {{oldDate, day}} {{oldStart}}–{{oldEnd}} → {{date, day}} {{start}}–{{end}}, 휴게 {{breakMin}}분. 사유: {{reason}}',
    },
    cancelled: {
      title: '근무가 취소됐어요',
      body: '{{storeName}} {{date, day}} {{start}}–{{end}} 근무가 취소됐어요.',
    },
  },
  validation: {
    monday: '한 주는 월요일에 시작해요.',
    equalTimes: '종료 시각은 시작 시각과 달라야 해요.',
    breakTooLong: '휴게 시간은 근무 시간보다 짧아야 해요.',
    range: '1일에서 {{maxDays}}일 사이의 기간을 골라 주세요.',
  },
  errors: {
    overlap: '{{date, day}} {{start}}–{{end}} 근무와 겹쳐요.',
    overlapOwnStore: '{{storeName}}의 {{date, day}} {{start}}–{{end}} 근무와 겹쳐요.',
    overlapElsewhere: '다른 곳의 근무와 겹쳐요.',
    notEmployed: '{{date, day}}에는 이 매장 직원이 아니에요.',
    hasCheckIn: '이미 출근한 근무는 취소하거나 날짜, 담당자를 바꿀 수 없어요.',
    reasonRequired: '이미 출근한 근무예요. 바꾸는 사유를 적어 주세요.',
    alreadyCancelled: '이미 취소된 근무예요.',
  },
};
