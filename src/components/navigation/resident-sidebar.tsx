import { usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsWideScreen } from '@/hooks/use-is-wide-screen';
import { navigateFromRoot } from '@/lib/navigation';
import { useCurrentFollow } from '@/stores/follows/store';

import { AlertBadge } from './alert-badge';
import { type Destination, isWithinPath, SECONDARY_DESTINATIONS, TAB_DESTINATIONS } from './destinations';
import { Sidebar, SidebarDivider, SidebarItem } from './sidebar';

/** Shown to a follower on a wide screen, outside the manager area, which has its own. */
export function ResidentSidebar(): ReactElement | null {
  const { t } = useTranslation();
  const pathname = usePathname();
  const isWideScreen = useIsWideScreen();
  const follow = useCurrentFollow();
  if (!isWideScreen || !follow || isWithinPath(pathname, '/manage')) return null;

  const renderDestination = ({ labelKey, path, icon }: Destination): ReactElement => (
    <SidebarItem
      key={path}
      icon={icon}
      label={t(`common.navigation.${labelKey}`)}
      isActive={isWithinPath(pathname, path)}
      trailing={path === '/' && pathname !== '/' ? <AlertBadge /> : null}
      onPress={() => navigateFromRoot(path)}
    />
  );
  return (
    <Sidebar label={t('common.navigation.label')}>
      {TAB_DESTINATIONS.map(renderDestination)}
      <SidebarDivider />
      {SECONDARY_DESTINATIONS.map(renderDestination)}
    </Sidebar>
  );
}
