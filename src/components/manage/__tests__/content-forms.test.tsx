import { mockAndroidDialogDateChange } from '@react-native-community/datetimepicker/jest';
import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Modal, Platform, ScrollView, View } from 'react-native';

import { clearLocalSession } from '@/api/stored-session';
import { enterText, pressButton, pressControl } from '@test/phone/actions';
import { launchAsManager, setUpPhoneTests } from '@test/phone/phone-app';
import { listManagedItems } from '@test/server/list-managed-items';
import { publishItem } from '@test/server/publish-item';

const mockInjectJavaScript = jest.fn();

jest.mock('@expo/dom-webview', () => ({
  WebView: ({ ref, ...props }) => {
    const react = jest.requireActual('react');
    react.useImperativeHandle(ref, () => ({ injectJavaScript: mockInjectJavaScript }));
    return react.createElement('DomWebView', props);
  },
}));

jest.mock('react-native-maps', () => ({}));

// Outside a release build, a DOM component loads its page from Metro.
jest.mock('react-native/Libraries/Core/Devtools/getDevServer', () => ({
  __esModule: true,
  default: () => ({ url: 'http://metro.invalid/' }),
}));

const context = setUpPhoneTests();

afterEach(clearLocalSession);

/** Presses `buttonName` and waits for the list to show `itemName`. */
async function submitForm(buttonName: string, itemName: string) {
  await pressButton(buttonName);
  await screen.findByLabelText(`Delete ${itemName}`);
}

/** Runs in `act`, because the mounted list updates during the request. */
function fetchSavedItems(kind: string) {
  return act(() => listManagedItems(context.village, kind));
}

/** The pickers are set to UTC, so `timestamp` is the reading that they display. */
async function pickDateTime(label: string, timestamp: string) {
  const input = await screen.findByLabelText(label);
  if (Platform.OS === 'android') {
    mockAndroidDialogDateChange(new Date(timestamp));
    await fireEventAsync.press(input);
  } else {
    await fireEventAsync(input, 'change', { nativeEvent: { timestamp: Date.parse(timestamp) } });
  }
}

describe('the story’s web view', () => {
  async function postMessage(type: string, data: unknown) {
    const webView = await screen.findByTestId('story-editor');
    await fireEventAsync(webView, 'message', { nativeEvent: { data: JSON.stringify({ type, data }) } });
  }

  function invokeCallback(actionId: string, ...args: unknown[]) {
    return postMessage('$$native_action', { uid: actionId, actionId, args });
  }

  test('delivers a keystroke that is still in flight when Publish is pressed', async () => {
    await launchAsManager(context, 'editor', '/news/new');
    await enterText('Title', 'Gala');
    await postMessage('$$register_dom_imperative_handle_props', ['focus', 'flushInput']);
    await invokeCallback('onChange', '<p>Saturda</p>');

    await pressButton('Publish');
    expect(mockInjectJavaScript).toHaveBeenCalledWith(expect.stringContaining('flushInput()'));
    await invokeCallback('onChange', '<p>Saturday</p>');
    await invokeCallback('onFlush');

    await screen.findByLabelText('Delete Gala');
    expect(await fetchSavedItems('news')).toMatchObject([{ bodyHtml: '<p>Saturday</p>' }]);
  });

  test('restarts with the typed text after the system ends its process', async () => {
    await launchAsManager(context, 'editor', '/news/new');
    await invokeCallback('onChange', '<p>Saturday</p>');

    fireEvent(
      screen.getByTestId('story-editor'),
      Platform.OS === 'ios' ? 'contentProcessDidTerminate' : 'renderProcessGone'
    );

    const { initialProps } = screen.getByTestId('story-editor').props.injectedJavaScriptObject;
    expect(initialProps.props.initialHtml).toBe('<p>Saturday</p>');
  });
});

test('the system’s pickers set an event in the community’s time zone', async () => {
  await launchAsManager(context, 'editor', '/events/new');
  await enterText('Title', 'Quiz');

  await pickDateTime('Start date', '2090-07-04T12:00:00Z');
  await pickDateTime('Start time', '2000-01-15T19:30:00Z');
  await pickDateTime('End time', '2000-01-15T22:00:00Z');
  await submitForm('Publish', 'Quiz');

  expect(await fetchSavedItems('events')).toMatchObject([
    { startsAt: '2090-07-04T18:30:00.000Z', endsAt: '2090-07-04T21:00:00.000Z' },
  ]);
});

test('an end before the start scrolls into view', async () => {
  await launchAsManager(context, 'editor', '/events/new');
  await enterText('Title', 'Quiz');
  await pickDateTime('End time', '2000-01-15T01:00:00Z');
  jest.mocked(View.prototype.measureLayout).mockImplementationOnce((_ancestor, onSuccess) => onSuccess(0, 600, 0, 0));

  await pressButton('Publish');

  expect(await screen.findByText('The end must be after the start')).toBeOnTheScreen();
  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 504 });
});

test('the place form saves pasted coordinates', async () => {
  await launchAsManager(context, 'editor', '/places/new');
  const layout = { width: 360, height: 384 };
  await fireEventAsync(await screen.findByTestId('map-viewport'), 'layout', { nativeEvent: { layout } });
  await screen.findByLabelText('Zoom in');
  await enterText('Name', 'Phone box');
  await pressControl('radio', 'Defibrillator');
  await enterText('Coordinates', '57.2° N, 3.07° W');

  await submitForm('Save', 'Phone box');

  expect(await fetchSavedItems('places')).toMatchObject([{ lat: 57.2, lng: -3.07 }]);
});

test('the status sheet clears a status', async () => {
  const { village } = context;
  const place = await publishItem(village, 'places');
  await village.admin.client.put(`${village.path}/places/${place.id}/status`).send({ status: 'full' }).expect(200);
  await launchAsManager(context, 'editor', '/places');

  await pressButton('Set status: Village hall');
  await pressButton('Clear status');

  await waitFor(() => expect(screen.queryByText('Full')).not.toBeOnTheScreen());
  expect(await fetchSavedItems('places')).toMatchObject([{ status: null }]);
});

describe('closing the status sheet', () => {
  async function closeSheetWithNote(note: string) {
    await publishItem(context.village, 'places');
    await launchAsManager(context, 'editor', '/places');
    await pressButton('Set status: Village hall');
    await enterText('Note', note);
    await pressButton('Close');
  }

  test('keeps a typed note after "Keep editing"', async () => {
    await closeSheetWithNote('Hot food');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Hot food');
  });

  test('discards a typed note after confirmation', async () => {
    await closeSheetWithNote('Hot food');
    await pressButton('Discard changes');

    expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  });

  test('needs no confirmation with an empty note', async () => {
    await closeSheetWithNote('');

    expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  });
});

test('the contact form saves a suggested category', async () => {
  await launchAsManager(context, 'editor', '/contacts/new');
  await enterText('Name', 'Surgery');
  await pressControl('radio', 'Health');

  await submitForm('Save', 'Surgery');

  expect(await fetchSavedItems('contacts')).toMatchObject([{ category: 'Health' }]);
});

test('the guidance form saves a step with its section', async () => {
  const [topic] = await listManagedItems(context.village, 'guidance');
  await launchAsManager(context, 'editor', `/guidance/${topic.id}`);
  await enterText('During, step 1', 'Go to the hall.');

  await submitForm('Save', topic.title);

  const [savedTopic] = await fetchSavedItems('guidance');
  expect(savedTopic.steps.filter((step) => !topic.steps.includes(step))).toEqual(['During: Go to the hall.']);
});
