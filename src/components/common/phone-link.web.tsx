import type { ReactElement } from 'react';

import { buildTelUrl } from '@domain/contacts/phone-number';

export function PhoneLink({ phone }: { phone: string }): ReactElement {
  return (
    <a href={buildTelUrl(phone)} className="font-strong underline">
      {phone}
    </a>
  );
}
