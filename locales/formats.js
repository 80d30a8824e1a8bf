import { MINUTES_PER_HOUR, toKoreanDate, toKoreanTime } from '@dangbeon/rules/time.js';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ko } from 'date-fns/locale/ko';
import { parseISO } from 'date-fns/parseISO';

const CONVENTIONS = {
  en: {
    locale: enUS,
    wonPrefix: '₩',
    wonSuffix: '',
    hourUnit: ' h',
    minuteUnit: ' min',
    patterns: { day: 'EEE, MMM d', monthDay: 'MMM d', date: 'MMM d, yyyy', month: 'MMMM yyyy' },
  },
  ko: {
    locale: ko,
    wonPrefix: '',
    wonSuffix: '원',
    hourUnit: '시간',
    minuteUnit: '분',
    patterns: {
      day: 'M월 d일 (EEE)',
      monthDay: 'M월 d일',
      date: 'yyyy년 M월 d일',
      month: 'yyyy년 M월',
    },
  },
};

// Both languages group digits by three with commas.
const numberFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 3 });

/**
 * Returns the formatters of a language, keyed by format name. Translations use the same names:
 * `{{amount, won}}`. `time` and `dateTime` take an ISO instant or epoch milliseconds.
 */
export function createFormats(language) {
  const { locale, wonPrefix, wonSuffix, hourUnit, minuteUnit, patterns } = CONVENTIONS[language];

  function formatDate(date, pattern) {
    return format(parseISO(date), pattern, { locale });
  }

  function formatWon(amount) {
    const sign = amount < 0 ? '−' : '';
    return `${sign}${wonPrefix}${numberFormat.format(Math.abs(amount))}${wonSuffix}`;
  }

  function formatDuration(totalMinutes) {
    const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
    const minutes = totalMinutes % MINUTES_PER_HOUR;
    const hourText = `${numberFormat.format(hours)}${hourUnit}`;
    if (minutes === 0) return hourText;
    return hours === 0 ? `${minutes}${minuteUnit}` : `${hourText} ${minutes}${minuteUnit}`;
  }

  function formatDateTime(instant) {
    const epochMs = new Date(instant).getTime();
    return `${formatDate(toKoreanDate(epochMs), patterns.monthDay)} ${toKoreanTime(epochMs)}`;
  }

  return {
    number: (value) => numberFormat.format(value),
    won: formatWon,
    duration: formatDuration,
    weekday: (date) => formatDate(date, 'EEE'),
    day: (date) => formatDate(date, patterns.day),
    monthDay: (date) => formatDate(date, patterns.monthDay),
    date: (date) => formatDate(date, patterns.date),
    month: (date) => formatDate(date, patterns.month),
    shortMonth: (date) => formatDate(date, 'MMM'),
    time: (instant) => toKoreanTime(new Date(instant).getTime()),
    dateTime: formatDateTime,
  };
}
