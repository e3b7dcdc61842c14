import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { fetchManagedItem, type ManagedItemByKind } from '@/api/manage/content';
import { Screen } from '@/components/common/screen';
import type { ContentKind } from '@domain/sync/content-kinds';

import { PendingQuery } from '../common/pending-query';
import { useManagedCommunity } from '../shell/managed-community';
import { buildManagePath, NEW_ITEM_ID } from '../shell/sections';

interface ItemLoaderProps<Kind extends ContentKind> {
  kind: Kind;
  /** Defaults to the route's `itemId`. */
  itemId?: string;
  /** Displayed until the fetch succeeds. Only for an item that cannot be edited. */
  initialItem?: ManagedItemByKind[Kind];
  /** `item` is undefined when `itemId` is `new`. */
  children: (item: ManagedItemByKind[Kind] | undefined) => ReactNode;
}

/** Fetches an item before rendering its form. */
export function ItemLoader<Kind extends ContentKind>({
  kind,
  itemId,
  initialItem,
  children,
}: ItemLoaderProps<Kind>): ReactElement {
  const { t } = useTranslation();
  const { community } = useManagedCommunity();
  const routeParams = useLocalSearchParams<{ itemId: string }>();
  const id = itemId ?? routeParams.itemId;
  const isNew = id === NEW_ITEM_ID;
  const query = useQuery<ManagedItemByKind[Kind]>({
    queryKey: ['item', community.id, kind, id],
    queryFn: () => fetchManagedItem(community.id, kind, id),
    enabled: !isNew,
    initialData: initialItem,
    // A form must never start from a cached version.
    gcTime: 0,
  });

  if (isNew || query.data) return <Fragment key={id}>{children(query.data)}</Fragment>;
  const section: ContentKind = kind;
  return (
    <Screen title={t(`manage.sections.${section}`)} backHref={buildManagePath(community.id, kind)}>
      <PendingQuery query={query} />
    </Screen>
  );
}
