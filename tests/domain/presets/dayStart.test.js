import assert from 'node:assert/strict';
import { it } from 'node:test';
import { getAdjustedDayStartTime, getDayStartTimeError } from '@apronlog/domain';

const KITCHEN = { openingTime: '12:00', closingTime: '01:00', dayStartTime: '04:00' };

for (const [time, expectedError] of [
  ['00:59', { code: 'before_closing', timeOfDay: '01:00' }],
  ['01:00', null],
  ['12:00', null],
  ['12:01', { code: 'after_opening', timeOfDay: '12:00' }],
]) {
  it(`validates day start ${time} against hours of 12:00 to 01:00`, () => {
    assert.deepEqual(
      getDayStartTimeError(time, { kitchen: KITCHEN, reminders: [] }),
      expectedError,
    );
  });
}

for (const [time, expectedError] of [
  ['01:30', { code: 'crosses_reminder', timeOfDay: '01:30' }],
  ['01:31', null],
  ['11:30', null],
  ['11:31', { code: 'crosses_reminder', timeOfDay: '11:30' }],
]) {
  it(`validates day start ${time} against reminders at 11:30 and 01:30`, () => {
    const reminders = [{ timeOfDay: '11:30' }, { timeOfDay: '01:30' }];

    assert.deepEqual(getDayStartTimeError(time, { kitchen: KITCHEN, reminders }), expectedError);
  });
}

for (const [behavior, dayStartTime, expectedTime] of [
  ['derives a default day start again', '04:00', '05:00'],
  ['keeps a custom day start that is still valid', '06:00', '06:00'],
  ['replaces a custom day start after the new opening time', '10:00', '05:00'],
  ['replaces a custom day start before the new closing time', '02:00', '05:00'],
]) {
  it(`${behavior} when the hours change`, () => {
    const hours = { openingTime: '09:00', closingTime: '03:00' };

    assert.deepEqual(getAdjustedDayStartTime({ ...KITCHEN, dayStartTime }, hours), expectedTime);
  });
}
