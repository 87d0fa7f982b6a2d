import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp.jsx';
import {
  createMonitoredKitchen,
  getTemperatureInput,
  openTemperatures,
  pressButtonAfterDelay,
  saveReading,
  startChecks,
} from '../support/temperatures.js';
import {
  advanceTime,
  flushUpdates,
  openMoreItem,
  pressButton,
  pressKeys,
} from '../support/userActions.js';

/** Starts a pass at a fridge with its own probe, with `probeState` assigned to the fake probe. */
async function readProbe(probeState) {
  const { kitchen, fridge } = createMonitoredKitchen();
  kitchen.updateRecord(fridge, { probeDeviceId: 'fridge-probe' });
  const app = await startChecks({ kitchen });
  Object.assign(app.adapters.probe, probeState);
  await pressButton('Use probe');
  return app;
}

/** Starts a read that ignores its abort signal. Returns the function that completes it. */
async function startSlowRead() {
  let resolveRead;
  await readProbe({ readTemperature: () => new Promise((resolve) => (resolveRead = resolve)) });
  return async function completeRead(valueC) {
    resolveRead(valueC);
    await flushUpdates();
  };
}

async function openProbeScreen(options) {
  const app = await renderApp(options);
  await openMoreItem('Settings');
  await pressButton(/^Bluetooth probe/);
  return app;
}

async function pairProbe() {
  const app = await openProbeScreen();
  await pressButton('Pair a probe');
  await pressButton('Thermapen Blue');
  return app;
}

test('saves the rounded probe value with its source', async () => {
  const { getServerPayloads } = await readProbe({ nextValueC: 3.26 });

  await pressButton('Save and next');

  expect(getServerPayloads('temperatureReadings')).toMatchObject([
    { valueC: 3.3, source: 'probe' },
  ]);
});

test('judges a probe value after rounding it', async () => {
  await readProbe({ nextValueC: 4.96 });

  expect(screen.getByText('Too warm')).toBeOnTheScreen();
});

test('saves a value typed over a probe value as manual', async () => {
  const { getServerPayloads } = await readProbe({ nextValueC: 3.26 });

  await saveReading('4');

  expect(getServerPayloads('temperatureReadings')).toMatchObject([{ valueC: 4, source: 'manual' }]);
});

test('keeps typed digits when a probe value arrives late', async () => {
  const completeRead = await startSlowRead();
  await pressKeys('4');

  await completeRead(2.2);

  expect(getTemperatureInput()).toHaveDisplayValue('4');
});

test('keeps a late probe value off the next item', async () => {
  const completeRead = await startSlowRead();
  await pressButtonAfterDelay('Skip for now');

  await completeRead(2.2);

  expect(getTemperatureInput()).toHaveDisplayValue('−');
});

test.each([
  [{ nextErrorCode: 'probe_permission_denied' }, /not allowed to use Bluetooth/],
  [{ nextErrorCode: 'bluetooth_off' }, /Bluetooth is off/],
  [{ nextErrorCode: 'probe_disconnected' }, /The probe disconnected/],
  [{ nextErrorCode: 'probe_malformed_value' }, /did not send a usable temperature/],
  [{ nextValueC: 120.1 }, /did not send a usable temperature/],
  [{ nextValueC: -40.1 }, /did not send a usable temperature/],
])('explains a read with %j', async (probeState, expectedMessage) => {
  await readProbe(probeState);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('reports a probe that is silent for 10 seconds', async () => {
  await readProbe({ isSilent: true });

  await advanceTime(10_000);

  expect(screen.getByText(/Probe not responding/)).toBeOnTheScreen();
});

test('takes a typed reading after a probe error', async () => {
  const { getServerPayloads } = await readProbe({ nextErrorCode: 'bluetooth_off' });

  await saveReading('3');

  expect(getServerPayloads('temperatureReadings')).toMatchObject([{ valueC: 3, source: 'manual' }]);
});

test("reads an item's own probe, and otherwise the probe paired in the pass", async () => {
  const { kitchen, freezer } = createMonitoredKitchen();
  kitchen.updateRecord(freezer, { probeDeviceId: 'fake-probe-freezer' });
  const { adapters } = await startChecks({ kitchen });
  await pressButton('Use probe');
  await pressButton('Thermapen Blue');

  await pressButton('Save and next');
  await pressButton('Use probe');
  await pressButton('Save and next');
  await pressButton('Use probe');

  expect(adapters.probe.readDeviceIds).toEqual([
    'fake-probe-fridge',
    'fake-probe-freezer',
    'fake-probe-fridge',
  ]);
});

test('leads from "Use probe" to the plans on Lite', async () => {
  await startChecks({ plan: 'lite' });

  await pressButton('Use probe');

  expect(screen.getByRole('heading', { name: /^Plans?$/ })).toBeOnTheScreen();
});

test('pairs a nearby probe', async () => {
  await pairProbe();

  expect(screen.getByText('Paired with this device')).toBeOnTheScreen();
});

test('stops scanning once a probe is paired', async () => {
  const { adapters } = await pairProbe();

  expect(adapters.probe.isScanning).toBe(false);
});

test('tests the paired probe', async () => {
  await pairProbe();

  await pressButton('Test the probe');

  expect(screen.getByText(/^The probe reads 3\.2°C/)).toBeOnTheScreen();
});

test('forgets the paired probe', async () => {
  await pairProbe();

  await pressButton('Forget this probe');
  await pressButton('Forget');

  expect(screen.getByText('No probe paired')).toBeOnTheScreen();
});

test('says so when a scan finds no probe', async () => {
  const { adapters } = await openProbeScreen();
  adapters.probe.nearbyProbes = [];

  await pressButton('Pair a probe');
  await advanceTime(20_000);

  expect(screen.getByText(/^No probe found/)).toBeOnTheScreen();
});

test('scans again after a scan fails', async () => {
  const { adapters } = await openProbeScreen();
  adapters.probe.nextErrorCode = 'bluetooth_off';
  await pressButton('Pair a probe');

  await pressButton('Look again');

  expect(screen.getByRole('button', { name: 'Thermapen Blue' })).toBeOnTheScreen();
});

test('assigns a probe to an equipment item', async () => {
  const { getServerPayloads } = await openTemperatures();
  await pressButton(/^Chest freezer/);
  await pressButton('Edit Chest freezer');

  await pressButton('Probe (optional)');
  await pressButton('BlueTherm freezer');
  await pressButton('Save');

  expect(getServerPayloads('equipment').at(-1).probeDeviceId).toBe('fake-probe-freezer');
});
