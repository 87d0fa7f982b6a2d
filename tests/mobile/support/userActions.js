import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter } from 'react-native';

const KEY_LABELS = { '.': 'Decimal point', ',': 'Virgül', '-': 'Plus or minus' };

/** Runs the promises, effects and zero-delay timers that are ready. */
export async function flushUpdates() {
  await advanceTime(0);
}

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressRole(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
}

export function pressButton(name) {
  return pressRole('button', name);
}

/** Presses one key of the app's keypad per character of `keys`. */
export async function pressKeys(keys) {
  for (const key of keys) await pressButton(KEY_LABELS[key] ?? key);
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}

/** Fills the `TemperatureField` named `fieldName`. */
export async function enterTemperature(fieldName, keys) {
  await pressButton(fieldName);
  await pressKeys(keys);
  await pressButton('Done');
}

/** Opens the date or time picker behind the button `name` and confirms `value`. */
export async function pickDateTime(name, value) {
  await pressButton(name);
  await typeText('Picker value', value);
}

export async function openMoreItem(name) {
  await pressRole('tab', 'More');
  await pressButton(name);
}

/** Has no effect under the iOS preset, as on an iPhone. */
export async function pressAndroidBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await flushUpdates();
}

/** Moves the clock to `now` without running timers, then brings the app to the foreground. */
export async function resumeAppAt(now) {
  jest.setSystemTime(new Date(now));
  const { calls, results } = AppState.addEventListener.mock;
  const listeners = calls.filter((_, index) => results[index].value.remove.mock.calls.length === 0);
  act(() => listeners.forEach(([, listener]) => listener('active')));
  await flushUpdates();
}
