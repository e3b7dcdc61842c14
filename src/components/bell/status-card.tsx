import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TONE_CLASSES } from '@/lib/theme/tones';
import type { PermissionState } from '@/services/push-service';
import { useCurrentFollow, useFollowsStore } from '@/stores/follows/store';
import { enableAlerts } from '@/stores/notifications/actions';
import type { BellState } from '@/stores/notifications/bell-state';
import { useBellState, usePermissionState } from '@/stores/notifications/store';

import { OpenSettingsButton } from '../common/open-settings-button';
import { Button } from '../ui/button';
import { Heading, Text } from '../ui/text';
import { BELL_STYLES, BellIcon } from './bell-icon';

const TONES = { on: 'good', off: 'neutral', blocked: 'warning' } as const;

type StatusKey = 'on' | 'blocked' | 'unsupported' | 'muted' | 'unasked' | 'deleted';

function getStatusKey(bellState: BellState, permission: PermissionState | undefined, hasCommunity: boolean): StatusKey {
  if (bellState !== 'off') return bellState;
  if (!hasCommunity) return 'deleted';
  if (permission === 'unsupported') return 'unsupported';
  return permission === 'on' ? 'muted' : 'unasked';
}

/** Describes the bell state, with the action that enables or unblocks alerts. */
export function StatusCard(): ReactElement {
  const { t } = useTranslation();
  const currentFollow = useCurrentFollow();
  const follow = useFollowsStore(({ follows }) =>
    currentFollow?.isDeleted ? follows.find(({ isDeleted }) => !isDeleted) : currentFollow
  );
  const bellState = useBellState();
  const statusKey = getStatusKey(bellState, usePermissionState(), follow !== undefined);
  const { tint, ink } = TONE_CLASSES[TONES[bellState]];
  const canEnable = statusKey === 'unasked' || statusKey === 'muted';

  return (
    <View className={`gap-3 rounded-xl p-4 ${tint}`}>
      <View aria-live="polite" className="gap-3">
        <View className="flex-row items-center gap-3">
          <View className={`h-12 w-12 items-center justify-center rounded-full ${BELL_STYLES[bellState].fillClass}`}>
            <BellIcon state={bellState} size={24} />
          </View>
          <Heading level={3} className={`flex-1 ${ink}`}>
            {t(`bell.status.${statusKey}.title`)}
          </Heading>
        </View>
        <Text>{t(`bell.status.${statusKey}.message`)}</Text>
      </View>
      {statusKey === 'blocked' ? <OpenSettingsButton permission="notifications" size="large" /> : null}
      {canEnable && follow ? (
        <Button
          size="large"
          icon={BellRing}
          label={t('bell.enable')}
          onPress={() => void enableAlerts(follow.communityId)}
        />
      ) : null}
    </View>
  );
}
