import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getEmailError, getPasswordError, normalizeEmail } from '@apronlog/domain';

test('normalizeEmail trims, and lowercases both I and İ to i', () => {
  assert.equal(normalizeEmail(' İSMAIL@Example.test '), 'ismail@example.test');
});

for (const [description, text, expectedError] of [
  ['capitals and surrounding spaces', ' Elif@Example.co.uk ', null],
  ['only spaces', '  ', { code: 'required' }],
  ['no top-level domain', 'elif@example', { code: 'invalid_email' }],
  ['a comma for a dot', 'elif@example,test', { code: 'invalid_email' }],
  ['an inner space', 'elif k@example.test', { code: 'invalid_email' }],
  ['255 characters', '@example.test'.padStart(255, 'a'), { code: 'too_long', count: 254 }],
]) {
  test(`an email with ${description} is ${expectedError?.code ?? 'valid'}`, () => {
    assert.deepEqual(getEmailError(text), expectedError);
  });
}

for (const [description, text, expectedError] of [
  ['no characters', '', { code: 'required' }],
  ['7 characters', 'ş'.repeat(7), { code: 'too_short', count: 8 }],
  ['8 characters, counting surrounding spaces', ' abcdef ', null],
  ['72 bytes', 'ş'.repeat(36), null],
  ['73 bytes', `${'ş'.repeat(36)}a`, { code: 'too_long', count: 72 }],
]) {
  test(`a password of ${description} is ${expectedError?.code ?? 'valid'}`, () => {
    assert.deepEqual(getPasswordError(text), expectedError);
  });
}
