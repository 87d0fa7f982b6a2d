import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  buildSignoffFields,
  getCheckDraftProgress,
  getCheckItems,
  getDaySignoff,
  getLocalizedText,
  getSignoffSummary,
  LANGUAGES,
  NOT_APPLICABLE_SUGGESTIONS,
} from '@apronlog/domain';
import { createTestKitchen } from '../../support/testKitchen.js';
import { addCheckItem, addStarterRecord, getJanuaryTime, signPhase } from './fixtures.js';

const ITEMS = [{ id: 'first' }, { id: 'second' }, { id: 'third' }];
const TWO_TICKS = { first: { done: true }, second: { done: true } };
const PERIOD = { fromDate: '2026-12-30', toDate: '2027-01-05', now: getJanuaryTime(3, '23:00') };

// Each row is [name, resultOfThirdItem, expectedCanSign].
const DRAFT_CASES = [
  ['refuses 2 ticks of 3', undefined, false],
  ['accepts 3 ticks of 3', { done: true }, true],
  ['accepts an N/A with a typed reason', { done: false, naReason: 'No oven' }, true],
  ['accepts an N/A with a suggestion', { naReason: NOT_APPLICABLE_SUGGESTIONS[0] }, true],
  ['refuses an N/A with a blank reason', { done: false, naReason: '  ' }, false],
  ['refuses an oversized reason', { done: false, naReason: 'x'.repeat(201) }, false],
];

function createKitchenWithItem(kitchenFields) {
  const kitchen = createTestKitchen(kitchenFields);
  return { kitchen, item: addStarterRecord(kitchen, 'opening_check_pests') };
}

function getResultTexts({ itemResults }, field) {
  return LANGUAGES.map((language) => getLocalizedText(itemResults[0], field, language));
}

function getGapDates(kitchen) {
  return getSignoffSummary(kitchen.recordSet, PERIOD).gaps.map(({ businessDate }) => businessDate);
}

describe('getCheckItems', () => {
  it('omits archived items and the other phase', () => {
    const { kitchen, item } = createKitchenWithItem();
    addCheckItem(kitchen, 'closing');
    kitchen.updateRecord(addCheckItem(kitchen, 'opening'), { archived: true });
    assert.deepEqual(getCheckItems(kitchen.recordSet, 'opening'), [item]);
  });
});

describe('getCheckDraftProgress', () => {
  for (const [name, third, expectedCanSign] of DRAFT_CASES) {
    it(name, () => {
      assert.equal(getCheckDraftProgress(ITEMS, { ...TWO_TICKS, third }).canSign, expectedCanSign);
    });
  }

  it('ignores the tick of a deleted item', () => {
    const progress = getCheckDraftProgress(ITEMS, { ...TWO_TICKS, deleted: { done: true } });
    assert.deepEqual(progress, { answeredCount: 2, remainingCount: 1, canSign: false });
  });

  it('refuses an empty list', () => {
    assert.equal(getCheckDraftProgress([], {}).canSign, false);
  });
});

describe('buildSignoffFields', () => {
  it('keeps the signed wording in both languages after the item is edited', () => {
    const { kitchen, item } = createKitchenWithItem();
    const signoff = signPhase(kitchen, 'opening', getJanuaryTime(1));
    kitchen.updateRecord(item, { label: 'Traps are empty', translations: null });
    assert.deepEqual(getResultTexts(kitchen.reloadRecord(signoff), 'label'), [
      'No signs of pests anywhere',
      'Hiçbir yerde haşere izi yok',
    ]);
  });

  it('stores a suggested reason in both languages', () => {
    const { kitchen } = createKitchenWithItem();
    const [naReason] = NOT_APPLICABLE_SUGGESTIONS;
    const signoff = signPhase(kitchen, 'opening', getJanuaryTime(1), { naReason });
    assert.deepEqual(getResultTexts(signoff, 'naReason'), [naReason.en, naReason.tr]);
  });

  it('stores a typed reason as typed', () => {
    const { kitchen } = createKitchenWithItem();
    const signoff = signPhase(kitchen, 'opening', getJanuaryTime(1), { naReason: ' Bozuk ' });
    assert.deepEqual(getResultTexts(signoff, 'naReason'), ['Bozuk', 'Bozuk']);
  });

  it('throws for an incomplete draft', () => {
    assert.throws(() => buildSignoffFields('opening', ITEMS, TWO_TICKS), /received 2 of 3/);
  });
});

describe('getDaySignoff', () => {
  it('assigns a sign-off after midnight to the previous day', () => {
    const kitchen = createTestKitchen();
    addCheckItem(kitchen, 'closing');
    const signoff = signPhase(kitchen, 'closing', getJanuaryTime(2, '00:40'));
    assert.equal(getDaySignoff(kitchen.recordSet, '2027-01-01', 'closing'), signoff);
  });

  it('ignores a voided sign-off', () => {
    const { kitchen } = createKitchenWithItem();
    kitchen.correctRecord(signPhase(kitchen, 'opening', getJanuaryTime(1)), { voided: true });
    assert.equal(getDaySignoff(kitchen.recordSet, '2027-01-01', 'opening'), null);
  });
});

describe('getSignoffSummary', () => {
  it('lists gaps from Setup to yesterday for the phase that has items', () => {
    const { kitchen } = createKitchenWithItem();
    assert.deepEqual(getSignoffSummary(kitchen.recordSet, PERIOD).gaps, [
      { businessDate: '2027-01-01', phase: 'opening' },
      { businessDate: '2027-01-02', phase: 'opening' },
    ]);
  });

  it('has no gap on a closed day', () => {
    const { kitchen } = createKitchenWithItem({ openWeekdays: [5] });
    assert.deepEqual(getGapDates(kitchen), ['2027-01-01']);
  });

  it('has no opening gap on the day of an afternoon Setup', () => {
    const { kitchen } = createKitchenWithItem({ createdAt: getJanuaryTime(1, '15:00') });
    assert.deepEqual(getGapDates(kitchen), ['2027-01-02']);
  });

  it('keeps the gaps of every due time before the items were deleted', () => {
    const { kitchen, item } = createKitchenWithItem();
    kitchen.updateRecord(item, { archived: true }, { now: getJanuaryTime(1, '23:00') });
    assert.deepEqual(getGapDates(kitchen), ['2027-01-01']);
  });

  it("counts today's phase once when it is signed twice", () => {
    const { kitchen } = createKitchenWithItem();
    signPhase(kitchen, 'opening', getJanuaryTime(3));
    signPhase(kitchen, 'opening', getJanuaryTime(3));
    const summary = getSignoffSummary(kitchen.recordSet, PERIOD);
    assert.deepEqual([summary.signedCount, summary.dueCount], [1, 3]);
  });
});
