import { fireEvent, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';

import { launchAsFollower, setUpPhoneTests } from '@test/phone/phone-app';
import { publishItem } from '@test/server/publish-item';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

const context = setUpPhoneTests();

beforeEach(async () => {
  await publishItem(context.village, 'contacts', { phone: '+44 (0)1632 960-123', web: 'example.org/surgery' });
  await launchAsFollower(context.village, '/contacts');
});

test('the call button dials the number without its formatting or trunk zero', () => {
  fireEvent.press(screen.getByLabelText('Call Surgery on +44 (0)1632 960-123'));
  expect(openURL).toHaveBeenLastCalledWith('tel:+441632960123');
});

test('a device that cannot call gives the number', async () => {
  jest.mocked(openURL).mockRejectedValueOnce(new Error('Unable to open URL'));
  fireEvent.press(screen.getByLabelText('Call Power cut line on 105'));
  expect(await screen.findByText('This device cannot make calls. Ring 105 from a phone.')).toBeOnTheScreen();
});

test('the website opens in the in-app browser', () => {
  fireEvent.press(screen.getByLabelText('Website of Surgery'));
  expect(openBrowserAsync).toHaveBeenCalledWith('https://example.org/surgery');
});
