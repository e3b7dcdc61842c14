import Bug from 'lucide-react-native/icons/bug';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MapIcon from 'lucide-react-native/icons/map';
import Server from 'lucide-react-native/icons/server';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getBuildSettings } from '@/lib/build-settings';

import { Section } from '../common/section';
import { Icon } from '../ui/icon';
import { RowGroup } from '../ui/list-row';
import { Heading, Text } from '../ui/text';

const TOPIC_ICONS = { device: Smartphone, server: Server, never: EyeOff, maps: MapIcon, crashReports: Bug };

function PrivacyTopic({ topic }: { topic: keyof typeof TOPIC_ICONS }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-1 p-4">
      <View className="flex-row items-center gap-2">
        <Icon as={TOPIC_ICONS[topic]} color="info-ink" />
        <Heading level={3} variant="label" className="flex-1">
          {t(`settings.privacy.${topic}.title`)}
        </Heading>
      </View>
      <Text>{t(`settings.privacy.${topic}.message`)}</Text>
    </View>
  );
}

/** Names a third party only when this build is configured to contact it. */
export function PrivacySummary(): ReactElement {
  const { t } = useTranslation();
  const { googleMapsApiKey } = getBuildSettings();
  return (
    <Section title={t('settings.privacy.title')}>
      <RowGroup>
        <PrivacyTopic topic="device" />
        <PrivacyTopic topic="server" />
        <PrivacyTopic topic="never" />
        {googleMapsApiKey ? <PrivacyTopic topic="maps" /> : null}
        {process.env.EXPO_PUBLIC_SENTRY_DSN ? <PrivacyTopic topic="crashReports" /> : null}
      </RowGroup>
    </Section>
  );
}
