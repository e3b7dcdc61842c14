import { router } from 'expo-router';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CommunityBadge } from '@/components/common/community-badge';
import { Screen } from '@/components/common/screen';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { getAppServices } from '@/services/app-services';
import { openLink } from '@/stores/device-actions';
import { buildPublicPageUrl } from '@domain/communities/join-code';

import { useManagedCommunity } from '../shell/managed-community';
import { buildManagePath, SECTIONS } from '../shell/sections';
import { JoinCodeCard } from './join-code-card';

export function CommunitySettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { community } = useManagedCommunity();
  const pageUrl = buildPublicPageUrl(getAppServices().serverUrl, community.slug);
  return (
    <Screen title={t('manage.sections.settings')} backHref={buildManagePath(community.id)}>
      <JoinCodeCard community={community} />
      <RowGroup>
        <ListRow
          leading={<CommunityBadge community={community} size="small" />}
          label={t('manage.details.title')}
          description={t('manage.settings.detailsHint')}
          onPress={() => router.push(buildManagePath(community.id, 'settings', 'details'))}
        />
        <ListRow
          icon={SECTIONS.members.icon}
          label={t('manage.settings.members')}
          description={t('manage.overview.hints.members')}
          onPress={() => router.push(buildManagePath(community.id, 'members'))}
        />
        <ListRow
          icon={Globe}
          label={t('manage.settings.publicPage')}
          description={pageUrl}
          onPress={() => openLink(pageUrl)}
        />
      </RowGroup>
    </Screen>
  );
}
