import { cleanup, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { Button } from '../button';
import { Notice } from '../notice';
import { StatusText } from '../status-text';

const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions');

beforeEach(() => announce.mockClear());
afterEach(cleanup);

test.each([
  ['an alert notice', <Notice key="notice" isAlert message="No matches" />],
  ['status text', <StatusText key="status">No matches</StatusText>],
])('%s is announced explicitly only on iOS, which has no live regions', (_name, element) => {
  render(element);

  expect(announce.mock.calls.map(([message]) => message)).toEqual(Platform.OS === 'ios' ? ['No matches'] : []);
});

test('a plain notice is not announced', () => {
  render(<Notice message="Point the camera at the code" />);

  expect(announce).not.toHaveBeenCalled();
});

test('a loading button has an explicit label only on Android', () => {
  render(<Button isLoading label="Retry" onPress={jest.fn()} />);

  expect(screen.getByRole('button').props.accessibilityLabel).toBe(Platform.OS === 'android' ? 'Retry' : undefined);
});
