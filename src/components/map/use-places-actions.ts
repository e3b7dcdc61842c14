import Layers from 'lucide-react-native/icons/layers';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Maximize from 'lucide-react-native/icons/maximize';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';

import type { GoogleMapState } from './google/use-google-map-state';
import type { MapAction } from './map-controls';

interface PlacesActionsOptions {
  google: GoogleMapState;
  isLocating: boolean;
  onFit: () => void;
  onLocate: () => void;
}

/** The buttons along the top of the places map. The array changes only when their appearance does. */
export function usePlacesActions({ google, isLocating, onFit, onLocate }: PlacesActionsOptions): MapAction[] {
  const { t } = useTranslation();
  const handleFit = useLatestCallback(onFit);
  const handleLocate = useLatestCallback(onLocate);
  const handleToggle = useLatestCallback(google.toggleMap);

  return useMemo(() => {
    const actions: MapAction[] = [
      { icon: Maximize, label: t('map.controls.fit'), onPress: handleFit },
      { icon: LocateFixed, label: t('map.controls.locate'), isLoading: isLocating, onPress: handleLocate },
    ];
    if (!google.apiKey) return actions;
    const label = t(google.status === 'off' ? 'map.controls.useGoogle' : 'map.controls.useGrid');
    return [{ icon: Layers, label, isLoading: google.status === 'loading', onPress: handleToggle }, ...actions];
  }, [google.apiKey, google.status, isLocating, handleFit, handleLocate, handleToggle, t]);
}
