import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useContentEntry, useTimeZone } from '@/hooks/use-content';
import { useTimestampFormatter } from '@/hooks/use-timestamp-formatter';

import { Pill } from '../ui/pill';
import { Text } from '../ui/text';

/** Whether the guidance is stored on this device, and when the server last confirmed it. */
export function OfflineStatus(): ReactElement | null {
  const { t } = useTranslation();
  const entry = useContentEntry('guidance');
  const formatTimestamp = useTimestampFormatter(useTimeZone());
  if (!entry) return null;

  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
      {entry.isStored ? (
        <Pill icon={CircleCheck} tone="good" label={t('prepare.availableOffline')} />
      ) : (
        <Pill icon={CircleAlert} tone="warning" label={t('prepare.notStored')} />
      )}
      <Text variant="secondary" className="shrink">
        {t('prepare.syncedAt', { time: formatTimestamp(entry.syncedAt) })}
      </Text>
    </View>
  );
}
