import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, PanResponder, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsWideScreen } from '@/hooks/use-is-wide-screen';
import { useReducedMotion } from '@/hooks/use-reduced-motion';
import { KEYBOARD_SCROLL_PROPS } from '@/lib/scroll-props';

import { useIsCompactLayout } from './compact-layout';
import { IconButton } from './icon-button';
import { KeyboardAvoidingView } from './keyboard';
import { Heading } from './text';
import { ToastHost } from './toast-host';

const DISMISS_DRAG_DISTANCE = 40;

interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  children: ReactNode;
}

/**
 * A bottom sheet on a phone and a centred dialog on a wide screen. On iOS, open only one at a time: a second sibling
 * is not presented, and closing a nested pair together leaves the outer one covering the app.
 */
export function Sheet({ isOpen, ...modalProps }: SheetProps): ReactElement | null {
  // A modal would otherwise cover the screen that a notification or link opens.
  const isScreenFocused = useIsFocused();
  return isOpen && isScreenFocused ? <SheetModal {...modalProps} /> : null;
}

function SheetModal({ onClose, title, children }: Omit<SheetProps, 'isOpen'>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isWideScreen = useIsWideScreen();
  const isCompact = useIsCompactLayout();
  const isMotionReduced = useReducedMotion();
  const handleResponder = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderRelease: (_event, gesture) => {
          if (gesture.dy > DISMISS_DRAG_DISTANCE) onClose();
        },
      }),
    [onClose]
  );

  // iOS can refuse to present the next sheet while this one is still fading out, so there it only fades in.
  const [isPresented, setIsPresented] = useState(false);
  const isAnimated = !isMotionReduced && !(Platform.OS === 'ios' && isPresented);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      animationType={isAnimated ? 'fade' : 'none'}
      aria-label={title}
      onShow={() => setIsPresented(true)}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {/* Not a Pressable, which the focus trap would focus first. */}
        <View
          aria-hidden
          className="absolute inset-0 bg-scrim/60"
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View
          onAccessibilityEscape={onClose}
          className={`max-h-[88%] w-full max-w-dialog self-center overflow-hidden border border-divider bg-page ${
            isWideScreen ? 'my-auto rounded-3xl pt-3' : 'mt-auto rounded-t-3xl border-b-0'
          }`}
        >
          <View {...handleResponder.panHandlers}>
            {isWideScreen ? null : <View className="mt-2 h-1 w-10 self-center rounded-full bg-outline" />}
            <View className="flex-row items-center gap-2 py-1 pl-4 pr-2">
              <Heading variant={isCompact ? 'label' : 'heading'} className="flex-1">
                {title}
              </Heading>
              <IconButton icon={X} color="meta" label={t('common.close')} onPress={onClose} />
            </View>
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" {...KEYBOARD_SCROLL_PROPS}>
            <View className="gap-4 px-4 pt-1" style={{ paddingBottom: insets.bottom + 16 }}>
              {children}
            </View>
          </ScrollView>
        </View>
        <ToastHost />
      </KeyboardAvoidingView>
    </Modal>
  );
}
