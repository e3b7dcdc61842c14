import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { printAsync } from 'expo-print';
import { setItem } from 'expo-secure-store';
import { Share } from 'react-native';

import { storage } from '@/lib/storage';
import { getPrivateStorage } from '@/lib/storage/private-storage';
import { syncAllCommunities } from '@/stores/content/sync';
import { followCommunity, unfollowCommunity } from '@/stores/follows/actions';
import { eraseHouseholdPlan, loadHouseholdPlan, setPlanField, useHouseholdPlanStore } from '@/stores/household-plan';
import { printEmergencySheet } from '@/stores/print-actions';
import { dismissToast, useToastStore } from '@/stores/toast';
import { enterText, pressButton, pressControl } from '@test/phone/actions';
import { launchApp, launchAsFollower, setUpPhoneTests } from '@test/phone/phone-app';
import { publishItem } from '@test/server/publish-item';

jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => undefined) }));
jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn(async () => true) }));
jest.mock('expo-secure-store', () => ({
  ...jest.requireActual('expo-secure-store'),
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only',
  getItem: jest.fn(() => null),
  setItem: jest.fn(),
}));

const context = setUpPhoneTests();

afterEach(() => {
  jest.mocked(printAsync).mockClear();
  act(() => {
    eraseHouseholdPlan();
    dismissToast();
  });
});

describe('Prepare', () => {
  test('a checked step survives a sync and counts towards progress', async () => {
    await launchAsFollower(context.village, '/prepare');
    await pressButton(/Flooding/);
    fireEvent.press(await screen.findByText('Call your insurer.'));
    await act(syncAllCommunities);

    expect(screen.getByRole('checkbox', { checked: true })).toHaveTextContent('Call your insurer.');
    expect(screen.getByText(/^1 of \d+ done$/)).toBeVisible();
  });

  test('a number in a step opens the dialler', async () => {
    await launchAsFollower(context.village, '/prepare');
    await pressButton(/Flooding/);
    await pressControl('radio', 'During');
    await pressButton('Call 0345 988 1188');
    expect(openURL).toHaveBeenLastCalledWith('tel:03459881188');
  });

  test('the emergency sheet goes to the print dialog at A4 size', async () => {
    await launchAsFollower(context.village, '/prepare');
    await pressButton('Print emergency sheet');
    const expected = {
      html: expect.stringContaining('Never go into floodwater'),
      width: 595,
      height: 842,
      textZoom: 100,
    };
    await waitFor(() => expect(printAsync).toHaveBeenCalledWith(expected));
  });

  test.each([
    ['ERR_PRINT_INCOMPLETE', undefined],
    ['ERR_PRINTING_JOB_FAILED', 'This device could not start printing.'],
  ])('print error %s gives the message: %s', async (code, expected) => {
    jest.mocked(printAsync).mockRejectedValueOnce({ code });
    await printEmergencySheet(context.village.community);
    expect(useToastStore.getState().toast?.message).toBe(expected);
  });
});

describe('Emergency help', () => {
  test('calls 999 with no community followed', async () => {
    await launchApp('/emergency');
    await pressButton('Call 999');
    expect(openURL).toHaveBeenLastCalledWith('tel:999');
  });

  test('a number in a defibrillator’s access notes opens the dialler', async () => {
    const place = { name: 'Shop', category: 'defibrillator', lat: 57.2, lng: -3.07, accessNotes: 'Key: 01632 960123.' };
    await publishItem(context.village, 'places', place);
    await launchAsFollower(context.village, '/emergency');
    await pressControl('link', '01632 960123');
    expect(openURL).toHaveBeenLastCalledWith('tel:01632960123');
  });
});

describe('the household plan', () => {
  test('is saved to private storage as it is typed', async () => {
    await launchApp('/prepare/household-plan');
    await enterText('Fuse box', 'Under the stairs');

    expect(getPrivateStorage().getString('household-plan/fuseBox')).toBe('{"version":1,"value":"Under the stairs"}');
    expect(storage.contains('household-plan/fuseBox')).toBe(false);
  });

  test('is encrypted with a key that stays on this device', () => {
    setPlanField('fuseBox', 'Under the stairs');

    expect(setItem).toHaveBeenCalledWith('private-storage-key', expect.stringMatching(/^[0-9a-f]{32}$/), {
      keychainAccessible: 'this-device-only',
    });
  });

  test('shares only the completed fields', async () => {
    const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    setPlanField('fuseBox', 'Under the stairs');
    await launchApp('/prepare/household-plan');
    await pressButton('Share plan');
    expect(shareSpy).toHaveBeenCalledWith({
      message: 'Household plan\n\nWhere things are\nFuse box: Under the stairs',
    });
  });

  test('keeps the text and shows an error when a save fails', async () => {
    await launchApp('/prepare/household-plan');
    jest.spyOn(getPrivateStorage(), 'set').mockImplementationOnce(() => {
      throw new Error('Failed to set value');
    });
    await enterText('Fuse box', 'Under the stairs');

    expect(screen.getByDisplayValue('Under the stairs')).toBeVisible();
    expect(screen.getByText(/could not be saved/)).toBeVisible();
  });

  test('survives an unfollow', async () => {
    await followCommunity(context.village.community);
    setPlanField('fuseBox', 'Under the stairs');
    unfollowCommunity(context.village.community.id);
    loadHouseholdPlan();
    expect(useHouseholdPlanStore.getState().plan.fuseBox).toBe('Under the stairs');
  });

  test('can be erased', () => {
    setPlanField('fuseBox', 'Under the stairs');
    eraseHouseholdPlan();
    expect(getPrivateStorage().getAllKeys()).toEqual([]);
  });
});
