export default {
  markAllRead: '모두 읽음으로 표시',
  unread: '새 알림',
  emptyTitle: '아직 알림이 없어요',
  emptyBody: '근무표, 요청, 메시지 소식을 90일 동안 모아 드려요.',
  permission: {
    off: '이 기기에서는 알림이 꺼져 있어요. 알림함과 배지는 그대로 볼 수 있어요.',
    allow: '알림 켜기',
    openSettings: '설정 열기',
    blockedInBrowser: '알림을 받으려면 브라우저 설정에서 허용해 주세요.',
  },
  settings: {
    title: '알림 설정',
    hint: '꺼 둔 알림은 울리지 않지만 알림함에는 남아요.',
    delay: '앱이 닫혀 있을 때는 출퇴근 미리 알림 외의 알림이 늦게 올 수 있어요.',
  },
  categories: {
    messenger: { label: '메시지', detail: '채팅, 문의 답변' },
    schedule: { label: '근무표', detail: '근무표 게시와 변경, 대타 모집' },
    reminders: { label: '출퇴근 미리 알림', detail: '근무 시작 전과 끝날 때' },
    attendance: { label: '출퇴근', detail: '출근, 퇴근, 미출근, 기록 수정' },
    requests: { label: '요청', detail: '대타, 기록 정정, 휴무' },
    hiring: { label: '채용', detail: '지원, 채용 결과, 근로 조건' },
    payroll: { label: '급여', detail: '임금명세서, 급여 조정' },
    account: { label: '계정', detail: '회원 탈퇴 안내' },
  },
  reminders: {
    start: {
      title: '{{start}}에 근무가 시작돼요',
      body: '{{storeName}} {{start}}–{{end}}. 도착하면 출근을 눌러 주세요.',
    },
    end: { title: '근무가 끝났어요', body: '{{storeName}}에서 나가기 전에 퇴근을 눌러 주세요.' },
  },
};
