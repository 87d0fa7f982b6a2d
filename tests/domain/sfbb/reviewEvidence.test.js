import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { getReviewContent } from '@apronlog/domain';
import { createTestKitchen } from '../../support/testKitchen.js';
import {
  addDelivery,
  addDiaryEntry,
  addStarterRecord,
  getJanuaryTime,
  saveMethod,
} from './fixtures.js';

const PERIOD = { fromDate: '2027-01-01', toDate: '2027-01-30', now: getJanuaryTime(31) };
const IN_PERIOD = { now: getJanuaryTime(10) };

function getEvidence({ recordSet }, expectedKey, period = PERIOD) {
  const { questions } = getReviewContent(recordSet, period);
  return questions.find(({ questionKey }) => questionKey === expectedKey).evidence;
}

function getChanges(kitchen, questionKey, period) {
  const { changes } = getEvidence(kitchen, questionKey, period);
  return Object.fromEntries(changes.map(({ record, change }) => [record.name, change]));
}

describe('review evidence', () => {
  it('counts unreviewed methods', () => {
    const kitchen = createTestKitchen();
    addStarterRecord(kitchen, 'cloths');
    saveMethod(kitchen, addStarterRecord(kitchen, 'freezing'));
    const evidence = getEvidence(kitchen, 'methods_reviewed');
    assert.deepEqual(evidence, { methodCount: 2, unreviewedMethodCount: 1 });
  });

  it('lists added, edited and removed dishes', () => {
    const kitchen = createTestKitchen();
    const soup = kitchen.createRecord('dishes', { name: 'Soup', allergens: [] });
    const pide = kitchen.createRecord('dishes', { name: 'Pide', allergens: [] });
    kitchen.updateRecord(soup, { allergens: ['celery'] }, IN_PERIOD);
    kitchen.updateRecord(pide, { archived: true });
    kitchen.createRecord('dishes', { name: 'Salad', allergens: [] });
    const changes = getChanges(kitchen, 'allergens_updated');
    assert.deepEqual(changes, { Soup: 'edited', Pide: 'removed', Salad: 'added' });
  });

  it('does not list Setup equipment that was only reordered', () => {
    const kitchen = createTestKitchen();
    kitchen.updateRecord(kitchen.addEquipment(), { sortIndex: 3 }, IN_PERIOD);
    assert.deepEqual(getChanges(kitchen, 'equipment_changed'), {});
  });

  it('does not list equipment added before the period', () => {
    const kitchen = createTestKitchen();
    kitchen.addEquipment({}, IN_PERIOD);
    const period = { ...PERIOD, fromDate: '2027-01-11' };
    assert.deepEqual(getChanges(kitchen, 'equipment_changed', period), {});
  });

  it('lists delivery suppliers that are not in the contacts', () => {
    const kitchen = createTestKitchen();
    kitchen.createRecord('contacts', { type: 'supplier', name: 'Acme Meats' });
    for (const supplier of ['acme meats', 'Bay Fish', 'BAY FISH']) {
      addDelivery(kitchen, { supplier }, IN_PERIOD.now);
    }
    assert.deepEqual(getEvidence(kitchen, 'suppliers_recorded').unrecordedNames, ['Bay Fish']);
  });

  it('lists new staff without the owner', () => {
    const kitchen = createTestKitchen();
    addStarterRecord(kitchen, 'cloths');
    const staffMember = kitchen.addStaff({}, IN_PERIOD);
    assert.deepEqual(getEvidence(kitchen, 'new_staff_trained').newStaff, [
      { staffMember, unreadMethodCount: 1, trainingRecordCount: 0 },
    ]);
  });

  it('lists training that expires soon', () => {
    const kitchen = createTestKitchen();
    const fields = { staffId: kitchen.ownerUserId, completedOn: '2024-02-10', fileIds: [] };
    kitchen.createRecord('trainingRecords', { ...fields, course: 'Allergens' });
    const record = kitchen.createRecord('trainingRecords', {
      ...fields,
      course: 'Level 2',
      expiresOn: '2027-02-10',
    });
    assert.deepEqual(getEvidence(kitchen, 'refresher_training').expiringTraining, [
      { staffMember: kitchen.owner, record, status: 'expiring_soon' },
    ]);
  });

  it('finds notes that mention a complaint in either language', () => {
    const kitchen = createTestKitchen();
    for (const description of ['A customer complained', 'Müşteri ŞİKÂYETİ', 'New oven']) {
      addDiaryEntry(kitchen, 'note', { description }, IN_PERIOD.now);
    }
    assert.equal(getEvidence(kitchen, 'complaints_investigated').notes.length, 2);
  });

  for (const [ageDays, expectedIsRecent] of [
    [0, true],
    [28, true],
    [29, false],
  ]) {
    it(`sets isRecent to ${expectedIsRecent} for a probe check ${ageDays} days old`, () => {
      const kitchen = createTestKitchen();
      const details = { icedValueC: 0, boilingValueC: 100 };
      addDiaryEntry(kitchen, 'probe_check', details, getJanuaryTime(31 - ageDays));
      assert.equal(getEvidence(kitchen, 'probes_checked').isRecent, expectedIsRecent);
    });
  }

  it('counts the full weeks that have an extra check', () => {
    const kitchen = createTestKitchen();
    for (const day of [1, 7, 8]) {
      addDiaryEntry(kitchen, 'extra_check', { checkType: 'pests' }, getJanuaryTime(day));
    }
    const evidence = getEvidence(kitchen, 'extra_checks_recorded');
    assert.deepEqual(evidence, { checkCount: 3, weekCount: 4, recordedWeekCount: 2 });
  });

  it('counts Prove-it records', () => {
    const kitchen = createTestKitchen();
    const methodId = addStarterRecord(kitchen, 'reheating').id;
    const details = { methodId, food: 'Soup', description: 'Probed' };
    addDiaryEntry(kitchen, 'prove_it', details, IN_PERIOD.now);
    assert.deepEqual(getEvidence(kitchen, 'prove_it_recorded'), { recordCount: 1 });
  });
});
