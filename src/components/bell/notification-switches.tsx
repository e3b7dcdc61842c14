import Newspaper from 'lucide-react-native/icons/newspaper';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFollowsStore } from '@/stores/follows/store';
import { setCommunityAlerts, setNewsNotifications } from '@/stores/notifications/actions';

import { CommunityBadge } from '../common/community-badge';
import { RowGroup } from '../ui/list-row';
import { SwitchRow } from '../ui/switch-row';
import { Heading } from '../ui/text';

export function NotificationSwitches(): ReactElement {
  const { t } = useTranslation();
  const follows = useFollowsStore((state) => state.follows);

  return (
    <View className="gap-2">
      <Heading level={3} variant="label">
        {t('bell.switches.title')}
      </Heading>
      <RowGroup>
        {follows.map(({ communityId, community, alertsOn }) => (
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
