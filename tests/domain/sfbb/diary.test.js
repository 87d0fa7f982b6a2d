import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  getDiaryDay,
  getDiaryDayStatus,
  getDiarySummary,
  getProbeCheckVerdict,
} from '@apronlog/domain';
import { createTestKitchen } from '../../support/testKitchen.js';
import {
  addCheckItem,
  addDailyTask,
  addDiaryEntry,
  getJanuaryTime,
  signDiary,
  signPhase,
} from './fixtures.js';

const NOW = getJanuaryTime(5);

// Each row is [businessDate, expectedStatus, expectedCanWrite].
const DAY_CASES = [
  ['2026-12-31', 'before_setup', false],
  ['2027-01-01', 'signed', true],
  ['2027-01-02', 'unsigned', true],
  ['2027-01-03', 'closed', true],
  ['2027-01-05', 'today', true],
  ['2027-01-06', 'future', false],
];

// Each row is [icedValueC, boilingValueC, expectedIsAccurate].
const PROBE_CASES = [
  [-1, 99, true],
  [1, 101, true],
  [-1.1, 100, false],
  [1.1, 100, false],
  [0, 98.9, false],
  [0, 101.1, false],
  [null, 100, false],
];

/** The kitchen is closed on Sundays, and its first day is signed. */
function createDiaryKitchen() {
  const kitchen = createTestKitchen({ openWeekdays: [1, 2, 3, 4, 5, 6] });
  signDiary(kitchen, getJanuaryTime(1, '22:00'));
  return kitchen;
}

describe('getDiaryDayStatus', () => {
  for (const [businessDate, expectedStatus] of DAY_CASES) {
    it(`returns ${expectedStatus} for ${businessDate}`, () => {
      const { recordSet } = createDiaryKitchen();
      assert.equal(getDiaryDayStatus(recordSet, businessDate, NOW), expectedStatus);
    });
  }

  it('ignores a voided signature', () => {
    const kitchen = createTestKitchen();
    kitchen.correctRecord(signDiary(kitchen, getJanuaryTime(2)), { voided: true });
    assert.equal(getDiaryDayStatus(kitchen.recordSet, '2027-01-02', NOW), 'unsigned');
  });
});

describe('canWrite of getDiaryDay', () => {
  for (const [businessDate, status, expectedCanWrite] of DAY_CASES) {
    it(`returns ${expectedCanWrite} for status ${status}`, () => {
      const { recordSet } = createDiaryKitchen();
      assert.equal(getDiaryDay(recordSet, businessDate, NOW).canWrite, expectedCanWrite);
    });
  }

  it('refuses the calendar date before its business day starts', () => {
    const { recordSet } = createDiaryKitchen();
    assert.equal(getDiaryDay(recordSet, '2027-01-05', getJanuaryTime(5, '00:40')).canWrite, false);
  });
});

describe('getDiaryDay', () => {
  it('returns the sign-off of each phase', () => {
    const kitchen = createTestKitchen();
    addCheckItem(kitchen, 'opening');
    const opening = signPhase(kitchen, 'opening', NOW);
    const { signoffs } = getDiaryDay(kitchen.recordSet, '2027-01-05', NOW);
    assert.deepEqual(signoffs, { opening, closing: null });
  });

  it("totals the day's readings, cleaning and flags", () => {
    const kitchen = createTestKitchen();
    const task = addDailyTask(kitchen);
    kitchen.addReading(kitchen.addEquipment(), 7.2, { now: NOW });
    kitchen.createRecord('cleaningCompletions', { taskId: task.id });
    const { temperatures, cleaning, flags } = getDiaryDay(kitchen.recordSet, '2027-01-05', NOW);
    assert.deepEqual([temperatures.readingCount, cleaning.doneCount, flags.length], [1, 1, 1]);
  });

  it('marks a signature as late from the start of the next business day', () => {
    const kitchen = createTestKitchen();
    signDiary(kitchen, getJanuaryTime(3, '03:59'), { businessDate: '2027-01-02' });
    signDiary(kitchen, getJanuaryTime(3, '04:00'), { businessDate: '2027-01-02' });
    const { signatures } = getDiaryDay(kitchen.recordSet, '2027-01-02', NOW);
    assert.deepEqual(
      signatures.map(({ isLate }) => isLate),
      [false, true],
    );
  });

  it('returns who marked the day as closed', () => {
    const kitchen = createTestKitchen();
    kitchen.createRecord('openDateOverrides', { date: '2027-01-02', open: false });
    const { openDateOverride } = getDiaryDay(kitchen.recordSet, '2027-01-02', NOW);
    assert.equal(openDateOverride.staffId, kitchen.ownerUserId);
  });

  it('refuses a signature on a closed day', () => {
    assert.equal(getDiaryDay(createDiaryKitchen().recordSet, '2027-01-03', NOW).canSign, false);
  });

  it('has no totals for a future day', () => {
    const day = getDiaryDay(createDiaryKitchen().recordSet, '2027-01-06', NOW);
    assert.deepEqual([day.temperatures, day.cleaning], [null, null]);
  });
});

describe('getDiarySummary', () => {
  const period = { fromDate: '2026-12-28', toDate: '2027-01-08', now: NOW };

  it('groups entries by type', () => {
    const kitchen = createTestKitchen();
    addDiaryEntry(kitchen, 'note', { description: 'New supplier' }, NOW);
    const extraCheck = addDiaryEntry(kitchen, 'extra_check', { checkType: 'pests' }, NOW);
    const { entriesByType } = getDiarySummary(kitchen.recordSet, period);
    assert.deepEqual(entriesByType.extra_check, [{ ...extraCheck, isLate: false }]);
  });

  it('counts the open days that have ended', () => {
    const kitchen = createDiaryKitchen();
    signDiary(kitchen, NOW, { businessDate: '2027-01-04' });
    const { entriesByType, ...figures } = getDiarySummary(kitchen.recordSet, period);
    assert.deepEqual(figures, {
      openDayCount: 3,
      signedDayCount: 2,
      completionPercentage: 66,
      unsignedDates: ['2027-01-02'],
      lateSignedDates: ['2027-01-04'],
    });
  });

  it('counts today once when it has two signatures', () => {
    const kitchen = createDiaryKitchen();
    signDiary(kitchen, NOW);
    signDiary(kitchen, NOW);
    const { signedDayCount, openDayCount } = getDiarySummary(kitchen.recordSet, period);
    assert.deepEqual([signedDayCount, openDayCount], [2, 4]);
  });
});

describe('getProbeCheckVerdict', () => {
  for (const [icedValueC, boilingValueC, expectedIsAccurate] of PROBE_CASES) {
    it(`${expectedIsAccurate ? 'passes' : 'fails'} ${icedValueC} and ${boilingValueC}`, () => {
      const { isAccurate } = getProbeCheckVerdict({ icedValueC, boilingValueC });
      assert.equal(isAccurate, expectedIsAccurate);
    });
  }
});
