import { Redirect, router, useLocalSearchParams } from 'expo-router';
import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useContent, useRefresh } from '@/hooks/use-content';
import { useIsWideScreen } from '@/hooks/use-is-wide-screen';
import { useCurrentFollow } from '@/stores/follows/store';

import { EmptyState } from '../common/empty-state';
import { PendingContent } from '../common/pending-content';
import { RefreshButton } from '../common/refresh-button';
import { Screen } from '../common/screen';
import { ScreenFrame } from '../common/screen-frame';
import { Button } from '../ui/button';
import { PlacesExplorer } from './places-explorer';

export const MapScreen = memo(function MapScreen(): ReactElement {
  const { t } = useTranslation();
  const community = useCurrentFollow()?.community;
  const places = useContent('places');
  const refreshContent = useRefresh();
  const isWideScreen = useIsWideScreen();
  const { place: selectedId } = useLocalSearchParams<{ place?: string }>();
  const [phoneLayout, setPhoneLayout] = useState<'map' | 'list'>('map');

  const [previousSelectedId, setPreviousSelectedId] = useState(selectedId);
  if (selectedId !== previousSelectedId) {
    setPreviousSelectedId(selectedId);
    if (selectedId) setPhoneLayout('map');
  }

  function selectPlace(placeId: string | undefined): void {
    if (placeId !== selectedId) router.setParams({ place: placeId });
  }

  function showList(): void {
    selectPlace(undefined);
    setPhoneLayout('list');
  }

  if (!community) return <Redirect href="/" />;

  if (!places?.length) {
    return (
      <Screen
        title={t('map.title')}
        showsCommunity
        contentKinds={['places']}
        actions={<RefreshButton />}
        onRefresh={refreshContent}
      >
        {places ? (
          <EmptyState
            icon={MapPinned}
            title={t('map.empty.title')}
            message={t('map.empty.message', { community: community.name })}
          />
        ) : (
          <PendingContent />
        )}
      </Screen>
    );
  }

  const layoutButton =
    phoneLayout === 'map' ? (
      <Button variant="tinted" icon={List} label={t('map.showList')} onPress={showList} />
    ) : (
      <Button variant="tinted" icon={MapIcon} label={t('map.showMap')} onPress={() => setPhoneLayout('map')} />
    );
  const actions = (
    <>
      <RefreshButton />
      {isWideScreen ? null : layoutButton}
    </>
  );

  return (
    <ScreenFrame title={t('map.title')} showsCommunity width="full" actions={actions}>
      <View className="flex-1">
        <PlacesExplorer
          key={community.id}
          community={community}
          places={places}
          layout={isWideScreen ? 'split' : phoneLayout}
          selectedId={selectedId}
          onSelect={selectPlace}
        />
      </View>
    </ScreenFrame>
  );
});
