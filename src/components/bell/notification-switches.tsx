import Newspaper from 'lucide-react-native/icons/newspaper';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFollowsStore } from '@/stores/follows/store';
import { setCommunityAlerts, setNewsNotifications } from '@/stores/notifications/actions';
import { usePermissionState } from '@/stores/notifications/store';

import { CommunityBadge } from '../common/community-badge';
import { RowGroup } from '../ui/list-row';
import { SwitchRow } from '../ui/switch-row';
import { Heading } from '../ui/text';

export function NotificationSwitches(): ReactElement {
  const { t } = useTranslation();
  const follows = useFollowsStore((state) => state.follows);
  const hasPermission = usePermissionState() === 'on';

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
              leading={<CommunityBadge community={community} size="small" />}
              label={community.name}
              description={t('bell.switches.community')}
              value={alertsOn}
              onChange={(isOn) => setCommunityAlerts(communityId, isOn)}
            />
          ))}
        <SwitchRow
          icon={Newspaper}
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
