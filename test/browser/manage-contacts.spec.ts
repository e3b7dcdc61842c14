import { CONTACT_LIMITS } from '@domain/contacts/input';
import { listManagedItems } from '@test/server/list-managed-items';
import { publishItem } from '@test/server/publish-item';

import { expectAccessibleScreen } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { fillFields, getButton, openAsEditor, submitForm } from './support/manage-content';

test('the contact form suggests the categories in use, then the unused starters', async ({ page, village }) => {
  const category = 'Health '.padEnd(CONTACT_LIMITS.category, 'W');
  await publishItem(village, 'contacts', { category });
  await publishItem(village, 'contacts', { category: category.toLowerCase(), name: 'W'.repeat(CONTACT_LIMITS.name) });
  await openAsEditor(page, village, 'contacts/new');
  await fillFields(page, { Name: 'Bowls', 'Web address': 'example.org' });

  await expect(page.getByRole('radio')).toHaveText([category, 'Council', 'Community groups', 'Transport']);
  await page.getByRole('radio').first().click();
  await expectAccessibleScreen(page);
  await submitForm(page, 'Save');

  await expect(page.getByText('Bowls')).toBeVisible();
  await expectAccessibleScreen(page);
  expect((await listManagedItems(village, 'contacts')).at(-1)).toMatchObject({ category, web: 'https://example.org' });
});

test('a contact keeps the keyboard focus while it is moved', async ({ page, village }) => {
  for (const name of ['Surgery', 'Chemist', 'Dentist', 'Vet']) await publishItem(village, 'contacts', { name });
  await openAsEditor(page, village, 'contacts');
  await getButton(page, 'Change order').click();

  await getButton(page, 'Move Surgery down').press('Enter');
  await expect(page.getByText('Moved to number 2')).toBeVisible();
  await page.keyboard.press('Enter');
  await expect(page.getByText('Moved to number 3')).toBeVisible();

  const expectedNames = ['Chemist', 'Dentist', 'Surgery', 'Vet'];
  await expect(page.getByText(new RegExp(expectedNames.join('|')))).toHaveText(expectedNames);
  await expectAccessibleScreen(page);
  const contacts = await listManagedItems(village, 'contacts');
  expect(contacts.map(({ name }) => name)).toEqual(expectedNames);
});

test('the Tab key visits a long list in order', async ({ page, village }) => {
  const names = Array.from({ length: 30 }, (_, index) => `Club ${index + 1}`);
  for (const name of names) await publishItem(village, 'contacts', { name });
  await openAsEditor(page, village, 'contacts');
  await getButton(page, 'Delete Club 1').focus();

  for (const name of names.slice(1)) {
    const deleteButton = page.getByLabel(`Delete ${name}`, { exact: true });
    await deleteButton.waitFor();
    await page.keyboard.press('Tab');
    await page.keyboard.press('Tab');
    await expect(deleteButton).toBeFocused();
  }
});
