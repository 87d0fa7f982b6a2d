import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { getStaffInitials } from '@apronlog/domain';

describe('getStaffInitials', () => {
  for (const [names, language, expectedInitials] of [
    [['Elif Kaya', ' sam '], 'en', ['E', 'S']],
    [['İsmail', 'Irmak'], 'en', ['İ', 'I']],
    [['ismail', 'ırmak'], 'tr', ['İ', 'I']],
    [['ian'], 'en', ['I']],
    [['I\u0307pek'], 'en', ['İ']],
    [['Sam', 'Sıla', 'Sinan'], 'en', ['Sm', 'Sl', 'Sn']],
    [['Sam Jones', 'Sam Patel'], 'en', ['SJ', 'SP']],
    [['Sam', 'Sara'], 'en', ['Sm', 'Sr']],
    [['Ali', 'Ali'], 'en', ['A1', 'A2']],
  ]) {
    it(`abbreviates ${names.join(', ')} as ${expectedInitials.join(', ')} in ${language}`, () => {
      const staffMembers = names.map((name, id) => ({ id, name }));

      const initialsById = getStaffInitials(staffMembers, language);

      assert.deepEqual(
        staffMembers.map(({ id }) => initialsById.get(id)),
        expectedInitials,
      );
    });
  }
});
