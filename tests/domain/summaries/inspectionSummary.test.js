import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { EMPTY_RECORD_SET, getInspectionSummary } from '@apronlog/domain';
import { createTestKitchen } from '../../support/testKitchen.js';
import {
  addDelivery,
  addReview,
  createScheduledKitchen,
  getJanuaryTime,
} from '../support/fixtures.js';

const PERIOD = { fromDate: '2027-01-04', toDate: '2027-01-05', now: getJanuaryTime(6, '12:00') };

describe('getInspectionSummary', () => {
  it('has no records when nothing was logged in the period', () => {
    const { kitchen, fridge } = createScheduledKitchen();
    kitchen.addReading(fridge, 3, { now: getJanuaryTime(4, '00:40') });
    assert.equal(getInspectionSummary(kitchen.recordSet, PERIOD).hasRecords, false);
  });

  it('has records when only a delivery was logged', () => {
    const kitchen = createTestKitchen();
    addDelivery(kitchen, {}, { now: getJanuaryTime(5, '09:00') });
    assert.equal(getInspectionSummary(kitchen.recordSet, PERIOD).hasRecords, true);
  });

  it('reports each area of a kitchen that kept records on one morning of two days', () => {
    const { kitchen, fridge } = createScheduledKitchen();
    const item = kitchen.createRecord('checkItems', { phase: 'opening', label: 'Hot water' });
    const task = kitchen.createRecord('cleaningTasks', {
      name: 'Floors',
      frequency: 'daily',
      intervalDays: 1,
      firstDueDate: '2027-01-04',
    });
    kitchen.addReading(fridge, 7, { now: getJanuaryTime(4, '09:00') });
    kitchen.createRecord('checkSignoffs', {
      phase: 'opening',
      itemResults: [{ itemId: item.id, done: true }],
    });
    kitchen.createRecord('cleaningCompletions', { taskId: task.id });
    kitchen.createRecord('diaryEntries', { type: 'signature', details: {} });
    const { temperatures, signoffs, cleaning, diary } = getInspectionSummary(
      kitchen.recordSet,
      PERIOD,
    );
    assert.deepEqual(
      [temperatures, signoffs, cleaning, diary].map((section) => section.completionPercentage),
      [25, 50, 50, 50],
    );
  });

  it('lists the records that marked a date of the period as closed', () => {
    const kitchen = createTestKitchen();
    const override = kitchen.createRecord('openDateOverrides', { date: '2027-01-05', open: false });
    kitchen.createRecord('openDateOverrides', { date: '2027-01-06', open: false });
    assert.deepEqual(getInspectionSummary(kitchen.recordSet, PERIOD).openDateOverrides, [override]);
  });

  it('includes the latest review', () => {
    const kitchen = createTestKitchen();
    const review = addReview(kitchen, { now: getJanuaryTime(5, '09:00') });
    assert.equal(getInspectionSummary(kitchen.recordSet, PERIOD).latestReview, review);
  });

  it('has no records before Setup', () => {
    assert.equal(getInspectionSummary(EMPTY_RECORD_SET, PERIOD).hasRecords, false);
  });
});
