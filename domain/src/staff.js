import { pbkdf2 } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { groupBy } from './collections.js';
import { getRecords } from './records/queries.js';

export const PIN_LENGTH = 4;

// About 50 ms on Hermes. A PIN attributes records; the owner's token is what protects them.
const PIN_ITERATION_COUNT = 1000;
const PIN_HASH_PATTERN = /^pbkdf2-sha256\$([1-9]\d{0,5})\$[0-9a-f]{64}$/;

/** A staff member with conflicting versions is active only if all of them say so. */
export function isStaffActive(staffMember) {
  return staffMember.meta.heads.every(({ payload }) => payload.active && !payload.archived);
}

export function getActiveStaff(recordSet) {
  return getRecords(recordSet, 'staff').filter(isStaffActive);
}

/** A save resolves a conflict, and must not reactivate someone whom another head deactivated. */
export function buildStaffChanges(staffMember, changes) {
  return { active: isStaffActive(staffMember), ...changes };
}

export function hashPin(pin, kitchenId, iterationCount = PIN_ITERATION_COUNT) {
  const digest = pbkdf2(sha256, pin, kitchenId, { c: iterationCount, dkLen: 32 });
  return `pbkdf2-sha256$${iterationCount}$${bytesToHex(digest)}`;
}

/** Returns the `staffMembers` whose PIN is `pin`, hashing once per distinct iteration count. */
export function findStaffByPin(staffMembers, pin, kitchenId) {
  const iterationCounts = staffMembers.map(({ pinHash }) => PIN_HASH_PATTERN.exec(pinHash)?.[1]);
  const hashes = [...new Set(iterationCounts)]
    .filter(Boolean)
    .map((iterationCount) => hashPin(pin, kitchenId, Number(iterationCount)));
  return staffMembers.filter(({ pinHash }) => hashes.includes(pinHash));
}

/** Lists the groups of active staff who share a PIN, which two offline devices can cause. */
export function getDuplicatePinGroups(recordSet) {
  const groups = groupBy(getActiveStaff(recordSet), ({ pinHash }) => pinHash);
  return [...groups.values()].filter((group) => group.length > 1);
}
