import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useEffect, useId } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TONE_CLASSES } from '@/lib/theme/tones';
import { dismissToast, registerToastHost, useToastStore } from '@/stores/toast';
import { SECOND_MS } from '@domain/common/durations';

import { Icon } from './icon';
import { Text } from './text';

const DURATIONS_MS = { good: 4 * SECOND_MS, urgent: 10 * SECOND_MS };
/** Clears the tab bar and a form's action bar. */
const BOTTOM_OFFSET = 88;

export function ToastHost(): ReactElement {
  const hostId = useId();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => (state.hostIds.at(-1) === hostId ? state.toast : null));

  useEffect(() => registerToastHost(hostId), [hostId]);
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismissToast, DURATIONS_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View
      role="status"
      className="pointer-events-none absolute inset-x-4 items-center"
      style={{ bottom: insets.bottom + BOTTOM_OFFSET }}
    >
      {toast ? (
        <View
          className={`max-w-full flex-row items-center gap-2 rounded-xl px-4 py-3 ${TONE_CLASSES[toast.tone].fill}`}
        >
          <Icon as={toast.tone === 'good' ? CircleCheck : CircleAlert} color="on-fill" />
          <Text variant="label" className="shrink text-on-fill">
            {toast.message}
          </Text>
        </View>
      ) : null}
    </View>
  );
}
