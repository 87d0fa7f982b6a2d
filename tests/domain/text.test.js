import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  getTextError,
  matchesSearch,
  normalizeText,
  removeUnstorableCharacters,
  sortByText,
} from '@apronlog/domain';

describe('text', () => {
  it('treats İ, I, ı and i alike', () => {
    assert.equal(normalizeText('İIıi'), 'iiii');
  });

  for (const [text, query, expected] of [
    ['İşkembe çorbası', ' CORBASI  iskembe', true],
    ['Shepherd’s pie', "shepherd's", true],
    ['Fish and chips', 'fish pie', false],
    ['Fish and chips', '.*', false],
  ]) {
    it(`returns ${expected} when searching "${text}" for "${query}"`, () => {
      assert.equal(matchesSearch(text, query), expected);
    });
  }

  it('sorts without regard to case or accents', () => {
    const names = sortByText(['Zeytin', 'ızgara', 'Çorba', 'İncir'], (name) => name);
    assert.deepEqual(names, ['Çorba', 'İncir', 'ızgara', 'Zeytin']);
  });

  it('removes NUL and lone surrogates but keeps emoji', () => {
    assert.equal(removeUnstorableCharacters('a\0\uD83Db🐟'), 'ab🐟');
  });

  for (const [text, expectedError] of [
    ['  ', { code: 'required' }],
    [' abcd ', { code: 'too_short', count: 5 }],
    [' abcde ', null],
    ['abcdefg', { code: 'too_long', count: 6 }],
  ]) {
    it(`reports ${expectedError?.code ?? 'no error'} for "${text}"`, () => {
      assert.deepEqual(getTextError(text, { minLength: 5, maxLength: 6 }), expectedError);
    });
  }

  it('accepts empty optional text', () => {
    assert.equal(getTextError('', { minLength: 0, maxLength: 6 }), null);
  });
});
