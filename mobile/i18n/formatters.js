import {
  addDays,
  getBusinessDate,
  getLocalDateTime,
  getLocalizedText,
  MINUTES_PER_DAY,
} from '@apronlog/domain';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { tr } from 'date-fns/locale/tr';

const DATE_LOCALES = { en: enGB, tr };
export const DECIMAL_SEPARATORS = { en: '.', tr: ',' };
export const MINUS_SIGN = '−';

const SHARED_DATE_PATTERNS = {
  short: 'd MMM',
  medium: 'd MMM yyyy',
  weekday: 'EEEE',
  month: 'MMMM yyyy',
};
const DATE_PATTERNS = {
  en: { ...SHARED_DATE_PATTERNS, long: 'EEEE d MMMM', weekdayAndDate: 'EEE d MMM' },
  tr: { ...SHARED_DATE_PATTERNS, long: 'd MMMM EEEE', weekdayAndDate: 'd MMM EEE' },
};

/** Formats `valueC` with one decimal place and no unit, as the keypad would type it. */
export function formatTemperatureValue(valueC, language) {
  return valueC.toFixed(1).replace('-', MINUS_SIGN).replace('.', DECIMAL_SEPARATORS[language]);
}

/** Returns the two dates that `createFormatters` needs from the clock. */
export function getCurrentDates(now, kitchen) {
  return {
    businessDate: getBusinessDate(now, kitchen),
    calendarDate: getLocalDateTime(now, kitchen.timeZone).date,
  };
}

/** Builds the display formatters of screens and reports. Times are in the kitchen's `timeZone`. */
export function createFormatters({ t, language, timeZone, businessDate, calendarDate }) {
  const locale = DATE_LOCALES[language];
  const dateTextCache = new Map();

  /** Formats a 'YYYY-MM-DD' date in one of the DATE_PATTERNS styles. */
  function formatDate(date, style = 'medium') {
    const key = `${date} ${style}`;
    if (!dateTextCache.has(key)) {
      // Noon exists on every date in every device zone.
      const [year, month, day] = date.split('-').map(Number);
      const noon = new Date(year, month - 1, day, 12);
      dateTextCache.set(key, format(noon, DATE_PATTERNS[language][style], { locale }));
    }
    return dateTextCache.get(key);
  }

  function formatRelativeDate(date, currentDate, style) {
    if (date === currentDate) return t('common.today');
    if (date === addDays(currentDate, -1)) return t('common.yesterday');
    if (date === addDays(currentDate, 1)) return t('common.tomorrow');
    const isCurrentYear = date.slice(0, 4) === currentDate.slice(0, 4);
    return formatDate(date, isCurrentYear ? style : 'medium');
  }

  return {
    language,
    formatDate,

    /** A business date: "Today", "Yesterday" or "Mon 4 Jan". */
    formatDay: (date) => formatRelativeDate(date, businessDate, 'weekdayAndDate'),

    /** A weekday number: "Mon", or "Monday" for `width` 'wide'. */
    formatWeekday: (weekday, width = 'abbreviated') => locale.localize.day(weekday, { width }),

    /** "10:41" */
    formatTime: (timestamp) => getLocalDateTime(timestamp, timeZone).timeOfDay,

    /** "Today 10:41" or "4 Jan 10:41", by the calendar date. */
    formatTimestamp(timestamp) {
      const { date, timeOfDay } = getLocalDateTime(timestamp, timeZone);
      return `${formatRelativeDate(date, calendarDate, 'short')} ${timeOfDay}`;
    },

    /** "7 Jan 2027 10:41", for print. */
    formatFullTimestamp(timestamp) {
      const { date, timeOfDay } = getLocalDateTime(timestamp, timeZone);
      return `${formatDate(date)} ${timeOfDay}`;
    },

    /** "45 min", "1 h 30 min" or "2 d 3 h". */
    formatDuration(minuteCount) {
      const totalMinutes = Math.max(0, Math.round(minuteCount));
      const days = Math.floor(totalMinutes / MINUTES_PER_DAY);
      const hours = Math.floor(totalMinutes / 60) % 24;
      const minutes = totalMinutes % 60;
      const parts = [
        days > 0 && t('common.duration.days', { days }),
        hours > 0 && t('common.duration.hours', { hours }),
        days === 0 && (minutes > 0 || hours === 0) && t('common.duration.minutes', { minutes }),
      ];
      return parts.filter(Boolean).join(' ');
    },

    /** A measured value: "−19.0°C". */
    formatTemperature: (valueC) => `${formatTemperatureValue(valueC, language)}°C`,

    /** A limit, without a trailing zero: "−18°C". */
    formatLimit: (valueC) => `${formatTemperatureValue(valueC, language).replace(/[.,]0$/, '')}°C`,

    /** "93%" in English, "%93" in Turkish. */
    formatPercentage: (value) => t('common.percentage', { value }),

    /** A record's text field in this language, or as it was typed. */
    formatText: (record, field) => getLocalizedText(record, field, language),
  };
}
