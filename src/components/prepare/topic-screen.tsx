import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useContent, useSync } from '@/hooks/use-content';
import { useCurrentFollow } from '@/stores/follows/store';
import type { GuidanceTopic } from '@domain/guidance/schema';
import { groupGuidanceSteps } from '@domain/guidance/steps';

import { MissingItemState } from '../common/missing-item-state';
import { PendingContent } from '../common/pending-content';
import { Screen } from '../common/screen';
import { IconTile } from '../ui/icon-tile';
import { Heading } from '../ui/text';
import { Checklist } from './checklist';
import { ChecklistReset } from './checklist-reset';
import { GUIDANCE_ICON_STYLES } from './guidance-icons';
import { GuidanceNotice, NotFollowingState } from './guidance-notices';
import { OfflineStatus } from './offline-status';
import { ProgressMeter } from './progress-meter';
import { WarningCard } from './warning-card';

function TopicDetail({ topic }: { topic: GuidanceTopic }): ReactElement {
  const warnings = groupGuidanceSteps(topic.steps).find((group) => group.section === 'danger')?.texts;
  return (
    <>
      <View className="gap-3">
        <View className="flex-row items-center gap-3">
          <IconTile {...GUIDANCE_ICON_STYLES[topic.icon]} />
          <View className="flex-1">
            <Heading variant="title">{topic.title}</Heading>
            <ProgressMeter topic={topic} />
          </View>
        </View>
        <OfflineStatus />
        {warnings ? <WarningCard warnings={warnings} /> : null}
      </View>
      <GuidanceNotice />
      <Checklist topic={topic} />
      <ChecklistReset topic={topic} />
    </>
  );
}

function TopicContent({ topicId }: { topicId: string }): ReactElement {
  const follow = useCurrentFollow();
  const topics = useContent('guidance');
  const { isSyncing, failure } = useSync();
  const topic = topics?.find(({ id }) => id === topicId);

  if (!follow) return <NotFollowingState />;
  if (topic) return <TopicDetail key={topic.id} topic={topic} />;
  if (!topics || (isSyncing && !failure)) return <PendingContent />;
  return <MissingItemState kind="prepare" />;
}

export function TopicScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen title={t('prepare.guidance')} backHref="/prepare" contentKinds={['guidance']}>
      <TopicContent topicId={id} />
    </Screen>
  );
}
