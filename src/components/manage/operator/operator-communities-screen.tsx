import { router } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { fetchCommunityPage } from '@/api/manage/communities';
import { CommunityBadge } from '@/components/common/community-badge';
import type { Community } from '@domain/communities/schema';

import { ActionIconButton } from '../common/action-button';
import { ItemRow } from '../list/item-row';
import { PagedListScreen } from '../list/paged-list-screen';
import { buildManagePath } from '../shell/sections';
import { DeleteCommunityDialog } from './delete-community-dialog';

export function OperatorCommunitiesScreen(): ReactElement {
  const { t } = useTranslation();
  const [communityToDelete, setCommunityToDelete] = useState<Community>();
  return (
    <>
      <PagedListScreen
        title={t('manage.operator.communities.title')}
        backHref="/manage"
        searchLabel={t('manage.operator.communities.search')}
        emptyState={{
          icon: Signpost,
          tone: 'info',
          title: t('manage.operator.communities.emptyTitle'),
          message: t('manage.operator.communities.emptyMessage'),
        }}
        createLink={{ label: t('manage.operator.communities.create'), href: '/manage/operator/communities/new' }}
        queryKey={['communities']}
        fetchPage={fetchCommunityPage}
        getKey={(community) => community.id}
        renderItem={(community) => (
          <ItemRow
            title={community.name}
            subtitle={community.area}
            leading={<CommunityBadge community={community} />}
            onPress={() => router.push(buildManagePath(community.id))}
            trailing={
              <ActionIconButton
                icon={Trash}
                label={t('manage.deletion.actionFor', { name: community.name })}
                onPress={async () => setCommunityToDelete(community)}
              />
            }
          />
        )}
      />
      {communityToDelete ? (
        <DeleteCommunityDialog community={communityToDelete} onClose={() => setCommunityToDelete(undefined)} />
      ) : null}
    </>
  );
}
