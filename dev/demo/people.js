import { SUPPORT_EMAIL } from '../server/localServer.js';

export const OWNER = { email: 'owner@dangbeon.test', name: '박지영' };
export const SUPPORT_AGENT = { email: SUPPORT_EMAIL, name: '당번 고객센터' };
export const JOB_SEEKER = { email: 'seeker@dangbeon.test', name: '문하린' };

const MORNING = { start: '08:00', end: '14:00', breakMin: 30 };
const AFTERNOON = { start: '14:00', end: '18:00', breakMin: 0 };
const EVENING = { start: '18:00', end: '22:00', breakMin: 0 };
const DAY = { start: '06:00', end: '14:00', breakMin: 60 };
const SWING = { start: '14:00', end: '22:00', breakMin: 60 };
const NIGHT = { start: '22:00', end: '06:00', breakMin: 60 };

function describeJob([login, name, tenureDays, insurance, hours, weekdays]) {
  return { email: `${login}@dangbeon.test`, name, tenureDays, insurance, hours, weekdays };
}

/** Weekdays count from Monday, which is 0. Minsu works at both stores. */
export const CAFE_JOBS = [
  ['minsu', '김민수', 430, 'withholding3_3', MORNING, [0, 2, 4]],
  ['seoyeon', '이서연', 620, 'fourInsurances', MORNING, [1, 3, 5, 6]],
  ['jiho', '정지호', 200, 'withholding3_3', AFTERNOON, [0, 1, 2, 3]],
  ['yuna', '최유나', 120, 'none', AFTERNOON, [4, 5, 6]],
  ['doyun', '강도윤', 380, 'withholding3_3', EVENING, [0, 1, 2, 3, 4]],
  ['haeun', '윤하은', 100, 'none', EVENING, [5, 6]],
].map(describeJob);

export const MART_JOBS = [
  ['sujin', '한수진', 800, 'fourInsurances', DAY, [0, 1, 2, 3, 4]],
  ['junwoo', '오준우', 150, 'none', DAY, [5, 6]],
  ['chaewon', '임채원', 400, 'fourInsurances', SWING, [0, 1, 2, 3, 4]],
  ['minsu', '김민수', 110, 'none', SWING, [5]],
  ['linh', 'Nguyen Linh', 130, 'none', SWING, [6]],
  ['taeyang', '서태양', 500, 'fourInsurances', NIGHT, [0, 1, 2, 3]],
  ['hyunwoo', '신현우', 250, 'withholding3_3', NIGHT, [4, 5, 6]],
].map(describeJob);

export const TEST_LOGINS = [
  { email: OWNER.email, label: 'Owner: 박지영, two stores' },
  { email: CAFE_JOBS[0].email, label: 'Worker: 김민수, two jobs' },
  { email: CAFE_JOBS[1].email, label: 'Worker: 이서연, his colleague' },
  { email: JOB_SEEKER.email, label: 'Worker: 문하린, no job yet' },
  { email: SUPPORT_AGENT.email, label: 'Support desk' },
];
