import { type ReactElement, type Ref, useImperativeHandle, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, useWindowDimensions } from 'react-native';

import { createLazyComponent } from '@/components/common/lazy-component';
import { usePalette } from '@/hooks/use-palette';
import { SECOND_MS } from '@domain/common/durations';
import { NEWS_LINK_PATTERN, parseLinkAddress } from '@domain/news/link-address';

import type { RichTextEditorHandle } from './editor-types';
import type { RichTextEditorProps } from './rich-text-editor';

const RichTextEditor = createLazyComponent(() =>
  import('./manager-news-editor').then((module) => module.RichTextEditor)
);

/** Reached only if the web view has stopped, in which case it holds no input to recover. */
const FLUSH_TIMEOUT_MS = 5 * SECOND_MS;
/** The web view fits between the header and the raised action bar, and its text scrolls inside it. */
const WINDOW_HEIGHT_RATIO = 0.36;
const MIN_WEB_VIEW_HEIGHT = 240;

export interface EditorHostHandle {
  focus: () => void;
  /** Resolves once `onChange` has reported everything that was typed. */
  flushInput: () => Promise<void>;
}

interface EditorHostProps extends Pick<
  RichTextEditorProps,
  'initialHtml' | 'label' | 'isInvalid' | 'onChange' | 'onFocusChange'
> {
  ref: Ref<EditorHostHandle>;
  /** The system ended the web view's process. The host must be remounted. */
  onTerminate: () => void;
}

/** The app's side of `RichTextEditor`. Remount it to load different content. */
export function EditorHost({ ref, onTerminate, ...editorProps }: EditorHostProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { height, fontScale } = useWindowDimensions();
  const editorRef = useRef<RichTextEditorHandle>(null);
  const finishFlushRef = useRef<() => void>(undefined);

  function flushInput(): Promise<void> {
    // A DOM component's methods are undefined until its web view has loaded.
    const requestFlush = editorRef.current?.flushInput;
    if (!requestFlush) return Promise.resolve();
    return new Promise((resolve) => {
      const timer = setTimeout(resolve, FLUSH_TIMEOUT_MS);
      finishFlushRef.current = () => {
        clearTimeout(timer);
        resolve();
      };
      requestFlush();
    });
  }

  useImperativeHandle(ref, () => ({ focus: () => editorRef.current?.focus?.(), flushInput }));

  return (
    <RichTextEditor
      {...editorProps}
      ref={editorRef}
      labels={t('manageContent.editor', { returnObjects: true })}
      palette={palette}
      linkPattern={NEWS_LINK_PATTERN.source}
      parseLinkAddress={async (text) => parseLinkAddress(text)}
      // Android's web view applies the system's text size itself.
      fontScale={Platform.OS === 'android' ? 1 : fontScale}
      onFlush={() => finishFlushRef.current?.()}
      dom={{
        testID: 'story-editor',
        containerStyle: { flex: 0, height: Math.max(height * WINDOW_HEIGHT_RATIO, MIN_WEB_VIEW_HEIGHT) },
        contentInsetAdjustmentBehavior: 'never',
        bounces: false,
        hideKeyboardAccessoryView: true,
        nestedScrollEnabled: true,
        // Expo would reload the page with its first props, which discards everything typed since.
        onContentProcessDidTerminate: onTerminate,
        onRenderProcessGone: onTerminate,
      }}
    />
  );
}
