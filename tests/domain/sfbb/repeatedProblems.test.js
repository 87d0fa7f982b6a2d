import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { getReviewContent } from '@apronlog/domain';
import { createTestKitchen } from '../../support/testKitchen.js';
import {
  addCheckItem,
  addDailyTask,
  addDelivery,
  addDiaryEntry,
  addReminder,
  getJanuaryTime,
  signPhase,
} from './fixtures.js';

const PERIOD = { fromDate: '2027-01-01', toDate: '2027-01-03', now: getJanuaryTime(4) };

/** Lists the problems of `expectedType` as `[name or key, count]`. */
function getProblems({ recordSet }, expectedType) {
  return getReviewContent(recordSet, PERIOD)
    .repeatedProblems.filter(({ type }) => type === expectedType)
    .map(({ name, key, count }) => [name ?? key, count]);
}

describe('repeated problems', () => {
  it('lists the equipment item with 3 flags and not the one with 2', () => {
    const kitchen = createTestKitchen();
    const saladFridge = kitchen.addEquipment();
    const meatFridge = kitchen.addEquipment({ name: 'Meat fridge' });
    [6, 7, 8].forEach((valueC) => kitchen.addReading(saladFridge, valueC));
    [6, 7].forEach((valueC) => kitchen.addReading(meatFridge, valueC));
    assert.deepEqual(getProblems(kitchen, 'equipment_flag'), [['Salad fridge', 3]]);
  });

  it('does not count a withdrawn flag', () => {
    const kitchen = createTestKitchen();
    const fridge = kitchen.addEquipment();
    const [reading] = [6, 7, 8].map((valueC) => kitchen.addReading(fridge, valueC));
    kitchen.correctRecord(reading, { valueC: 3, inRange: true });
    assert.deepEqual(getProblems(kitchen, 'equipment_flag'), []);
  });

  it('groups delivery flags by log type', () => {
    const kitchen = createTestKitchen();
    [1, 2, 3].forEach((day) => addDelivery(kitchen, { valueC: 12 }, getJanuaryTime(day)));
    assert.deepEqual(getProblems(kitchen, 'log_flag'), [['delivery', 3]]);
  });

  it('matches notes regardless of case, accents, spaces and a final full stop', () => {
    const kitchen = createTestKitchen();
    for (const description of ['Gider tıkalı', 'GİDER  TIKALI', 'gider tikali.']) {
      addDiaryEntry(kitchen, 'note', { description }, getJanuaryTime(2));
    }
    assert.deepEqual(getProblems(kitchen, 'diary_note'), [['Gider tıkalı', 3]]);
  });

  it('counts an N/A item once per day', () => {
    const kitchen = createTestKitchen();
    addCheckItem(kitchen, 'opening');
    for (const day of [1, 2, 3, 3]) {
      signPhase(kitchen, 'opening', getJanuaryTime(day), { naReason: 'Broken' });
    }
    assert.deepEqual(getProblems(kitchen, 'not_applicable_item'), [['Lights', 3]]);
  });

  it('lists missed sign-offs by phase', () => {
    const kitchen = createTestKitchen();
    addCheckItem(kitchen, 'closing');
    assert.deepEqual(getProblems(kitchen, 'missed_signoff'), [['closing', 3]]);
  });

  it('lists missed temperature checks by equipment item', () => {
    const kitchen = createTestKitchen();
    kitchen.addEquipment();
    addReminder(kitchen, 'temperature', '15:00');
    assert.deepEqual(getProblems(kitchen, 'missed_temperature'), [['Salad fridge', 3]]);
  });

  it('lists missed cleaning by task', () => {
    const kitchen = createTestKitchen();
    addDailyTask(kitchen);
    assert.deepEqual(getProblems(kitchen, 'missed_cleaning'), [['Floors', 3]]);
  });
});
