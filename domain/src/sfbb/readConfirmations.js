// A read status is 'read', 'unread', 'changed' (other text was confirmed) or 'not_relevant'.

import { SAFE_METHOD_SECTIONS } from '../codes.js';
import { groupBy } from '../collections.js';
import { getPercentage } from '../percentage.js';
import { getRecords } from '../records/queries.js';
import { getActiveStaff } from '../staff.js';
import { getSafeMethodSection, haveSameText, isSafeMethodUnreviewed } from './safeMethods.js';

/** Pass `method` as it was displayed. `methodWriteId` identifies the text that the person saw. */
export function buildReadConfirmationFields({ id, version, meta }) {
  return { methodId: id, version, methodWriteId: meta.currentVersion.id };
}

// Two offline edits can give one version number to different texts. A confirmation without a
// `methodWriteId` may refer to any of them, so all of them must match.
function isConfirmationCurrent(method, { version, methodWriteId }) {
  if (version !== method.version) return false;
  const confirmedWrites = method.meta.versions.filter(({ id, payload }) =>
    methodWriteId ? id === methodWriteId : payload.version === version,
  );
  return (
    confirmedWrites.length > 0 &&
    confirmedWrites.every(({ payload }) => haveSameText(payload, method))
  );
}

/** Indexes the confirmations once. Returns `(method, staffId) => { status, confirmation }`. */
function createReadStateLookup(recordSet) {
  const confirmationsByKey = groupBy(
    getRecords(recordSet, 'readConfirmations'),
    ({ methodId, staffId }) => `${methodId}/${staffId}`,
  );
  return (method, staffId) => {
    if (method.notRelevant) return { status: 'not_relevant', confirmation: null };
    const confirmations = confirmationsByKey.get(`${method.id}/${staffId}`) ?? [];
    const confirmation = confirmations.find((item) => isConfirmationCurrent(method, item));
    if (confirmation) return { status: 'read', confirmation };
    return { status: confirmations.length > 0 ? 'changed' : 'unread', confirmation: null };
  };
}

/** Returns `{ status, confirmation }`. `confirmation` is null unless `status` is 'read'. */
export function getReadState(recordSet, method, staffId) {
  return createReadStateLookup(recordSet)(method, staffId);
}

function getSectionMethods(recordSet, expectedSection) {
  return getRecords(recordSet, 'safeMethods').filter(
    (method) => getSafeMethodSection(method) === expectedSection,
  );
}

/** Lists the current methods in section order, those marked not relevant included. */
export function getSafeMethods(recordSet) {
  return SAFE_METHOD_SECTIONS.flatMap((section) => getSectionMethods(recordSet, section));
}

function isOutstanding({ status }) {
  return status === 'unread' || status === 'changed';
}

function countReadStatuses(readStates) {
  const [readCount, unreadCount, changedCount] = ['read', 'unread', 'changed'].map(
    (expectedStatus) => readStates.filter(({ status }) => status === expectedStatus).length,
  );
  const relevantCount = readCount + unreadCount + changedCount;
  return { relevantCount, readCount, unreadCount, changedCount };
}

/**
 * Returns one person's `{ relevantCount, readCount, unreadCount, changedCount, sections }`. Each of
 * `sections` has the same counts and `{ section, methods: [{ method, status, confirmation }] }`.
 */
export function getReadProgress(recordSet, staffId) {
  const lookUpReadState = createReadStateLookup(recordSet);
  const sections = SAFE_METHOD_SECTIONS.map((section) => {
    const methods = getSectionMethods(recordSet, section).map((method) => ({
      method,
      ...lookUpReadState(method, staffId),
    }));
    return { section, methods, ...countReadStatuses(methods) };
  });
  return { ...countReadStatuses(sections.flatMap(({ methods }) => methods)), sections };
}

/** Returns the next unread or changed method after `currentMethodId`, wrapping around, or null. */
export function getNextUnreadMethod(recordSet, staffId, currentMethodId) {
  const readStates = getReadProgress(recordSet, staffId).sections.flatMap(({ methods }) => methods);
  const startIndex = readStates.findIndex(({ method }) => method.id === currentMethodId) + 1;
  const nextState = [...readStates.slice(startIndex), ...readStates.slice(0, startIndex)]
    .filter(isOutstanding)
    .find(({ method }) => method.id !== currentMethodId);
  return nextState?.method ?? null;
}

/**
 * Pairs each relevant method with each active staff member, as
 * `{ method, staffMember, status, confirmation }`. The pairs are listed under `confirmed` and
 * `outstanding`, for each `{ method }` in `methods` and each `{ staffMember }` in `staff`.
 */
export function getReadConfirmationSummary(recordSet) {
  const lookUpReadState = createReadStateLookup(recordSet);
  const relevantMethods = getSafeMethods(recordSet).filter(({ notRelevant }) => !notRelevant);
  const activeStaff = getActiveStaff(recordSet);

  function partitionPairs(methods, staffMembers) {
    const pairs = methods.flatMap((method) =>
      staffMembers.map((staffMember) => ({
        method,
        staffMember,
        ...lookUpReadState(method, staffMember.id),
      })),
    );
    return {
      confirmed: pairs.filter((pair) => !isOutstanding(pair)),
      outstanding: pairs.filter(isOutstanding),
    };
  }

  const staff = activeStaff.map((staffMember) => ({
    staffMember,
    ...partitionPairs(relevantMethods, [staffMember]),
  }));
  const dueCount = relevantMethods.length * activeStaff.length;
  const confirmedCount = staff.flatMap(({ confirmed }) => confirmed).length;
  return {
    dueCount,
    confirmedCount,
    completionPercentage: getPercentage(confirmedCount, dueCount),
    outstandingStaffCount: staff.filter(({ outstanding }) => outstanding.length > 0).length,
    unreviewedMethodCount: relevantMethods.filter(isSafeMethodUnreviewed).length,
    methods: relevantMethods.map((method) => ({
      method,
      ...partitionPairs([method], activeStaff),
    })),
    staff,
  };
}
