import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { getDiaryDayFindings, getLinkedLogFindings, WEEKDAYS } from '@apronlog/domain';
import { createTestKitchen } from '../../support/testKitchen.js';

const NOW = '2027-01-07T10:41:00.000Z';

function createKitchenWithFridge() {
  const kitchen = createTestKitchen();
  kitchen.createRecord('reminders', {
    target: 'temperature',
    timeOfDay: '10:00',
    weekdays: WEEKDAYS,
  });
  return { kitchen, fridge: kitchen.addEquipment() };
}

describe('getDiaryDayFindings', () => {
  for (const [businessDate, type, severity] of [
    ['2027-01-06', 'temperatures_missed', 'error'],
    ['2027-01-07', 'temperatures_pending', 'warning'],
  ]) {
    it(`reports ${type} on ${businessDate} without a reading`, () => {
      const { kitchen } = createKitchenWithFridge();

      const findings = getDiaryDayFindings(kitchen.recordSet, businessDate, NOW);

      assert.deepEqual(findings, [{ type, severity, count: 1 }]);
    });
  }

  for (const [behavior, businessDate, expectedTypes] of [
    ['omits an open flag of a later day', '2027-01-05', []],
    ['lists an open flag of the same day', '2027-01-06', ['open_flags']],
    ['lists an open flag of an earlier day', '2027-01-07', ['open_flags']],
  ]) {
    it(behavior, () => {
      const kitchen = createTestKitchen();
      kitchen.addReading(kitchen.addEquipment(), 7.2, { now: '2027-01-06T10:00:00.000Z' });

      const findings = getDiaryDayFindings(kitchen.recordSet, businessDate, NOW);

      assert.deepEqual(
        findings.map(({ type }) => type),
        expectedTypes,
      );
    });
  }

  it('omits a phase whose first item was created later', () => {
    const kitchen = createTestKitchen();
    kitchen.createRecord('checkItems', { phase: 'opening', label: 'Hot water' }, { now: NOW });

    assert.deepEqual(getDiaryDayFindings(kitchen.recordSet, '2027-01-06', NOW), []);
  });
});

describe('getLinkedLogFindings', () => {
  it('reports success when all due equipment has a reading', () => {
    const { kitchen, fridge } = createKitchenWithFridge();
    kitchen.addReading(fridge, 3, { now: NOW });

    assert.deepEqual(getLinkedLogFindings(kitchen.recordSet, NOW).temperature, [
      { type: 'temperature_progress', severity: 'success', count: 1, total: 1 },
    ]);
  });

  it('reports overdue cleaning after the progress', () => {
    const kitchen = createTestKitchen();
    kitchen.createRecord('cleaningTasks', {
      name: 'Floors',
      frequency: 'daily',
      intervalDays: 1,
      firstDueDate: '2027-01-06',
    });

    assert.deepEqual(getLinkedLogFindings(kitchen.recordSet, NOW).cleaning, [
      { type: 'cleaning_progress', severity: 'warning', count: 0, total: 1 },
      { type: 'overdue', severity: 'error', count: 1 },
    ]);
  });

  it('reports no success when nothing is due', () => {
    assert.deepEqual(getLinkedLogFindings(createTestKitchen().recordSet, NOW).cleaning, [
      { type: 'nothing_due', severity: 'neutral' },
    ]);
  });

  it("counts today's Prove it entries", () => {
    const kitchen = createTestKitchen();
    const method = kitchen.createRecord('safeMethods', { title: 'Cooking', body: '', version: 1 });
    const details = { methodId: method.id, food: 'Chicken', description: 'Probed' };
    kitchen.createRecord('diaryEntries', { type: 'prove_it', details }, { now: NOW });

    assert.deepEqual(getLinkedLogFindings(kitchen.recordSet, NOW).prove_it, [
      { type: 'recorded', severity: 'success', count: 1 },
    ]);
  });
});
