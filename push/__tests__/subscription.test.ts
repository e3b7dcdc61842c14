import '@test/phone/mock-push-modules';

import { waitFor } from '@testing-library/react-native';

import { httpClient } from '@/api/common/client';
import { storage } from '@/lib/storage';
import { syncAllCommunities } from '@/stores/content/sync';
import { followCommunity, unfollowCommunity } from '@/stores/follows/actions';
import { setCommunityAlerts } from '@/stores/notifications/actions';
import { erasePushData } from '@/stores/notifications/erase';
import { DAY_MS } from '@domain/common/durations';
import {
  fixture,
  launchHeadless,
  launchHeadlessFollower,
  relaunchHeadless,
  requests,
  setNetworkAvailable,
  WAIT_OPTIONS,
} from '@test/phone/headless-app';

import { uploadSubscription } from '../subscription';

function waitForOverview(expected) {
  return waitFor(async () => expect(await fixture.getOverview()).toMatchObject(expected), WAIT_OPTIONS);
}

describe('the subscription', () => {
  test('is registered on Follow, even with no socket', async () => {
    launchHeadless({ hasSocket: false });

    await followCommunity(fixture.community);

    await waitForOverview({ followerCount: 1, alertsOnCount: 1 });
  });

  test('gets a switch that was changed offline after a relaunch', async () => {
    await launchHeadlessFollower();
    setNetworkAvailable(false);
    setCommunityAlerts(fixture.community.id, false);

    await relaunchHeadless();

    await waitForOverview({ followerCount: 1, alertsOnCount: 0 });
  });

  test('is deleted after a relaunch when the last unfollow was offline', async () => {
    await launchHeadlessFollower();
    setNetworkAvailable(false);
    unfollowCommunity(fixture.community.id);

    await relaunchHeadless();

    await waitForOverview({ followerCount: 0 });
  });

  test('is not confirmed by a captive portal’s page', async () => {
    await launchHeadlessFollower();
    httpClient.defaults.adapter = async (config) => ({ config, status: 200, headers: {}, data: '<h1>Sign in</h1>' });
    setCommunityAlerts(fixture.community.id, false);
    await uploadSubscription();

    await relaunchHeadless();

    await waitForOverview({ followerCount: 1, alertsOnCount: 0 });
  });

  test.each([
    [29, 0],
    [31, 1],
  ])('after %i unchanged days is uploaded %i times', async (dayCount, expectedCount) => {
    await launchHeadlessFollower();
    fixture.server.advanceClock(dayCount * DAY_MS);
    await syncAllCommunities();
    requests.length = 0;

    await uploadSubscription();

    expect(requests).toHaveLength(expectedCount);
  });

  test('is deleted, with its secret, by erasePushData', async () => {
    await launchHeadlessFollower();

    await erasePushData();

    expect(await fixture.getOverview()).toMatchObject({ followerCount: 0 });
    expect(storage.contains('subscription')).toBe(false);
  });
});
