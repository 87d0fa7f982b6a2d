import Joi from 'joi';
import * as codes from '../codes.js';
import { DAILY_LOG_TABLES, LOG_TIMESTAMP_FIELDS } from '../records/tables.js';
import { TEXT_LIMITS } from '../text.js';
import * as fields from './fields.js';

export const MIN_ACTION_DESCRIPTION_LENGTH = 5;

function assertDescriptionLength(text) {
  if (text.trim().length < MIN_ACTION_DESCRIPTION_LENGTH) {
    throw new RangeError(`its trimmed length must be >= ${MIN_ACTION_DESCRIPTION_LENGTH}`);
  }
  return text;
}

const logEntryDetails = fields.createDetailsSchema({
  delivery: {
    supplier: fields.requiredName,
    items: fields.requiredNote,
    storageType: fields.createEnum(codes.DELIVERY_STORAGE_TYPES).required(),
    valueC: fields.temperature.allow(null),
    accepted: Joi.boolean().required(),
  },
  prep: { item: fields.requiredName, notes: fields.optionalNote },
  cooling: {
    item: fields.requiredName,
    startedAt: fields.timestamp.required(),
    startValueC: fields.temperature.required(),
    // The kitchen's thresholds when cooling started, so that the entry keeps its verdict.
    limitC: fields.temperature.required(),
    limitMinutes: fields.durationMinutes.required(),
  },
  waste: {
    item: fields.requiredName,
    quantity: fields.requiredName,
    reason: fields.requiredNote,
    translations: fields.translations,
  },
});

const diaryEntryDetails = fields.createDetailsSchema({
  note: { description: fields.requiredNote, action: fields.optionalNote },
  extra_check: {
    checkType: fields.createEnum(codes.EXTRA_CHECK_TYPES).required(),
    description: fields.optionalNote,
  },
  prove_it: {
    methodId: fields.uuid.required(),
    food: fields.requiredName,
    description: fields.requiredNote,
    valueC: fields.temperature.allow(null),
  },
  probe_check: {
    icedValueC: fields.temperature.required(),
    boilingValueC: fields.temperature.required(),
    action: fields.optionalNote,
  },
  signature: {},
});

const checkItemResult = Joi.object({
  itemId: fields.uuid.required(),
  done: Joi.boolean().required(),
  naReason: Joi.when('done', {
    is: true,
    then: fields.optionalLine,
    otherwise: fields.requiredLine,
  }),
  // The wording that was signed.
  label: fields.optionalLine,
  translations: fields.translations,
});

const reviewAnswer = Joi.object({
  questionKey: fields.code.required(),
  answer: fields.createEnum(['yes', 'no', 'not_applicable']).required(),
  note: fields.optionalNote,
});

const repeatedProblem = Joi.object({
  type: fields.code.required(),
  key: fields.code.required(),
  count: Joi.number().integer().min(1).required(),
  name: fields.optionalNote,
  translations: fields.translations,
});

const keysByTable = {
  temperatureReadings: {
    equipmentId: fields.uuid.required(),
    valueC: fields.temperature.required(),
    source: fields.createEnum(['manual', 'probe']).required(),
    inRange: Joi.boolean().required(),
    note: fields.optionalNote,
  },
  skippedChecks: {
    equipmentId: fields.uuid.required(),
    reason: fields.createEnum(codes.SKIP_REASONS).required(),
    note: fields.optionalNote,
  },
  correctiveActions: {
    // 'temperature', 'delivery' or 'cooling'. `logId` is the flagged record's id.
    logType: fields.code.required(),
    logId: fields.uuid.required(),
    readingId: fields.uuid.allow(null),
    actionType: fields.createEnum(codes.ACTION_TYPES).required(),
    description: Joi.string().max(TEXT_LIMITS.note).custom(assertDescriptionLength).required(),
    recheckValueC: fields.temperature.allow(null),
    // The routine reading that was counted as the re-check.
    recheckReadingId: fields.uuid.allow(null),
    recheckImpossible: Joi.boolean(),
    resolved: Joi.boolean().required(),
    translations: fields.translations,
  },
  cleaningCompletions: { taskId: fields.uuid.required(), note: fields.optionalNote },
  checkSignoffs: {
    phase: fields.createEnum(codes.CHECK_PHASES).required(),
    itemResults: Joi.array().items(checkItemResult).required(),
  },
  logEntries: {
    type: fields.createEnum(codes.LOG_ENTRY_TYPES).required(),
    details: logEntryDetails,
    flagged: Joi.boolean().required(),
  },
  coolingCompletions: {
    logId: fields.uuid.required(),
    endedAt: fields.timestamp.required(),
    endValueC: fields.temperature.required(),
  },
  diaryEntries: {
    type: fields.createEnum(codes.DIARY_ENTRY_TYPES).required(),
    details: diaryEntryDetails,
  },
  corrections: {
    targetTable: fields.createEnum(DAILY_LOG_TABLES).invalid('corrections').required(),
    targetId: fields.uuid.required(),
    changes: Joi.object().min(1).and('valueC', 'inRange').required(),
    reason: fields.requiredNote,
    translations: fields.translations,
    voided: Joi.forbidden(),
  },
  readConfirmations: {
    methodId: fields.uuid.required(),
    version: fields.versionNumber.required(),
    // The write that was read: two offline edits can produce the same `version`.
    methodWriteId: fields.uuid,
  },
  periodicReviews: {
    fromDate: fields.date.required(),
    toDate: fields.date.required(),
    answers: Joi.array().items(reviewAnswer).required(),
    problems: fields.optionalBody,
    actions: fields.optionalBody,
    // The findings at the time of signing.
    openFlagCount: Joi.number().integer().min(0),
    repeatedProblemCount: Joi.number().integer().min(0),
    repeatedProblems: Joi.array().items(repeatedProblem),
    translations: fields.translations,
  },
  openDateOverrides: {
    date: fields.date.required(),
    open: Joi.boolean().required(),
    reason: fields.optionalLine,
  },
};

function createLogSchema(table, keys) {
  return Joi.object({
    id: fields.uuid.required(),
    staffId: fields.uuid.required(),
    [LOG_TIMESTAMP_FIELDS[table]]: fields.timestamp.required(),
    businessDate: DAILY_LOG_TABLES.includes(table) ? fields.date.required() : Joi.forbidden(),
    // Marks the record as entered in error.
    voided: Joi.boolean(),
    ...keys,
  });
}

export const logSchemas = Object.fromEntries(
  Object.entries(keysByTable).map(([table, keys]) => [table, createLogSchema(table, keys)]),
);
