export default {
  greeting: '오늘도 반가워요',
  storesTitle: '내 매장',
  createStore: '매장 만들기',
  emptyTitle: '첫 매장을 등록해 보세요',
  emptyBody: '매장 위치와 출퇴근 방법을 정하면 직원을 뽑고 근무표를 짤 수 있어요.',
  storeCount: '매장 {{count}}곳',
  staffCount: '직원 {{count}}명',
  waiting: {
    applications: '지원 {{count}}건',
    requests: '요청 {{count}}건',
    flagged: '확인할 기록 {{count}}건',
  },
  dashboard: {
    title: '매장 현황',
    manage: '매장 관리',
  },
  tiles: {
    staff: { title: '직원', caption: '시급과 초대' },
    schedule: { title: '근무표', caption: '다음 주 근무 짜기' },
    applications: { title: '지원자', caption: '채용 또는 거절' },
    requests: { title: '요청', caption: '대타, 휴무, 정정' },
    records: { title: '출퇴근 기록', caption: '확인과 수정' },
    qr: { title: 'QR 화면', caption: '카운터에 띄우기' },
    calculator: { title: '계산기', caption: '퇴직금, 주휴수당' },
    payroll: { title: '급여 정산', caption: '마감과 내보내기' },
    edit: { title: '매장 수정', caption: '위치, 출퇴근 방법, 급여일' },
  },
};
