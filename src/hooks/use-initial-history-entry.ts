import { router, useNavigationContainerRef } from 'expo-router';
import { useEffect } from 'react';
import { Platform } from 'react-native';

/**
 * The router stores the first browser history entry without route keys, so Back would remount its screens and lose
 * their scroll position. An empty update makes it store the complete state.
 */
export function useInitialHistoryEntry(): void {
  const navigationRef = useNavigationContainerRef();
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    if (navigationRef.isReady()) router.setParams({});
    return navigationRef.addListener('ready', () => router.setParams({}));
  }, [navigationRef]);
}
