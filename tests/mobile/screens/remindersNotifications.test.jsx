import { addMinutes, getRecordReference } from '@apronlog/domain';
import { act, screen } from '@testing-library/react-native';
import { createScheduledKitchen } from '../../domain/support/fixtures.js';
import { createTestKitchen, OWNER_PIN } from '../../support/testKitchen.js';
import {
  createFlaggedKitchen,
  createKitchenAwaitingRecheck,
  openFlagsNotice,
} from '../support/flagFixtures.js';
import { renderApp, TEST_NOW } from '../support/renderApp.jsx';
import {
  flushUpdates,
  openMoreItem,
  pressButton,
  pressKeys,
  pressRole,
  resumeAppAt,
  typeText,
} from '../support/userActions.js';

const IDLE_LOCK_TIME = addMinutes(TEST_NOW, 11);

function listScheduled({ notifier }) {
  return [...notifier.scheduled.values()];
}

async function tapNotification({ notifier }, data) {
  act(() => notifier.emitTap(data));
  await flushUpdates();
}

function queryFlagHeading() {
  return screen.queryByRole('heading', { name: 'Flag' });
}

async function launchWithWaitingFlag() {
  const { kitchen, reading } = createKitchenAwaitingRecheck();
  kitchen.addStaff({ pin: '5678' });
  const app = await renderApp({ kitchen });

  async function resolveOnAnotherDevice(now = TEST_NOW) {
    kitchen.addAction(reading, { recheckValueC: 3, resolved: true });
    await resumeAppAt(now);
  }

  return { ...app, tapData: listScheduled(app.adapters)[0].data, resolveOnAnotherDevice };
}

describe('permission', () => {
  test('is not requested before the PIN', async () => {
    const { adapters } = await renderApp({ pin: null });

    expect(adapters.notifier.permissionStatus).toBe('undetermined');
  });

  test('is not requested again after a restart', async () => {
    const { adapters, launchApp } = await renderApp();
    const registerDevice = jest.spyOn(adapters.notifier, 'registerDevice');

    await launchApp();
    await pressKeys(OWNER_PIN);

    expect(registerDevice).not.toHaveBeenCalled();
  });
});

describe('scheduling', () => {
  test('schedules the reminders of a new kitchen by default', async () => {
    const { adapters } = await renderApp({ kitchen: createTestKitchen({ preset: 'takeaway' }) });

    expect(listScheduled(adapters)).toHaveLength(60);
  });

  test('schedules a re-check 30 minutes after an action', async () => {
    const { adapters } = await openFlagsNotice(createFlaggedKitchen());
    await pressRole('radio', 'Other');
    await typeText('Details', 'Shut the door');

    await pressButton('Save action');

    expect(listScheduled(adapters)).toMatchObject([
      {
        title: 'Re-check Salad fridge',
        body: 'Salad fridge was 7.2°C. Re-check it now.',
        fireAt: addMinutes(TEST_NOW, 30),
      },
    ]);
  });

  test('replaces a notification when the language changes', async () => {
    const { adapters, kitchen } = await launchWithWaitingFlag();

    kitchen.updateRecord(kitchen.owner, { locale: 'tr' });
    await resumeAppAt(TEST_NOW);

    expect(listScheduled(adapters)).toMatchObject([{ title: 'Yeniden ölçüm: Salad fridge' }]);
  });

  test('schedules nothing again when nothing changed', async () => {
    const { adapters, launchApp } = await renderApp(createScheduledKitchen());
    const schedule = jest.spyOn(adapters.notifier, 'schedule');

    await launchApp();

    expect(schedule).not.toHaveBeenCalled();
  });

  test('keeps a notification that the system has not delivered on time', async () => {
    const { adapters } = await launchWithWaitingFlag();

    await resumeAppAt(addMinutes(listScheduled(adapters)[0].fireAt, 1));

    expect(adapters.notifier.cancelledIds).toEqual([]);
  });

  test('does not schedule a delivered notification again', async () => {
    const { adapters } = await launchWithWaitingFlag();
    const [{ fireAt }] = listScheduled(adapters);
    adapters.notifier.scheduled.clear();

    await resumeAppAt(addMinutes(fireAt, 1));

    expect(listScheduled(adapters)).toEqual([]);
  });

  test('cancels a notification while the app is locked', async () => {
    const { adapters, resolveOnAnotherDevice } = await launchWithWaitingFlag();

    await resolveOnAnotherDevice(IDLE_LOCK_TIME);

    expect(listScheduled(adapters)).toEqual([]);
  });

  test('cancels a notification in Inspection Mode', async () => {
    const { adapters, resolveOnAnotherDevice } = await launchWithWaitingFlag();
    await openMoreItem('Inspection Mode');

    await resolveOnAnotherDevice();

    expect(listScheduled(adapters)).toEqual([]);
  });

  test('cancels a notification whose work was done while it was being scheduled', async () => {
    const { adapters, resolveOnAnotherDevice } = await launchWithWaitingFlag();
    const { notifier } = adapters;
    const { schedule } = notifier;
    let finishScheduling;
    jest.spyOn(notifier, 'schedule').mockImplementationOnce(
      (request) =>
        new Promise((resolve) => {
          finishScheduling = () => resolve(schedule(request));
        }),
    );
    notifier.scheduled.clear();
    await resumeAppAt(TEST_NOW);
    await resolveOnAnotherDevice();

    finishScheduling();
    await flushUpdates();

    expect(listScheduled(adapters)).toEqual([]);
  });

  test('keeps its notifications when the app is unmounted', async () => {
    const { adapters } = await launchWithWaitingFlag();

    screen.unmount();
    await flushUpdates();

    expect(listScheduled(adapters)).toHaveLength(1);
  });

  test('cancels every notification on sign-out', async () => {
    const { adapters } = await launchWithWaitingFlag();
    await openMoreItem('Settings');
    await pressButton('Sign out');

    await pressButton('Sign out');

    expect(listScheduled(adapters)).toEqual([]);
  });
});

describe('a tap', () => {
  test.each([
    ['temperature', /^1 of \d/],
    ['opening', 'Opening checks'],
    ['closing', 'Closing checks'],
    ['cleaning', 'Cleaning'],
  ])('on the %s notification opens its screen', async (type, expectedHeading) => {
    const { adapters } = await renderApp({ kitchen: createTestKitchen({ preset: 'takeaway' }) });

    await tapNotification(adapters, { type });

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });

  test('that launches the app opens its screen after the PIN', async () => {
    const { adapters, launchApp, tapData } = await launchWithWaitingFlag();
    screen.unmount();
    adapters.notifier.emitTap(tapData);
    await launchApp();

    await pressKeys(OWNER_PIN);

    expect(queryFlagHeading()).toBeOnTheScreen();
  });

  test('on an idle app opens its screen for whoever unlocks it', async () => {
    const { adapters, tapData } = await launchWithWaitingFlag();
    jest.setSystemTime(new Date(IDLE_LOCK_TIME));
    await tapNotification(adapters, tapData);

    await pressKeys('5678');

    expect(queryFlagHeading()).toBeOnTheScreen();
  });

  test('does not leave Inspection Mode', async () => {
    const { adapters, tapData } = await launchWithWaitingFlag();
    await openMoreItem('Inspection Mode');

    await tapNotification(adapters, tapData);

    expect(queryFlagHeading()).toBeNull();
  });

  test('does not open its screen twice', async () => {
    const { adapters, tapData } = await launchWithWaitingFlag();
    await tapNotification(adapters, tapData);

    await tapNotification(adapters, tapData);
    await pressButton('Back');

    expect(queryFlagHeading()).toBeNull();
  });

  test('keeps an open form under its screen', async () => {
    const { adapters } = await openFlagsNotice(createKitchenAwaitingRecheck());
    await pressButton('Add another action');
    await typeText('Details', 'Called Ali');

    await tapNotification(adapters, { type: 'cleaning' });
    await pressButton('Back');

    expect(screen.getByLabelText('Details')).toHaveDisplayValue('Called Ali');
  });

  test('for a flag of another kitchen says that it is missing', async () => {
    const reference = getRecordReference(createFlaggedKitchen().reading);
    const { adapters } = await renderApp();

    await tapNotification(adapters, { type: 'recheck', reference });

    expect(screen.getByText('This flag is not on this device')).toBeOnTheScreen();
  });
});
