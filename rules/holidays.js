/** Korean public holidays, substitutes included. An ordinary Sunday is not one. */
import * as publishedYears from '@hyunbinseo/holidays-kr/all';

/** The first pattern that matches a holiday's official Korean name gives its key. */
const NAME_PATTERNS = [
  ['substitute', /^대체공휴일/],
  ['election', /선거/],
  ['seollal', /^설날/],
  ['chuseok', /^추석/],
  ['buddha', /^부처님/],
];

const KEY_BY_MONTH_DAY = {
  '01-01': 'newYear',
  '03-01': 'independence',
  '05-01': 'labour',
  '05-05': 'children',
  '06-06': 'memorial',
  '07-17': 'constitution',
  '08-15': 'liberation',
  '10-03': 'foundation',
  '10-09': 'hangul',
  '12-25': 'christmas',
};

function toHolidayKey(date, [officialName]) {
  const match = NAME_PATTERNS.find(([, pattern]) => pattern.test(officialName));
  return match?.[0] ?? KEY_BY_MONTH_DAY[date.slice(5)] ?? 'temporary';
}

const keysByDate = new Map(
  Object.values(publishedYears)
    .flatMap((year) => Object.entries(year))
    .map(([date, names]) => [date, toHolidayKey(date, names)]),
);

const LAST_PUBLISHED_DATE = `${[...keysByDate.keys()].sort().at(-1).slice(0, 4)}-12-31`;

/** For a later date, lunar and substitute holidays are unknown and only fixed dates count. */
export function isHolidayCalendarPublished(date) {
  return date <= LAST_PUBLISHED_DATE;
}

/** Returns the key of the holiday's name under `pay.holidays`, or null on any other date. */
export function getHolidayKey(date) {
  if (isHolidayCalendarPublished(date)) return keysByDate.get(date) ?? null;
  return KEY_BY_MONTH_DAY[date.slice(5)] ?? null;
}

export function isPublicHoliday(date) {
  return getHolidayKey(date) !== null;
}
