import { screen } from '@testing-library/react-native';

import { launchAsFollower, setUpPhoneTests } from '@test/phone/phone-app';

const context = setUpPhoneTests();

test('an unknown link opens the not-found screen', async () => {
  await launchAsFollower(context.village, '/no-such-screen');

  expect(await screen.findByText('We can’t find that page')).toBeVisible();
});
