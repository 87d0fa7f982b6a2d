import { ALLERGENS, getDirectoryLabel, KITCHEN_DEFAULTS } from '@apronlog/domain';
import { CHECK_PHASE_ICONS, EQUIPMENT_ICONS } from '../../constants/icons.js';
import { formatCoolingLimit } from './logEntryTypes.js';
import { formatCode, formatCodes, formatWeekdays, getStaffName, joinParts } from './values.js';

function describeKitchen(payload, context) {
  const kitchen = { ...KITCHEN_DEFAULTS, ...payload };
  const values = {
    name: kitchen.name,
    type: formatCode('common.kitchenTypes', kitchen.type, context),
    language: formatCode('common.languages', kitchen.locale, context),
    openWeekdays: formatWeekdays(kitchen.openWeekdays, context),
    openingHours: `${kitchen.openingTime} – ${kitchen.closingTime}`,
    dayStartTime: kitchen.dayStartTime,
    timeZone: kitchen.timeZone.split('/').at(-1).replaceAll('_', ' '),
    coolingLimit: formatCoolingLimit(
      { limitC: kitchen.coolingLimitC, limitMinutes: kitchen.coolingLimitMinutes },
      context,
    ),
  };
  return { title: values.name, summary: values.type, icon: 'store-outline', values };
}

function describeStaffMember({ name, role, active, locale, pinHash }, context) {
  const values = {
    name,
    role: formatCode('common.staffRoles', role, context),
    active: context.t(`records.answers.${active ? 'yes' : 'no'}`),
    language: formatCode('common.languages', locale, context),
    pin: { value: context.t('records.values.hidden'), comparisonKey: pinHash },
  };
  return { title: name, summary: values.role, icon: 'account-outline', values };
}

function describeEquipment(equipment, context) {
  const { kind, probeDeviceId } = equipment;
  const values = {
    name: context.formatters.formatText(equipment, 'name'),
    type: formatCode('common.equipmentKinds', kind, context),
    probe: probeDeviceId && {
      value: context.t('records.values.ownProbe'),
      comparisonKey: probeDeviceId,
    },
  };
  return { title: values.name, summary: values.type, icon: EQUIPMENT_ICONS[kind], values };
}

function describeDish({ name, allergens, notes }, context) {
  const sortedAllergens = ALLERGENS.filter((allergen) => allergens.includes(allergen));
  const values = {
    name,
    allergens:
      formatCodes('common.allergens', sortedAllergens, context) ||
      context.t('records.values.noAllergens'),
    note: notes,
  };
  return { title: name, summary: values.allergens, icon: 'silverware-fork-knife', values };
}

function describeControlPoint(controlPoint, context) {
  const { formatText } = context.formatters;
  const values = {
    step: formatText(controlPoint, 'step'),
    hazard: formatText(controlPoint, 'hazard'),
    limit: formatText(controlPoint, 'limit'),
    linkedLog: formatCode('records.linkedLogs', controlPoint.linkedLog, context),
    correctiveGuidance: formatText(controlPoint, 'action'),
  };
  return {
    title: values.step,
    summary: joinParts(values.limit),
    icon: 'shield-check-outline',
    values,
  };
}

function describeSafeMethod(method, context) {
  const { formatText } = context.formatters;
  const values = {
    name: formatText(method, 'title'),
    section: formatCode('common.safeMethodSections', method.section, context),
    version: String(method.version),
    relevant: context.t(`records.answers.${method.notRelevant ? 'no' : 'yes'}`),
    safetyPoints: formatText(method, 'body'),
    correctiveGuidance: formatText(method, 'correctiveGuidance'),
    localProcedure: formatText(method, 'localProcedure'),
    reviewedBy: method.reviewedBy && getStaffName(method.reviewedBy, context),
  };
  return { title: values.name, summary: values.section, icon: 'book-check-outline', values };
}

function describeTrainingRecord({ staffId, course, completedOn, expiresOn, fileIds }, context) {
  const { formatDate } = context.formatters;
  const values = {
    staffMember: getStaffName(staffId, context),
    course,
    completedOn: formatDate(completedOn),
    expiresOn: expiresOn && formatDate(expiresOn),
    certificateCount: { value: String(fileIds.length), comparisonKey: fileIds.join() },
  };
  return {
    title: course,
    summary: joinParts(values.staffMember, values.completedOn),
    icon: 'school-outline',
    values,
  };
}

function describeCheckItem(item, context) {
  const values = {
    check: context.formatters.formatText(item, 'label'),
    type: formatCode('common.checkPhases', item.phase, context),
    linkedLog: formatCode('records.linkedLogs', item.linkedLog, context),
  };
  return { title: values.check, summary: values.type, icon: CHECK_PHASE_ICONS[item.phase], values };
}

function describeCleaningTask(task, context) {
  const { t, formatters } = context;
  const values = {
    name: formatters.formatText(task, 'name'),
    type: formatCode('common.cleaningFrequencies', task.frequency, context),
    interval: t('records.values.interval', { count: task.intervalDays }),
    firstDueDate: formatters.formatDate(task.firstDueDate),
    method: formatters.formatText(task, 'method'),
    precautions: formatters.formatText(task, 'precautions'),
  };
  return { title: values.name, summary: values.interval, icon: 'spray-bottle', values };
}

function describeReminder({ target, timeOfDay, weekdays, equipmentKinds }, context) {
  const values = {
    subject: formatCode('records.linkedLogs', target, context),
    time: timeOfDay,
    weekdays: formatWeekdays(weekdays, context),
    equipment: formatCodes('common.equipmentKinds', equipmentKinds, context),
  };
  return {
    title: joinParts(values.subject, timeOfDay),
    summary: joinParts(values.weekdays, values.equipment),
    icon: 'bell-outline',
    values,
  };
}

function describeDocument(document, { formatters }) {
  const { name } = document;
  const directoryName = getDirectoryLabel(document.directoryName, formatters.language);
  return {
    title: name,
    summary: directoryName,
    icon: 'file-document-outline',
    values: { name, directoryName },
  };
}

function describeContact(contact, context) {
  const { name, contactName, phone, email, address } = contact;
  const values = {
    name,
    type: formatCode('records.contactTypes', contact.type, context),
    details: contact.description,
    contactName,
    phone,
    email,
    address,
    deliveryWeekdays: formatWeekdays(contact.deliveryWeekdays, context),
  };
  return { title: name, summary: joinParts(values.type, phone), icon: 'phone-outline', values };
}

export const CONFIGURATION_DESCRIBERS = {
  kitchens: describeKitchen,
  staff: describeStaffMember,
  equipment: describeEquipment,
  dishes: describeDish,
  controlPoints: describeControlPoint,
  safeMethods: describeSafeMethod,
  trainingRecords: describeTrainingRecord,
  checkItems: describeCheckItem,
  cleaningTasks: describeCleaningTask,
  reminders: describeReminder,
  documents: describeDocument,
  contacts: describeContact,
};
