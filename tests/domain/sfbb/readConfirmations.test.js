import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  getNextUnreadMethod,
  getReadConfirmationSummary,
  getReadProgress,
  getReadState,
} from '@apronlog/domain';
import { createTestKitchen } from '../../support/testKitchen.js';
import { addStarterRecord, confirmMethod, saveMethod } from './fixtures.js';

const FIRST_EDIT = { localProcedure: { en: 'Blue roll only' } };
const SECOND_EDIT = { localProcedure: { en: 'Boil the cloths' } };

function createKitchenWithMethods(presetKeys = ['cloths']) {
  const kitchen = createTestKitchen();
  const methods = presetKeys.map((presetKey) => addStarterRecord(kitchen, presetKey));
  return { kitchen, methods, method: methods[0] };
}

function getOwnerStatus(kitchen, method) {
  return getReadState(kitchen.recordSet, kitchen.reloadRecord(method), kitchen.ownerUserId).status;
}

function getStaffNames(pairs) {
  return pairs.map(({ staffMember }) => staffMember.name);
}

describe('getReadState', () => {
  it('is unread when only another person confirmed', () => {
    const { kitchen, method } = createKitchenWithMethods();
    confirmMethod(kitchen, method, { staffId: kitchen.addStaff().id });
    assert.equal(getOwnerStatus(kitchen, method), 'unread');
  });

  it('stays read after an unchanged save', () => {
    const { kitchen, method } = createKitchenWithMethods();
    confirmMethod(kitchen, method);
    saveMethod(kitchen, method, {}, 'tr');
    assert.equal(getOwnerStatus(kitchen, method), 'read');
  });

  it('is changed after an edit', () => {
    const { kitchen, method } = createKitchenWithMethods();
    confirmMethod(kitchen, method);
    saveMethod(kitchen, method, FIRST_EDIT);
    assert.equal(getOwnerStatus(kitchen, method), 'changed');
  });

  it('is changed when a concurrent edit has the same version and other text', () => {
    const { kitchen, method } = createKitchenWithMethods();
    confirmMethod(kitchen, saveMethod(kitchen, method, FIRST_EDIT));
    const { version } = saveMethod(kitchen, method, SECOND_EDIT);
    assert.deepEqual([version, getOwnerStatus(kitchen, method)], [2, 'changed']);
  });

  it('is read when the displayed text of a conflict was confirmed', () => {
    const { kitchen, method } = createKitchenWithMethods();
    saveMethod(kitchen, method, FIRST_EDIT);
    confirmMethod(kitchen, saveMethod(kitchen, method, SECOND_EDIT));
    assert.equal(getOwnerStatus(kitchen, method), 'read');
  });

  it('accepts a confirmation without methodWriteId for an unambiguous version', () => {
    const { kitchen, method } = createKitchenWithMethods();
    kitchen.createRecord('readConfirmations', { methodId: method.id, version: 1 });
    assert.equal(getOwnerStatus(kitchen, method), 'read');
  });

  it('ignores a confirmation without methodWriteId for an ambiguous version', () => {
    const { kitchen, method } = createKitchenWithMethods();
    saveMethod(kitchen, method, FIRST_EDIT);
    saveMethod(kitchen, method, SECOND_EDIT);
    kitchen.createRecord('readConfirmations', { methodId: method.id, version: 2 });
    assert.equal(getOwnerStatus(kitchen, method), 'changed');
  });
});

describe('getReadProgress', () => {
  it('counts the relevant methods of a section by status', () => {
    const presetKeys = ['cloths', 'pest_control', 'maintenance', 'contamination', 'freezing'];
    const { kitchen, methods } = createKitchenWithMethods(presetKeys);
    confirmMethod(kitchen, methods[0]);
    confirmMethod(kitchen, methods[1]);
    saveMethod(kitchen, methods[1], FIRST_EDIT);
    kitchen.updateRecord(methods[2], { notRelevant: true });
    const { sections } = getReadProgress(kitchen.recordSet, kitchen.ownerUserId);
    const { methods: sectionMethods, section, ...counts } = sections[0];
    assert.deepEqual(counts, { relevantCount: 3, readCount: 1, unreadCount: 1, changedCount: 1 });
  });
});

describe('getNextUnreadMethod', () => {
  it('starts at the first section', () => {
    const { kitchen } = createKitchenWithMethods(['freezing', 'cloths']);
    assert.equal(getNextUnreadMethod(kitchen.recordSet, kitchen.ownerUserId).presetKey, 'cloths');
  });

  it('continues after the current method', () => {
    const { kitchen, methods } = createKitchenWithMethods(['cloths', 'freezing', 'customers']);
    const nextMethod = getNextUnreadMethod(kitchen.recordSet, kitchen.ownerUserId, methods[1].id);
    assert.equal(nextMethod.presetKey, 'customers');
  });

  it('wraps around past read methods', () => {
    const { kitchen, methods } = createKitchenWithMethods(['cloths', 'freezing', 'customers']);
    confirmMethod(kitchen, methods[2]);
    const nextMethod = getNextUnreadMethod(kitchen.recordSet, kitchen.ownerUserId, methods[1].id);
    assert.equal(nextMethod.presetKey, 'cloths');
  });

  it('never returns the current method', () => {
    const { kitchen, method } = createKitchenWithMethods();
    assert.equal(getNextUnreadMethod(kitchen.recordSet, kitchen.ownerUserId, method.id), null);
  });
});

describe('getReadConfirmationSummary', () => {
  it('lists both people as outstanding after a method that they confirmed is edited', () => {
    const { kitchen, method } = createKitchenWithMethods();
    confirmMethod(kitchen, method);
    confirmMethod(kitchen, method, { staffId: kitchen.addStaff().id });
    saveMethod(kitchen, method, FIRST_EDIT);
    const [{ outstanding }] = getReadConfirmationSummary(kitchen.recordSet).methods;
    assert.deepEqual(getStaffNames(outstanding), ['Elif', 'Sam']);
  });

  it('omits inactive staff', () => {
    const { kitchen } = createKitchenWithMethods();
    kitchen.addStaff({ active: false });
    const [{ outstanding }] = getReadConfirmationSummary(kitchen.recordSet).methods;
    assert.deepEqual(getStaffNames(outstanding), ['Elif']);
  });

  it("omits a method that is not relevant from a person's outstanding list", () => {
    const { kitchen, method } = createKitchenWithMethods(['cloths', 'freezing']);
    kitchen.updateRecord(method, { notRelevant: true });
    const [{ outstanding }] = getReadConfirmationSummary(kitchen.recordSet).staff;
    assert.deepEqual(
      outstanding.map((pair) => pair.method.presetKey),
      ['freezing'],
    );
  });

  it('counts a repeated confirmation once', () => {
    const { kitchen, method } = createKitchenWithMethods(['cloths', 'freezing', 'customers']);
    confirmMethod(kitchen, method);
    confirmMethod(kitchen, method);
    assert.equal(getReadConfirmationSummary(kitchen.recordSet).completionPercentage, 33);
  });
});
