export default {
  category: {
    cafe: '카페',
    restaurant: '음식점',
    convenience: '편의점',
    bakery: '베이커리',
    bar: '주점',
    retail: '판매점',
    leisure: '여가·오락',
    other: '기타',
  },
  validation: {
    methods: '출퇴근 인증 방법을 하나 이상 선택해 주세요.',
    placeholderBssid: '휴대폰이 Wi-Fi 정보를 숨길 때 나오는 값이에요. 실제 BSSID를 입력해 주세요.',
    tooManyBssids: 'BSSID는 20개까지 등록할 수 있어요.',
  },
  errors: {
    tooManyStores: '매장은 {{limit}}개까지 만들 수 있어요.',
    bssidRequired: 'BSSID를 추가하거나 다른 인증 방법을 켜 주세요.',
    archived: '이용을 종료한 매장이에요.',
  },
};
