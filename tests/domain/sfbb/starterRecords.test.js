import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  CONTROL_POINT_LINKED_LOGS,
  getStarterRecords,
  groupBy,
  LANGUAGES,
  parseSafetyPoints,
} from '@apronlog/domain';
import { createTestKitchen } from '../../support/testKitchen.js';

const TEXT_FIELDS_BY_TABLE = {
  safeMethods: ['title', 'body', 'correctiveGuidance'],
  checkItems: ['label'],
  controlPoints: ['step', 'hazard', 'limit', 'action'],
};
const starterRecords = getStarterRecords();

function getTableFields(expectedTable) {
  return starterRecords.filter(({ table }) => table === expectedTable).map(({ fields }) => fields);
}

function countByField(table, field) {
  const groups = groupBy(getTableFields(table), (fields) => fields[field]);
  return [...groups].map(([key, group]) => [key, group.length]);
}

/** Lists the numbers of each line, with their sign and temperature unit. */
function extractFigures(textsByField) {
  const lines = Object.values(textsByField).flatMap((text) => text.split('\n'));
  return lines.map((line) => line.match(/−?\d+(°C)?/g));
}

describe('getStarterRecords', () => {
  it('has 31 safe methods in section order', () => {
    assert.deepEqual(countByField('safeMethods', 'section'), [
      ['cross_contamination', 7],
      ['cleaning', 4],
      ['chilling', 4],
      ['cooking', 7],
      ['management', 9],
    ]);
  });

  it('has 10 opening and 9 closing items', () => {
    assert.deepEqual(countByField('checkItems', 'phase'), [
      ['opening', 10],
      ['closing', 9],
    ]);
  });

  it('has one control point per linked log', () => {
    const linkedLogs = getTableFields('controlPoints').map(({ linkedLog }) => linkedLog);
    assert.deepEqual(linkedLogs, CONTROL_POINT_LINKED_LOGS);
  });

  it('uses each presetKey once across tables', () => {
    const presetKeys = new Set(starterRecords.map(({ presetKey }) => presetKey));
    assert.equal(presetKeys.size, starterRecords.length);
  });

  it('links every check item to a starter method', () => {
    const methodKeys = getTableFields('safeMethods').map(({ presetKey }) => presetKey);
    const unlinkedItems = getTableFields('checkItems').filter(
      ({ safeMethodKey }) => !methodKeys.includes(safeMethodKey),
    );
    assert.deepEqual(unlinkedItems, []);
  });

  for (const { table, presetKey, fields } of starterRecords) {
    it(`${presetKey} passes the write checks`, () => {
      assert.equal(createTestKitchen().createRecord(table, fields).presetKey, presetKey);
    });

    it(`${presetKey} has every text field in both languages`, () => {
      const fieldNames = LANGUAGES.map((language) => Object.keys(fields.translations[language]));
      assert.deepEqual(fieldNames, [TEXT_FIELDS_BY_TABLE[table], TEXT_FIELDS_BY_TABLE[table]]);
    });

    it(`${presetKey} has the same figures on each line in both languages`, () => {
      const { en, tr } = fields.translations;
      assert.deepEqual(extractFigures(tr), extractFigures(en));
    });
  }

  for (const { presetKey, translations } of getTableFields('safeMethods')) {
    for (const language of LANGUAGES) {
      it(`${presetKey} has 3 to 6 points with a reason in ${language}`, () => {
        const points = parseSafetyPoints(translations[language].body);
        assert.ok(points.length >= 3 && points.length <= 6 && points.every(({ reason }) => reason));
      });
    }
  }
});
