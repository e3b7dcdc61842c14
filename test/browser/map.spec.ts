import type { Locator, Page } from '@playwright/test';
import sharp from 'sharp';

import { PLACE_LIMITS } from '@domain/places/input';
import { offsetTestCentre, STREET_FILE } from '@test/builders/geojson';
import type { TestCommunity } from '@test/server/fixtures';
import { publishItem } from '@test/server/publish-item';

import { expectAccessibleScreen } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { openAsFollower, relaunchOffline } from './support/resident';

const HALL = { name: 'Hall', category: 'warm_space', ...offsetTestCentre(-60, 0) };
const PHONE_BOX = {
  name: 'Phone box',
  category: 'defibrillator',
  accessNotes: 'Call 999 for the code.',
  ...offsetTestCentre(40, 80),
};

async function publishPlaces(village: TestCommunity) {
  return {
    hall: await publishItem(village, 'places', HALL),
    phoneBox: await publishItem(village, 'places', PHONE_BOX),
  };
}

function getHallPin(page: Page) {
  return page.getByLabel(/^Hall, Warm space/).filter({ visible: true });
}

function getPhoneBoxPin(page: Page) {
  return page.getByLabel(/^Phone box, Defibrillator/).filter({ visible: true });
}

async function getCentre(locator: Locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

async function measurePinDistance(page: Page) {
  const [first, second] = [await getCentre(getHallPin(page)), await getCentre(getPhoneBoxPin(page))];
  return Math.hypot(first.x - second.x, first.y - second.y);
}

test('Acceptance check 9: filtering by defibrillator leaves one pin, which shows its access notes', async ({
  page,
  village,
}) => {
  await publishPlaces(village);
  await openAsFollower(page, [village.community], '/map');
  await expect(getHallPin(page)).toBeVisible();

  await page.getByRole('radio', { name: 'Defibrillators (1)' }).click();
  await expect(page.getByRole('group', { name: 'Map of Test Village' }).getByRole('button')).toHaveCount(1);
  await getPhoneBoxPin(page).click();

  await expect(page.getByRole('region', { name: 'Details of Phone box' })).toContainText(PHONE_BOX.accessNotes);
});

test('after a filter, All shows a status that changed in the meantime', async ({ page, village }) => {
  const { hall } = await publishPlaces(village);
  await openAsFollower(page, [village.community], '/map');
  await expect(getHallPin(page)).toBeVisible();
  await page.getByRole('radio', { name: 'Defibrillators (1)' }).click();
  await village.admin.client.put(`${village.path}/places/${hall.id}/status`).send({ status: 'full' }).expect(200);
  await publishItem(village, 'places', { ...PHONE_BOX, name: 'Shop' });
  await expect(page.getByRole('radio', { name: 'All (3)' })).toBeVisible();
  await expect(page.getByLabel(/^Hall, Warm space/).first()).toBeAttached();
  await expect(getHallPin(page)).toBeHidden();

  await page.getByRole('radio', { name: 'All (3)' }).click();

  await expect(getHallPin(page)).toHaveAccessibleName(/Full/);
});

test('a filter shows a status that changed before it was chosen', async ({ page, village }) => {
  const { hall } = await publishPlaces(village);
  await openAsFollower(page, [village.community], '/map');
  await expect(getHallPin(page)).toBeVisible();
  await village.admin.client.put(`${village.path}/places/${hall.id}/status`).send({ status: 'full' }).expect(200);
  await expect(getHallPin(page)).toHaveAccessibleName(/Full/);

  await page.getByRole('radio', { name: 'Warm spaces (1)' }).click();

  await expect(getHallPin(page)).toHaveAccessibleName(/Full/);
});

test('All frames the places again after a zoom and a filter', async ({ page, village }) => {
  await publishPlaces(village);
  await openAsFollower(page, [village.community], '/map');
  const expectedCentre = await getCentre(getHallPin(page));
  await page.getByLabel('Zoom in').click();
  await page.getByRole('radio', { name: 'Defibrillators (1)' }).click();

  await page.getByRole('radio', { name: 'All (2)' }).click();

  expect(await getCentre(getHallPin(page))).toEqual(expectedCentre);
});

test('the map is as sharp after zooming in and out as before', async ({ page, village }) => {
  await publishPlaces(village);
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await openAsFollower(page, [village.community], '/map');
  const map = page.getByRole('group', { name: 'Map of Test Village' });
  await map.press('Shift');
  // A clipped screenshot would make Chromium rasterise the map again.
  const readPixels = async () =>
    sharp(await page.screenshot())
      .raw()
      .toBuffer();
  const expectedPixels = await readPixels();

  for (const key of ['=', '-']) {
    await map.press(key);
    await expect.poll(async () => (await getHallPin(page).boundingBox()).width).toBe(48);
  }

  const countChangedValues = async () =>
    (await readPixels()).filter((value, index) => Math.abs(value - expectedPixels[index]) > 16).length;
  await expect.poll(countChangedValues).toBeLessThan(100);
});

test('the Tab key skips a pin that the filter hides', async ({ page, village }) => {
  await publishPlaces(village);
  await openAsFollower(page, [village.community], '/map');
  await expect(getHallPin(page)).toBeVisible();
  await page.getByRole('radio', { name: 'Defibrillators (1)' }).click();
  await page.getByRole('group', { name: 'Map of Test Village' }).focus();

  await page.keyboard.press('Tab');

  await expect(getPhoneBoxPin(page)).toBeFocused();
});

test('the Tab key scrolls a partly visible chip into view', async ({ page, village }) => {
  await publishPlaces(village);
  await openAsFollower(page, [village.community], '/map');
  await page.getByRole('radio', { name: 'Defibrillators (1)' }).focus();
  const chip = page.getByRole('radio', { name: 'Meeting points (0)' });
  await expect(chip).toBeInViewport();
  await expect(chip).not.toBeInViewport({ ratio: 0.99 });

  await page.keyboard.press('Tab');

  await expect(chip).toBeInViewport({ ratio: 0.99 });
});

test('with forced colours, a pin’s glyph takes the text colour', async ({ page, village }) => {
  await publishPlaces(village);
  await page.emulateMedia({ forcedColors: 'active', colorScheme: 'light' });

  await openAsFollower(page, [village.community], '/map');

  await expect(getHallPin(page).locator('path').first()).toHaveCSS('stroke', 'rgb(0, 0, 0)');
});

test('an icon of several paths draws each at its own position', async ({ page, village }) => {
  const { hall } = await publishPlaces(village);
  await village.admin.client.put(`${village.path}/places/${hall.id}/status`).send({ status: 'closed' }).expect(200);

  await openAsFollower(page, [village.community], '/map');

  // The second line of the badge's cross starts with a relative move.
  const cross = getHallPin(page).locator('path').last();
  const paintedCorners = await cross.evaluate((path: SVGPathElement) =>
    [0, 6, 18].flatMap((x) => [0, 6, 18].filter((y) => path.isPointInStroke({ x, y })).map((y) => `${x},${y}`))
  );
  expect(paintedCorners).toEqual(['6,6', '6,18', '18,6', '18,18']);
});

test('after a filter, the labels match the pins', async ({ page, village }) => {
  await publishPlaces(village);
  await openAsFollower(page, [village.community], '/map');
  const getLabel = (name: string) => page.locator('svg').getByText(name).last();
  await expect(getLabel('Hall')).toBeVisible();

  await page.getByRole('radio', { name: 'Defibrillators (1)' }).click();

  await expect(getLabel('Hall')).toBeHidden();
  const { x, y } = await getCentre(getPhoneBoxPin(page));
  expect(await getCentre(getLabel('Phone box'))).toEqual({ x: expect.closeTo(x, -1), y: expect.closeTo(y + 31, -1) });
});

test('offline, a map that was never opened shows streets, statuses and the user', async ({
  page,
  context,
  village,
}) => {
  const { hall } = await publishPlaces(village);
  const { client } = village.admin;
  await client
    .put(`${village.path}/places/${hall.id}/status`)
    .send({ status: 'open', statusNote: 'Hot food' })
    .expect(200);
  await client
    .put(`${village.path}/outline`)
    .field('credit', '<b>Parish survey</b>')
    .attach('file', STREET_FILE, 'streets.geojson')
    .expect(200);
  const { lat, lng } = offsetTestCentre(40, 130);
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: lat, longitude: lng });
  await openAsFollower(page, [village.community]);
  await relaunchOffline(page, village.community);

  await page.getByRole('navigation').getByText('Map').click();
  await expect(page.getByRole('main').getByRole('status')).toContainText('Offline – showing information from');
  await expect(page.getByText('High Street').last()).toBeVisible();
  await expect(page.getByText('<b>Parish survey</b>')).toBeVisible();
  await expect(getHallPin(page)).toHaveAccessibleName(/Open · (just now|1 min ago)/);
  await expect(page.getByRole('img', { name: 'You are here' })).toBeInViewport();

  await page.getByRole('button', { name: 'List', exact: true }).click();
  await expect(page.getByRole('button', { name: /\d m / })).toHaveText([
    /Phone box50 m south/,
    /Hall160 m south-west.*Hot food/,
  ]);
});

test('the grid follows the mouse, keyboard, buttons and fingers', async ({ page, context, village }) => {
  await publishPlaces(village);
  await openAsFollower(page, [village.community], '/map');
  const pin = getHallPin(page);

  async function expectZoomFactor(expectedFactor: number, action: () => Promise<unknown>) {
    const startDistance = await measurePinDistance(page);
    await action();
    await expect.poll(async () => (await measurePinDistance(page)) / startDistance).toBeCloseTo(expectedFactor, 1);
    await expect.poll(async () => (await pin.boundingBox()).width).toBeCloseTo(48);
  }

  await test.step('a drag that starts on a pin pans and selects nothing', async () => {
    const { x, y } = await getCentre(pin);
    await page.mouse.move(x, y);
    await page.mouse.down();
    await page.mouse.move(x, y + 100, { steps: 5 });
    await page.mouse.up();
    expect((await getCentre(pin)).y).toBeGreaterThan(y + 90);
    await expect(page).toHaveURL(/map$/);
  });

  await test.step('an arrow key pans', async () => {
    const { x } = await getCentre(pin);
    await page.keyboard.press('ArrowLeft');
    await expect.poll(async () => (await getCentre(pin)).x).toBeGreaterThan(x + 90);
  });

  await test.step('the wheel zooms', () => expectZoomFactor(0.5, () => page.mouse.wheel(0, 240)));

  await test.step('a button zooms', () => expectZoomFactor(2, () => page.getByLabel('Zoom in').click()));

  await test.step('a pinch zooms', () =>
    expectZoomFactor(0.5, async () => {
      const session = await context.newCDPSession(page);
      for (const spread of [80, 60, 40]) {
        const touchPoints = [-1, 1].map((side, id) => ({ id, x: 195 + side * spread, y: 260 }));
        await session.send('Input.dispatchTouchEvent', {
          type: spread === 80 ? 'touchStart' : 'touchMove',
          touchPoints,
        });
      }
      await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    }));

  await test.step('Fit brings every pin back', async () => {
    await page.getByRole('group', { name: 'Map of Test Village' }).focus();
    for (const key of Array(5).fill('ArrowLeft')) await page.keyboard.press(key);
    await expect(pin).not.toBeInViewport();
    await page.getByLabel('Fit all places').click();
    await expect(pin).toBeInViewport();
    await expect(getPhoneBoxPin(page)).toBeInViewport();
  });
});

test('places at one spot are each reachable, and every view is accessible with the longest text', async ({
  page,
  village,
}) => {
  const name = 'Memorial hall '.repeat(20).slice(0, PLACE_LIMITS.name);
  await publishPlaces(village);
  await publishItem(village, 'places', { ...HALL, name, accessNotes: 'W'.repeat(PLACE_LIMITS.accessNotes) });
  await openAsFollower(page, [village.community], '/map');

  await page.getByRole('button', { name: /^2 places, including/ }).click();
  await expectAccessibleScreen(page);

  await page.getByRole('dialog').getByRole('button', { name }).click();
  await expect(page.getByRole('heading', { name })).toBeVisible();
  await expectAccessibleScreen(page);

  await page.getByRole('button', { name: 'List', exact: true }).click();
  await expect(page.getByRole('button', { name })).toContainText('60 m west');
  await expectAccessibleScreen(page);
});

test('on a laptop, a link centres its place on the map beside the list', async ({ page, village }) => {
  const { phoneBox } = await publishPlaces(village);
  await page.setViewportSize({ width: 1280, height: 800 });
  await openAsFollower(page, [village.community], `/map?place=${phoneBox.id}`);

  await expect(page.getByRole('heading', { name: 'Phone box' })).toBeVisible();
  await expect(page.getByRole('button', { name: /60 m west/ })).toBeVisible();
  const { x, y } = await getCentre(page.getByRole('group', { name: 'Map of Test Village' }));
  expect(await getCentre(getPhoneBoxPin(page))).toEqual({ x: expect.closeTo(x, -0.5), y: expect.closeTo(y, -0.5) });
  await expectAccessibleScreen(page);
});
