export default {
  more: {
    editProfile: '프로필 수정',
    version: '당번 {{version}}',
    sections: { work: '근무', pay: '급여', settings: '설정', help: '고객지원 · 개인정보' },
    links: {
      find: '매장 찾기',
      applications: '내 지원 내역',
      join: '초대 코드로 합류',
      requests: '요청',
      records: '내 출퇴근 기록',
      availability: '근무 가능 시간',
      pay: '예상 급여',
      payslips: '임금명세서',
      calculator: '계산기',
      notifications: '알림 설정',
      language: '언어',
      passkeys: '패스키',
      devices: '로그인된 기기',
      inquiry: '1:1 문의',
      support: '문의 관리',
      privacy: '수집하는 정보와 이유',
      deletion: '회원 탈퇴',
    },
  },
  signOut: {
    title: '로그아웃할까요?',
    message: '이 기기에 저장된 내 정보와 근무 알림이 지워져요. 계정은 그대로 남아요.',
    unsentChecks:
      '아직 보내지 못한 출퇴근 기록이 {{count}}건 있어요. 이 기기에서 다시 로그인하면 전송돼요.',
  },
  profile: {
    title: '프로필',
    nameHint: '함께 일하는 사람들에게 보이고, 임금명세서에도 적히는 이름이에요.',
    role: '역할',
  },
  language: {
    device: '기기 설정과 같게',
    en: 'English',
    ko: '한국어',
    hint: '알림도 이 언어로 보내 드려요.',
  },
  passkeys: {
    add: '패스키 추가',
    added: '패스키를 추가했어요',
    notAdded: '패스키를 추가하지 않았어요.',
    emptyTitle: '인증번호 없이 로그인해 보세요',
    intro:
      '패스키가 있으면 지문, 얼굴, 화면 잠금으로 로그인해요. 생체 정보는 기기 밖으로 나가지 않아요.',
    unsupported: '이 기기나 브라우저에서는 패스키를 만들 수 없어요.',
    unnamed: '패스키',
    addedOn: '{{date, date}} 추가',
    lastUsed: '최근 사용 {{instant, dateTime}}',
    neverUsed: '아직 사용하지 않았어요',
    removeLabel: '{{name}} 삭제',
    removeTitle: '이 패스키를 삭제할까요?',
    removeMessage: '이 패스키로는 더 이상 로그인할 수 없어요. 이메일 로그인은 언제든 쓸 수 있어요.',
  },
  devices: {
    intro:
      '모르는 기기가 있다면 로그아웃해 주세요. 60일 동안 쓰지 않은 기기는 자동으로 로그아웃돼요.',
    current: '이 기기',
    unnamed: '알 수 없는 기기',
    display: 'QR 화면 · {{storeName}}',
    signedInOn: '{{date, date}} 로그인',
    lastUsed: '최근 사용 {{date, date}}',
    signOutLabel: '{{name}} 로그아웃',
    signOutTitle: '이 기기를 로그아웃할까요?',
    signOutMessage: '{{name}}에서 바로 로그아웃돼요.',
    signOutDisplayMessage: 'QR 코드가 더 이상 나오지 않아 직원이 이 기기로 출근할 수 없어요.',
    signOutOthers: '다른 기기 모두 로그아웃',
    signOutOthersMessage: '이 기기와 매장의 QR 화면은 로그인 상태로 남아요.',
  },
  privacy: {
    intro:
      '당번은 근무를 기록하고 급여를 계산하는 데 필요한 정보만 보관해요. 광고에 쓰거나 팔지 않아요.',
    optional: '선택',
    openSettings: '설정에서 권한 바꾸기',
    sections: { stored: '보관하는 정보', permissions: '접근 권한', protection: '보호 방법' },
    topics: {
      profile: {
        title: '이메일, 이름, 생년월일',
        body: '이메일은 로그인에 써요. 이름은 함께 일하는 사람과 지원한 매장에 보여요. 생년월일은 선택 사항이고, 18세 미만 근로 제한 안내와 임금명세서, 실업급여 계산에 쓰여요.',
      },
      work: {
        title: '근무표, 출퇴근, 급여',
        body: '급여 계산에 써요. 출퇴근 기록과 급여는 본인과 그 매장 사장님만 볼 수 있어요. 동료에게는 게시된 근무표만 보여요.',
      },
      messages: {
        title: '메시지와 요청',
        body: '그 대화나 요청에 참여한 사람에게만 보여요. 고객센터 담당자는 1:1 문의만 볼 수 있어요.',
      },
      devices: {
        title: '기기',
        body: '내 기기를 알아보고 삭제할 수 있도록 로그인된 기기의 모델명과 패스키의 공개 키를 보관해요.',
      },
      location: {
        title: '위치와 Wi-Fi',
        body: '출퇴근할 때 매장에 있는지 확인하고 주변 매장을 찾는 데 써요. 매장까지의 거리만 보관하고 좌표는 남기지 않아요. ‘항상 허용’이면 매장에 도착했을 때 알려 드리고, 직접 누르기 전에는 아무것도 기록하지 않아요.',
      },
      camera: {
        title: '카메라',
        body: '매장의 QR 코드를 읽고, 프로필이나 대화에 쓸 사진을 찍어요. QR을 읽는 화면은 저장하지 않아요.',
      },
      photos: {
        title: '사진',
        body: '직접 고른 사진만 위치 정보를 지운 뒤 보관해요. 프로필 사진은 대화, 근무, 요청의 상대방에게만 보여요.',
      },
      notifications: {
        title: '알림',
        body: '근무표, 요청, 메시지 소식을 알려 드려요. 허용하지 않아도 앱의 알림함에서 모두 볼 수 있어요.',
      },
      encryption: {
        title: '전송 구간 암호화',
        body: '앱과 서버가 주고받는 모든 내용은 TLS로 암호화돼요.',
      },
      outside: {
        title: '외부 서비스',
        body: '인증번호는 메일 서비스로 보내요. 지도는 Mapbox가 그리므로 보고 있는 지역이 전달돼요. 오류 보고는 개인정보 없이 Sentry로 보내요.',
      },
      retention: {
        title: '요청하면 삭제',
        body: '탈퇴를 신청하고 30일이 지나면 개인정보를 삭제하고, 다시 30일이 지나면 백업에서도 사라져요.',
      },
    },
  },
  deletion: {
    intro:
      '오늘 신청하면 {{date, date}}에 계정이 삭제돼요. 그때까지는 평소처럼 쓰고, 취소할 수도 있어요.',
    scheduled: '{{date, date}}에 계정이 삭제돼요.',
    request: '탈퇴 신청',
    cancel: '탈퇴 취소',
    cancelled: '탈퇴 신청을 취소했어요',
    confirmTitle: '정말 탈퇴할까요?',
    confirmMessage: '{{date, date}}에 계정이 삭제되고, 그 뒤에는 되돌릴 수 없어요.',
    topics: {
      erased: {
        title: '삭제되는 정보',
        body: '이메일, 이름, 생년월일, 사진, 패스키, 메시지, 직접 쓴 사유, 계산 내역, 문의 내역이 삭제돼요.',
      },
      workerRecords: {
        title: '남는 정보',
        body: '근무 시간과 급여는 매장 기록에 ‘탈퇴한 직원’으로 남아요. 근무 중인 매장은 그날 퇴사 처리돼요.',
      },
      workerPreparation: {
        title: '삭제되기 전에',
        body: '임금이나 실업급여를 청구할 때 필요할 수 있으니 임금명세서를 저장해 두세요. 사장님께도 법정 보관 서류를 저장하도록 알려 드려요.',
      },
      ownerRecords: {
        title: '내 매장',
        body: '매장은 바로 검색에서 숨겨지고, 삭제일에 닫히면서 모든 직원이 퇴사 처리돼요. 직원에게는 미리 알려 드리고, 각자의 기록은 남아요.',
      },
      ownerPreparation: {
        title: '삭제되기 전에',
        body: '급여를 마감하고 파일로 내보내 두세요. 임금대장은 법에 따라 3년 동안 보관해야 해요.',
      },
    },
    mail: {
      subject: '당번 회원 탈퇴 신청이 접수됐어요',
      text: '당번 회원 탈퇴 신청이 접수됐어요. {{date, date}}에 계정이 삭제돼요.\n\n계속 쓰시려면 그 전에 로그인한 뒤 더보기에서 ‘탈퇴 취소’를 눌러 주세요.',
    },
  },
  erasedName: { worker: '탈퇴한 직원', owner: '탈퇴한 사장님' },
  crash: {
    title: '화면에 문제가 생겼어요',
    message: '저장한 내용과 전송을 기다리는 출퇴근 기록은 그대로 있어요.',
    goBack: '이전 화면으로',
    restart: '앱 다시 시작',
  },
  notifications: {
    workerDeletionRequested: {
      title: '{{name}}님이 탈퇴를 신청했어요',
      body: '{{date, date}}부터 {{storeName}} 기록에서 이름이 사라져요. 보관할 서류는 그 전에 내보내 주세요.',
    },
    workerDeletionCancelled: {
      title: '{{name}}님이 탈퇴를 취소했어요',
      body: '{{storeName}} 기록은 그대로 남아요.',
    },
    ownerDeletionRequested: {
      title: '{{storeName}}의 당번 이용이 종료돼요',
      body: '{{date, date}}에 앱에서 매장이 닫혀요. 내 출퇴근 기록과 임금명세서는 남아요.',
    },
    ownerDeletionCancelled: {
      title: '{{storeName}}에서 당번을 계속 써요',
      body: '평소처럼 출퇴근을 기록해 주세요.',
    },
  },
  errors: { tlsRequired: '이 서버는 HTTPS로만 접속할 수 있어요.' },
};
