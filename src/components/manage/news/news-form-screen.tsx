import { type ReactElement, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { confirmAndDeleteItem } from '@/stores/manage/item-deletion';
import { NEWS_LIMITS, type NewsFormValues, newsInputSchema } from '@domain/news/input';
import type { NewsItem } from '@domain/news/schema';

import { ControlledTextField } from '../form/fields';
import { FormCard } from '../form/form-card';
import { FormScreen } from '../form/form-screen';
import { ImageField } from '../form/image-field';
import { ItemLoader } from '../form/item-loader';
import { type FormActions, useDraftActions } from '../form/use-draft-actions';
import { useItemEditor } from '../form/use-item-editor';
import type { EditorHostHandle } from './editor/editor-host';
import { StoryCard } from './story-card';

function buildFormValues(item: NewsItem | undefined): NewsFormValues {
  return {
    title: item?.title ?? '',
    bodyHtml: item?.bodyHtml ?? '',
    imageUrl: item?.imageUrl ?? null,
    imageDescription: item?.imageDescription ?? '',
    status: item?.status ?? 'draft',
  };
}

/** The description is hidden without a photo, so it must be neither validated nor saved. */
const newsFormSchema = z
  .custom<NewsFormValues>()
  .transform((values) => (values.imageUrl ? values : { ...values, imageDescription: null }))
  .pipe(newsInputSchema);

function NewsForm({ item }: { item: NewsItem | undefined }): ReactElement {
  const { t } = useTranslation();
  const editor = useItemEditor({ kind: 'news', item, schema: newsFormSchema, buildFormValues });
  const { control } = editor.form;
  const [status, imageUrl] = useWatch({ control, name: ['status', 'imageUrl'] });
  const hostRef = useRef<EditorHostHandle>(null);

  async function saveWithStatus(newStatus: NewsItem['status'], successMessage?: string): Promise<void> {
    await hostRef.current?.flushInput();
    await editor.saveItem({ overrides: { status: newStatus }, successMessage });
  }

  const draftActions = useDraftActions(saveWithStatus);
  const publishedActions: FormActions = {
    primaryAction: { label: t('manage.form.save'), onPress: () => saveWithStatus('published') },
    secondaryActions: [
      {
        label: t('manageContent.news.unpublish'),
        onPress: () => saveWithStatus('draft', t('manageContent.draftSaved')),
      },
    ],
  };

  return (
    <FormScreen
      editor={editor}
      title={t(item ? 'manageContent.news.editTitle' : 'manageContent.news.newTitle')}
      {...(status === 'draft' ? draftActions : publishedActions)}
      onDelete={item && (() => confirmAndDeleteItem('news', item, item.title))}
    >
      <FormCard>
        <ControlledTextField
          control={control}
          name="title"
          label={t('manageContent.news.title')}
          characterLimit={NEWS_LIMITS.title}
        />
      </FormCard>
      <StoryCard hostRef={hostRef} />
      <FormCard>
        <ImageField
          control={control}
          name="imageUrl"
          purpose="news"
          label={t('manageContent.news.photo')}
          hint={t('manageContent.news.photoHint')}
        />
        {imageUrl ? (
          <ControlledTextField
            isOptional
            control={control}
            name="imageDescription"
            label={t('manageContent.news.photoDescription')}
            hint={t('manageContent.news.photoDescriptionHint')}
            characterLimit={NEWS_LIMITS.imageDescription}
          />
        ) : null}
      </FormCard>
    </FormScreen>
  );
}

export function NewsFormScreen(): ReactElement {
  return <ItemLoader kind="news">{(item) => <NewsForm item={item} />}</ItemLoader>;
}
