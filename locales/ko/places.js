export default {
  distanceM: '{{distance, number}}m',
  distanceKm: '{{distance, number}}km',
  useCurrentLocation: '현재 위치 사용',
  search: {
    placeholder: '동네, 역, 도로명 주소',
    partial: '입력한 주소와 가장 가까운 지역',
    noResults: '검색 결과가 없어요. 마포구처럼 시·군·구 이름으로 찾아보세요.',
  },
  map: { label: '지도', north: '북', zoomIn: '확대', zoomOut: '축소' },
  find: {
    title: '매장 찾기',
    searchLabel: '주소 검색',
    radius: '검색 반경',
    near: { place: '{{label}} 주변', device: '현재 위치 주변', map: '지도에서 고른 위치 주변' },
    startTitle: '어디에서 일하고 싶나요?',
    startBody: '위에서 동네, 역 또는 주소를 검색해 보세요.',
    emptyTitle: '근처에 모집 중인 매장이 없어요',
    emptyBody: '반경을 넓히거나 다른 업종, 다른 지역으로 찾아보세요.',
    widen: '{{radiusKm}}km 안에서 찾기',
  },
  validation: { radius: '반경은 1, 3, 5km 중에서 선택해 주세요.' },
};
