import { expect, type Page } from '@playwright/test';

import { TEST_PASSWORD } from '@test/server/fixtures';

interface Credentials {
  email: string;
  password?: string;
}

export async function submitSignIn(page: Page, { email, password = TEST_PASSWORD }: Credentials) {
  await page.getByRole('textbox', { name: 'Email address' }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.keyboard.press('Enter');
}

/** Opens a manager `path` and signs in through its sign-in screen, as `village.admin` or an entry of dev/logins.json. */
export async function signInAs(page: Page, credentials: Credentials, path = '/manage') {
  await page.goto(path);
  await submitSignIn(page, credentials);
  await expect(page.getByRole('heading', { name: 'Community manager sign-in' })).toBeHidden();
}
