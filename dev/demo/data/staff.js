import { DEMO_LOGIN } from '../demoLogin.js';

const { pins } = DEMO_LOGIN;

export const OWNER_NAME = 'Elif';

/** Everyone but the owner. Without `readMethodCount`, a person has read every safe method. */
export const STAFF = [
  { name: 'Sam', pin: pins.Sam, locale: null },
  { name: 'Mehmet', pin: pins.Mehmet, locale: 'tr' },
  { name: 'Jordan', pin: '8061', locale: null, leftDaysAgo: 38 },
  { name: 'Priya', pin: pins.Priya, locale: null, joinedDaysAgo: 16, readMethodCount: 22 },
];

/** Index 0 is Sunday. The owner works a shift when none of its names is employed. */
export const SHIFTS_BY_WEEKDAY = [
  { early: ['Jordan', 'Priya'], late: ['Sam'] },
  { early: [], late: ['Sam'] },
  { early: ['Mehmet'], late: [] },
  { early: ['Jordan', 'Priya'], late: ['Mehmet'] },
  { early: ['Sam'], late: ['Mehmet'] },
  { early: ['Sam'], late: [] },
  { early: ['Mehmet'], late: [] },
];

export const TRAINING = [
  { staffName: 'Elif', course: 'Level 3 Food Safety', daysAgo: 410, validMonthCount: 36 },
  { staffName: 'Elif', course: 'Allergen awareness', daysAgo: 198, validMonthCount: 36 },
  { staffName: 'Sam', course: 'Level 2 Food Hygiene', daysAgo: 1078, validMonthCount: 36 },
  { staffName: 'Sam', course: 'Allergen awareness', daysAgo: 191, validMonthCount: 36 },
  { staffName: 'Mehmet', course: 'Level 2 Food Hygiene', daysAgo: 162, validMonthCount: 36 },
  { staffName: 'Mehmet', course: 'Safe use of chemicals', daysAgo: 377, validMonthCount: 12 },
  { staffName: 'Jordan', course: 'Level 2 Food Hygiene', daysAgo: 520, validMonthCount: 36 },
  { staffName: 'Priya', course: 'Kitchen induction', daysAgo: 16 },
];
