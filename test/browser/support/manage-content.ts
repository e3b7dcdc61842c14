import { expect, type Page } from '@playwright/test';

import type { TestCommunity } from '@test/server/fixtures';
import { createPlainImage } from '@test/server/images';

import { signInAs } from './manager';

/** Opens `path`, such as `news/new`, within the community's manager area. */
export function openAsEditor(page: Page, village: TestCommunity, path: string) {
  return signInAs(page, village.editor, `/manage/${village.community.id}/${path}`);
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getTextbox(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Fills text, date and time inputs by their labels, in order. */
export async function fillFields(page: Page, valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel)) await getTextbox(page, label).fill(value);
}

/** Presses `buttonName` and waits for the form to return to its list. */
export async function submitForm(page: Page, buttonName: string) {
  await getButton(page, buttonName).last().click();
  await expect(page.getByRole('searchbox')).toBeVisible();
}

export async function uploadPhoto(page: Page, description: string) {
  const buffer = await createPlainImage(800, 450).jpeg().toBuffer();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a photo').click();
  await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
  await fillFields(page, { 'Describe the photo': description });
}
