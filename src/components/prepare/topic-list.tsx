import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useContent } from '@/hooks/use-content';
import { useIsWideScreen } from '@/hooks/use-is-wide-screen';
import type { GuidanceTopic } from '@domain/guidance/schema';

import { EmptyState } from '../common/empty-state';
import { PendingContent } from '../common/pending-content';
import { PressableCard } from '../ui/card';
import { Icon } from '../ui/icon';
import { IconTile } from '../ui/icon-tile';
import { Text } from '../ui/text';
import { GUIDANCE_ICON_STYLES } from './guidance-icons';
import { OfflineStatus } from './offline-status';
import { ProgressMeter } from './progress-meter';

function TopicCard({ topic }: { topic: GuidanceTopic }): ReactElement {
  return (
    <PressableCard className="grow justify-between gap-3" onPress={() => router.push(`/prepare/${topic.id}`)}>
      <View className="flex-row items-center gap-3">
        <IconTile {...GUIDANCE_ICON_STYLES[topic.icon]} />
        <View className="flex-1 gap-0.5">
          <Text variant="cardTitle">{topic.title}</Text>
          <ProgressMeter topic={topic} />
        </View>
        <Icon as={ChevronRight} />
      </View>
      <OfflineStatus />
    </PressableCard>
  );
}

export function TopicList(): ReactElement {
  const { t } = useTranslation();
  const topics = useContent('guidance');
  const isWideScreen = useIsWideScreen();

  if (!topics) return <PendingContent />;
  if (topics.length === 0) {
    return <EmptyState icon={ListChecks} title={t('prepare.empty.title')} message={t('prepare.empty.message')} />;
  }
  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {topics.map((topic) => (
        <View key={topic.id} className={`p-1.5 ${isWideScreen ? 'w-1/2' : 'w-full'}`}>
          <TopicCard topic={topic} />
        </View>
      ))}
    </View>
  );
}
