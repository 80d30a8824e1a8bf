export default {
  validation: {
    proof: '출퇴근은 GPS, Wi-Fi, QR 코드 중 하나로 인증해야 해요.',
  },
  errors: {
    tooFar: '너무 멀어요 ({{distanceM, number}} m)',
    poorAccuracy:
      '너무 멀어요 ({{distanceM, number}} m). 위치 오차가 {{accuracyM, number}} m인데, 100 m 이내여야 해요.',
    wifiUnreadable: 'Wi-Fi 정보를 읽을 수 없어요. 보통 위치 권한이 있어야 읽을 수 있어요.',
    wifiMismatch: '매장 Wi-Fi에 연결되어 있지 않아요.',
    qrInvalid: '출퇴근용 QR 코드가 아니에요.',
    qrOtherStore: '다른 매장의 QR 코드예요.',
    qrExpired: '만료된 QR 코드예요. 지금 매장 화면에 보이는 코드를 찍어 주세요.',
    qrNotYetValid: '아직 쓸 수 없는 QR 코드예요. 휴대폰 시간이 맞는지 확인해 주세요.',
    methodDisabled: '이 매장에서 쓰지 않는 인증 방법이에요.',
    captureTooOld: '7일이 지난 기록이에요. 정정 요청을 보내 주세요.',
    noShift: '지금 출근할 근무가 없어요. 출근은 근무 시작 30분 전부터 할 수 있어요.',
    tooEarly: '근무 시작 30분 전인 {{opensAt, time}}부터 출근할 수 있어요.',
    notCheckedIn: '이 매장에 출근한 상태가 아니에요.',
    checkOutTooLate: '근무가 끝난 지 12시간이 지났어요. 정정 요청을 보내 주세요.',
    editedByOwner: '사장님이 이미 수정한 기록이에요. 정정 요청을 보내 주세요.',
    alreadyRecorded: '그 시간에는 이미 다른 기록이 있어요. 정정 요청을 보내 주세요.',
    employmentEnded: '이 매장에서는 근무가 종료됐어요.',
    notEmployed: '재직 기간이 아닌 날짜예요: {{date, day}}',
    checkInRequired: '출근 시각을 입력해 주세요.',
    futureTime: '아직 오지 않은 시각이에요.',
    outsideShift: '예정된 근무와 너무 떨어진 시각이에요.',
    checkOutBeforeCheckIn: '퇴근 시각은 출근 시각보다 늦어야 해요.',
    recordTooLong: '기록 하나는 {{maxHours}}시간을 넘을 수 없어요.',
    overlap: '{{checkIn, dateTime}}에 시작한 기록과 겹쳐요.',
    overlapElsewhere: '다른 매장의 근무 기록과 겹쳐요.',
    shiftNotPublished: '공개된 근무표에 없는 근무예요.',
    nothingToVoid: '무효로 할 근무 시간이 없는 기록이에요.',
    notFlagged: '이제 확인할 필요가 없는 기록이에요.',
    noScheduledEnd: '근무표에 없는 근무라 예정된 퇴근 시각이 없어요. 시각을 직접 수정해 주세요.',
    invalidCursor: '목록에 없는 페이지예요. 목록을 새로 고쳐 주세요.',
  },
  notifications: {
    checkedIn: {
      title: '출근',
      body: '{{name}} 님이 {{at, dateTime}}에 {{storeName}}에 출근했어요.',
    },
    checkedInLate: {
      title: '지각 출근',
      body: '{{name}} 님이 {{at, dateTime}}에 {{storeName}}에 늦게 출근했어요.',
    },
    checkedOut: {
      title: '퇴근',
      body: '{{name}} 님이 {{at, dateTime}}에 {{storeName}}에서 퇴근했어요.',
    },
    noShow: {
      title: '아직 출근 전이에요',
      body: '{{name}} 님이 {{storeName}} {{date, monthDay}} {{start}} 근무에 출근하지 않았어요.',
    },
    markedAbsent: {
      title: '결근으로 기록됐어요',
      body: '{{date, day}} {{storeName}} 출근 기록이 없어요. 근무했다면 정정 요청을 보내 주세요.',
    },
    reviewNeeded: {
      title: '확인할 기록이 있어요',
      body: '{{name}} 님이 {{storeName}}에서 퇴근을 찍지 않아 {{at, dateTime}}에 자동 퇴근 처리됐어요.',
    },
    autoCheckedOut: {
      title: '퇴근을 찍지 않았어요',
      body: '{{storeName}} 근무가 {{at, dateTime}}에 자동 퇴근 처리됐어요. 실제 시각으로 정정 요청을 보내 주세요.',
    },
    edit: { title: '출퇴근 기록이 수정됐어요', body: '{{storeName}}, {{date, day}}: {{reason}}' },
    add: { title: '출퇴근 기록이 추가됐어요', body: '{{storeName}}, {{date, day}}: {{reason}}' },
    void: {
      title: '출퇴근 기록이 무효 처리됐어요',
      body: '{{storeName}}, {{date, day}}: {{reason}}',
    },
    review: {
      title: '사장님이 기록을 확인했어요',
      body: '{{storeName}}, {{date, day}}: {{reason}}',
    },
  },
};
