import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { callPhoneNumber } from '@/stores/device-actions';

/** A number within a `Text`. It inherits its size and colour, so it keeps its contrast on any background. */
export function PhoneLink({ phone }: { phone: string }): ReactElement {
  return (
    <Text role="link" className="font-strong underline" onPress={() => callPhoneNumber(phone)}>
      {phone}
    </Text>
  );
}
