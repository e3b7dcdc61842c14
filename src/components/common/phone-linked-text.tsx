import type { ReactElement } from 'react';
import { Platform, Text as NativeText } from 'react-native';

import { callPhoneNumber } from '@/stores/device-actions';
import { buildTelUrl } from '@domain/contacts/phone-number';
import { splitAtPhoneNumbers } from '@domain/contacts/phone-text';

import { Text, type TextProps } from '../ui/text';

/** Inherits its size and colour, so it keeps its contrast on any background. */
function PhoneLink({ phone }: { phone: string }): ReactElement {
  // In a browser, only an anchor responds to the Enter key.
  const linkProps: object =
    Platform.OS === 'web' ? { href: buildTelUrl(phone) } : { onPress: () => callPhoneNumber(phone) };
  return (
    <NativeText role="link" className="font-strong underline" {...linkProps}>
      {phone}
    </NativeText>
  );
}

/** `Text` whose UK phone numbers can be tapped. It must not be placed inside another control. */
export function PhoneLinkedText({ children, ...props }: TextProps & { children: string }): ReactElement {
  return (
    <Text {...props}>
      {splitAtPhoneNumbers(children).map((segment, index) =>
        segment.isPhoneNumber ? <PhoneLink key={index} phone={segment.text} /> : segment.text
      )}
    </Text>
  );
}
