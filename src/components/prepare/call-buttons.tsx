import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { callPhoneNumber } from '@/stores/device-actions';
import { findPhoneNumbers } from '@domain/contacts/phone-text';

import { Button, type ButtonProps } from '../ui/button';

interface CallButtonsProps extends Pick<ButtonProps, 'variant'> {
  text: string;
  className?: string;
}

/** A button for each phone number in `text`: a larger target than a link, and usable beside a checkbox. */
export function CallButtons({ text, variant, className = '' }: CallButtonsProps): ReactElement | null {
  const { t } = useTranslation();
  const phones = findPhoneNumbers(text);
  if (phones.length === 0) return null;
  return (
    <View className={`flex-row flex-wrap gap-2 ${className}`}>
      {phones.map((phone) => (
        <Button
          key={phone}
          icon={Phone}
          variant={variant}
          label={t('prepare.call', { phone })}
          onPress={() => callPhoneNumber(phone)}
        />
      ))}
    </View>
  );
}
