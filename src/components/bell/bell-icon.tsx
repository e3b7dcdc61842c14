import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { BellState } from '@/stores/notifications/bell-state';

import { Icon } from '../ui/icon';

export const BELL_STYLES = {
  on: { icon: BellRing, color: 'on-fill', fillClass: 'bg-good', textClass: 'text-on-fill' },
  off: { icon: BellOff, color: 'on-fill', fillClass: 'bg-neutral', textClass: 'text-on-fill' },
  blocked: { icon: Bell, color: 'scrim', fillClass: 'bg-brass', textClass: 'text-scrim' },
} as const;

const BADGE_SCALE = 0.62;

/** A different shape for each state. It is drawn on that state's `fillClass`. */
export function BellIcon({ state, size }: { state: BellState; size: number }): ReactElement {
  const { icon, color } = BELL_STYLES[state];
  return (
    <View className={state === 'blocked' ? 'pr-1' : 'pr-0'}>
      <Icon as={icon} color={color} size={size} />
      {state === 'blocked' ? (
        <View className="absolute -right-1 -top-1.5 rounded-full bg-brass p-px">
          <Icon as={TriangleAlert} color={color} size={Math.round(size * BADGE_SCALE)} strokeWidth={2.75} />
        </View>
      ) : null}
    </View>
  );
}
