import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Newspaper from 'lucide-react-native/icons/newspaper';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { navigateFromRoot } from '@/lib/navigation';
import { followCommunity } from '@/stores/follows/actions';
import { useFollowsStore } from '@/stores/follows/store';
import type { Community } from '@domain/communities/schema';
import { MAX_FOLLOWED_COMMUNITIES } from '@domain/subscriptions/input';

import { CommunityBadge } from '../common/community-badge';
import { HeroHills } from '../common/hero-hills';
import { Section } from '../common/section';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { ListRow, RowGroup } from '../ui/list-row';
import { Notice } from '../ui/notice';
import { Heading, Text } from '../ui/text';

const BENEFITS = [
  { key: 'alerts', icon: BellRing, tone: 'urgent' },
  { key: 'news', icon: Newspaper, tone: 'info' },
  { key: 'offline', icon: ShieldCheck, tone: 'good' },
] as const;

export function CommunityPreview({
  community,
  isFollowed,
}: {
  community: Community;
  isFollowed: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const otherFollowCount = useFollowsStore(
    ({ follows }) => follows.filter(({ communityId }) => communityId !== community.id).length
  );
  const isAtLimit = otherFollowCount >= MAX_FOLLOWED_COMMUNITIES;

  function openCommunity(): void {
    void followCommunity(community);
    navigateFromRoot('/');
  }

  return (
    <>
      <Card className="rounded-2xl p-0">
        <View className="items-center gap-3 bg-hero px-4 pb-12 pt-8">
          <HeroHills />
          <CommunityBadge community={community} size="large" />
          <View className="w-full gap-1">
            <Heading variant="title" className="text-center text-on-hero">
              {community.name}
            </Heading>
            <Text className="text-center text-on-hero-muted">{community.area}</Text>
          </View>
        </View>
        <View className="gap-3 p-4">
          {isFollowed ? <Notice tone="good" icon={CircleCheck} message={t('join.preview.alreadyFollowed')} /> : null}
          {isAtLimit ? (
            <Notice tone="warning" message={t('join.preview.limitReached', { count: otherFollowCount })} />
          ) : null}
          <Button
            size="large"
            label={t(isFollowed ? 'join.preview.open' : 'join.preview.follow')}
            isDisabled={isAtLimit}
            onPress={openCommunity}
          />
          <Text variant="secondary" className="text-center">
            {t('join.preview.privacy')}
          </Text>
        </View>
      </Card>
      <Section title={t('join.preview.benefitsTitle')}>
        <RowGroup>
          {BENEFITS.map(({ key, icon, tone }) => (
            <ListRow
              key={key}
              icon={icon}
              tone={tone}
              label={t(`join.preview.${key}.title`)}
              description={t(`join.preview.${key}.message`)}
            />
          ))}
        </RowGroup>
        <Text variant="secondary">{t('join.welcome.disclaimer')}</Text>
      </Section>
    </>
  );
}
