import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  ACTION_TYPES,
  buildActionFields,
  buildCorrectionReasonFields,
  buildRecheckFields,
  countMinutesToResolve,
  EQUIPMENT_KINDS,
  getActionSuggestions,
  getFlag,
  getLocalizedText,
  getRecheckableFlags,
  getRecheckReminderTime,
} from '@apronlog/domain';
import { createTestKitchen } from '../../support/testKitchen.js';
import {
  addDelivery,
  createKitchenWithReading,
  getIds,
  getJanuaryTime,
} from '../support/fixtures.js';

const NOW = getJanuaryTime(4, '12:00');
const TYPED_INPUT = { actionType: 'moved_food', description: 'Moved the salad', language: 'en' };

function saveAction(kitchen, record, input) {
  const flag = getFlag(kitchen.recordSet, record, NOW);
  const fields = buildActionFields(kitchen.recordSet, flag, { ...TYPED_INPUT, ...input });
  return kitchen.createRecord('correctiveActions', fields, { now: getJanuaryTime(6, '10:00') });
}

describe('buildActionFields', () => {
  it('links an action saved on a later day to its reading and business date', () => {
    const { kitchen, reading } = createKitchenWithReading(7);
    const { logId, readingId, businessDate } = saveAction(kitchen, reading);
    assert.deepEqual([logId, readingId, businessDate], [reading.id, reading.id, '2027-01-04']);
  });

  for (const [description, input, expected] of [
    ['no re-check', {}, false],
    ['a re-check of 0', { recheckValueC: 0 }, true],
    ['a re-check on the limit', { recheckValueC: 5 }, false],
    ['an impossible re-check', { recheckImpossible: true }, true],
    [
      'a failed re-check that is also marked impossible',
      { recheckValueC: 9, recheckImpossible: true },
      false,
    ],
  ]) {
    it(`sets resolved to ${expected} for ${description}`, () => {
      const { kitchen, reading } = createKitchenWithReading(7);
      assert.equal(saveAction(kitchen, reading, input).resolved, expected);
    });
  }

  it('resolves a delivery flag without a readingId', () => {
    const kitchen = createTestKitchen();
    const { resolved, readingId } = saveAction(kitchen, addDelivery(kitchen, { valueC: 10 }));
    assert.deepEqual([resolved, readingId], [true, null]);
  });

  it('keeps the English of unedited Turkish suggestions', () => {
    const { kitchen, reading } = createKitchenWithReading(7);
    const description = 'Kapı açık kalmıştı, kapatıldı.\nTeknik servis çağrıldı. ';
    const action = saveAction(kitchen, reading, { description, language: 'tr' });
    assert.equal(
      getLocalizedText(action, 'description', 'en'),
      'The door was left open. Shut it. Called the engineer.',
    );
  });

  it('stores an edited suggestion as typed', () => {
    const { kitchen, reading } = createKitchenWithReading(7);
    const description = 'Teknik servis çağrıldı. Yarın gelecek.';
    const action = saveAction(kitchen, reading, { description, language: 'tr' });
    assert.equal(getLocalizedText(action, 'description', 'en'), description);
  });
});

describe('getActionSuggestions', () => {
  for (const subject of [...EQUIPMENT_KINDS, 'cooling']) {
    it(`has a bilingual sentence for every action type of ${subject}`, () => {
      const coveredTypes = ACTION_TYPES.filter((type) =>
        getActionSuggestions(subject, type).some(({ en, tr }) => en && tr),
      );
      assert.deepEqual(coveredTypes, ACTION_TYPES);
    });
  }

  it('has no thermostat sentence for a delivery', () => {
    assert.deepEqual(getActionSuggestions('delivery', 'adjusted_thermostat'), []);
  });
});

describe('buildRecheckFields', () => {
  it('describes a plain re-check', () => {
    const { kitchen, reading } = createKitchenWithReading(7);
    const flag = getFlag(kitchen.recordSet, reading, NOW);
    const fields = buildRecheckFields(kitchen.recordSet, flag, {
      recheckValueC: 3,
      language: 'tr',
    });
    assert.equal(fields.translations.en.description, 'Re-checked the temperature.');
  });

  it('resolves a flag with a routine reading', () => {
    const { kitchen, fridge, reading } = createKitchenWithReading(7);
    const { id, valueC } = kitchen.addReading(fridge, 3, { now: NOW });
    const input = { recheckValueC: valueC, recheckReadingId: id, language: 'en' };
    const flag = getFlag(kitchen.recordSet, reading, NOW);
    kitchen.createRecord('correctiveActions', buildRecheckFields(kitchen.recordSet, flag, input));
    assert.equal(getFlag(kitchen.recordSet, reading, NOW).state, 'resolved');
  });
});

describe('buildCorrectionReasonFields', () => {
  it('keeps both languages of a suggested reason', () => {
    const { translations } = buildCorrectionReasonFields('Yazım hatası', 'tr');
    assert.equal(translations.en.reason, 'Typing mistake');
  });

  it('stores a typed reason without translations', () => {
    assert.deepEqual(buildCorrectionReasonFields(' Misread ', 'en'), {
      reason: 'Misread',
      translations: null,
    });
  });
});

describe('getRecheckableFlags', () => {
  it('lists the waiting flags of the same item only', () => {
    const { kitchen, fridge, reading } = createKitchenWithReading(7);
    kitchen.addAction(reading);
    kitchen.addAction(kitchen.addReading(kitchen.addEquipment(), 9));
    const routineReading = kitchen.addReading(fridge, 3, { now: getJanuaryTime(5, '09:00') });
    assert.deepEqual(getIds(getRecheckableFlags(kitchen.recordSet, routineReading)), [reading.id]);
  });

  it('omits a flag that still needs its action', () => {
    const { kitchen, fridge } = createKitchenWithReading(7);
    const routineReading = kitchen.addReading(fridge, 3, { now: NOW });
    assert.deepEqual(getRecheckableFlags(kitchen.recordSet, routineReading), []);
  });

  for (const [description, valueC, now] of [
    ['is out of range', 6, NOW],
    ['precedes the flag', 3, getJanuaryTime(4, '08:00')],
  ]) {
    it(`lists nothing for a reading that ${description}`, () => {
      const { kitchen, fridge, reading } = createKitchenWithReading(7);
      kitchen.addAction(reading);
      const routineReading = kitchen.addReading(fridge, valueC, { now });
      assert.deepEqual(getRecheckableFlags(kitchen.recordSet, routineReading), []);
    });
  }
});

describe('flag times', () => {
  function createFlagWithRecheck(recheckValueC) {
    const { kitchen, reading } = createKitchenWithReading(7);
    kitchen.addAction(reading, {}, { now: getJanuaryTime(4, '09:05') });
    kitchen.addAction(reading, { recheckValueC }, { now: getJanuaryTime(4, '09:45') });
    return getFlag(kitchen.recordSet, reading, NOW);
  }

  it('reminds 30 minutes after the last action', () => {
    assert.equal(getRecheckReminderTime(createFlagWithRecheck(6)), getJanuaryTime(4, '10:15'));
  });

  it('has no reminder for a resolved flag', () => {
    assert.equal(getRecheckReminderTime(createFlagWithRecheck(3)), null);
  });

  it('counts the minutes from the reading to the resolving action', () => {
    assert.equal(countMinutesToResolve(createFlagWithRecheck(3)), 45);
  });

  it('has no time to resolve for an open flag', () => {
    assert.equal(countMinutesToResolve(createFlagWithRecheck(6)), null);
  });
});
