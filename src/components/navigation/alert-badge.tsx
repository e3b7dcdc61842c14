import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFollowedAlerts } from '@/hooks/use-followed-alerts';
import { useNow } from '@/stores/clock';
import { isAlertActive } from '@domain/alerts/state';

import { Text } from '../ui/text';

/** Counts the active alerts on Home, so that one is noticed from another screen even with notifications off. */
export function AlertBadge({ className = '' }: { className?: string }): ReactElement | null {
  const { t } = useTranslation();
  const nowMs = useNow();
  const count = useFollowedAlerts()
    .flatMap(({ alerts }) => alerts)
    .filter((alert) => isAlertActive(alert, nowMs) && alert.type !== 'all_clear').length;
  if (count === 0) return null;

  return (
    <View
      role="img"
      aria-label={t('common.navigation.activeAlerts', { count })}
      className={`min-w-6 items-center rounded-full border-2 border-card bg-urgent px-1 ${className}`}
    >
      <Text variant="caption" allowFontScaling={false} className="text-[13px] leading-[20px] text-on-fill">
        {count}
      </Text>
    </View>
  );
}
