import { type ComponentRef, type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRefreshControl } from '@/hooks/use-refresh-control';
import { KEYBOARD_SCROLL_PROPS } from '@/lib/scroll-props';
import type { CacheKind } from '@/services/content-cache';

import { KeyboardAwareScrollView, KeyboardStickyView } from '../ui/keyboard';
import { ContentColumn } from './content-column';
import { OfflineBanner } from './offline-banner';
import { ScreenFrame, type ScreenFrameProps } from './screen-frame';

/** Keeps a focused field's error and character count above the keyboard. */
const KEYBOARD_CLEARANCE = 72;
/** In a shorter window, such as a phone in landscape, a footer above the keyboard would hide the field. */
const STICKY_FOOTER_MIN_WINDOW_HEIGHT = 600;

export type ScreenScrollView = ComponentRef<typeof KeyboardAwareScrollView>;

interface ScreenProps extends ScreenFrameProps {
  /** The cached kinds on screen. The offline banner shows the oldest of their sync times. */
  contentKinds?: readonly CacheKind[];
  /** The community that `contentKinds` belong to. Defaults to the current one. */
  communityId?: string;
  onRefresh?: () => Promise<unknown>;
  /** An action bar beneath the scrolling body. It rises with the keyboard. */
  footer?: ReactNode;
  scrollRef?: Ref<ScreenScrollView>;
  children: ReactNode;
}

/** A screen whose body scrolls and stays clear of the keyboard. */
export function Screen({
  contentKinds,
  communityId,
  onRefresh,
  footer,
  scrollRef,
  children,
  ...frameProps
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const isFooterSticky = useWindowDimensions().height >= STICKY_FOOTER_MIN_WINDOW_HEIGHT;
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <ScreenFrame {...frameProps}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={KEYBOARD_CLEARANCE + (footer && isFooterSticky ? footerHeight : 0)}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={{ flexGrow: 1, paddingBottom: footer ? 0 : insets.bottom }}
        {...KEYBOARD_SCROLL_PROPS}
      >
        {contentKinds ? (
          <OfflineBanner kinds={contentKinds} communityId={communityId} width={frameProps.width} />
        ) : null}
        <ContentColumn width={frameProps.width} className="grow gap-6 pb-8 pt-4">
          {children}
        </ContentColumn>
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView enabled={isFooterSticky} offset={{ opened: insets.bottom }}>
          <View className="border-t border-divider bg-card" style={{ paddingBottom: insets.bottom }}>
            <View onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
              <ContentColumn width={frameProps.width} className="py-3">
                {footer}
              </ContentColumn>
            </View>
          </View>
        </KeyboardStickyView>
      ) : null}
    </ScreenFrame>
  );
}
