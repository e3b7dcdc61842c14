import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { callPhoneNumber } from '@/stores/device-actions';
import { EMERGENCY_NUMBER } from '@domain/contacts/national-numbers';

import { Icon } from '../ui/icon';
import { Heading, Text } from '../ui/text';

export function EmergencyCallCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="overflow-hidden rounded-xl bg-urgent">
      <View className="gap-3 p-4">
        <Heading variant="title" className="text-on-fill">
          {t('emergency.call.title')}
        </Heading>
        <Pressable
          role="button"
          onPress={() => callPhoneNumber(EMERGENCY_NUMBER)}
          className="min-h-16 flex-row items-center justify-center gap-3 rounded-lg bg-on-fill px-3 py-2 active:opacity-70 web:hover:opacity-90"
        >
          <Icon as={Phone} color="urgent-deep" size={26} strokeWidth={2.5} />
          <Text variant="title" className="shrink text-urgent-deep">
            {t('emergency.call.action', { phone: EMERGENCY_NUMBER })}
          </Text>
        </Pressable>
        <Text className="text-on-fill">{t('emergency.call.services')}</Text>
      </View>
      <Text variant="secondary" className="bg-urgent-deep px-4 py-3 text-on-fill">
        {t('emergency.call.noSignal')}
      </Text>
    </View>
  );
}
