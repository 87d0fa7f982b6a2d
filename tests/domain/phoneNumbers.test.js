import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parsePhoneNumber } from '@apronlog/domain';

for (const [text, expectedNumber] of [
  [' 020 7946 0123 ', '02079460123'],
  ['(020) 7946-0123', '02079460123'],
  ['020.7946.0123', '02079460123'],
  ['+44 (0)20 7946 0123', '+442079460123'],
  ['\u202A+44\u00A07700\u2011900123\u202C', '+447700900123'],
]) {
  test(`parses ${JSON.stringify(text)} as ${expectedNumber}`, () => {
    assert.equal(parsePhoneNumber(text), expectedNumber);
  });
}

for (const text of ['', 'ask Ali', '020 7946 0123 / 020 7946 0124', '*#06#']) {
  test(`refuses ${JSON.stringify(text)} as a phone number`, () => {
    assert.equal(parsePhoneNumber(text), null);
  });
}
