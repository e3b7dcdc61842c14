import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useVoiceOverAnnouncement } from '@/hooks/use-voice-over-announcement';
import { TONE_CLASSES } from '@/lib/theme/tones';
import type { Tone } from '@domain/common/palette';

import { Decoration } from './compact-layout';
import { Icon } from './icon';
import { Text } from './text';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** Announces the notice to screen readers when it appears. */
  isAlert?: boolean;
  /** Actions, beneath the message. */
  children?: ReactNode;
}

export function Notice({
  message,
  title,
  tone = 'neutral',
  icon = Info,
  isAlert = false,
  children,
}: NoticeProps): ReactElement {
  const { tint, ink } = TONE_CLASSES[tone];
  useVoiceOverAnnouncement(isAlert ? (title ?? message) : undefined);
  return (
    <View
      role={isAlert ? 'alert' : undefined}
      aria-live={isAlert ? 'polite' : undefined}
      className={`gap-3 rounded-xl p-4 ${tint}`}
    >
      <View className="flex-row gap-3">
        <Decoration>
          <View className="pt-0.5">
            <Icon as={icon} color={`${tone}-ink`} />
          </View>
        </Decoration>
        <View className="flex-1 gap-0.5">
          {title ? (
            <Text variant="label" className={ink}>
              {title}
            </Text>
          ) : null}
          <Text>{message}</Text>
        </View>
      </View>
      {children}
    </View>
  );
}
