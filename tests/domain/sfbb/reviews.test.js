import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  buildReviewFields,
  getLatestReview,
  getReviewContent,
  getReviewSchedule,
  isReviewActionRequired,
  REVIEW_QUESTION_KEYS,
  TEXT_LIMITS,
} from '@apronlog/domain';
import { createTestKitchen } from '../../support/testKitchen.js';
import { addDiaryEntry, getJanuaryTime } from './fixtures.js';

const ALL_ANSWERS = createAnswers({ answer: 'yes' });

function createAnswers(answer) {
  return Object.fromEntries(REVIEW_QUESTION_KEYS.map((questionKey) => [questionKey, answer]));
}

function getNextContent({ recordSet }, now) {
  return getReviewContent(recordSet, { ...getReviewSchedule(recordSet, now), now });
}

function signReview(kitchen, now, input = { answersByKey: ALL_ANSWERS }) {
  const fields = buildReviewFields(getNextContent(kitchen, now), input);
  return kitchen.createRecord('periodicReviews', fields, { now });
}

describe('getReviewSchedule', () => {
  it('is upcoming 27 days after Setup', () => {
    const { recordSet } = createTestKitchen();
    assert.equal(getReviewSchedule(recordSet, getJanuaryTime(28)).status, 'upcoming');
  });

  it('is due 28 days after Setup and covers those days', () => {
    assert.deepEqual(getReviewSchedule(createTestKitchen().recordSet, getJanuaryTime(29)), {
      status: 'due',
      dueDate: '2027-01-29',
      daysUntilDue: 0,
      fromDate: '2027-01-01',
      toDate: '2027-01-28',
      canSign: true,
    });
  });

  it('cannot be signed again on the day of a review', () => {
    const kitchen = createTestKitchen();
    signReview(kitchen, getJanuaryTime(29));
    assert.equal(getReviewSchedule(kitchen.recordSet, getJanuaryTime(29)).canSign, false);
  });

  it('covers the whole backlog when months overdue', () => {
    const { recordSet } = createTestKitchen();
    const { status, fromDate, toDate } = getReviewSchedule(recordSet, '2027-05-10T12:00:00.000Z');
    assert.deepEqual([status, fromDate, toDate], ['overdue', '2027-01-01', '2027-05-09']);
  });

  for (const [name, signedDate, expectedDueDate] of [
    ['an early', '2027-01-25', '2027-02-22'],
    ['a punctual', '2027-01-29', '2027-02-26'],
    ['a late', '2027-05-10', '2027-06-07'],
  ]) {
    it(`starts a 28-day period on the day of ${name} review`, () => {
      const kitchen = createTestKitchen();
      const { signedAt } = signReview(kitchen, `${signedDate}T12:00:00.000Z`);
      const { fromDate, dueDate } = getReviewSchedule(kitchen.recordSet, signedAt);
      assert.deepEqual([fromDate, dueDate], [signedDate, expectedDueDate]);
    });
  }

  it('ignores a review dated in the future', () => {
    const kitchen = createTestKitchen();
    signReview(kitchen, '2027-06-01T12:00:00.000Z');
    assert.equal(getReviewSchedule(kitchen.recordSet, getJanuaryTime(29)).status, 'due');
  });
});

describe('getLatestReview', () => {
  it('returns null when the only review is voided', () => {
    const kitchen = createTestKitchen();
    kitchen.updateRecord(signReview(kitchen, getJanuaryTime(29)), { voided: true });
    assert.equal(getLatestReview(kitchen.recordSet), null);
  });

  it('returns the review of the latest period', () => {
    const kitchen = createTestKitchen();
    signReview(kitchen, getJanuaryTime(10));
    const expectedReview = signReview(kitchen, getJanuaryTime(29));
    assert.equal(getLatestReview(kitchen.recordSet), expectedReview);
  });
});

describe('getReviewContent', () => {
  it('lists only the open flags of the period', () => {
    const kitchen = createTestKitchen();
    const fridge = kitchen.addEquipment();
    const openReading = kitchen.addReading(fridge, 7, { now: getJanuaryTime(2) });
    kitchen.addAction(kitchen.addReading(fridge, 8), { recheckValueC: 3, resolved: true });
    kitchen.addReading(fridge, 9, { now: getJanuaryTime(29) });
    const { openFlags } = getNextContent(kitchen, getJanuaryTime(29));
    assert.deepEqual(
      openFlags.map(({ id }) => id),
      [openReading.id],
    );
  });

  it('has evidence for 12 questions on the day of Setup', () => {
    const { questions } = getNextContent(createTestKitchen(), getJanuaryTime(1));
    assert.equal(questions.filter(({ evidence }) => evidence).length, 12);
  });
});

describe('buildReviewFields', () => {
  it('stores the repeated problems', () => {
    const { repeatedProblems } = signReview(createTestKitchen(), getJanuaryTime(29));
    assert.deepEqual(repeatedProblems, [{ type: 'unsigned_diary', key: 'diary', count: 28 }]);
  });

  it('throws for an unanswered question', () => {
    const input = { answersByKey: { ...ALL_ANSWERS, probes_checked: { note: 'Later' } } };
    assert.throws(
      () => signReview(createTestKitchen(), getJanuaryTime(29), input),
      /no answer for probes_checked/,
    );
  });

  it('throws for an empty period', () => {
    assert.throws(() => signReview(createTestKitchen(), getJanuaryTime(1)), /toDate must be/);
  });

  it('stays within the payload limit with the longest texts and 61 problems', () => {
    const kitchen = createTestKitchen();
    for (let index = 0; index < 180; index += 1) {
      const description = String(index % 60).padEnd(TEXT_LIMITS.note, 'x');
      addDiaryEntry(kitchen, 'note', { description }, getJanuaryTime(2));
    }
    const review = signReview(kitchen, getJanuaryTime(29), {
      answersByKey: createAnswers({ answer: 'no', note: 'x'.repeat(TEXT_LIMITS.note) }),
      problems: 'x'.repeat(TEXT_LIMITS.body),
      actions: 'x'.repeat(TEXT_LIMITS.body),
    });
    assert.equal(review.repeatedProblemCount, 61);
  });
});

describe('isReviewActionRequired', () => {
  const repeatedProblem = { type: 'unsigned_diary', key: 'diary', count: 3 };

  for (const [caseName, repeatedProblems, problems, expected] of [
    ['a repeated problem', [repeatedProblem], '', true],
    ['a serious problem', [], 'Mice', true],
    ['blank text and no repeated problem', [], '  ', false],
  ]) {
    it(`is ${expected} for ${caseName}`, () => {
      assert.equal(isReviewActionRequired({ repeatedProblems }, problems), expected);
    });
  }
});
