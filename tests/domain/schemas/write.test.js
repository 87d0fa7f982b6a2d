import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { buildCreateWrite, getWriteSchemaError } from '@apronlog/domain';
import fc from 'fast-check';
import { createTestKitchen } from '../../support/testKitchen.js';
import { PROPERTY_OPTIONS } from '../support/fixtures.js';

const CONTEXT = createTestKitchen().createContext();
const VALID_FIELDS = {
  temperatureReadings: { equipmentId: randomUUID(), valueC: 3.5, source: 'manual', inRange: true },
  correctiveActions: {
    logType: 'temperature',
    logId: randomUUID(),
    actionType: 'other',
    description: 'Moved',
    resolved: false,
  },
  checkSignoffs: { phase: 'opening', itemResults: [{ itemId: randomUUID(), done: true }] },
  logEntries: { type: 'prep', details: { item: 'Salad' }, flagged: false },
  kitchens: { name: '<b>Fish & "chips"</b> 🐟', type: 'cafe' },
  dishes: { name: 'İşkembe çorbası', allergens: [], futureField: 1 },
  reminders: { target: 'temperature', timeOfDay: '00:30', weekdays: [0, 6] },
};

function buildWrite(table, fields) {
  return buildCreateWrite(CONTEXT, table, { ...VALID_FIELDS[table], ...fields });
}

describe('getWriteSchemaError', () => {
  for (const table of Object.keys(VALID_FIELDS)) {
    it(`accepts a valid write to ${table}`, () => {
      assert.equal(getWriteSchemaError(buildWrite(table)), null);
    });
  }

  for (const [description, table, fields, expectedMessage] of [
    ['two decimal places', 'temperatureReadings', { valueC: 4.95 }, /valueC/],
    ['a number as text', 'temperatureReadings', { valueC: '4' }, /valueC/],
    ['30 February', 'temperatureReadings', { businessDate: '2027-02-30' }, /businessDate/],
    ['month 13', 'temperatureReadings', { businessDate: '2027-13-01' }, /businessDate/],
    ['a local timestamp', 'temperatureReadings', { takenAt: '2027-01-04T09:00' }, /takenAt/],
    ['a NUL character', 'temperatureReadings', { note: 'a\0' }, /note/],
    ['a lone surrogate', 'dishes', { futureField: '\uD83D' }, /futureField/],
    ['a padded short description', 'correctiveActions', { description: ' ok   ' }, /description/],
    [
      'N/A without a reason',
      'checkSignoffs',
      { itemResults: [{ itemId: randomUUID(), done: false }] },
      /naReason/,
    ],
    ['the details of another type', 'logEntries', { type: 'delivery' }, /supplier/],
    ['an unknown time zone', 'kitchens', { timeZone: 'Europe/Nowhere' }, /timeZone/],
    ['a blank name', 'kitchens', { name: '  ' }, /name/],
    ['a dated configuration record', 'dishes', { businessDate: '2027-01-04' }, /businessDate/],
    ['unconfirmed allergens', 'dishes', { allergens: undefined }, /allergens/],
    ['an unknown allergen', 'dishes', { allergens: ['nuts'] }, /allergens/],
    ['an oversized payload', 'dishes', { futureField: 'a'.repeat(70_000) }, /length/],
    ['deep nesting', 'dishes', { futureField: [[[[[[[[[1]]]]]]]]] }, /depth/],
    ['the time 24:00', 'reminders', { timeOfDay: '24:00' }, /timeOfDay/],
    ['weekday 7', 'reminders', { weekdays: [7] }, /weekdays/],
  ]) {
    it(`names the cause of ${description}`, () => {
      assert.match(getWriteSchemaError(buildWrite(table, fields)).message, expectedMessage);
    });
  }

  it('rejects an unknown table', () => {
    const write = { ...buildWrite('dishes'), table: 'constructor' };
    assert.match(getWriteSchemaError(write).message, /table/);
  });

  it('rejects arbitrary JSON as a write or a payload without throwing', () => {
    const writeArbitrary = fc.oneof(
      fc.jsonValue(),
      fc.jsonValue().map((payload) => ({ ...buildWrite('dishes'), payload })),
    );
    const property = fc.property(writeArbitrary, (write) => {
      assert.equal(getWriteSchemaError(write).code, 'invalid_write');
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
