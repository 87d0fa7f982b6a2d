import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { openSettings, queryPinLock } from '../support/accountActions.js';
import { createDevice, renderApp } from '../support/renderApp.jsx';
import { startChecks } from '../support/temperatures.js';
import {
  advanceTime,
  openMoreItem,
  pressButton,
  pressKeys,
  pressRole,
} from '../support/userActions.js';

const FRAME_MS = 20;

/** Returns the texts that a screen reader speaks without moving its focus to them. */
function listSpokenTexts() {
  if (Platform.OS === 'ios') {
    return AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([text]) => text);
  }
  return screen.root
    .findAllByProps({ accessibilityLiveRegion: 'polite' })
    .map(({ props }) => props.children);
}

async function submitEmptySupplierForm() {
  await renderApp();
  await openMoreItem('Suppliers and contacts');
  await pressButton('Add a supplier');
  await pressButton('Save');
}

beforeEach(() => AccessibilityInfo.announceForAccessibilityWithOptions.mockClear());

describe('with a screen reader', () => {
  test('speaks a field error', async () => {
    await submitEmptySupplierForm();

    expect(listSpokenTexts()).toContain(screen.getByRole('alert').props.children);
  });

  test('speaks a wrong PIN', async () => {
    await renderApp({ pin: '0000' });

    expect(listSpokenTexts()).toContain('Wrong PIN. 4 tries left.');
  });

  test('counts a click without a touch as activity', async () => {
    await renderApp();
    await advanceTime(9 * 60_000);

    fireEvent(screen.getByRole('tab', { name: 'More' }), 'clickCapture');
    await advanceTime(2 * 60_000);

    expect(queryPinLock()).toBeNull();
  });
});

test('scrolls to an unchanged error on a second Save', async () => {
  await submitEmptySupplierForm();
  View.prototype.measureLayout.mockImplementationOnce((_ancestor, onMeasure) =>
    onMeasure(0, 900, 300, 80),
  );

  await pressButton('Save');
  await advanceTime(FRAME_MS);

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledTimes(1);
});

test('sets no line height on the temperature readout, which shrinks to fit', async () => {
  await startChecks();

  await pressKeys('3');

  expect(
    StyleSheet.flatten(screen.getByText('3°C', { includeHiddenElements: true }).props.style),
  ).not.toHaveProperty('lineHeight');
});

test('applies the chosen theme to system controls', async () => {
  const { adapters } = await openSettings();

  await pressRole('tab', 'Dark');

  expect(adapters.appearance.themeMode).toBe('dark');
});

test('hides the splash screen once the app has loaded', async () => {
  const { adapters, launchApp } = createDevice();
  const hideSplashScreen = jest.spyOn(adapters.splashScreen, 'hide');

  await launchApp();

  expect(hideSplashScreen).toHaveBeenCalledTimes(1);
});
