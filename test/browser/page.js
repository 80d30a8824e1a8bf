import { expect } from '@playwright/test';
import axe from 'axe-core';
import { getMailedCode } from '../../dev/apiClient.js';

/** Screens lower in the stack stay in the DOM, so text is matched only where it is visible. */
export function findText(scope, text, options) {
  return scope.getByText(text, options).filter({ visible: true }).first();
}

/** A string matches the whole accessible name; use a RegExp for a part of it. */
export function findButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function tapButton(scope, name) {
  return findButton(scope, name).click();
}

export function tapTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

export function fillField(scope, name, value) {
  return scope.getByRole('textbox', { name, exact: true }).fill(value);
}

export async function signInByCode(api, page, email) {
  await fillField(page, 'E-mail', email);
  await tapButton(page, 'Send code');
  await expect(findText(page, 'Check your e-mail')).toBeVisible();
  await fillField(page, 'Code', getMailedCode(api, email));
  await tapButton(page, 'Sign in');
}

/** @param {{ email: string, role: 'Owner' | 'Worker', name: string }} profile */
export async function signUpByCode(api, page, { email, role, name }) {
  await signInByCode(api, page, email);
  await page.getByRole('radio', { name: role }).click();
  await fillField(page, 'Display name', name);
  await tapButton(page, 'Continue');
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
}

/** react-native-web gives a modal its dialog role only once it has faded in. */
async function waitForModalTransition(page) {
  const modals = page.locator('[aria-modal]');
  await expect
    .poll(() =>
      modals.evaluateAll((all) => all.length === 0 || all.some((modal) => modal.role === 'dialog')),
    )
    .toBe(true);
}

export async function listAxeViolations(page) {
  await waitForModalTransition(page);
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const violations = await page.evaluate(
    async () => (await window.axe.run({ resultTypes: ['violations'] })).violations,
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
  );
}

export async function expectNoAxeViolations(page) {
  expect(await listAxeViolations(page), `axe violations at ${page.url()}`).toEqual([]);
}
