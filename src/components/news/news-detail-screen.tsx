import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useContentItem } from '@/hooks/use-content-item';
import { formatDate, formatTime } from '@domain/common/date-format';
import type { Community } from '@domain/communities/schema';
import type { NewsItem } from '@domain/news/schema';

import { CommunityBadge } from '../common/community-badge';
import { ContentPicture } from '../common/content-picture';
import { Screen } from '../common/screen';
import { ShareItemButton } from '../common/share-item-button';
import { UnavailableItem } from '../common/unavailable-item';
import { RowContent } from '../ui/list-row';
import { Heading } from '../ui/text';
import { NewsBody } from './news-body';

function NewsArticle({ item, community }: { item: NewsItem; community: Community }): ReactElement {
  const { t } = useTranslation();
  const publishedAt = item.publishedAt ?? item.updatedAt;
  return (
    <View className="gap-5">
      {item.imageUrl ? (
        <ContentPicture
          communityId={item.communityId}
          path={item.imageUrl}
          description={item.imageDescription}
          hasIntrinsicRatio
          className="w-full rounded-xl"
        />
      ) : null}
      <Heading variant="title">{item.title}</Heading>
      <View className="flex-row items-center gap-3 border-b border-divider pb-5">
        <RowContent
          leading={<CommunityBadge community={community} size="small" />}
          label={community.name}
          description={t('news.published', {
            date: formatDate(publishedAt, community.timeZone),
            time: formatTime(publishedAt, community.timeZone),
          })}
        />
      </View>
      <NewsBody bodyHtml={item.bodyHtml} />
    </View>
  );
}

export function NewsDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const lookup = useContentItem('news', id);
  const isFound = lookup.status === 'found';
  return (
    <Screen
      title={t('news.title')}
      backHref="/news"
      contentKinds={isFound ? ['news'] : undefined}
      communityId={isFound ? lookup.community.id : undefined}
      actions={isFound ? <ShareItemButton kind="news" item={lookup.item} slug={lookup.community.slug} /> : null}
    >
      {isFound ? <NewsArticle {...lookup} /> : <UnavailableItem kind="news" {...lookup} />}
    </Screen>
  );
}
