import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp.jsx';
import { pressButton, pressRole, typeText } from '../support/userActions.js';

async function searchTasks(query) {
  const app = await renderApp();
  await pressRole('tab', 'Cleaning');
  await pressButton('Add a task');
  await pressButton(/^Choose from suggestions/);
  await typeText('Search cleaning tasks', query);
  return app;
}

test('stores a suggested task with its frequency', async () => {
  const { getServerPayloads } = await searchTasks('microwave');

  await pressButton('Add Microwave');

  expect(getServerPayloads('cleaningTasks')).toMatchObject([
    { name: 'Microwave', frequency: 'weekly' },
  ]);
});

test('marks a suggested task as added', async () => {
  await searchTasks('microwave');

  await pressButton('Add Microwave');

  expect(screen.getByText('Added')).toBeOnTheScreen();
});

test('says when no suggestion matches', async () => {
  await searchTasks('shop sign');

  expect(screen.getByText('No suggestions found')).toBeOnTheScreen();
});

test('opens the task form for a custom task', async () => {
  await searchTasks('shop sign');

  await pressButton('Type your own');

  expect(screen.getByLabelText('What to clean')).toBeOnTheScreen();
});
