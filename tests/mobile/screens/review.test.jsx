import { TEXT_LIMITS } from '@apronlog/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { createTestKitchen, OWNER_PIN } from '../../support/testKitchen.js';
import {
  addSignedReview,
  navigateToReview,
  openDiary,
  openReview,
} from '../support/diaryActions.js';
import { renderApp } from '../support/renderApp.jsx';
import { failNextStorageWrite } from '../support/routineActions.js';
import { flushUpdates, pressButton, pressKeys, typeText } from '../support/userActions.js';

const DUE_TIME = '2027-01-29T10:00:00.000Z';

async function answerAllQuestions() {
  screen.getAllByRole('radio', { name: 'Yes' }).forEach((radio) => fireEvent.press(radio));
  await flushUpdates();
}

/** The kitchen has no opening days, so its review has no repeated problem. */
async function openAnsweredReview() {
  const kitchen = createTestKitchen({ openWeekdays: [] });
  kitchen.addStaff({ role: 'manager' });
  const app = await openReview({ kitchen, now: DUE_TIME });
  await answerAllQuestions();
  return app;
}

async function reopenReview({ launchApp }, pin = OWNER_PIN) {
  await launchApp();
  await pressKeys(pin);
  await navigateToReview();
}

describe('signing', () => {
  test('opens the period from Home when the review is due', async () => {
    await renderApp({ now: DUE_TIME });

    await pressButton('4-weekly review is due');

    expect(screen.getByText('1 Jan – 28 Jan 2027')).toBeOnTheScreen();
  });

  test('asks for an answer to each of the twelve questions', async () => {
    await openReview();

    await pressButton('Sign as Elif');

    expect(screen.getAllByText('Choose one.')).toHaveLength(12);
  });

  test('names the first unanswered question on a second attempt', async () => {
    await openReview();
    fireEvent.press(screen.getAllByRole('radio', { name: 'No' })[0]);
    await pressButton('Sign as Elif');

    await pressButton('Sign as Elif');

    expect(screen.getByText('Finish question 2 first.')).toBeOnTheScreen();
  });

  test('saves the period, notes, problems and actions', async () => {
    const { getServerPayloads } = await openAnsweredReview();
    await pressButton('Add a note to question 2');
    await typeText('Note on question 2', ' New menu ');
    await typeText('Serious problems (optional)', 'Power cut');
    await typeText('Actions', 'Threw the food away');

    await pressButton('Sign as Elif');

    expect(getServerPayloads('periodicReviews')).toMatchObject([
      {
        fromDate: '2027-01-01',
        toDate: '2027-01-28',
        problems: 'Power cut',
        actions: 'Threw the food away',
        answers: expect.arrayContaining([
          { questionKey: 'allergens_updated', answer: 'yes', note: 'New menu' },
        ]),
      },
    ]);
  });

  test('shows the signed review', async () => {
    await openAnsweredReview();

    await pressButton('Sign as Elif');

    expect(screen.getByText('Signed by Elif, 29 Jan 2027 10:00')).toBeOnTheScreen();
  });

  test('asks for an action on a serious problem', async () => {
    await openAnsweredReview();
    await typeText('Serious problems (optional)', 'Mice');

    await pressButton('Sign as Elif');

    expect(screen.getByText('Write what you are doing about the problems.')).toBeOnTheScreen();
  });

  test('asks for an action on a repeated problem', async () => {
    await openReview();
    await answerAllQuestions();

    await pressButton('Sign as Elif');

    expect(screen.getByText('Write what you are doing about the problems.')).toBeOnTheScreen();
  });

  test('refuses a note that is too long', async () => {
    await openAnsweredReview();
    await pressButton('Add a note to question 1');
    await typeText('Note on question 1', 'a'.repeat(TEXT_LIMITS.note + 1));

    await pressButton('Sign as Elif');

    expect(screen.getByText('Too long. Use at most 1000 characters.')).toBeOnTheScreen();
  });

  test('signs on a retry after a failed save', async () => {
    const app = await openAnsweredReview();
    failNextStorageWrite(app);
    await pressButton('Sign as Elif');

    await pressButton('Sign as Elif');

    expect(app.getServerPayloads('periodicReviews')).toHaveLength(1);
  });

  test('has nothing to review on the day of Setup', async () => {
    await openReview({ now: '2027-01-01T12:00:00.000Z' });

    expect(screen.getByText('Nothing to review yet')).toBeOnTheScreen();
  });
});

describe('the draft', () => {
  test('survives a restart', async () => {
    const app = await openAnsweredReview();

    await reopenReview(app);

    expect(screen.getAllByRole('radio', { checked: true })).toHaveLength(12);
  });

  test('is not shown to another manager', async () => {
    const app = await openAnsweredReview();

    await reopenReview(app, '5678');

    expect(screen.getByText('0 of 12 answered')).toBeOnTheScreen();
  });

  test('does not answer the next review', async () => {
    const app = await openAnsweredReview();
    await pressButton('Sign as Elif');
    jest.setSystemTime(new Date('2027-02-26T10:00:00.000Z'));

    await reopenReview(app);

    expect(screen.getByText('0 of 12 answered')).toBeOnTheScreen();
  });
});

describe.each([
  ['a staff member', { pin: '5678' }],
  ['a manager on an expired plan', { plan: 'expired' }],
])('%s', (_, options) => {
  beforeEach(() => {
    const kitchen = createTestKitchen();
    kitchen.addStaff();
    return openReview({ kitchen, ...options });
  });

  test('can read the questions', () => {
    expect(screen.getAllByRole('heading', { name: /^\d+\. .+\?$/ })).toHaveLength(12);
  });

  test('cannot answer or sign', () => {
    expect(screen.queryAllByText(/^(Yes$|Sign as)/)).toHaveLength(0);
  });
});

describe('past reviews', () => {
  async function openPastReview(fields) {
    const kitchen = createTestKitchen();
    addSignedReview(kitchen, fields);
    await openDiary({ kitchen });
    await pressButton('Past reviews');
    await pressButton('Signed by Elif, 4 Jan 2027 09:30');
  }

  test('explains an empty list', async () => {
    await openDiary();

    await pressButton('Past reviews');

    expect(screen.getByText('No signed reviews yet')).toBeOnTheScreen();
  });

  test.each([
    ['Engineer booked', { actions: 'Engineer booked' }],
    [
      'Probe lost',
      { answers: [{ questionKey: 'probes_checked', answer: 'no', note: 'Probe lost' }] },
    ],
    ['And 2 more problems', { repeatedProblems: [], repeatedProblemCount: 2 }],
  ])('shows "%s" from the signed record', async (expectedText, fields) => {
    await openPastReview(fields);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test.each([
    ['log_flag', { key: 'delivery' }, 'Delivery: flagged 3 times'],
    ['diary_note', { name: 'Leak' }, '“Leak” was written in the diary 3 times'],
    ['not_applicable_item', { name: 'Hot water' }, '“Hot water” was marked N/A on 3 days'],
    ['missed_signoff', { key: 'closing' }, 'Closing checks: not signed on 3 days'],
    ['missed_temperature', { name: 'Freezer' }, 'Freezer: 3 temperature checks missed'],
    ['missed_cleaning', { name: 'Floors' }, 'Floors: cleaning missed 3 times'],
    ['from_newer_release', {}, 'Another problem was seen 3 times'],
  ])('describes a stored problem of type %s', async (type, fields, expectedText) => {
    await openPastReview({ repeatedProblems: [{ type, key: 'key', count: 3, ...fields }] });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
