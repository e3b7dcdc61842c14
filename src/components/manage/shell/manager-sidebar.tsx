import { router, useGlobalSearchParams, usePathname } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import CircleUser from 'lucide-react-native/icons/circle-user';
import House from 'lucide-react-native/icons/house';
import KeyRound from 'lucide-react-native/icons/key-round';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isWithinPath } from '@/components/navigation/destinations';
import { Sidebar, SidebarDivider, SidebarItem } from '@/components/navigation/sidebar';
import { useIsOperator } from '@/stores/manage/session';
import type { Profile } from '@domain/accounts/schema';

import { useOverviewQuery } from './managed-community';
import {
  ADMINISTRATION_SECTIONS,
  buildManagePath,
  CONTENT_SECTIONS,
  hasAccess,
  type SectionName,
  SECTIONS,
} from './sections';

interface SidebarLinkProps {
  icon: LucideIcon;
  label: string;
  path: string;
  /** Active only on `path` itself, not on its descendants. */
  isExact?: boolean;
}

function SidebarLink({ path, isExact = false, ...itemProps }: SidebarLinkProps): ReactElement {
  const pathname = usePathname();
  // `dismissTo` removes the current screen, which bounds the stack and triggers a form's discard warning.
  const openPath = (): void => (isWithinPath(path, pathname) ? router.navigate(path) : router.dismissTo(path));
  const isActive = isExact ? pathname === path : isWithinPath(pathname, path);
  return <SidebarItem {...itemProps} isActive={isActive} onPress={openPath} />;
}

function CommunityLinks({ communityId }: { communityId: string }): ReactElement | null {
  const { t } = useTranslation();
  const isOperator = useIsOperator();
  const overview = useOverviewQuery(communityId).data;
  if (!overview) return null;

  const renderLinks = (names: readonly SectionName[]): ReactElement[] =>
    names
      .filter((name) => hasAccess(SECTIONS[name].access, overview.role, isOperator))
      .map((name) => (
        <SidebarLink
          key={name}
          icon={SECTIONS[name].icon}
          label={t(`manage.sections.${name}`)}
          path={buildManagePath(communityId, name)}
        />
      ));

  return (
    <>
      <SidebarDivider />
      <SidebarLink isExact icon={House} label={overview.community.name} path={buildManagePath(communityId)} />
      {renderLinks(CONTENT_SECTIONS)}
      <SidebarDivider />
      {renderLinks(ADMINISTRATION_SECTIONS)}
    </>
  );
}

export function ManagerSidebar({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const { account, memberships } = profile;
  const { communityId = memberships[0]?.community.id } = useGlobalSearchParams<{ communityId?: string }>();
  return (
    <Sidebar label={t('common.managerArea')}>
      <View className="grow">
        <SidebarLink isExact icon={LayoutDashboard} label={t('manage.dashboard.title')} path="/manage" />
        {account.isOperator ? (
          <>
            <SidebarLink
              icon={Signpost}
              label={t('manage.operator.communities.title')}
              path="/manage/operator/communities"
            />
            <SidebarLink icon={KeyRound} label={t('manage.operator.accounts.title')} path="/manage/operator/accounts" />
          </>
        ) : null}
        {communityId ? <CommunityLinks communityId={communityId} /> : null}
        <View className="grow" />
        <SidebarDivider />
        <SidebarLink icon={CircleUser} label={t('manage.account.title')} path="/manage/account" />
        <SidebarLink isExact icon={ArrowLeft} label={t('manage.backToApp')} path="/" />
      </View>
    </Sidebar>
  );
}
