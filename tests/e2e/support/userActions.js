import { expect } from '@playwright/test';

export const EMAIL = 'elif@example.com';
const PASSWORD = 'correct horse';
export const PIN = '4826';

export function pressRole(page, role, name) {
  return page.getByRole(role, { name, exact: true }).click();
}

export function pressButton(page, name) {
  return pressRole(page, 'button', name);
}

export async function pressKeys(page, keys) {
  for (const key of keys) await pressButton(page, key === '.' ? 'Decimal point' : key);
}

export function typeText(page, name, text) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

export async function signIn(page, password = PASSWORD) {
  await pressButton(page, 'Sign in');
  await typeText(page, 'Email', EMAIL);
  await typeText(page, 'Password', password);
  await pressButton(page, 'Sign in');
}

export async function waitUntilSynced(page) {
  await expect(page.getByRole('button', { name: 'Switch user: Elif' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'not synced' })).toBeHidden();
}

/** Registers, accepts the takeaway preset and waits on Home until the server has it. */
export async function setUpTakeaway(page) {
  await pressButton(page, 'Create an account');
  await typeText(page, 'Email', EMAIL);
  await typeText(page, 'Password', PASSWORD);
  await pressButton(page, 'Create account');

  await typeText(page, 'Kitchen name', 'Harbour Grill');
  await pressRole(page, 'radio', /Takeaway/);
  for (let stepIndex = 0; stepIndex < 4; stepIndex += 1) await pressButton(page, 'Next');
  await typeText(page, 'Your name', 'Elif');
  await pressButton(page, 'I understand');
  await pressKeys(page, PIN + PIN);
  await waitUntilSynced(page);
}
