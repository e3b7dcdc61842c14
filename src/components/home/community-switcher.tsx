import { type Href, router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { selectCommunity, useFollowsStore } from '@/stores/follows/store';
import type { Community } from '@domain/communities/schema';

import { CommunityBadge } from '../common/community-badge';
import { UnfollowDialog } from '../settings/unfollow-dialog';
import { Checkable } from '../ui/checkable';
import { Icon } from '../ui/icon';
import { ListRow, PRESSABLE_ROW_CLASSES, RowContent, RowGroup } from '../ui/list-row';
import { Sheet } from '../ui/sheet';

interface CommunitySwitcherProps {
  currentCommunity: Community;
  onClose: () => void;
}

export function CommunitySwitcher({ currentCommunity, onClose }: CommunitySwitcherProps): ReactElement {
  const { t } = useTranslation();
  const follows = useFollowsStore((state) => state.follows);
  const [isConfirmingUnfollow, setIsConfirmingUnfollow] = useState(false);

  function switchCommunity(communityId: string): void {
    selectCommunity(communityId);
    onClose();
  }

  function openScreen(href: Href): void {
    onClose();
    router.navigate(href);
  }

  if (isConfirmingUnfollow) {
    return (
      <UnfollowDialog
        community={currentCommunity}
        onCancel={() => setIsConfirmingUnfollow(false)}
        onUnfollowed={onClose}
      />
    );
  }

  return (
    <Sheet isOpen title={t('home.switcher.title')} onClose={onClose}>
      <View role="radiogroup" aria-label={t('home.switcher.title')}>
        <RowGroup>
          {follows.map(({ community, isDeleted }) => (
            <Checkable
              key={community.id}
              role="radio"
              isChecked={community.id === currentCommunity.id}
              onPress={() => switchCommunity(community.id)}
              className={PRESSABLE_ROW_CLASSES}
            >
              <RowContent
                leading={<CommunityBadge community={community} size="small" />}
                label={community.name}
                description={isDeleted ? t('common.communityUnavailable') : community.area}
              />
              {community.id === currentCommunity.id ? <Icon as={CircleCheck} color="good-ink" size={24} /> : null}
            </Checkable>
          ))}
        </RowGroup>
      </View>
      <RowGroup>
        <ListRow icon={Plus} label={t('home.switcher.followAnother')} onPress={() => openScreen('/search')} />
        <ListRow
          icon={CircleMinus}
          tone="urgent"
          label={t('home.switcher.unfollow', { community: currentCommunity.name })}
          onPress={() => setIsConfirmingUnfollow(true)}
        />
      </RowGroup>
      <RowGroup>
        <ListRow icon={Settings} label={t('common.navigation.settings')} onPress={() => openScreen('/settings')} />
        <ListRow icon={KeyRound} label={t('join.managerSignIn')} onPress={() => openScreen('/manage')} />
      </RowGroup>
    </Sheet>
  );
}
