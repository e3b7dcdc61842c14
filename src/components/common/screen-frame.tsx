import { useIsFocused } from 'expo-router';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { Platform, View } from 'react-native';

import { useDocumentTitle } from '@/hooks/use-document-title';
import { useInitialFocus } from '@/hooks/use-initial-focus';

import { ScreenHeader, type ScreenHeaderProps } from './screen-header';

export interface ScreenFrameProps extends ScreenHeaderProps {
  /** Replaces the standard header, or removes it when null. It must handle the top safe area. */
  header?: ReactNode;
}

/** The header above a body that manages its own scrolling. */
export function ScreenFrame({
  header,
  children,
  ...headerProps
}: ScreenFrameProps & { children: ReactNode }): ReactElement {
  useDocumentTitle(headerProps.title);
  const isFocused = useIsFocused();
  const frameRef = useRef<View>(null);
  useInitialFocus(frameRef, isFocused);
  // Inactive tabs stay in the document, where a keyboard could otherwise reach their controls.
  // Unlike `visibility`, `content-visibility` restyles no descendant.
  const isHidden = !isFocused && Platform.OS === 'web';
  // With `contain`, a browser does not lay out the navigators again for a change within the screen.
  return (
    <View
      ref={frameRef}
      role="main"
      className={`flex-1 bg-page web:[contain:strict] ${isHidden ? 'web:[content-visibility:hidden]' : ''}`}
    >
      {header === undefined ? <ScreenHeader {...headerProps} /> : header}
      {children}
    </View>
  );
}
