import { screen } from '@testing-library/react-native';

import { followCommunity } from '@/stores/follows/actions';
import { launchApp, setUpPhoneTests } from '@test/phone/phone-app';

const context = setUpPhoneTests();

test('an unknown link explains itself', async () => {
  await followCommunity(context.village.community);
  await launchApp('/no-such-screen');

  expect(await screen.findByText('We can’t find that page')).toBeVisible();
});
