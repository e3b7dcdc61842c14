import { QueryClientProvider } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';

import { ScreenStack } from '@/components/navigation/screen-stack';
import { useIsWideScreen } from '@/hooks/use-is-wide-screen';
import { queryClient, startAutoRefetch } from '@/stores/manage/query-client';
import { useIsSessionExpired, useProfile } from '@/stores/manage/session';

import { SignInScreen } from '../accounts/sign-in-screen';
import { DialogHost } from './dialog-host';
import { ManagerSidebar } from './manager-sidebar';

const PUBLIC_PATHS = ['/manage/invitation', '/manage/reset-password'];

export function ManagerLayout(): ReactElement {
  const profile = useProfile();
  const isPublicPath = PUBLIC_PATHS.includes(usePathname());
  const needsSignIn = useIsSessionExpired() && !isPublicPath;
  const isWideScreen = useIsWideScreen();
  useEffect(() => startAutoRefetch(), []);

  return (
    <QueryClientProvider client={queryClient}>
      {/* Sign-in covers the stack without unmounting it, so an open form keeps its values. */}
      <View
        collapsable={false}
        aria-hidden={needsSignIn}
        className={`flex-1 flex-row ${needsSignIn ? 'web:hidden' : ''}`}
      >
        {isWideScreen && profile && !isPublicPath ? <ManagerSidebar profile={profile} /> : null}
        <View className="flex-1">
          <ScreenStack />
        </View>
      </View>
      {needsSignIn ? (
        <View className="absolute inset-0">
          <SignInScreen expiredEmail={profile?.account.email} />
        </View>
      ) : null}
      <DialogHost />
    </QueryClientProvider>
  );
}
