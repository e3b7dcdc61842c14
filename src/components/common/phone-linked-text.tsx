import type { ReactElement } from 'react';

import { splitAtPhoneNumbers } from '@domain/contacts/phone-text';

import { Text, type TextProps } from '../ui/text';
import { PhoneLink } from './phone-link';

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
