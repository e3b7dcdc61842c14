import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '@/components/common/screen';
import { Section } from '@/components/common/section';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { useIsOperator } from '@/stores/manage/session';

import { ConnectionNotice } from '../common/connection-notice';
import { useManagedCommunity, useOverviewQuery } from '../shell/managed-community';
import {
  ADMINISTRATION_SECTIONS,
  buildManagePath,
  CONTENT_SECTIONS,
  hasAccess,
  type SectionName,
  SECTIONS,
} from '../shell/sections';
import { CommunityCard } from './community-card';
import { SetupChecklist } from './setup-checklist';

interface SectionLinksProps {
  title: string;
  links: { name: SectionName; description: string }[];
}

function SectionLinks({ title, links }: SectionLinksProps): ReactElement | null {
  const { t } = useTranslation();
  const { community, role } = useManagedCommunity();
  const isOperator = useIsOperator();
  const allowedLinks = links.filter(({ name }) => hasAccess(SECTIONS[name].access, role, isOperator));
  if (allowedLinks.length === 0) return null;
  return (
    <View className="shrink grow basis-[20rem]">
      <Section title={title}>
        <RowGroup>
          {allowedLinks.map(({ name, description }) => (
            <ListRow
              key={name}
              icon={SECTIONS[name].icon}
              tone={SECTIONS[name].tone}
              label={t(`manage.sections.${name}`)}
              description={description}
              onPress={() => router.push(buildManagePath(community.id, name))}
            />
          ))}
        </RowGroup>
      </Section>
    </View>
  );
}

export function OverviewScreen(): ReactElement {
  const { t } = useTranslation();
  const overview = useManagedCommunity();
  const query = useOverviewQuery(overview.community.id);
  return (
    <Screen title={t('manage.overview.title')} backHref="/manage" onRefresh={query.refetch}>
      <ConnectionNotice query={query} />
      <CommunityCard overview={overview} />
      <View className="flex-row flex-wrap gap-x-4 gap-y-6">
        <SectionLinks
          title={t('manage.overview.content')}
          links={CONTENT_SECTIONS.map((name) => ({
            name,
            description: t(`manage.overview.counts.${name}`, { count: overview.counts[name] }),
          }))}
        />
        <SectionLinks
          title={t('manage.overview.administration')}
          links={ADMINISTRATION_SECTIONS.map((name) => ({ name, description: t(`manage.overview.hints.${name}`) }))}
        />
      </View>
      <SetupChecklist overview={overview} />
    </Screen>
  );
}
