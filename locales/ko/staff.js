export default {
  title: '직원',
  filter: '재직 상태',
  current: '재직 {{staffCount}}명',
  former: '퇴사',
  hourlyWage: '시급',
  wageUnit: '원',
  wagePerHour: '시급 {{wage, won}}',
  underMinimum: '최저임금 미달',
  minimumWageWarning: '최저시급 {{minimumWage, won}}보다 낮은 시급이에요.',
  startDate: '입사일',
  startDateHint:
    '이미 일하고 있는 직원은 실제 첫 근무일을 입력해 주세요. 퇴직금은 이날부터 계산해요.',
  insurance: '보험·공제',
  effectiveFrom: '적용 시작일',
  since: '{{date, date}} 입사',
  startsOn: '{{date, date}} 입사 예정',
  leavesOn: '{{date, monthDay}}까지 근무',
  period: '{{startDate, date}} ~ {{endDate, date}}',
  empty: {
    activeTitle: '아직 직원이 없어요',
    activeBody: '함께 일하는 직원을 초대하거나 지원서를 수락해 보세요.',
    endedTitle: '퇴사한 직원이 없어요',
    endedBody: '퇴사한 직원은 여기에 보여요. 근무 기록은 그대로 남아요.',
    searchTitle: '그런 이름의 직원이 없어요',
    searchBody: '이름을 확인하거나 퇴사 목록을 살펴보세요.',
  },
  member: {
    title: '직원 정보',
    terms: '근로 조건',
    message: '메시지',
    history: '변경 이력',
    atHiring: '입사 당시 {{label}}',
    changedFrom: '{{label}} · {{date, date}}부터',
    upcoming: '적용 예정',
    undoChange: '{{date, date}}부터 적용될 변경 취소',
    lastDayNotice: '{{date, date}}까지 근무하고 퇴사 처리돼요.',
    keepEmployed: '퇴사 취소',
    rehire: '다시 채용',
    rehireTitle: '{{name}}님 다시 채용',
  },
  change: {
    hourlyWage: { title: '시급 변경', hint: '그 전 근무는 기존 시급으로 계산해요.' },
    insurance: {
      title: '보험·공제 변경',
      hint: '급여 기간의 마지막 날에 적용 중인 방식으로 공제해요.',
    },
    startDate: { title: '입사일 변경' },
  },
  end: {
    title: '퇴사 처리',
    lastDay: '마지막 근무일',
    lastDayHint: '오늘이나 지난 날짜는 바로, 이후 날짜는 그날이 지나면 처리돼요.',
    consequences:
      '{{name}}님은 매장 단체방에서 나가요. 이후 근무와 대기 중인 대타·휴무 요청은 취소되고, 근무 기록과 급여는 남아요.',
  },
  notifications: {
    wageChanged: {
      title: '시급이 바뀌었어요',
      body: '{{storeName}} 시급이 {{effectiveFrom, date}}부터 {{hourlyWage, won}}이에요.',
    },
    insuranceChanged: {
      title: '공제 방식이 바뀌었어요',
      body_none: '{{storeName}} 급여에서 {{effectiveFrom, date}}부터 공제하지 않아요.',
      body_withholding3_3:
        '{{storeName}} 급여에서 {{effectiveFrom, date}}부터 3.3%를 원천징수해요.',
      body_fourInsurances:
        '{{storeName}} 급여에서 {{effectiveFrom, date}}부터 4대 보험료를 공제해요.',
    },
    startChanged: {
      title: '입사일이 바뀌었어요',
      body: '{{storeName}} 입사일이 {{startDate, date}}로 바뀌었어요.',
    },
    lastDaySet: {
      title: '마지막 근무일이 정해졌어요',
      body: '{{storeName}} 근무는 {{endDate, date}}까지예요. 이후 근무는 취소됐어요.',
    },
    lastDayCleared: {
      title: '계속 근무해요',
      body: '{{storeName}}에서 퇴사 예정을 취소했어요.',
    },
    ended: {
      title: '퇴사 처리됐어요',
      body: '{{storeName}} 근무가 {{endDate, date}}로 끝났어요. 근무 기록과 급여는 계속 볼 수 있어요.',
    },
  },
  errors: {
    alreadyEnded: '이미 퇴사 처리된 직원이에요.',
    afterLastDay: '마지막 근무일({{date, date}})까지의 날짜를 선택해 주세요.',
    beforeStart: '마지막 근무일은 입사일({{date, date}})보다 빠를 수 없어요.',
    workBeforeStart: '{{date, date}}에 근무가 있어요. 그날이나 그 전 날짜를 선택해 주세요.',
    workAfterEnd: '{{date, date}}에 출근 기록이 있어요. 그날이나 그 뒤 날짜를 선택해 주세요.',
  },
};
