import {
  addDraftSuggestions,
  buildSetupWrites,
  createRecordSet,
  createSetupDraft,
  EMPTY_RECORD_SET,
  getBusinessDate,
  KITCHEN_DEFAULTS,
  REVIEW_INTERVAL_DAYS,
} from '@apronlog/domain';
import { listCleaningEvents } from './cleaningEvents.js';
import { listConfigurationEvents } from './configurationEvents.js';
import { CLOSURE_REASONS_BY_DAYS_AGO } from './data/diary.js';
import { OWNER_NAME } from './data/staff.js';
import { getDayTimestamp, listDays } from './days.js';
import { DEMO_LOGIN } from './demoLogin.js';
import { listDiaryEvents } from './diaryEvents.js';
import { buildDocuments } from './documents.js';
import { buildEventWrites, createWriteContext } from './events.js';
import { listLogEntryEvents } from './logEntryEvents.js';
import { createRandom } from './random.js';
import { listReviewEvents } from './reviewEvents.js';
import { listSafeMethodEvents } from './safeMethodEvents.js';
import { listSignoffEvents } from './signoffEvents.js';
import { listTemperatureEvents } from './temperatureEvents.js';

const SEED = 20_260_501;
// About eight months, ending two days before the ninth 4-weekly review is due.
const DEFAULT_DAY_COUNT = 9 * REVIEW_INTERVAL_DAYS - 1;
// Setup must be on a day that has ended, or it could be stamped after `now`.
const MIN_DAY_COUNT = 2;

function createDraft() {
  const draft = { ...createSetupDraft('takeaway'), name: 'Harbour Grill', ownerName: OWNER_NAME };
  return addDraftSuggestions(draft, {
    equipmentKeys: ['chest_freezer', 'bain_marie'],
    taskKeys: ['doner_grill', 'doner_burners', 'rice_cooker', 'fly_killer'],
  });
}

/**
 * Returns the `{ writes, files: [{ bytes }] }` of `dayCount` business days that end at `now`.
 * Equal arguments give an equal result. A scripted incident before the first day is omitted.
 */
export function buildDemoKitchen({ kitchenId, ownerUserId, now, dayCount = DEFAULT_DAY_COUNT }) {
  if (!Number.isInteger(dayCount) || dayCount < MIN_DAY_COUNT) {
    throw new RangeError(`dayCount must be an integer >= ${MIN_DAY_COUNT}, received ${dayCount}`);
  }
  const random = createRandom(SEED);
  const days = listDays(getBusinessDate(now, KITCHEN_DEFAULTS), dayCount);
  const openDays = days.filter(({ daysAgo }) => !CLOSURE_REASONS_BY_DAYS_AGO[daysAgo]);
  const setupContext = createWriteContext(random, ownerUserId, getDayTimestamp(days[0], '07:48'));
  const setupWrites = buildSetupWrites(setupContext, {
    recordSet: EMPTY_RECORD_SET,
    kitchenId,
    ownerUserId,
    language: 'en',
    draft: createDraft(),
    pin: DEMO_LOGIN.pins[OWNER_NAME],
  });

  const setupRecordSet = createRecordSet(setupWrites);
  const simulation = { kitchenId, now, random, days, openDays, setupRecordSet };
  const documents = buildDocuments(simulation);
  const events = [
    ...listConfigurationEvents(simulation),
    ...documents.flatMap((document) => document.events),
    ...listSafeMethodEvents(simulation),
    ...listTemperatureEvents(simulation),
    ...listCleaningEvents(simulation),
    ...listSignoffEvents(simulation),
    ...listLogEntryEvents(simulation),
    ...listDiaryEvents(simulation),
    ...listReviewEvents(simulation),
  ];
  return {
    writes: [...setupWrites, ...buildEventWrites(simulation, events)],
    files: documents.map(({ bytes }) => ({ bytes })),
  };
}
