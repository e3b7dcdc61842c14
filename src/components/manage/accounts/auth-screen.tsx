import { router } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrandMark } from '@/components/common/brand-mark';
import { Screen } from '@/components/common/screen';
import { Button } from '@/components/ui/button';
import { Heading, Text } from '@/components/ui/text';

interface AuthScreenProps {
  title: string;
  subtitle?: string;
  /** Replaces the brand mark. */
  emblem?: ReactNode;
  children: ReactNode;
}

/** The centred layout of sign-in, invitations and password resets. */
export function AuthScreen({ title, subtitle, emblem, children }: AuthScreenProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const header = (
    <View className="items-start px-1" style={{ paddingTop: insets.top + 8 }}>
      <Button variant="ghost" icon={ArrowLeft} label={t('manage.backToApp')} onPress={() => router.dismissTo('/')} />
    </View>
  );
  return (
    <Screen title={title} header={header} width="narrow">
      <View className="grow justify-center gap-6 pb-12">
        <View className="items-center gap-4">
          {emblem ?? <BrandMark size={80} />}
          <View className="w-full gap-2">
            <Heading level={1} variant="title" className="text-center">
              {title}
            </Heading>
            {subtitle ? <Text className="text-center">{subtitle}</Text> : null}
          </View>
        </View>
        {children}
      </View>
    </Screen>
  );
}
