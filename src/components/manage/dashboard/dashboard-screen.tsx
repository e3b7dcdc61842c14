import { router } from 'expo-router';
import CircleUser from 'lucide-react-native/icons/circle-user';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { reloadProfile } from '@/api/manage/accounts';
import { EmptyState } from '@/components/common/empty-state';
import { Screen } from '@/components/common/screen';
import { Section } from '@/components/common/section';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { queryClient } from '@/stores/manage/query-client';
import { useIsOperator, useProfile } from '@/stores/manage/session';
import type { Community } from '@domain/communities/schema';

import { ConnectionNotice, StaleNotice } from '../common/connection-notice';
import { PendingQuery } from '../common/pending-query';
import { useScreenQuery } from '../common/use-screen-query';
import { useOverviewQuery } from '../shell/managed-community';
import { buildManagePath } from '../shell/sections';
import { CommunityCard } from './community-card';
import { SetupChecklist } from './setup-checklist';

function CommunitySummary({ community }: { community: Community }): ReactElement {
  const { t } = useTranslation();
  const query = useOverviewQuery(community.id);
  if (!query.data) {
    return (
      <Section title={community.name}>
        <PendingQuery query={query} rowCount={2} />
      </Section>
    );
  }

  const manageButton = (
    <Button
      variant={query.data.role === 'admin' ? 'secondary' : 'primary'}
      label={t('manage.dashboard.manage')}
      accessibilityLabel={t('manage.dashboard.manageFor', { name: community.name })}
      onPress={() => router.push(buildManagePath(community.id))}
      className="grow"
    />
  );
  return (
    <View className="gap-3">
      <StaleNotice query={query} />
      <CommunityCard overview={query.data} action={manageButton} />
      <SetupChecklist overview={query.data} />
    </View>
  );
}

function OperatorSection(): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('manage.roles.operator')}>
      <RowGroup>
        <ListRow
          icon={Plus}
          tone="good"
          label={t('manage.operator.communities.create')}
          description={t('manage.operator.communities.createHint')}
          onPress={() => router.push('/manage/operator/communities/new')}
        />
        <ListRow
          icon={Signpost}
          tone="info"
          label={t('manage.operator.communities.title')}
          description={t('manage.operator.communities.hint')}
          onPress={() => router.push('/manage/operator/communities')}
        />
        <ListRow
          icon={KeyRound}
          tone="violet"
          label={t('manage.operator.accounts.title')}
          description={t('manage.operator.accounts.hint')}
          onPress={() => router.push('/manage/operator/accounts')}
        />
      </RowGroup>
    </Section>
  );
}

export function DashboardScreen(): ReactElement {
  const { t } = useTranslation();
  useScreenQuery(['profile'], reloadProfile);
  const memberships = useProfile()?.memberships ?? [];
  const isOperator = useIsOperator();
  return (
    <Screen
      title={t('manage.dashboard.title')}
      backHref="/"
      onRefresh={() => queryClient.invalidateQueries()}
      actions={
        <IconButton
          icon={CircleUser}
          label={t('manage.account.title')}
          onPress={() => router.push('/manage/account')}
          className="-mr-2"
        />
      }
    >
      <ConnectionNotice />
      {memberships.map(({ community }) => (
        <CommunitySummary key={community.id} community={community} />
      ))}
      {isOperator ? <OperatorSection /> : null}
      {memberships.length === 0 && !isOperator ? (
        <EmptyState
          icon={Signpost}
          title={t('manage.dashboard.emptyTitle')}
          message={t('manage.dashboard.emptyMessage')}
        />
      ) : null}
    </Screen>
  );
}
