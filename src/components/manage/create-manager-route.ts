import type { ComponentType } from 'react';

import { createLazyComponent } from '../common/lazy-component';
import { GateScreen } from './gate-screen';
import type * as managerScreens from './manager-screens';
import type { RouteAccess } from './shell/access-gate';

type ScreenName = Exclude<keyof typeof managerScreens, 'withAccessGate'>;

/** A route that loads the manager area on first use, and renders `screenName` for those who have `access`. */
export function createManagerRoute(screenName: ScreenName, access: RouteAccess = 'member'): ComponentType {
  return createLazyComponent(async () => {
    const screens = await import('./manager-screens');
    return screens.withAccessGate(screens[screenName], access);
  }, GateScreen);
}
