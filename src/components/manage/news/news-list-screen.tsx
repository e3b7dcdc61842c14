import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ContentPicture } from '@/components/common/content-picture';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { formatAge } from '@/lib/time-text';
import { useNow } from '@/stores/clock';
import { formatDate } from '@domain/common/date-format';
import type { NewsItem } from '@domain/news/schema';

import { ContentListScreen } from '../list/content-list-screen';
import { DraftPill } from '../list/draft-pill';
import { ContentRow } from '../list/item-row';
import { useManagedCommunity } from '../shell/managed-community';
import { SECTIONS } from '../shell/sections';

function NewsRow({ item }: { item: NewsItem }): ReactElement {
  const { t } = useTranslation();
  const { community } = useManagedCommunity();
  const nowMs = useNow();
  const thumbnail = item.imageUrl ? (
    <ContentPicture communityId={community.id} path={item.imageUrl} className="h-12 w-12 rounded-xl" />
  ) : (
    <IconTile icon={SECTIONS.news.icon} tone={SECTIONS.news.tone} />
  );
  return (
    <ContentRow kind="news" item={item} title={item.title} leading={thumbnail}>
      {item.status === 'draft' ? <DraftPill /> : null}
      <Text variant="secondary" className="shrink">
        {item.status === 'published' && item.publishedAt
          ? t('manageContent.news.publishedOn', { date: formatDate(item.publishedAt, community.timeZone) })
          : t('manageContent.news.savedAge', { age: formatAge(item.updatedAt, nowMs) })}
      </Text>
    </ContentRow>
  );
}

export function NewsListScreen(): ReactElement {
  return <ContentListScreen kind="news" renderItem={(item) => <NewsRow item={item} />} />;
}
