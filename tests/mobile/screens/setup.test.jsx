import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { LOCK_SCREENS } from '@/screens/lock/routes';
import { advanceSetup, NEW_PIN, openSetupStep, startSetup } from '../support/setupActions.js';
import {
  pickDateTime,
  pressAndroidBack,
  pressButton,
  pressKeys,
  pressRole,
  typeText,
} from '../support/userActions.js';

/** Makes every pending write after the first `writeCount` fail. */
function limitPendingWrites({ storage }, writeCount) {
  const { setItem } = storage;
  let attemptCount = 0;
  return jest.spyOn(storage, 'setItem').mockImplementation(async (key, value) => {
    if (key.includes('/pending/')) attemptCount += 1;
    if (attemptCount > writeCount) throw new Error('SQLITE_FULL');
    await setItem(key, value);
  });
}

describe('navigation', () => {
  test('shows the progress', async () => {
    await openSetupStep('equipment');

    expect(screen.getByRole('progressbar', { name: 'Step 3 of 6' })).toBeOnTheScreen();
  });

  test('requires a kitchen name', async () => {
    await startSetup();
    await typeText('Kitchen name', '  ');

    await pressButton('Next');

    expect(screen.getByText('Fill this in.')).toBeOnTheScreen();
  });

  test('keeps the edits of a step after going back from it', async () => {
    await openSetupStep('hours');
    await pickDateTime('Opens: 12:00', '16:00');

    await pressButton('Back');
    await pressButton('Next');

    expect(screen.getByRole('button', { name: 'Opens: 16:00' })).toBeOnTheScreen();
  });

  if (Platform.OS === 'android') {
    test('goes back one step on a hardware back press', async () => {
      await openSetupStep('equipment');

      await pressAndroidBack();

      expect(screen.getByText('Step 2 of 6')).toBeOnTheScreen();
    });

    test('closes only the suggestion picker on a hardware back press', async () => {
      await openSetupStep('equipment');
      await pressButton('Add');

      await pressAndroidBack();

      expect(screen.getByText('Step 3 of 6')).toBeOnTheScreen();
    });
  }

  test('asks before a type change discards edits', async () => {
    await openSetupStep('hours');
    await pressRole('checkbox', 'Mon');
    await pressButton('Back');

    await pressRole('radio', 'Café');

    expect(screen.getByText('Change the kitchen type?')).toBeOnTheScreen();
  });

  test('keeps the typed name when the language changes', async () => {
    await startSetup();

    await pressRole('tab', 'Türkçe');

    expect(screen.getByLabelText('Mutfak adı')).toHaveDisplayValue(/Harbour Grill/);
  });

  test('signs out from the first step', async () => {
    const { adapters } = await startSetup();

    await pressButton('Sign out');

    expect(await adapters.secureStore.getItem('session')).toBeNull();
  });

  test('can be finished on an expired plan', async () => {
    await startSetup({ entitlement: { plan: 'expired', trialEndsAt: null } });

    await advanceSetup('kitchen', 'home');

    expect(screen.getByRole('button', { name: 'Switch user: Elif' })).toBeOnTheScreen();
  });

  test('shows the disclaimer', async () => {
    await openSetupStep('owner');

    expect(screen.getByText(/does not replace your legal duties/)).toBeOnTheScreen();
  });
});

describe('opening hours', () => {
  test('derives check times from the hours of the kitchen type', async () => {
    await openSetupStep('hours', { typeLabel: 'Café' });

    expect(screen.getByLabelText('Fridges and freezers: 08:00, 16:00')).toBeOnTheScreen();
  });

  test('derives check times for closing after midnight', async () => {
    await openSetupStep('hours');

    await pickDateTime('Closes: 23:00', '03:00');

    expect(screen.getByLabelText('Closing checks: 02:45')).toBeOnTheScreen();
    expect(screen.getByText(/before 05:00 counts for the day before/)).toBeOnTheScreen();
  });

  test('starts a food truck with no fixed days', async () => {
    await openSetupStep('hours', { typeLabel: 'Food truck' });

    expect(screen.queryAllByRole('checkbox', { checked: true })).toEqual([]);
  });
});

describe('finishing', () => {
  test('accepts the defaults in at most 8 taps beside typing', async () => {
    const pressSpy = jest.spyOn(fireEvent, 'press');
    const fieldFocusTapCount = 2;

    await openSetupStep('home', { typeLabel: 'Café' });

    const tapCount = pressSpy.mock.calls.length - 2 * NEW_PIN.length + fieldFocusTapCount;
    expect(tapCount).toBe(8);
    expect(screen.getByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
  });

  test('never renders the PIN lock', async () => {
    const renderLockScreen = jest.fn();
    const routeSpy = jest.spyOn(LOCK_SCREENS, 'PinLock').mockImplementation(renderLockScreen);

    await openSetupStep('home');
    routeSpy.mockRestore();

    expect(renderLockScreen).not.toHaveBeenCalled();
  });

  test('attributes every write to the owner', async () => {
    const { account } = await openSetupStep('home');

    expect(new Set(account.writes.map(({ staffId }) => staffId))).toEqual(
      new Set([account.userId]),
    );
  });

  test('unlocks with the chosen PIN after a restart', async () => {
    const { launchApp } = await openSetupStep('home');
    await launchApp();

    await pressKeys(NEW_PIN);

    expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  test('restarts the PIN entry after a mismatch', async () => {
    await openSetupStep('pin');

    await pressKeys(`${NEW_PIN}0000`);

    expect(screen.getByText('The PINs did not match. Start again.')).toBeOnTheScreen();
    expect(screen.getByText('Choose a 4-digit PIN')).toBeOnTheScreen();
  });

  test('finishes offline', async () => {
    const { server } = await openSetupStep('pin');
    server.faults.isOffline = true;

    await advanceSetup('pin', 'home');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });
});

describe('interruption', () => {
  test('resumes the draft at the same step after a restart', async () => {
    const { launchApp } = await openSetupStep('hours');
    await pickDateTime('Opens: 12:00', '16:00');

    await launchApp();

    expect(screen.getByRole('button', { name: 'Opens: 16:00' })).toBeOnTheScreen();
  });

  test('reports a save that fails midway', async () => {
    const { adapters } = await openSetupStep('pin');
    limitPendingWrites(adapters, 3);

    await pressKeys(NEW_PIN + NEW_PIN);

    expect(screen.getByText(/Free up some space/)).toBeOnTheScreen();
  });

  test('stores each record once after a failed save and a restart', async () => {
    const { account, adapters, launchApp, getServerRecords } = await openSetupStep('pin');
    const storageSpy = limitPendingWrites(adapters, 3);
    await pressKeys(NEW_PIN + NEW_PIN);
    storageSpy.mockRestore();
    await launchApp();

    await advanceSetup('pin', 'home');

    const recordIds = new Set(account.writes.map(({ payload }) => payload.id));
    expect(recordIds.size).toBe(account.writes.length);
    expect(getServerRecords('equipment')).toHaveLength(4);
  });

  test('never writes the PIN to storage', async () => {
    const { adapters } = await openSetupStep('pin');
    const storageSpy = jest.spyOn(adapters.storage, 'setItem');

    await advanceSetup('pin', 'home');

    expect(storageSpy).not.toHaveBeenCalledWith(
      expect.anything(),
      expect.stringContaining(`"${NEW_PIN}"`),
    );
  });
});
