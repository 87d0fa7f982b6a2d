import Joi from 'joi';
import * as codes from '../codes.js';
import { FILE_EXTENSIONS } from '../files.js';
import { EQUIPMENT_KINDS } from '../temperature.js';
import { LANGUAGES } from '../text.js';
import * as fields from './fields.js';

export const MAX_INTERVAL_DAYS = 365;
export const MAX_TRAINING_FILE_COUNT = 20;

function createConfigurationSchema(keys) {
  return Joi.object({
    id: fields.uuid.required(),
    archived: Joi.boolean(),
    sortIndex: Joi.number().integer().min(0),
    presetKey: fields.code.allow(null),
    translations: fields.translations,
    businessDate: Joi.forbidden(),
    voided: Joi.forbidden(),
    ...keys,
  });
}

export const configurationSchemas = {
  kitchens: createConfigurationSchema({
    name: fields.requiredName,
    type: fields.createEnum(codes.KITCHEN_TYPES).required(),
    ownerUserId: fields.uuid,
    locale: fields.createEnum(LANGUAGES),
    createdAt: fields.timestamp,
    timeZone: fields.timeZone,
    dayStartTime: fields.timeOfDay,
    openWeekdays: fields.weekdays,
    openingTime: fields.timeOfDay,
    closingTime: fields.timeOfDay,
    coolingLimitC: fields.temperature,
    coolingLimitMinutes: fields.durationMinutes,
  }),
  staff: createConfigurationSchema({
    name: fields.requiredName,
    role: fields.createEnum(codes.STAFF_ROLES).required(),
    pinHash: fields.requiredLine,
    active: Joi.boolean().required(),
    locale: fields.createEnum(LANGUAGES).allow(null),
    createdAt: fields.timestamp,
  }),
  equipment: createConfigurationSchema({
    name: fields.requiredName,
    kind: fields.createEnum(EQUIPMENT_KINDS).required(),
    probeDeviceId: fields.optionalName,
  }),
  dishes: createConfigurationSchema({
    name: fields.requiredName,
    allergens: Joi.array().items(fields.createEnum(codes.ALLERGENS)).unique().required(),
    notes: fields.optionalNote,
  }),
  controlPoints: createConfigurationSchema({
    step: fields.requiredName,
    hazard: fields.requiredNote,
    limit: fields.requiredNote,
    linkedLog: fields.code.required(),
    action: fields.requiredNote,
  }),
  safeMethods: createConfigurationSchema({
    title: fields.requiredName,
    section: fields.createEnum(codes.SAFE_METHOD_SECTIONS),
    body: fields.optionalBody.required(),
    correctiveGuidance: fields.optionalBody,
    localProcedure: fields.optionalBody,
    notRelevant: Joi.boolean(),
    reviewedBy: fields.uuid.allow(null),
    reviewedAt: fields.timestamp.allow(null),
    version: fields.versionNumber.required(),
  }),
  trainingRecords: createConfigurationSchema({
    staffId: fields.uuid.required(),
    course: fields.requiredName,
    completedOn: fields.date.required(),
    expiresOn: fields.date.allow(null),
    // Ids of `documents` records.
    fileIds: Joi.array().items(fields.uuid).max(MAX_TRAINING_FILE_COUNT).required(),
  }),
  checkItems: createConfigurationSchema({
    phase: fields.createEnum(codes.CHECK_PHASES).required(),
    label: fields.requiredLine,
    linkedLog: fields.createEnum(codes.CHECK_LINKED_LOGS).allow(null),
    safeMethodKey: fields.code.allow(null),
  }),
  cleaningTasks: createConfigurationSchema({
    name: fields.requiredName,
    frequency: fields.createEnum(codes.CLEANING_FREQUENCIES).required(),
    intervalDays: Joi.number().integer().min(1).max(MAX_INTERVAL_DAYS).required(),
    firstDueDate: fields.date.required(),
    method: fields.optionalNote,
    precautions: fields.optionalNote,
    safeMethodKey: fields.code.allow(null),
  }),
  reminders: createConfigurationSchema({
    target: fields.createEnum(codes.REMINDER_TARGETS).required(),
    timeOfDay: fields.timeOfDay.required(),
    weekdays: fields.weekdays.required(),
    // For target 'temperature'. When absent, the time applies to every kind.
    equipmentKinds: Joi.array().items(fields.createEnum(EQUIPMENT_KINDS)).unique(),
  }),
  documents: createConfigurationSchema({
    directoryName: fields.requiredName,
    name: fields.requiredLine,
    fileKey: fields.fileKey.required(),
    mime: fields.createEnum(Object.keys(FILE_EXTENSIONS)).required(),
    uploadedBy: fields.uuid.required(),
    uploadedAt: fields.timestamp.required(),
  }),
  contacts: createConfigurationSchema({
    type: fields.createEnum(codes.CONTACT_TYPES).required(),
    name: fields.requiredName,
    contactName: fields.optionalName,
    phone: fields.optionalName,
    email: fields.optionalLine,
    address: fields.optionalLine,
    deliveryWeekdays: fields.weekdays,
    // A supplier's goods, or the subject on which a contact advises.
    description: fields.optionalNote,
  }),
};
