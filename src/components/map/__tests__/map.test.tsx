import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import * as Location from 'expo-location';
import { useImperativeHandle } from 'react';
import { Platform, View } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { useConnectivityStore } from '@/stores/connectivity';
import { followCommunity } from '@/stores/follows/actions';
import { STREET_SCALE } from '@domain/map/camera';
import { calculateDistanceMetres } from '@domain/places/geometry';
import { saveOutline } from '@server/outline/store';
import { offsetTestCentre, TEST_CENTRE } from '@test/builders/geojson';
import { enterText, pressButton } from '@test/phone/actions';
import { launchApp, setUpPhoneTests } from '@test/phone/phone-app';
import { TEST_PASSWORD } from '@test/server/fixtures';
import { publishItem } from '@test/server/publish-item';

import { GOOGLE_LOAD_TIMEOUT_MS } from '../google/use-google-map-state';
import { GestureSurface } from '../grid/gesture-surface';
import { LocationPickerMap } from '../location-picker-map';

const mockMapCommands = { setCamera: jest.fn(), getCamera: jest.fn() };

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: mockMapView,
  Marker: 'Marker',
  PROVIDER_GOOGLE: 'google',
}));

function NativeMapView({ ref, ...props }) {
  useImperativeHandle(ref, () => mockMapCommands);
  return <View testID="google-map" {...props} />;
}
const mockMapView = NativeMapView;

const HALL_PIN = 'Hall (main), Warm space';
const GRID_LEGEND = 'North is at the top';

const context = setUpPhoneTests();
const removeWatch = jest.fn();

function setPermission(query, granted: boolean) {
  jest.mocked(query).mockResolvedValue({ granted });
}

async function measureMap() {
  const layout = { width: 390, height: 600 };
  fireEvent(await screen.findByTestId('map-viewport'), 'layout', { nativeEvent: { layout } });
}

async function openMap(path = '/map') {
  await launchApp(path);
  await measureMap();
}

beforeEach(async () => {
  jest.clearAllMocks();
  Constants.expoConfig.extra = {};
  setPermission(Location.getForegroundPermissionsAsync, false);
  jest.mocked(Location.watchPositionAsync).mockImplementation(async (_options, onLocation) => {
    const { lat, lng } = offsetTestCentre(0, -100);
    setTimeout(() => act(() => onLocation({ coords: { latitude: lat, longitude: lng } })));
    return { remove: removeWatch };
  });

  const features = [{ kind: 'street' as const, name: 'High Street', paths: '-400,30 800,0' }];
  saveOutline(context.server.context, context.village.community.id, {
    credit: 'Parish survey',
    origin: TEST_CENTRE,
    features,
  });
  await publishItem(context.village, 'places', { name: 'Hall (main)', lat: 57.201, lng: -3.07 });
  await followCommunity(context.village.community);
});

describe('the grid', () => {
  test('with no key, the outline is drawn and Google is never mounted', async () => {
    await openMap();
    expect(screen.getByText('Parish survey')).toBeOnTheScreen();
    expect(screen.queryByTestId('google-map', { includeHiddenElements: true })).toBeNull();
  });

  test('a pinch changes the scale', async () => {
    await openMap();
    const focus = { focalX: 195, focalY: 300 };
    await act(async () =>
      fireGestureHandler(
        getByGestureTestId('map-pinch'),
        [1, 1, 2, 2].map((scale) => ({ scale, ...focus }))
      )
    );
    expect(screen.getByLabelText('Scale bar: 50 m')).toBeOnTheScreen();
  });

  test('a pin that is panned out of view leaves the accessibility tree', async () => {
    await openMap();
    const events = [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: 0 },
      { translationX: 300 },
      { state: State.END },
    ];
    expect(screen.getByLabelText(HALL_PIN)).toBeOnTheScreen();
    await act(async () => fireGestureHandler(getByGestureTestId('map-pan'), events));
    expect(screen.queryByLabelText(HALL_PIN)).toBeNull();
  });

  test('a long pan reports the camera before it ends', async () => {
    const onCameraChange = jest.fn();
    const size = { width: 390, height: 600 };
    render(
      <GestureSurface
        camera={{ x: 0, y: 0, scale: 1 }}
        viewport={size}
        layerSize={size}
        onCameraChange={onCameraChange}
      />
    );
    const events = [
      { state: State.BEGAN, translationX: 0 },
      ...[0, 50, 150, 200].map((translationX) => ({ state: State.ACTIVE, translationX })),
      { state: State.END },
    ];
    await act(async () => fireGestureHandler(getByGestureTestId('map-pan'), events));
    expect(onCameraChange.mock.calls.map(([{ x }]) => x)).toEqual([-150, -200]);
  });

  test('Directions opens the platform’s maps app', async () => {
    await openMap();
    fireEvent.press(screen.getByLabelText(HALL_PIN));
    fireEvent.press(await screen.findByText('Directions'));
    expect(openURL).toHaveBeenCalledWith(
      Platform.select({
        ios: 'maps://?daddr=57.201000,-3.070000',
        android: 'geo:57.201000,-3.070000?q=57.201000,-3.070000(Hall%20main)',
      })
    );
  });

  test('a link to an unknown place says so', async () => {
    await openMap('/map?place=unknown');
    expect(screen.getByText(/That place is not on your saved map/)).toBeOnTheScreen();
  });

  test('a press on the picker reports the coordinates beneath it', async () => {
    const onChange = jest.fn();
    render(<LocationPickerMap community={context.village.community} value={TEST_CENTRE} onChange={onChange} />);
    await measureMap();
    const { width, height } = screen.UNSAFE_getByType(GestureSurface).props.layerSize;
    const nativeEvent = { locationX: width / 2 + 100 * STREET_SCALE, locationY: height / 2 - 50 * STREET_SCALE };
    fireEvent.press(screen.getByTestId('map-background'), { nativeEvent });
    expect(calculateDistanceMetres(onChange.mock.calls[0][0], offsetTestCentre(100, 50))).toBeLessThan(1);
  });

  test('the admin’s screen shows the saved outline', async () => {
    await launchApp(`/manage/${context.village.community.id}/outline`);
    await enterText('Email address', context.village.admin.email);
    await enterText('Password', TEST_PASSWORD);
    await pressButton('Sign in');
    await measureMap();
    expect(screen.getByText('Parish survey')).toBeOnTheScreen();
  });
});

describe('location', () => {
  test('opening the map neither prompts nor tracks', async () => {
    await openMap();
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
    expect(Location.watchPositionAsync).not.toHaveBeenCalled();
  });

  test('the position is found without Android’s network location dialog', async () => {
    setPermission(Location.requestForegroundPermissionsAsync, true);
    await openMap();
    fireEvent.press(screen.getByLabelText('Show my position'));
    expect(await screen.findByLabelText('You are here')).toBeOnTheScreen();
    expect(jest.mocked(Location.watchPositionAsync).mock.calls[0][0].mayShowUserSettingsDialog).toBe(false);
  });

  test('a refusal is explained', async () => {
    setPermission(Location.requestForegroundPermissionsAsync, false);
    await openMap();
    fireEvent.press(screen.getByLabelText('Show my position'));
    expect(await screen.findByText(/Location is turned off/)).toBeOnTheScreen();
  });

  test('a failed watch is explained', async () => {
    setPermission(Location.requestForegroundPermissionsAsync, true);
    jest.mocked(Location.watchPositionAsync).mockRejectedValue(new Error('Location services are disabled'));
    await openMap();
    fireEvent.press(screen.getByLabelText('Show my position'));
    expect(await screen.findByText(/We could not find your position/)).toBeOnTheScreen();
  });

  test('leaving the tab stops tracking', async () => {
    setPermission(Location.getForegroundPermissionsAsync, true);
    await openMap();
    await screen.findByLabelText('You are here');
    fireEvent.press(screen.getByText('News'));
    await waitFor(() => expect(removeWatch).toHaveBeenCalled());
  });
});

describe('with a Google key', () => {
  beforeEach(() => {
    Constants.expoConfig.extra = { googleMapsApiKey: 'test-key' };
  });

  async function openGoogleMap() {
    await openMap();
    const map = screen.getByTestId('google-map', { includeHiddenElements: true });
    fireEvent(map, 'mapReady');
    fireEvent(map, 'mapLoaded');
    return map;
  }

  test('Google replaces the grid once it has loaded', async () => {
    expect(await openGoogleMap()).toHaveProp('provider', 'google');
    expect(screen.queryByLabelText(GRID_LEGEND)).toBeNull();
  });

  test('a marker opens its card and is centred', async () => {
    await openGoogleMap();
    fireEvent.press(screen.getByLabelText(HALL_PIN));
    expect(await screen.findByText('110 m north of the centre')).toBeOnTheScreen();
    expect(mockMapCommands.setCamera.mock.lastCall[0].center).toEqual({ latitude: 57.201, longitude: -3.07 });
  });

  test('going offline returns to the grid at the same zoom', async () => {
    const map = await openGoogleMap();
    mockMapCommands.getCamera.mockResolvedValue({ center: { latitude: 57.2, longitude: -3.07 }, zoom: 13 });
    await act(async () => fireEvent(map, 'regionChangeComplete', {}, { isGesture: true }));
    act(() => useConnectivityStore.setState({ isOnline: false }));
    expect(screen.getByLabelText('Scale bar: 1 km')).toBeOnTheScreen();
    act(() => useConnectivityStore.setState({ isOnline: true }));
  });

  test('the switch shows the grid', async () => {
    await openGoogleMap();
    fireEvent.press(screen.getByLabelText('Switch to the offline map'));
    expect(screen.getByLabelText(GRID_LEGEND)).toBeOnTheScreen();
  });

  test('Google is unmounted if it has not loaded within the timeout', async () => {
    await launchApp('/map');
    await screen.findByTestId('map-viewport');
    jest.useFakeTimers();
    await measureMap();
    act(() => jest.advanceTimersByTime(GOOGLE_LOAD_TIMEOUT_MS));
    jest.useRealTimers();
    expect(screen.queryByTestId('google-map', { includeHiddenElements: true })).toBeNull();
    expect(screen.getByLabelText('Switch to Google Maps')).toBeOnTheScreen();
  });
});
