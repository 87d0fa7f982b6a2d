import { buildUpdateWrite, hashPin } from '@apronlog/domain';
import { CONTACTS } from './data/contacts.js';
import { CLOSURE_REASONS_BY_DAYS_AGO } from './data/diary.js';
import { DISHES } from './data/dishes.js';
import { STAFF } from './data/staff.js';
import { getClampedDay, getOwnerStamp } from './days.js';
import { createRecordEvent, findStaffByName } from './events.js';

function listStaffEvents({ days, kitchenId }, { name, pin, locale, joinedDaysAgo, leftDaysAgo }) {
  const stamp = getOwnerStamp(getClampedDay(days, joinedDaysAgo), '07:55');
  const creation = createRecordEvent(stamp, 'staff', {
    name,
    role: 'staff',
    pinHash: hashPin(pin, kitchenId),
    active: true,
    locale,
    createdAt: stamp.timestamp,
  });
  if (leftDaysAgo === undefined) return [creation];

  const deactivation = {
    ...getOwnerStamp(getClampedDay(days, leftDaysAgo), '10:12'),
    buildWrite: (context) =>
      buildUpdateWrite(context, findStaffByName(context.recordSet, name), { active: false }),
  };
  return [creation, deactivation];
}

function listClosureEvents(day) {
  const reason = CLOSURE_REASONS_BY_DAYS_AGO[day.daysAgo];
  if (!reason) return [];
  const fields = { date: day.date, open: false, reason };
  return [createRecordEvent(getOwnerStamp(day, '08:20'), 'openDateOverrides', fields)];
}

export function listConfigurationEvents(simulation) {
  const { days } = simulation;
  return [
    ...STAFF.flatMap((member) => listStaffEvents(simulation, member)),
    ...CONTACTS.map((contact, index) =>
      createRecordEvent(getOwnerStamp(days[0], '08:00', index), 'contacts', contact),
    ),
    ...DISHES.map((dish, index) =>
      createRecordEvent(getOwnerStamp(days[0], '08:10', index), 'dishes', dish),
    ),
    ...days.flatMap(listClosureEvents),
  ];
}
