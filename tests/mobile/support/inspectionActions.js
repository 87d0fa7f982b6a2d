import { screen, within } from '@testing-library/react-native';
import { createInspectedKitchen, INSPECTION_TIME } from '../../support/inspectedKitchen.js';
import { renderApp } from './renderApp.jsx';
import { openMoreItem, pressButton } from './userActions.js';

export async function openInspection({
  kitchen = createInspectedKitchen().kitchen,
  ...options
} = {}) {
  const app = await renderApp({ kitchen, now: INSPECTION_TIME, ...options });
  await openMoreItem('Inspection Mode');
  return app;
}

export async function openSection(title, options) {
  const app = await openInspection(options);
  await pressButton(title);
  return app;
}

/** Returns the queries for the summary card named `title`. */
export function getCardQueries(title) {
  return within(screen.getByRole('button', { name: title }));
}
