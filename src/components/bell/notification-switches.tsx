import Newspaper from 'lucide-react-native/icons/newspaper';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useFollowsStore } from '@/stores/follows/store';
import { setCommunityAlerts, setNewsNotifications } from '@/stores/notifications/actions';
import { usePermissionState } from '@/stores/notifications/store';

import { CommunityBadge } from '../common/community-badge';
import { RowGroup } from '../ui/list-row';
import { SwitchRow } from '../ui/switch-row';
import { Heading } from '../ui/text';

/** Below this width, divided by the text scale, a badge would force names to break mid-word. */
const MIN_WIDTH_FOR_BADGES = 340;

export function NotificationSwitches(): ReactElement {
  const { t } = useTranslation();
  const follows = useFollowsStore((state) => state.follows);
  const hasPermission = usePermissionState() === 'on';
  const { width, fontScale } = useWindowDimensions();
  const showsBadges = width / fontScale >= MIN_WIDTH_FOR_BADGES;

  return (
    <View className="gap-2">
      <Heading level={3} variant="label">
        {t(hasPermission ? 'bell.switches.title' : 'bell.switches.pendingTitle')}
      </Heading>
      <RowGroup>
        {follows
          .filter(({ isDeleted }) => !isDeleted)
          .map(({ communityId, community, alertsOn }) => (
            <SwitchRow
              key={communityId}
              leading={showsBadges ? <CommunityBadge community={community} size="small" /> : null}
              label={community.name}
              description={t('bell.switches.community')}
              value={alertsOn}
              onChange={(isOn) => setCommunityAlerts(communityId, isOn)}
            />
          ))}
        <SwitchRow
          icon={showsBadges ? Newspaper : undefined}
          tone="info"
          label={t('bell.switches.news')}
          description={t('bell.switches.newsDescription')}
          value={follows.some((follow) => follow.newsOn)}
          onChange={setNewsNotifications}
        />
      </RowGroup>
    </View>
  );
}
