import { expect } from '@playwright/test';

/** Covered screens stay in the DOM, and a role query leaves them out. */
export async function fillFields(page, textByLabel) {
  for (const [name, text] of Object.entries(textByLabel)) {
    await page.getByRole('textbox', { name, exact: true }).fill(text);
  }
}

export function clickButton(scope, name) {
  return scope.getByRole('button', { name, exact: true }).click();
}

/** Waits for the code step, then types the newest code from the outbox. */
export async function fillMailedCode(page, server) {
  await expect(page.getByRole('heading', { name: 'Check your e-mail' })).toBeVisible();
  const messages = await server.outbox.listMessages();
  const { text } = messages.find(({ subject }) => subject.endsWith('Drayside code'));
  await fillFields(page, { Code: text.match(/\d{6}/)[0] });
}

/** Starts on the sign-in screen or the guest's Account tab. */
export async function signUpInApp(page, server, fields = {}) {
  await clickButton(page, 'Create account');
  await fillFields(page, {
    'Full name': 'Ana Reyes',
    Company: 'Reyes Trucking',
    Phone: '(310) 555-0100',
    'E-mail': 'Ana@Example.com',
    ...fields,
  });
  await clickButton(page, 'Continue');
  await fillMailedCode(page, server);
  await clickButton(page, 'Create account');
}
