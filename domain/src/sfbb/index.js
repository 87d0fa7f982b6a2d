export { getDiaryDay, getDiaryDayStatus, getDiarySummary, isDiaryEntryLate } from './diary.js';
export * from './dayFindings.js';
export * from './dueTimes.js';
export * from './nextUp.js';
export * from './probeChecks.js';
export * from './readConfirmations.js';
export * from './repeatedProblems.js';
export * from './reviews.js';
export * from './reviewSchedule.js';
export {
  buildSafeMethodChanges,
  buildSafeMethodFields,
  findSafeMethodByKey,
  getSafeMethodSection,
  getSafeMethodTexts,
  isSafeMethodUnreviewed,
  parseSafetyPoints,
  SAFE_METHOD_TEXT_FIELDS,
} from './safeMethods.js';
export * from './signoffs.js';
export * from './starterRecords.js';
