import { renderApp } from './renderApp.jsx';
import { openMoreItem, pressButton, pressRole, typeText } from './userActions.js';

export async function openOtherLogs(options) {
  const app = await renderApp(options);
  await openMoreItem('Other logs');
  return app;
}

/** Opens the list of the log named `title`, such as "Deliveries". */
export async function openLog(title, options) {
  const app = await openOtherLogs(options);
  await pressButton(title);
  return app;
}

export async function saveDiscardAction() {
  await pressRole('radio', 'Discarded food');
  await typeText('Details', 'Threw it all away');
  await pressButton('Save action');
}
