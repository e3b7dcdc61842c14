import { PLACE_LIMITS } from '@domain/places/input';
import { listManagedItems } from '@test/server/list-managed-items';
import { publishItem } from '@test/server/publish-item';

import { expectAccessibleScreen } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { fillFields, getButton, getTextbox, openAsEditor, submitForm } from './support/manage-content';
import { signInAs } from './support/manager';
import { openAsFollower } from './support/resident';

test('Acceptance check 9: a resident filters the map to the defibrillator that an admin published', async ({
  page,
  village,
}) => {
  await publishItem(village, 'places');
  await signInAs(page, village.admin, `/manage/${village.community.id}/places`);
  await getButton(page, 'Create place').click();
  await page.getByRole('radio', { name: 'Defibrillator' }).click();
  await fillFields(page, {
    Name: 'Phone box',
    Coordinates: '57.198, -3.068',
    'Access notes': 'Unlocked yellow cabinet',
  });
  await expectAccessibleScreen(page);
  await submitForm(page, 'Save');

  await openAsFollower(page, [village.community], '/map');
  await expect(getButton(page, 'Village hall, Warm space')).toBeVisible();
  await page.getByRole('radio', { name: 'Defibrillators' }).click();
  await expect(getButton(page, 'Village hall, Warm space')).toBeHidden();
  await getButton(page, 'Phone box, Defibrillator').click();

  await expect(page.getByText('Unlocked yellow cabinet')).toBeVisible();
});

test('a press on the map sets the coordinates', async ({ page, village }) => {
  await openAsEditor(page, village, 'places/new');

  await page.getByLabel('Map of Test Village').click({ position: { x: 80, y: 120 } });

  await expect(getTextbox(page, 'Coordinates')).toHaveValue(/^57\.20\d+, -3\.07\d+$/);
  await expect(page.getByRole('img', { name: 'Chosen position' })).toBeVisible();
});

test('a position more than 50 km away is saved only after a confirmation', async ({ page, context, village }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 55.95, longitude: -3.19 });
  await openAsEditor(page, village, 'places/new');
  await fillFields(page, { Name: 'Rest centre' });
  await page.getByRole('radio', { name: 'Shelter' }).click();
  await getButton(page, 'Use my position').click();
  await expect(getTextbox(page, 'Coordinates')).toHaveValue('55.95, -3.19');

  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText('139 km from the centre of Test Village');
  expect(await listManagedItems(village, 'places')).toEqual([]);
  await submitForm(page, 'Save anyway');

  expect(await listManagedItems(village, 'places')).toMatchObject([{ lat: 55.95, lng: -3.19 }]);
});

test('deleting a place that an event uses asks again', async ({ page, village }) => {
  const place = await publishItem(village, 'places');
  await publishItem(village, 'events', { placeId: place.id });
  await openAsEditor(page, village, 'places');

  await getButton(page, 'Delete Village hall').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByRole('dialog')).toContainText('used by 1 event');
  await getButton(page, 'Delete anyway').click();

  await expect(page.getByText('No places yet')).toBeVisible();
});

test('two taps replace a status and its note', async ({ page, village }) => {
  const place = await publishItem(village, 'places', { name: 'Hall '.padEnd(PLACE_LIMITS.name, 'W') });
  await openAsEditor(page, village, 'places');
  const statusButton = getButton(page, `Set status: ${place.name}`);
  await statusButton.click();
  await fillFields(page, { Note: 'Hot food' });
  await expectAccessibleScreen(page);
  await getButton(page, 'Open').click();
  await expect(getButton(page, /Open Updated just now Hot food$/)).toBeVisible();
  await expectAccessibleScreen(page);

  await statusButton.click();
  await getButton(page, 'Closed').click();

  await expect(getButton(page, /Closed Updated just now$/)).toBeVisible();
});
