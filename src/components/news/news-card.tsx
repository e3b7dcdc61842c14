import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTimeZone } from '@/hooks/use-content';
import { useClockStore } from '@/stores/clock';
import { countCalendarDays, formatDate } from '@domain/common/date-format';
import type { NewsItem } from '@domain/news/schema';

import { ContentPicture } from '../common/content-picture';
import { PressableCard } from '../ui/card';
import { Decoration } from '../ui/compact-layout';
import { Text } from '../ui/text';

function PublicationDate({ timestamp }: { timestamp: string }): ReactElement {
  const { t } = useTranslation();
  const timeZone = useTimeZone();
  const dayCount = useClockStore(({ nowMs }) => countCalendarDays(timestamp, nowMs, timeZone));
  if (dayCount === 0) {
    return (
      <Text variant="caption" className="text-info-ink">
        {t('news.today')}
      </Text>
    );
  }
  return <Text variant="caption">{dayCount === 1 ? t('news.yesterday') : formatDate(timestamp, timeZone)}</Text>;
}

interface NewsCardProps {
  item: NewsItem;
  /** `featured` has a large picture above the text; `compact` has a thumbnail beside it. */
  variant?: 'featured' | 'compact';
}

export const NewsCard = memo(function NewsCard({ item, variant = 'compact' }: NewsCardProps): ReactElement {
  const { communityId, imageUrl } = item;
  const isFeatured = variant === 'featured';
  return (
    <PressableCard onPress={() => router.navigate(`/news/${item.id}`)} className="p-0">
      {imageUrl && isFeatured ? (
        <ContentPicture communityId={communityId} path={imageUrl} className="aspect-[2/1] w-full" />
      ) : null}

      <View className="flex-row items-center gap-4 p-4">
        <View className="flex-1 gap-1">
          <PublicationDate timestamp={item.publishedAt ?? item.updatedAt} />
          <Text variant={isFeatured ? 'heading' : 'cardTitle'}>{item.title}</Text>
          <Text variant={isFeatured ? 'body' : 'secondary'} numberOfLines={isFeatured ? 3 : 2}>
            {item.summary}
          </Text>
        </View>
        {imageUrl && !isFeatured ? (
          <Decoration>
            <ContentPicture communityId={communityId} path={imageUrl} className="h-24 w-24 rounded-lg" />
          </Decoration>
        ) : null}
      </View>
    </PressableCard>
  );
});
