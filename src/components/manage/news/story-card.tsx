import { type ReactElement, type RefObject, use, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { FormField } from '@/components/ui/form-field';
import { NEWS_LIMITS, type NewsFormValues } from '@domain/news/input';

import { ScrollToViewContext } from '../form/focus-target';
import { FormCard } from '../form/form-card';
import { EditorHost, type EditorHostHandle } from './editor/editor-host';

/** The `bodyHtml` field. */
export function StoryCard({ hostRef }: { hostRef: RefObject<EditorHostHandle | null> }): ReactElement {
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
  const editorViewRef = useRef<View>(null);
  const scrollToView = use(ScrollToViewContext);
  useEffect(() => {
    if (!isFocused) return;
    const scrollToEditor = (): void => scrollToView(editorViewRef.current);
    if (Keyboard.isVisible()) scrollToEditor();
    const subscription = Keyboard.addListener('keyboardDidShow', scrollToEditor);
    return () => subscription.remove();
  }, [isFocused, scrollToView]);

  const label = t('manageContent.news.story');
  return (
    <FormCard>
      <FormField
        label={label}
        hint={t('manageContent.news.storyHint')}
        error={fieldState.error?.message}
        counter={{ length: value.length, limit: NEWS_LIMITS.bodyHtml }}
      >
        <View ref={editorViewRef} collapsable={false}>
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
  );
}
