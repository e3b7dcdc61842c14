import { STREET_FILE } from '@test/builders/geojson';

import { expectAccessibleScreen } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { signInAs } from './support/manager';

test('an admin previews, saves and removes the offline streets', async ({ page, server, village }) => {
  const getOutline = async () => (await server.anonymous.get(`${village.path}/outline`)).body.outline;
  async function chooseFile(buffer: Buffer) {
    const fileChooser = page.waitForEvent('filechooser');
    await page.getByRole('button', { name: 'Choose a file' }).click();
    await (await fileChooser).setFiles({ name: 'export.geojson', mimeType: 'application/geo+json', buffer });
  }
  await signInAs(page, village.admin, `/manage/${village.community.id}/outline`);

  await chooseFile(Buffer.from('<osm/>'));
  await expect(page.getByText('This file could not be read as GeoJSON')).toBeVisible();

  await chooseFile(STREET_FILE);
  await expect(page.getByText('High Street').last()).toBeVisible();
  expect(await getOutline()).toBeNull();
  await expectAccessibleScreen(page);

  await page.getByRole('button', { name: 'Save map' }).click();
  await expect.poll(getOutline).toMatchObject({ credit: '© OpenStreetMap contributors' });

  await page.getByRole('button', { name: /^Offline map/ }).click();
  await page.getByRole('button', { name: 'Remove streets' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();
  await expect(page.getByText('Your places are on a plain grid')).toBeVisible();
});
