import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  buildCreateWrite,
  buildSuggestionWrites,
  buildUpdateWrite,
  getCleaningTaskStatuses,
  LANGUAGES,
  searchEquipmentSuggestions,
  searchTaskSuggestions,
} from '@apronlog/domain';
import {
  completeSetup,
  createContext,
  createNamedDraft,
  getPresetKeys,
  SETUP_DATE,
} from './setupKitchen.js';

function addSuggestions(kitchen, { now, ...selection }) {
  const options = { recordSet: kitchen.getRecordSet(), language: 'en', ...selection };
  kitchen.appendWrites(buildSuggestionWrites(createContext(now), options));
}

function createOpenTruck() {
  return completeSetup(createNamedDraft('food_truck', { openWeekdays: [1, 2, 3, 4, 5] }));
}

describe('buildSuggestionWrites', () => {
  for (const language of LANGUAGES) {
    it(`passes the server's checks for the whole catalogue in ${language}`, () => {
      const equipmentKeys = getPresetKeys(searchEquipmentSuggestions(''));
      const taskKeys = getPresetKeys(searchTaskSuggestions('', []));
      assert.doesNotThrow(() =>
        addSuggestions(createOpenTruck(), { language, equipmentKeys, taskKeys }),
      );
    });
  }

  it('appends a numbered second copy of a fridge', () => {
    const kitchen = completeSetup();
    addSuggestions(kitchen, { equipmentKeys: ['salad_fridge'] });
    assert.equal(kitchen.listRecords('equipment')[4].name, 'Salad fridge 2');
  });

  it('adds each task once', () => {
    const kitchen = createOpenTruck();
    addSuggestions(kitchen, { taskKeys: ['floors', 'floors'] });
    addSuggestions(kitchen, { taskKeys: ['floors', 'bins'] });
    assert.deepEqual(getPresetKeys(kitchen.listRecords('cleaningTasks')), ['floors', 'bins']);
  });

  it('does not make an archived task overdue when it is added again', () => {
    const kitchen = createOpenTruck();
    addSuggestions(kitchen, { taskKeys: ['floors'] });
    const [task] = kitchen.listRecords('cleaningTasks');
    kitchen.appendWrites([
      buildCreateWrite(createContext(), 'cleaningCompletions', { taskId: task.id }),
      buildUpdateWrite(createContext(), task, { archived: true }),
    ]);
    addSuggestions(kitchen, { taskKeys: ['floors'], now: '2027-03-01T10:00:00.000Z' });
    assert.equal(getCleaningTaskStatuses(kitchen.getRecordSet(), '2027-03-01')[0].status, 'due');
  });

  it('avoids the due date of an existing deep clean', () => {
    const kitchen = createOpenTruck();
    addSuggestions(kitchen, { taskKeys: ['walls'] });
    addSuggestions(kitchen, { taskKeys: ['vents'] });
    const [walls, vents] = kitchen.listRecords('cleaningTasks');
    assert.notEqual(vents.firstDueDate, walls.firstDueDate);
  });

  it('avoids a date marked as closed', () => {
    const kitchen = createOpenTruck();
    const override = { date: SETUP_DATE, open: false };
    kitchen.appendWrites([buildCreateWrite(createContext(), 'openDateOverrides', override)]);
    addSuggestions(kitchen, { taskKeys: ['floors'] });
    assert.equal(kitchen.listRecords('cleaningTasks')[0].firstDueDate, '2027-02-02');
  });
});
