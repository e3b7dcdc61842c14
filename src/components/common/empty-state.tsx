import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@domain/common/palette';

import { IconTile } from '../ui/icon-tile';
import { Heading, Text } from '../ui/text';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  tone?: Tone;
  /** The next actions. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, tone, children }: EmptyStateProps): ReactElement {
  return (
    <View className="w-full max-w-96 items-center gap-4 self-center py-10">
      <IconTile icon={icon} tone={tone} size="large" />
      <View className="w-full gap-1">
        <Heading className="text-center">{title}</Heading>
        <Text className="text-center">{message}</Text>
      </View>
      {children ? <View className="min-w-48 max-w-full gap-2">{children}</View> : null}
    </View>
  );
}
