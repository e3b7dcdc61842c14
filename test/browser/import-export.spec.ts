import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';
import { unzipSync } from 'fflate';

import { HOUR_MS } from '@domain/common/durations';
import { PLACE_LIMITS } from '@domain/places/input';
import { buildCsvFile, postImport, type TestFile } from '@test/server/import-files';

import { expectAccessibleScreen } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { signInAs } from './support/manager';

async function chooseFile(page: Page, file: TestFile) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Choose (a|another) file$/ }).click();
  await (await fileChooser).setFiles({ ...file, mimeType: 'application/octet-stream' });
}

test('an editor corrects a column, fixes a row and saves places', async ({ page, server, village }) => {
  const longName = 'Memorial hall '.repeat(12).slice(0, PLACE_LIMITS.name);
  const buildFile = (latitude: string) =>
    buildCsvFile('Our defibrillators', 'Where,Lat,Long', `${longName},57.2,-3.07`, `Hospital,${latitude},-2.13`);
  await signInAs(page, village.editor, `/manage/${village.community.id}/data`);
  await expect(page.getByRole('heading', { name: 'Import a list' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Export', exact: true })).toBeHidden();

  await chooseFile(page, { ...buildFile(''), name: 'list.xls' });
  await expect(page.getByText('This is an old Excel file')).toBeVisible({ timeout: 20_000 });

  await chooseFile(page, buildFile('north'));
  await expect(page.getByText('No names were found')).toBeVisible();
  await page.getByRole('radio', { name: 'Defibrillator' }).click();
  await page.getByRole('button', { name: /^Name/ }).click();
  await expectAccessibleScreen(page);
  await page.getByRole('radio', { name: /^Where/ }).click();
  await expect(page.getByText('Lat “north”: Enter a latitude')).toBeVisible();
  await expect(page.getByText('Row 4', { exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: '1 problem to fix' })).toBeDisabled();

  await chooseFile(page, buildFile('57.15'));
  await expect(page.getByText('No names were found')).toBeVisible();
  await page.getByRole('button', { name: /^Name/ }).click();
  await page.getByRole('radio', { name: /^Where/ }).click();
  await page.getByRole('switch', { name: /The distant places are right/ }).click();
  await expect(page.getByText(longName, { exact: true })).toBeVisible();
  await expectAccessibleScreen(page);
  await page.getByRole('button', { name: 'Save 2 places' }).click();

  await expect(page.getByText('2 places saved')).toBeVisible();
  expect((await server.anonymous.get(`${village.path}/places`)).body.items).toMatchObject([
    { name: 'Hospital', category: 'defibrillator', lat: 57.15 },
    { name: longName },
  ]);
});

test('an admin exports, and the contacts workbook imports as already here', async ({ page, server, village }) => {
  await postImport(village, 'contacts', buildCsvFile('Name,Category,Phone', 'Vet,Animals,01632960111')).expect(200);
  await signInAs(page, village.admin, `/manage/${village.community.id}/data?kind=contacts`);
  await expect(page.getByRole('radio', { name: 'Contacts' })).toBeChecked();
  await expectAccessibleScreen(page);

  // Expires the access token, so the download must read a 401 and refresh.
  server.advanceClock(HOUR_MS);
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export', exact: true }).click();
  const entries = unzipSync(readFileSync(await (await download).path()));
  await chooseFile(page, { name: 'contacts.xlsx', buffer: Buffer.from(entries['contacts.xlsx']) });

  await expect(page.getByRole('radio', { name: 'Already here (1)' })).toBeChecked();
  await expect(page.getByRole('button', { name: 'Nothing new to save' })).toBeDisabled();
});
