import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsWideScreen } from '@/hooks/use-is-wide-screen';
import { syncAllCommunities } from '@/stores/content/sync';
import { useCurrentFollow } from '@/stores/follows/store';

import { AlertsPrompt } from '../bell/alerts-prompt';
import { RefreshButton } from '../common/refresh-button';
import { Screen } from '../common/screen';
import { Button } from '../ui/button';
import { HomeAlerts } from './home-alerts';
import { LatestNews, NextEvents, PlaceStatuses } from './home-sections';
import { Masthead } from './masthead';
import { QuickLinks } from './quick-links';

const CONTENT_KINDS = ['alerts', 'places', 'news', 'events'] as const;

export const HomeScreen = memo(function HomeScreen(): ReactElement | null {
  const { t } = useTranslation();
  const isWideScreen = useIsWideScreen();
  const follow = useCurrentFollow();
  if (!follow) return null;

  const alertSections = (
    <>
      <HomeAlerts follow={follow} />
      <AlertsPrompt />
    </>
  );

  return (
    <Screen
      title={follow.community.name}
      header={<Masthead community={follow.community} />}
      width="wide"
      contentKinds={CONTENT_KINDS}
      onRefresh={syncAllCommunities}
    >
      {isWideScreen ? (
        <View className="flex-row gap-6 pt-2">
          <View className="flex-[5] gap-6">
            {alertSections}
            <LatestNews />
          </View>
          <View className="flex-[4] gap-6">
            <QuickLinks communityId={follow.communityId} />
            <PlaceStatuses />
            <NextEvents />
          </View>
        </View>
      ) : (
        <>
          {alertSections}
          <QuickLinks communityId={follow.communityId} />
          <PlaceStatuses />
          <LatestNews />
          <NextEvents />
        </>
      )}
      <View className="flex-row flex-wrap items-center justify-center gap-2">
        <Button
          variant="ghost"
          icon={Settings}
          label={t('common.navigation.settings')}
          onPress={() => router.navigate('/settings')}
        />
        <RefreshButton />
      </View>
    </Screen>
  );
});
