import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useVoiceOverAnnouncement } from '@/hooks/use-voice-over-announcement';

import { Text, type TextProps } from './text';

/** Text that screen readers announce when it changes. On Android, `aria-live` works on a View but not on a Text. */
export function StatusText(props: TextProps & { children: string }): ReactElement {
  useVoiceOverAnnouncement(props.children);
  return (
    <View collapsable={false} role="status" aria-live="polite">
      <Text {...props} />
    </View>
  );
}
