import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Dimensions, Modal, Platform, Share } from 'react-native';

import { storage } from '@/lib/storage';
import { estimateFromDeviceClock, recordServerTime } from '@/services/server-clock';
import { refreshClock } from '@/stores/clock';
import { getContentEntry, saveContent } from '@/stores/content/store';
import { followCommunity } from '@/stores/follows/actions';
import { loadHouseholdPlan, setPlanField, useHouseholdPlanStore } from '@/stores/household-plan';
import { PLAN_FIELDS } from '@domain/household/plan';
import { deleteCommunity } from '@server/communities/service';
import { pressButton, pressControl } from '@test/phone/actions';
import { disconnectNetwork } from '@test/phone/network';
import { launchApp, launchAsFollower, setUpPhoneTests } from '@test/phone/phone-app';
import { createTestCommunity } from '@test/server/fixtures';
import { publishItem } from '@test/server/publish-item';

const context = setUpPhoneTests();

function resumeWithDeviceDate(date: string) {
  const deviceClock = jest.spyOn(Date, 'now').mockReturnValue(Date.parse(date));
  estimateFromDeviceClock();
  deviceClock.mockRestore();
  act(refreshClock);
}

describe('Home', () => {
  test('shows three news items and three events', async () => {
    for (const number of [1, 2, 3, 4]) {
      await publishItem(context.village, 'news', { title: `News ${number}` });
      await publishItem(context.village, 'events', {
        title: `Event ${number}`,
        startsAt: `2090-03-0${number}T10:00:00.000Z`,
      });
    }

    await launchAsFollower(context.village);

    const titles = screen.getAllByText(/^(News|Event) \d$/).map((text) => text.props.children);
    expect(titles).toEqual(['News 4', 'News 3', 'News 2', 'Event 1', 'Event 2', 'Event 3']);
  });

  test('shows only the places that have a status, with its age', async () => {
    const { admin, path } = context.village;
    await publishItem(context.village, 'places', { name: 'Phone box' });
    const hall = await publishItem(context.village, 'places');
    await admin.client.put(`${path}/places/${hall.id}/status`).send({ status: 'open' }).expect(200);

    await launchAsFollower(context.village);

    expect(screen.getByRole('button', { name: /Village hall/ })).toHaveTextContent(/Open.*just now/);
    expect(screen.queryByText('Phone box')).toBeNull();
  });

  test('drops an alert at its expiry, before the periodic clock refresh', async () => {
    const alert = await publishItem(context.village, 'alerts');
    await launchAsFollower(context.village);

    act(() => {
      recordServerTime(new Date(Date.parse(alert.expiresAt) - 200).toISOString());
      refreshClock();
    });

    expect(screen.getByText(alert.title)).toBeVisible();
    expect(await screen.findByText('No alerts', {}, { timeout: 10_000 })).toBeVisible();
  });

  test.each(['1970-01-01', '2099-01-01'])(
    'keeps an alert, with a caution, when the app resumes in %s',
    async (date) => {
      const alert = await publishItem(context.village, 'alerts');
      await launchAsFollower(context.village);

      resumeWithDeviceDate(date);

      expect(screen.getByRole('button', { name: new RegExp(alert.title) })).toHaveTextContent(/may have ended/);
    }
  );

  test('gives a place status its date, not an age, when the app resumes with the wrong date', async () => {
    const { admin, path } = context.village;
    const hall = await publishItem(context.village, 'places');
    await admin.client.put(`${path}/places/${hall.id}/status`).send({ status: 'open' }).expect(200);
    await launchAsFollower(context.village);

    resumeWithDeviceDate('1970-01-01');

    expect(screen.getByRole('button', { name: /Village hall/ })).toHaveTextContent(/Updated \w{3} \d+ \w{3}, /);
  });

  test('the offline banner gives the oldest sync time on screen', async () => {
    const { community } = context.village;
    await followCommunity(community);
    saveContent(community.id, 'events', { data: [], revision: null, syncedAt: '2020-01-06T09:00:00.000Z' });
    disconnectNetwork();

    await launchApp();

    expect(screen.getByText('Offline – showing information from Mon 6 Jan, 9am')).toBeVisible();
  });

  test('large text on a narrow phone omits the date tile', async () => {
    await publishItem(context.village, 'events', { startsAt: '2090-03-01T10:00:00.000Z' });
    await launchAsFollower(context.village);
    const window = Dimensions.get('window');
    expect(screen.getByText('Mar', { includeHiddenElements: true })).toBeTruthy();

    act(() => Dimensions.set({ window: { ...window, width: 320, fontScale: 2 } }));
    const monthText = screen.queryByText('Mar', { includeHiddenElements: true });
    act(() => Dimensions.set({ window }));

    expect(monthText).toBeNull();
  });

  test('an alert in another followed community shows as a strip that opens it', async () => {
    const otherVillage = await createTestCommunity(context.server, { name: 'Newton' });
    const alert = await publishItem(otherVillage, 'alerts');
    await followCommunity(otherVillage.community);
    await launchAsFollower(context.village);

    await pressButton(/Urgent · Newton/);

    expect(await screen.findByText(alert.message)).toBeVisible();
  });

  test('a follower of a deleted community is told, and keeps its guidance', async () => {
    const { community } = context.village;
    await followCommunity(community);
    deleteCommunity(context.server.context, community.id);

    await launchApp();

    expect(screen.getByText('This community is no longer available')).toBeVisible();
    expect(getContentEntry(community.id, 'guidance').data).not.toHaveLength(0);
  });
});

describe('switcher', () => {
  test('changes the community on Home', async () => {
    await followCommunity((await createTestCommunity(context.server, { name: 'Newton' })).community);
    await launchAsFollower(context.village);

    await pressButton(/Switch community/);
    await pressControl('radio', /Newton/);

    expect(screen.getByRole('button', { name: /Newton/ })).toBeVisible();
  });

  test('the unfollow confirmation replaces the sheet instead of nesting in it', async () => {
    await launchAsFollower(context.village);

    await pressButton(/Switch community/);
    await pressButton('Unfollow Test Village');

    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  });

  test('the sheet does not cover a screen that a link opens', async () => {
    await launchAsFollower(context.village);
    await pressButton(/Switch community/);

    await act(async () => router.navigate('/alerts'));

    expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  });

  test('the sheet closes without an animation only on iOS', async () => {
    await launchAsFollower(context.village);
    await pressButton(/Switch community/);

    fireEvent(screen.UNSAFE_getByType(Modal), 'show');

    expect(screen.UNSAFE_getByType(Modal).props.animationType).toBe(Platform.OS === 'ios' ? 'none' : 'fade');
  });

  test('the last unfollow returns to Welcome without a connection', async () => {
    await launchAsFollower(context.village);
    disconnectNetwork();

    await pressButton(/Switch community/);
    await pressButton('Unfollow Test Village');
    await pressButton('Unfollow');

    expect(await screen.findByRole('button', { name: 'Scan QR' })).toBeVisible();
  });
});

describe('alert detail', () => {
  test('fetches an alert that is not saved yet', async () => {
    await launchAsFollower(context.village);
    const alert = await publishItem(context.village, 'alerts');

    act(() => router.navigate(`/alerts/${alert.id}`));

    expect(screen.queryByText('We can’t find that alert')).toBeNull();
    expect(await screen.findByRole('heading', { name: alert.title })).toBeVisible();
  });

  test('reports an unknown alert', async () => {
    await launchAsFollower(context.village, `/alerts/${randomUUID()}`);

    expect(await screen.findByText('We can’t find that alert')).toBeVisible();
  });

  test('an earlier alert leads to the all-clear that replaced it', async () => {
    const { id } = await publishItem(context.village, 'alerts');
    await publishItem(context.village, 'alerts', { title: 'Bridge open', type: 'all_clear', replacesId: id });
    await launchAsFollower(context.village, '/alerts');

    await pressButton(/Replaced/);
    await pressButton('Read the latest');

    expect(await screen.findByRole('heading', { name: 'Bridge open' })).toBeVisible();
    expect(screen.getByText('All clear')).toBeVisible();
  });

  test('Share hands text with the public link to the share sheet', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    const { id } = await publishItem(context.village, 'alerts');
    await launchAsFollower(context.village, `/alerts/${id}`);

    await pressButton('Share this alert');

    expect(share).toHaveBeenCalledWith({
      message: expect.stringContaining(`${context.server.url}/c/testvillage/alerts/${id}`),
    });
  });
});

test('erasing everything clears storage and the household plan', async () => {
  setPlanField(PLAN_FIELDS[0], 'The war memorial');
  await launchAsFollower(context.village, '/settings');

  await pressButton(/Erase everything on this phone/);
  await pressButton('Erase everything');
  await screen.findByText('Everything has been erased');

  loadHouseholdPlan();
  expect(useHouseholdPlanStore.getState().plan).toEqual({});
  expect(storage.getAllKeys()).toEqual([]);
});
