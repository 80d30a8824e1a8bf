/** Each province's official name, with the short, former and English names that people type. */
const ALIASES_BY_REGION = {
  서울특별시: ['서울', '서울시', 'seoul'],
  부산광역시: ['부산', '부산시', 'busan'],
  대구광역시: ['대구', '대구시', 'daegu'],
  인천광역시: ['인천', '인천시', 'incheon'],
  광주광역시: ['광주', '광주시', 'gwangju'],
  대전광역시: ['대전', '대전시', 'daejeon'],
  울산광역시: ['울산', '울산시', 'ulsan'],
  세종특별자치시: ['세종', '세종시', 'sejong'],
  경기도: ['경기', 'gyeonggi', 'gyeonggido'],
  강원특별자치도: ['강원', '강원도', 'gangwon', 'gangwondo'],
  충청북도: ['충북', 'chungbuk', 'chungcheongbukdo'],
  충청남도: ['충남', 'chungnam', 'chungcheongnamdo'],
  전북특별자치도: ['전북', '전라북도', 'jeonbuk', 'jeonbukdo', 'jeollabukdo'],
  전라남도: ['전남', 'jeonnam', 'jeollanamdo'],
  경상북도: ['경북', 'gyeongbuk', 'gyeongsangbukdo'],
  경상남도: ['경남', 'gyeongnam', 'gyeongsangnamdo'],
  제주특별자치도: ['제주', '제주도', 'jeju', 'jejudo'],
  전남광주통합특별시: ['전남광주', 'jeonnamgwangju'],
};

/** The two merged in July 2026. */
const SUCCESSOR_BY_REGION = { 광주광역시: '전남광주통합특별시', 전라남도: '전남광주통합특별시' };

const REGION_BY_NAME = new Map(
  Object.entries(ALIASES_BY_REGION).flatMap(([region, aliases]) =>
    [region, ...aliases].map((name) => [name, SUCCESSOR_BY_REGION[region] ?? region]),
  ),
);

/** Returns the current official name. An unknown name is returned as it is. */
export function normalizeRegion(name) {
  return REGION_BY_NAME.get(name) ?? name;
}

export function listRegionAliases(officialName) {
  return Object.hasOwn(ALIASES_BY_REGION, officialName) ? ALIASES_BY_REGION[officialName] : [];
}

/** Lists every name that an address in the same province as `name` can start with. */
export function listEquivalentRegionNames(name) {
  const region = REGION_BY_NAME.get(name);
  if (!region) return [name];
  return [...REGION_BY_NAME.keys()].filter((other) => REGION_BY_NAME.get(other) === region);
}
