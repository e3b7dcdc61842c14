import { router } from 'expo-router';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AlertCard } from '@/components/alerts/alert-card';
import { CommunityBadge } from '@/components/common/community-badge';
import { HeroHills } from '@/components/common/hero-hills';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Heading, Text } from '@/components/ui/text';
import { useNow } from '@/stores/clock';
import { selectActiveAlerts } from '@domain/alerts/state';
import type { CommunityOverview } from '@domain/communities/manager-schema';

import { CountRow } from '../common/count-row';
import { buildManagePath, NEW_ITEM_ID } from '../shell/sections';

interface CommunityCardProps {
  overview: CommunityOverview;
  /** A button after "Send an alert". */
  action?: ReactNode;
}

/** A community's masthead and counts, followed by its active alerts. */
export function CommunityCard({ overview, action }: CommunityCardProps): ReactElement {
  const { t } = useTranslation();
  const { community, role, followerCount, alertsOnCount } = overview;
  const activeAlerts = selectActiveAlerts(overview.activeAlerts, useNow());
  const openAlert = (alertId: string): void => router.push(buildManagePath(community.id, 'alerts', alertId));

  return (
    <View className="gap-3">
      <Card className="rounded-xl p-0">
        <View className="flex-row flex-wrap items-center gap-3 bg-hero px-4 pb-8 pt-5">
          <HeroHills />
          <CommunityBadge community={community} />
          <View className="shrink grow basis-[10rem]">
            <Heading className="text-on-hero">{community.name}</Heading>
            <Text variant="secondary" className="text-on-hero-muted">
              {t('manage.dashboard.roleAndArea', { role: t(`manage.roles.${role}`), area: community.area })}
            </Text>
          </View>
        </View>
        <View className="gap-4 p-4">
          <CountRow
            counts={[
              { value: followerCount, label: t('manage.dashboard.followers', { count: followerCount }) },
              { value: alertsOnCount, label: t('manage.dashboard.alertsOn') },
              { value: activeAlerts.length, label: t('manage.dashboard.activeAlerts', { count: activeAlerts.length }) },
            ]}
          />
          {role === 'admin' || action ? (
            <View className="flex-row flex-wrap gap-3">
              {role === 'admin' ? (
                <Button
                  icon={Megaphone}
                  label={t('manage.dashboard.sendAlert')}
                  onPress={() => openAlert(NEW_ITEM_ID)}
                  className="grow"
                />
              ) : null}
              {action}
            </View>
          ) : null}
        </View>
      </Card>
      {activeAlerts.map((alert) => (
        <AlertCard
          key={alert.id}
          alert={alert}
          community={community}
          onPress={role === 'operator' ? undefined : () => openAlert(alert.id)}
        />
      ))}
    </View>
  );
}
