import { execFileSync } from 'node:child_process';

// A Jest worker cannot change its time zone, so the conversions run in a child process.
const ROUND_TRIP_SCRIPT = `
  import { formatTimeOfDay, listDates, MINUTES_PER_DAY } from '@apronlog/domain';
  import { buildNativeProps, formatPickedValue } from './mobile/adapters/dateTimePicker/pickerValues.js';

  const isChanged = (mode) => (value) =>
    formatPickedValue(mode, buildNativeProps({ mode, value }).value) !== value;
  const dates = listDates('2027-01-01', '2027-12-31');
  const times = Array.from({ length: MINUTES_PER_DAY }, (_, index) => formatTimeOfDay(index));
  console.log(JSON.stringify([...dates.filter(isChanged('date')), ...times.filter(isChanged('time'))]));
`;

test.each(['Europe/London', 'America/Santiago', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'a round trip changes no date of a year and no time of day in %s',
  (timeZone) => {
    const changedValuesJson = execFileSync(process.execPath, ['--input-type=module'], {
      input: ROUND_TRIP_SCRIPT,
      env: { TZ: timeZone },
    });

    expect(JSON.parse(changedValuesJson)).toEqual([]);
  },
);
