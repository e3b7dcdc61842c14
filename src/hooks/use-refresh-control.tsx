import { type ReactElement, useState } from 'react';
import { Platform, RefreshControl, type RefreshControlProps } from 'react-native';

import { usePalette } from './use-palette';

/** Pull to refresh for a scroll view. Browsers have no such gesture, so `RefreshButton` serves there. */
export function useRefreshControl(onRefresh?: () => Promise<unknown>): ReactElement<RefreshControlProps> | undefined {
  const palette = usePalette();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh || Platform.OS === 'web') return undefined;

  const handleRefresh = (): void => {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  };
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={palette.meta}
      colors={[palette.primary]}
      progressBackgroundColor={palette.card}
    />
  );
}
