import { getRatesOn } from '@dangbeon/rules/rates.js';
import { addDays } from '@dangbeon/rules/time.js';
import { signUp } from '../apiClient.js';
import { CAFE_JOBS, MART_JOBS, OWNER } from './people.js';

const STORE_DEFAULTS = {
  radiusM: 100,
  methods: ['gps', 'wifi', 'qr'],
  openToApply: true,
  payday: 1,
  fivePlus: true,
};

const CAFE = {
  name: '모아커피 연남점',
  category: 'cafe',
  address: '서울 마포구 동교로 245',
  description: '연남동 골목의 로스터리 카페예요. 처음이어도 차근차근 알려 드려요.',
  lat: 37.5623,
  lng: 126.9255,
  wifiBssids: ['1e:2f:3a:04:0b:c0'],
};

const MART = {
  name: '하루마트 홍대점',
  category: 'convenience',
  address: '서울 마포구 양화로 160',
  description: '24시간 편의점이에요. 야간 수당과 주휴수당을 모두 드려요.',
  lat: 37.5568,
  lng: 126.9237,
  wifiBssids: ['5c:a6:e6:10:2b:7d'],
  payday: 25,
};

const NEARBY_STORES = [
  [
    '연희제빵소',
    'bakery',
    '서울 서대문구 연희로 89',
    37.5668,
    126.9302,
    300,
    '오전 포장과 판매를 맡아 주실 분을 찾아요.',
  ],
  [
    '망원국수',
    'restaurant',
    '서울 마포구 포은로 87',
    37.5559,
    126.9052,
    1300,
    '점심 홀 서빙이에요. 식사를 제공해요.',
  ],
  [
    '합정책방',
    'retail',
    '서울 마포구 독막로 31',
    37.5485,
    126.9171,
    0,
    '주말에 함께할 책 좋아하는 분을 기다려요.',
  ],
  [
    '신촌 보드게임',
    'leisure',
    '서울 서대문구 연세로 20',
    37.5574,
    126.9371,
    500,
    '저녁 시간에 게임 설명과 음료를 맡아요.',
  ],
  [
    '을지맥주 공덕점',
    'bar',
    '서울 마포구 마포대로 109',
    37.5448,
    126.9506,
    2300,
    '금요일과 토요일 밤 근무예요.',
  ],
];

async function createNearbyStores(api, minimumWage) {
  const owner = await signUp(api, {
    email: 'neighbour@dangbeon.test',
    role: 'owner',
    name: '조성민',
  });
  for (const [name, category, address, lat, lng, premium, description] of NEARBY_STORES) {
    const defaultWage = minimumWage + premium;
    await owner.post('/stores', {
      ...STORE_DEFAULTS,
      name,
      category,
      address,
      lat,
      lng,
      description,
      defaultWage,
    });
  }
}

/** Returns the `owner`, their `cafe` and `mart`, and the `jobs`, each with its `store` and `worker`. */
export async function createStaffedStores(api, today) {
  const { minimumWage } = getRatesOn(api.context.settings.rates, today);
  const owner = await signUp(api, { ...OWNER, role: 'owner' });
  const jobs = [];

  async function createStore(fields, storeJobs) {
    const store = await owner.post('/stores', {
      ...STORE_DEFAULTS,
      ...fields,
      defaultWage: minimumWage,
    });
    for (const job of storeJobs) {
      const worker = await signUp(api, {
        email: job.email,
        name: job.name,
        role: 'worker',
        birthDate: addDays(today, -7500 - 3 * job.tenureDays),
      });
      const application = await worker.post(`/stores/${store.id}/applications`, { message: '' });
      await owner.post(`/applications/${application.id}/accept`, {
        hourlyWage: minimumWage + (job.tenureDays > 365 ? 800 : 0),
        startDate: addDays(today, -job.tenureDays),
        insurance: job.insurance,
      });
      jobs.push({ ...job, store, worker });
    }
    return store;
  }

  const cafe = await createStore(CAFE, CAFE_JOBS);
  const mart = await createStore(MART, MART_JOBS);
  await createNearbyStores(api, minimumWage);
  return { owner, cafe, mart, jobs };
}
