import { createRecordSet, getRecords } from '@apronlog/domain';
import { createDevice, OWNER_LOGIN } from './renderApp.jsx';
import { pressButton, pressKeys, pressRole, typeText } from './userActions.js';

export const NEW_PIN = '4826';

const STEP_NAMES = ['kitchen', 'hours', 'equipment', 'tasks', 'owner', 'pin', 'home'];

/** Launches the app signed in to a new account, and fills in the first step. */
export async function startSetup({ typeLabel = 'Takeaway', ...accountFields } = {}) {
  const device = createDevice();
  const account = device.server.addAccount({ ...OWNER_LOGIN, ...accountFields });
  const session = device.server.createSession(account);
  await device.adapters.secureStore.setItem('session', JSON.stringify(session));
  await device.launchApp();
  await typeText('Kitchen name', ' Harbour Grill ');
  await pressRole('radio', typeLabel);

  const getServerRecords = (table) => getRecords(createRecordSet(account.writes), table);
  return { ...device, account, getServerRecords };
}

async function completeStep(stepName) {
  if (stepName === 'pin') return pressKeys(NEW_PIN + NEW_PIN);
  if (stepName !== 'owner') return pressButton('Next');
  await typeText('Your name', 'Elif');
  return pressButton('I understand');
}

/** Accepts the defaults from step `fromStep` until step `toStep` is shown. */
export async function advanceSetup(fromStep, toStep) {
  const stepNames = STEP_NAMES.slice(STEP_NAMES.indexOf(fromStep), STEP_NAMES.indexOf(toStep));
  for (const stepName of stepNames) await completeStep(stepName);
}

export async function openSetupStep(stepName, options) {
  const app = await startSetup(options);
  await advanceSetup('kitchen', stepName);
  return app;
}
