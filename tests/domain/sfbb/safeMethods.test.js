import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  buildSafeMethodFields,
  findSafeMethodByKey,
  getLocalizedText,
  getSafeMethods,
  getSafeMethodTexts,
  isSafeMethodUnreviewed,
  LANGUAGES,
  parseSafetyPoints,
} from '@apronlog/domain';
import { createTestKitchen } from '../../support/testKitchen.js';
import { addStarterRecord, saveMethod } from './fixtures.js';

function createKitchenWithMethod() {
  const kitchen = createTestKitchen();
  return { kitchen, method: addStarterRecord(kitchen, 'cloths') };
}

// Each row is [name, body, expected [point, reason] pairs].
const BODY_CASES = [
  [
    'splits points at blank lines',
    'A\nB\n\nC\nD',
    [
      ['A', 'B'],
      ['C', 'D'],
    ],
  ],
  ['ignores CRLF and stray whitespace', '\r\n A \r\nB\r\n \r\n\r\n', [['A', 'B']]],
  ['accepts a point without a reason', 'A', [['A', '']]],
  ['keeps every line of a long reason', 'A\nB\nC', [['A', 'B\nC']]],
  [
    'starts a point at each list marker',
    '- A\n2. B',
    [
      ['A', ''],
      ['B', ''],
    ],
  ],
  ['keeps a leading minus sign', '-18°C or colder', [['-18°C or colder', '']]],
  ['keeps a leading minus sign before a space', '- 18°C or colder', [['- 18°C or colder', '']]],
  ['returns no points for a null body', null, []],
];

describe('parseSafetyPoints', () => {
  for (const [name, body, expectedPairs] of BODY_CASES) {
    it(name, () => {
      const pairs = parseSafetyPoints(body).map(({ point, reason }) => [point, reason]);
      assert.deepEqual(pairs, expectedPairs);
    });
  }
});

describe('buildSafeMethodChanges', () => {
  for (const language of LANGUAGES) {
    it(`keeps the version when saved unchanged in ${language}`, () => {
      const { kitchen, method } = createKitchenWithMethod();
      const texts = getSafeMethodTexts(method, language);
      assert.equal(saveMethod(kitchen, method, texts, language).version, 1);
    });

    for (const field of ['title', 'body', 'correctiveGuidance', 'localProcedure']) {
      it(`raises the version when ${field} changes in ${language}`, () => {
        const { kitchen, method } = createKitchenWithMethod();
        const text = { ...getSafeMethodTexts(method, 'en')[field], [language]: 'New text' };
        assert.equal(saveMethod(kitchen, method, { [field]: text }).version, 2);
      });
    }
  }

  it('keeps the version when only surrounding spaces change', () => {
    const { kitchen, method } = createKitchenWithMethod();
    const title = { en: ' Cloths ', tr: 'Bezler\n' };
    assert.equal(saveMethod(kitchen, method, { title }).version, 1);
  });

  it('raises the version when a translation is dropped', () => {
    const { kitchen, method } = createKitchenWithMethod();
    assert.equal(saveMethod(kitchen, method, { title: { en: 'Cloths' } }).version, 2);
  });

  it('keeps the translations of omitted fields', () => {
    const { kitchen, method } = createKitchenWithMethod();
    const savedMethod = saveMethod(kitchen, method, { localProcedure: { en: 'Blue roll' } });
    assert.equal(getLocalizedText(savedMethod, 'title', 'tr'), 'Bezler');
  });

  it('keeps text that was typed only in the other language', () => {
    const { kitchen, method } = createKitchenWithMethod();
    const localProcedure = { en: '', tr: 'Mavi rulo' };
    assert.equal(saveMethod(kitchen, method, { localProcedure }).localProcedure, 'Mavi rulo');
  });

  it('exceeds the version of a conflicting head', () => {
    const { kitchen, method } = createKitchenWithMethod();
    kitchen.updateRecord(method, { localProcedure: 'First', version: 5 });
    const displayedMethod = kitchen.updateRecord(method, { localProcedure: 'Second', version: 2 });
    const texts = { localProcedure: { en: 'Third' } };
    assert.equal(saveMethod(kitchen, displayedMethod, texts).version, 6);
  });
});

describe('isSafeMethodUnreviewed', () => {
  it('is true for starter text', () => {
    assert.equal(isSafeMethodUnreviewed(createKitchenWithMethod().method), true);
  });

  it('is false after an unchanged save', () => {
    const { kitchen, method } = createKitchenWithMethod();
    assert.equal(isSafeMethodUnreviewed(saveMethod(kitchen, method)), false);
  });

  it('is false for a method that is not relevant', () => {
    const { method } = createKitchenWithMethod();
    assert.equal(isSafeMethodUnreviewed({ ...method, notRelevant: true }), false);
  });
});

describe('buildSafeMethodFields', () => {
  it('appends the method to its section', () => {
    const kitchen = createTestKitchen();
    addStarterRecord(kitchen, 'reheating');
    addStarterRecord(kitchen, 'customers');
    const input = { section: 'cooking', texts: { title: { tr: 'Döner' } }, language: 'tr' };
    const fields = buildSafeMethodFields(kitchen.recordSet, {
      ...kitchen.createContext(),
      ...input,
    });
    kitchen.createRecord('safeMethods', fields);
    const titles = getSafeMethods(kitchen.recordSet).map(({ title }) => title);
    assert.deepEqual(titles, ['Reheating', 'Döner', 'Customers']);
  });
});

describe('findSafeMethodByKey', () => {
  it('finds a starter method', () => {
    const { kitchen, method } = createKitchenWithMethod();
    assert.equal(findSafeMethodByKey(kitchen.recordSet, 'cloths'), method);
  });

  it('does not match a null key to a method without a presetKey', () => {
    const kitchen = createTestKitchen();
    kitchen.createRecord('safeMethods', { title: 'Kebabs', body: '', version: 1, presetKey: null });
    assert.equal(findSafeMethodByKey(kitchen.recordSet, null), undefined);
  });
});
