import { createI18n } from '@/i18n/createI18n';
import { createFormatters } from '@/i18n/formatters';

function getFormatters(language = 'en') {
  const dates = { businessDate: '2027-01-07', calendarDate: '2027-01-07' };
  return createFormatters({
    t: createI18n(language).t,
    language,
    timeZone: 'Europe/London',
    ...dates,
  });
}

test.each([
  [0, '0 min'],
  [60, '1 h'],
  [90, '1 h 30 min'],
  [1440, '1 d'],
  [1630, '1 d 3 h'],
])('formats %d minutes as %s', (minuteCount, expectedText) => {
  expect(getFormatters().formatDuration(minuteCount)).toBe(expectedText);
});

test.each([
  ['2027-01-07T10:41:00.000Z', 'Today 10:41'],
  ['2027-01-06T23:59:00.000Z', 'Yesterday 23:59'],
  ['2026-08-01T23:30:00.000Z', '2 Aug 2026 00:30'],
])('formats %s as %s', (timestamp, expectedText) => {
  expect(getFormatters().formatTimestamp(timestamp)).toBe(expectedText);
});

test.each([
  ['en', 'long', 'Thursday 7 January'],
  ['en', 'weekdayAndDate', 'Thu 7 Jan'],
  ['tr', 'long', '7 Ocak Perşembe'],
  ['tr', 'weekdayAndDate', '7 Oca Per'],
])('formats a date in %s in the %s style as %s', (language, style, expectedText) => {
  expect(getFormatters(language).formatDate('2027-01-07', style)).toBe(expectedText);
});

test('formats a temperature with a decimal comma in Turkish', () => {
  expect(getFormatters('tr').formatTemperature(-19)).toBe('−19,0°C');
});
