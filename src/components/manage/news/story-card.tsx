import { type ReactElement, type RefObject, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import type { ScreenScrollView } from '@/components/common/screen';
import { FormField } from '@/components/ui/form-field';
import { NEWS_LIMITS, type NewsFormValues } from '@domain/news/input';

import { FormCard } from '../form/form-card';
import { EditorHost, type EditorHostHandle } from './editor/editor-host';

interface StoryCardProps {
  hostRef: RefObject<EditorHostHandle | null>;
  scrollRef: RefObject<ScreenScrollView | null>;
}

/** The `bodyHtml` field. It must be a direct child of `FormScreen`, whose scroll view is `scrollRef`. */
export function StoryCard({ hostRef, scrollRef }: StoryCardProps): ReactElement {
  const { t } = useTranslation();
  const { defaultValues } = useFormState<NewsFormValues>();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<NewsFormValues, 'bodyHtml'>({ name: 'bodyHtml' });
  useImperativeHandle(ref, () => ({ focus: () => hostRef.current?.focus() }));

  // The editor owns its content, so resetting the form remounts it.
  const [mount, setMount] = useState({ key: 0, html: value, defaultValues });
  if (mount.defaultValues !== defaultValues) {
    setMount({ key: mount.key + 1, html: defaultValues?.bodyHtml ?? '', defaultValues });
  }

  // The scroll view keeps native inputs above the keyboard, but cannot detect an input inside a web view.
  const [isFocused, setIsFocused] = useState(false);
  const offsetsRef = useRef({ card: 0, editor: 0 });
  useEffect(() => {
    if (!isFocused) return;
    const scrollToEditor = (): void =>
      scrollRef.current?.scrollTo({ y: offsetsRef.current.card + offsetsRef.current.editor });
    if (Keyboard.isVisible()) scrollToEditor();
    const subscription = Keyboard.addListener('keyboardDidShow', scrollToEditor);
    return () => subscription.remove();
  }, [isFocused, scrollRef]);

  const label = t('manageContent.news.story');
  return (
    <View onLayout={({ nativeEvent }) => (offsetsRef.current.card = nativeEvent.layout.y)}>
      <FormCard>
        <FormField
          label={label}
          hint={t('manageContent.news.storyHint')}
          error={fieldState.error?.message}
          counter={{ length: value.length, limit: NEWS_LIMITS.bodyHtml }}
        >
          <View onLayout={({ nativeEvent }) => (offsetsRef.current.editor = nativeEvent.layout.y)}>
            <EditorHost
              key={mount.key}
              ref={hostRef}
              initialHtml={mount.html}
              label={label}
              isInvalid={fieldState.invalid}
              onChange={onChange}
              onFocusChange={setIsFocused}
              onTerminate={() => setMount({ key: mount.key + 1, html: value, defaultValues })}
            />
          </View>
        </FormField>
      </FormCard>
    </View>
  );
}
