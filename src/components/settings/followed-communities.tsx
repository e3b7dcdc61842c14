import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFollowsStore } from '@/stores/follows/store';
import type { Community } from '@domain/communities/schema';

import { CommunityBadge } from '../common/community-badge';
import { Section } from '../common/section';
import { Button } from '../ui/button';
import { Decoration } from '../ui/compact-layout';
import { ListRow, ROW_CLASSES, RowGroup } from '../ui/list-row';
import { Text } from '../ui/text';
import { UnfollowDialog } from './unfollow-dialog';

export function FollowedCommunities(): ReactElement {
  const { t } = useTranslation();
  const follows = useFollowsStore((state) => state.follows);
  const [communityToUnfollow, setCommunityToUnfollow] = useState<Community | null>(null);
  const closeDialog = (): void => setCommunityToUnfollow(null);

  return (
    <Section title={t('home.switcher.title')}>
      <RowGroup>
        {follows.map(({ community, isDeleted }) => (
          <View key={community.id} className={`${ROW_CLASSES} flex-wrap justify-end`}>
            <Decoration>
              <CommunityBadge community={community} size="small" />
            </Decoration>
            <View className="shrink grow basis-[6rem]">
              <Text variant="label">{community.name}</Text>
              <Text variant="secondary">{isDeleted ? t('common.communityUnavailable') : community.area}</Text>
            </View>
            <Button
              variant="dangerGhost"
              label={t('settings.unfollow.action')}
              accessibilityLabel={t('home.switcher.unfollow', { community: community.name })}
              onPress={() => setCommunityToUnfollow(community)}
              className="-mr-2 px-2"
            />
          </View>
        ))}
        <ListRow
          icon={Plus}
          label={t(follows.length > 0 ? 'home.switcher.followAnother' : 'join.search.title')}
          onPress={() => router.navigate('/search')}
        />
      </RowGroup>
      {communityToUnfollow ? (
        <UnfollowDialog community={communityToUnfollow} onCancel={closeDialog} onUnfollowed={closeDialog} />
      ) : null}
    </Section>
  );
}
