import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { type ComponentType, Fragment, type ReactElement, type ReactNode } from 'react';

import { refreshSession } from '@/api/manage/client';
import { hasStoredSession } from '@/api/stored-session';
import { ScreenSubtitleContext } from '@/components/common/screen-subtitle';
import { useIsOperator, useProfile } from '@/stores/manage/session';

import { SignInScreen } from '../accounts/sign-in-screen';
import { ForbiddenState, PendingQuery } from '../common/pending-query';
import { GateScreen } from '../gate-screen';
import { ManagedCommunityContext, useOverviewQuery } from './managed-community';
import { type CommunityAccess, hasAccess } from './sections';

export type RouteAccess = 'public' | 'signedIn' | 'operator' | CommunityAccess;

/** Restores the stored session if there is one, and otherwise asks for credentials. */
function SignedOutGate(): ReactElement {
  const { error, isFetching, refetch } = useQuery({
    queryKey: ['session'],
    queryFn: () => refreshSession().then(() => null),
    enabled: hasStoredSession,
  });
  if (!hasStoredSession()) return <SignInScreen />;
  return (
    <GateScreen>
      <PendingQuery query={{ error, isFetching, refetch }} />
    </GateScreen>
  );
}

function CommunityGate({ access, children }: { access: CommunityAccess; children: ReactNode }): ReactElement {
  const { communityId } = useLocalSearchParams<{ communityId: string }>();
  const isOperator = useIsOperator();
  const membershipCount = useProfile()?.memberships.length ?? 0;
  const query = useOverviewQuery(communityId);
  if (query.data && hasAccess(access, query.data.role, isOperator)) {
    // Someone who manages several communities must see which one a screen changes.
    const subtitle = isOperator || membershipCount > 1 ? query.data.community.name : undefined;
    return (
      <ManagedCommunityContext value={query.data}>
        <ScreenSubtitleContext value={subtitle}>{children}</ScreenSubtitleContext>
      </ManagedCommunityContext>
    );
  }
  return <GateScreen>{query.data ? <ForbiddenState /> : <PendingQuery query={query} />}</GateScreen>;
}

function AccessGate({ access, children }: { access: RouteAccess; children: ReactNode }): ReactNode {
  const account = useProfile()?.account;
  if (access === 'public') return children;
  if (!account) return <SignedOutGate />;
  if (access === 'operator' && !account.isOperator) {
    return (
      <GateScreen>
        <ForbiddenState />
      </GateScreen>
    );
  }

  // The key discards one account's unsaved input when another account signs in.
  if (access === 'signedIn' || access === 'operator') return <Fragment key={account.id}>{children}</Fragment>;
  return (
    <CommunityGate key={account.id} access={access}>
      {children}
    </CommunityGate>
  );
}

export function withAccessGate(GatedScreen: ComponentType, access: RouteAccess): ComponentType {
  return function GatedRoute(): ReactElement {
    return (
      <AccessGate access={access}>
        <GatedScreen />
      </AccessGate>
    );
  };
}
