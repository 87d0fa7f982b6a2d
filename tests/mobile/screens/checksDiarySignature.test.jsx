import { fireEvent, screen } from '@testing-library/react-native';
import { DOUBLE_TAP_INTERVAL_MS } from '@/hooks/useDoubleTapGuard';
import { openDiary } from '../support/diaryActions.js';
import { TEST_NOW } from '../support/renderApp.jsx';
import {
  CHECK_LABELS,
  createKitchenWithChecks,
  createKitchenWithTask,
  failNextStorageWrite,
  openChecks,
  pressCheckboxes,
} from '../support/routineActions.js';
import {
  advanceTime,
  flushUpdates,
  pickDateTime,
  pressButton,
  resumeAppAt,
} from '../support/userActions.js';

describe('after a sign-off', () => {
  async function signChecks(options) {
    const app = await openChecks({ phase: 'closing', ...options });
    await pressCheckboxes(CHECK_LABELS);
    await pressButton('Sign off');
    return app;
  }

  test('signs the business day with one tap after closing past midnight', async () => {
    const { getServerPayloads } = await signChecks({ now: '2027-01-08T00:40:00.000Z' });
    await advanceTime(DOUBLE_TAP_INTERVAL_MS);

    await pressButton('Sign as Elif');

    expect(getServerPayloads('diaryEntries')).toMatchObject([
      { type: 'signature', businessDate: '2027-01-07' },
    ]);
  });

  test('shows no signature button within the double tap interval', async () => {
    await signChecks();

    expect(screen.queryByRole('button', { name: 'Sign as Elif' })).toBeNull();
  });

  test('still offers the signature after the sheet is dismissed', async () => {
    await signChecks();
    await advanceTime(DOUBLE_TAP_INTERVAL_MS);

    await pressButton('Close');

    expect(screen.getByRole('button', { name: "Sign today's diary" })).toBeOnTheScreen();
  });

  test('stops offering the signature once the diary is signed', async () => {
    await signChecks();
    await advanceTime(DOUBLE_TAP_INTERVAL_MS);

    await pressButton('Sign as Elif');

    expect(screen.queryByText("Sign today's diary")).toBeNull();
  });

  test('offers no signature after the opening checks', async () => {
    await signChecks({ phase: 'opening' });

    await advanceTime(DOUBLE_TAP_INTERVAL_MS);

    expect(screen.queryByText("Sign today's diary")).toBeNull();
  });
});

describe('the sheet', () => {
  async function openSheet(businessDate, options) {
    const app = await openDiary(options);
    await pickDateTime('Choose a date', businessDate);
    await pressButton(/^Sign (today's|the) diary$/);
    return app;
  }

  test('says when nothing is open or missed', async () => {
    await openSheet('2027-01-07');

    expect(screen.getByText('Nothing is open or missed')).toBeOnTheScreen();
  });

  test('lists cleaning that was not done', async () => {
    await openSheet('2027-01-06', createKitchenWithTask({ firstDueDate: '2027-01-06' }));

    expect(screen.getByText('1 cleaning task not done')).toBeOnTheScreen();
  });

  test('lists checks that were not signed', async () => {
    await openSheet('2027-01-07', { kitchen: createKitchenWithChecks() });

    expect(screen.getByText('Opening checks not signed')).toBeOnTheScreen();
  });

  test('says that the signature of a past day is late', async () => {
    await openSheet('2027-01-06');

    expect(screen.getByText('This signature is late')).toBeOnTheScreen();
  });

  test('stamps a late signature with the real time', async () => {
    const { getServerPayloads } = await openSheet('2027-01-06');

    await pressButton('Sign as Elif');

    expect(getServerPayloads('diaryEntries')).toMatchObject([
      { businessDate: '2027-01-06', createdAt: TEST_NOW },
    ]);
  });

  test('saves once on a double tap', async () => {
    const { getServerPayloads } = await openSheet('2027-01-07');
    const button = screen.getByRole('button', { name: 'Sign as Elif' });

    fireEvent.press(button);
    fireEvent.press(button);
    await flushUpdates();

    expect(getServerPayloads('diaryEntries')).toHaveLength(1);
  });

  test('reports a failed save', async () => {
    failNextStorageWrite(await openSheet('2027-01-07'));

    await pressButton('Sign as Elif');

    expect(screen.getByText(/could not use its storage/)).toBeOnTheScreen();
  });

  test('disables the signature when another device marks the day as closed', async () => {
    const { kitchen } = await openSheet('2027-01-07');
    kitchen.createRecord('openDateOverrides', { date: '2027-01-07', open: false });

    await resumeAppAt(TEST_NOW);

    expect(screen.getByRole('button', { name: 'Sign as Elif' })).toBeDisabled();
  });
});
