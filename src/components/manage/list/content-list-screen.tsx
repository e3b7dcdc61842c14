import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { fetchManagedPage, type ManagedItemByKind, type QueryParams } from '@/api/manage/content';
import type { ContentKind } from '@domain/sync/content-kinds';

import { useManagedCommunity } from '../shell/managed-community';
import { buildManagePath, NEW_ITEM_ID, SECTIONS } from '../shell/sections';
import { PagedListScreen, type PagedListScreenProps } from './paged-list-screen';

interface ContentListScreenProps<Kind extends ContentKind> extends Pick<
  PagedListScreenProps<ManagedItemByKind[Kind]>,
  'renderItem' | 'listHeader'
> {
  kind: Kind;
  /** Further query parameters, such as the events' `period`. */
  params?: QueryParams;
  canCreate?: boolean;
  /** Replaces the kind's standard empty text. */
  emptyText?: { title: string; message: string };
}

/** `PagedListScreen` for one kind of the current community's content. */
export function ContentListScreen<Kind extends ContentKind>({
  kind,
  params,
  canCreate = true,
  emptyText,
  ...listProps
}: ContentListScreenProps<Kind>): ReactElement {
  const { t } = useTranslation();
  const { community } = useManagedCommunity();
  const section: ContentKind = kind;
  const { icon, tone } = SECTIONS[section];
  const createLink = {
    label: t(`manage.kinds.${section}.create`),
    href: buildManagePath(community.id, kind, NEW_ITEM_ID),
  };
  return (
    <PagedListScreen<ManagedItemByKind[Kind]>
      title={t(`manage.sections.${section}`)}
      backHref={buildManagePath(community.id)}
      searchLabel={t(`manage.kinds.${section}.search`)}
      emptyState={{
        icon,
        tone,
        title: t(`manage.kinds.${section}.emptyTitle`),
        message: t(`manage.kinds.${section}.emptyMessage`),
        ...emptyText,
      }}
      createLink={canCreate ? createLink : undefined}
      queryKey={['list', community.id, kind, params]}
      fetchPage={(pageParams) => fetchManagedPage(community.id, kind, { ...params, ...pageParams })}
      getKey={(item) => item.id}
      {...listProps}
    />
  );
}
