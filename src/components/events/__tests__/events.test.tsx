import { act, fireEvent, screen } from '@testing-library/react-native';
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { AccessibilityInfo, Platform, View } from 'react-native';

import { pressControl } from '@test/phone/actions';
import { launchAsFollower, setUpPhoneTests } from '@test/phone/phone-app';
import { publishItem } from '@test/server/publish-item';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));

const context = setUpPhoneTests();
const openCalendarForm = createEventInCalendarAsync as jest.Mock;
const requestPermission = requestCalendarPermissionsAsync as jest.Mock;

function setSystemVersion(versions: { ios: string; android: number }) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(versions[Platform.OS]);
}

beforeEach(() => {
  setSystemVersion({ ios: '18.2', android: 35 });
  openCalendarForm.mockReset().mockResolvedValue({ action: 'done' });
  requestPermission.mockReset().mockResolvedValue({ granted: false });
});

describe('the category filter', () => {
  async function openEvents({ isScreenReaderEnabled }) {
    jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(isScreenReaderEnabled);
    await publishItem(context.village, 'events');
    await publishItem(context.village, 'events', { title: 'Council', category: 'meeting' });
    await launchAsFollower(context.village, '/events');
    await screen.findByText('Coffee morning');
  }

  test('is a dropdown', async () => {
    // The dropdown opens only once the native view has reported its position.
    jest.mocked(View.prototype.measureInWindow).mockImplementation((callback) => callback(16, 100, 358, 48));
    await openEvents({ isScreenReaderEnabled: false });
    fireEvent.press(screen.getByLabelText('Category'));
    fireEvent.press(screen.getByText('Meetings (1)'));

    expect(screen.getByText('Council')).toBeOnTheScreen();
    expect(screen.queryByText('Coffee morning')).toBeNull();
  });

  test('is a radio group for a screen reader', async () => {
    await openEvents({ isScreenReaderEnabled: true });
    await pressControl('radio', 'Activities (0)');
    expect(screen.getByText('Nothing in this category')).toBeOnTheScreen();
  });
});

describe('Add to calendar', () => {
  async function addEvent(overrides = {}) {
    const event = await publishItem(context.village, 'events', overrides);
    await launchAsFollower(context.village, `/events/${event.id}`);
    await act(async () => fireEvent.press(screen.getByText('Add to calendar')));
    return event;
  }

  test('fills in the system form without asking for permission', async () => {
    const place = await publishItem(context.village, 'places');
    const event = await addEvent({ placeId: place.id });

    expect(requestPermission).not.toHaveBeenCalled();
    expect(openCalendarForm).toHaveBeenCalledWith({
      title: 'Coffee morning',
      notes: 'All welcome.',
      location: 'Village hall',
      allDay: false,
      startDate: new Date(event.startsAt),
      endDate: new Date(event.endsAt),
      timeZone: 'Europe/London',
    });
  });

  test('keeps an all-day event in summer time on its own date', async () => {
    await addEvent({ allDay: true, startsAt: '2090-07-01T10:00:00Z', endsAt: '2090-07-01T11:00:00Z' });
    const [{ startDate, endDate }] = openCalendarForm.mock.lastCall;
    expect([startDate.toDateString(), endDate.toDateString()]).toEqual(['Sat Jul 01 2090', 'Sat Jul 01 2090']);
  });

  test('needs permission on an older system only on iOS', async () => {
    setSystemVersion({ ios: '16.4', android: 24 });
    await addEvent();
    expect(screen.queryAllByText(/Allow Bellcote to use your calendar/)).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
    expect(openCalendarForm).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1);
  });

  test('reports a phone with no calendar app', async () => {
    openCalendarForm.mockRejectedValue(new Error('No Activity found to handle Intent'));
    await addEvent();
    expect(screen.getByText('This device could not open a calendar.')).toBeOnTheScreen();
  });
});
