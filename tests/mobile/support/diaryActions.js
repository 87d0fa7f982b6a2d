import { REVIEW_QUESTION_KEYS } from '@apronlog/domain';
import { renderApp } from './renderApp.jsx';
import { pressButton, pressRole } from './userActions.js';

/** Adds a diary entry. `businessDate` defaults to the day of `now`. */
export function addDiaryEntry(kitchen, type, { details = {}, businessDate, ...options } = {}) {
  const fields = { type, details, ...(businessDate && { businessDate }) };
  return kitchen.createRecord('diaryEntries', fields, options);
}

/** Adds a review of 1 to 3 January, signed on 4 January, with every answer "yes". */
export function addSignedReview(kitchen, fields, now = '2027-01-04T09:30:00.000Z') {
  const answers = REVIEW_QUESTION_KEYS.map((questionKey) => ({ questionKey, answer: 'yes' }));
  const defaults = { fromDate: '2027-01-01', toDate: '2027-01-03', answers };
  return kitchen.createRecord('periodicReviews', { ...defaults, ...fields }, { now });
}

export async function openDiary(options) {
  const app = await renderApp(options);
  await pressRole('tab', 'Diary');
  return app;
}

export async function navigateToReview() {
  await pressRole('tab', 'Diary');
  await pressButton('4-weekly review');
}

export async function openReview(options) {
  const app = await renderApp(options);
  await navigateToReview();
  return app;
}
