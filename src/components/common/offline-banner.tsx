import WifiOff from 'lucide-react-native/icons/wifi-off';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useOldestSyncTime, useSync, useTimeZone } from '@/hooks/use-content';
import type { CacheKind } from '@/services/content-cache';
import { useClockStore } from '@/stores/clock';
import { formatDateTime } from '@domain/common/date-format';

import { Button } from '../ui/button';
import { Decoration } from '../ui/compact-layout';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { type ColumnWidth, ContentColumn } from './content-column';

interface OfflineBannerProps {
  kinds: readonly CacheKind[];
  /** Defaults to the current community. */
  communityId?: string;
  width?: ColumnWidth;
  className?: string;
}

/** Scrolls with the content: with large text, a fixed banner would leave no room to read. */
export const OfflineBanner = memo(function OfflineBanner({
  kinds,
  communityId,
  width,
  className = '',
}: OfflineBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const { failure, isSyncing, refreshContent } = useSync(communityId);
  const syncedAt = useOldestSyncTime(kinds, communityId);
  const timeZone = useTimeZone(communityId);
  const isClockReliable = useClockStore((state) => state.isReliable);
  if (!failure || !syncedAt) return null;

  return (
    <View role="status" aria-live="polite" className={`bg-warning-tint ${className}`}>
      <ContentColumn width={width} className="flex-row flex-wrap items-center justify-end gap-x-3 py-1">
        <View className="shrink grow basis-[12rem] flex-row items-center gap-3">
          <Decoration>
            <Icon as={WifiOff} color="warning-ink" />
          </Decoration>
          <View className="flex-1 py-1">
            <Text variant="caption" className="text-warning-ink">
              {t('common.offlineBanner', { time: formatDateTime(syncedAt, timeZone) })}
            </Text>
            {isClockReliable ? null : (
              <Text variant="secondary" className="text-warning-ink">
                {t('common.wrongDate')}
              </Text>
            )}
          </View>
        </View>
        <Button
          variant="ghost"
          label={t('common.retry')}
          isLoading={isSyncing}
          onPress={refreshContent}
          className="-mr-2 px-2"
        />
      </ContentColumn>
    </View>
  );
});
