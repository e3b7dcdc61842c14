import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { callPhoneNumber } from '@/stores/device-actions';

import { Button, type ButtonProps } from '../ui/button';
import { Phone } from '../ui/item-icons';

interface CallButtonProps extends Pick<ButtonProps, 'variant' | 'className'> {
  name: string;
  phone: string;
}

/** Shows the number itself, so that it can also be dialled on a landline. */
export function CallButton({ name, phone, variant = 'tinted', className = '' }: CallButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      icon={Phone}
      variant={variant}
      label={phone}
      accessibilityLabel={t('contacts.call', { name, phone })}
      onPress={() => callPhoneNumber(phone)}
      className={`px-3 ${className}`}
    />
  );
}
