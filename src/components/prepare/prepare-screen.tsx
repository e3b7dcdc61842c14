import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRefresh } from '@/hooks/use-content';
import { useCurrentFollow } from '@/stores/follows/store';

import { RefreshButton } from '../common/refresh-button';
import { Screen } from '../common/screen';
import { Section } from '../common/section';
import { GuidanceNotice, NotFollowingState } from './guidance-notices';
import { PrepareLinks } from './prepare-links';
import { TopicList } from './topic-list';

export const PrepareScreen = memo(function PrepareScreen(): ReactElement {
  const { t } = useTranslation();
  const follow = useCurrentFollow();
  const refreshContent = useRefresh();
  const title = t('common.navigation.prepare');

  if (!follow) {
    return (
      <Screen title={title}>
        <NotFollowingState />
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      showsCommunity
      actions={<RefreshButton />}
      contentKinds={['guidance']}
      onRefresh={refreshContent}
    >
      <GuidanceNotice />
      <PrepareLinks community={follow.community} />
      <Section title={t('prepare.topics')}>
        <TopicList />
      </Section>
    </Screen>
  );
});
