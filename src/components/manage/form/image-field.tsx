import { useMutation } from '@tanstack/react-query';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { uploadImage } from '@/api/manage/uploads';
import { ContentPicture } from '@/components/common/content-picture';
import { Button } from '@/components/ui/button';
import { FormField } from '@/components/ui/form-field';
import { type PickedFile, pickImage } from '@/services/file-picker';
import { IMAGE_MAX_BYTES, type ImagePurpose } from '@domain/media/input';

import { ActionButton } from '../common/action-button';
import { describeError, DisplayError } from '../common/describe-error';
import { useManagedCommunity } from '../shell/managed-community';
import type { ControlledProps, FieldLabelProps } from './fields';

export const UPLOAD_MUTATION_KEY = ['upload'];

const IMAGE_MAX_MEGABYTES = IMAGE_MAX_BYTES / 1024 / 1024;
const PREVIEW_CLASSES: Record<ImagePurpose, string> = {
  news: 'aspect-video w-full max-w-96 rounded-lg',
  logo: 'h-24 w-24 rounded-2xl',
};

/** Uploads a picture as soon as it is chosen. The form value is its `/media` path, or null. */
export function ImageField<Values extends FieldValues>({
  control,
  name,
  purpose,
  ...labelProps
}: ControlledProps<Values> & FieldLabelProps & { purpose: ImagePurpose }): ReactElement {
  const { t } = useTranslation();
  const { community } = useManagedCommunity();
  const { field, fieldState } = useController({ control, name });
  const upload = useMutation({
    mutationKey: UPLOAD_MUTATION_KEY,
    mutationFn: async (file: PickedFile) => {
      if ((file.sizeBytes ?? 0) > IMAGE_MAX_BYTES) {
        throw new DisplayError(t('manage.image.tooLarge', { limit: IMAGE_MAX_MEGABYTES }));
      }
      return uploadImage(community.id, purpose, file);
    },
    onSuccess: ({ url }) => field.onChange(url),
  });

  async function chooseImage(): Promise<void> {
    const file = await pickImage();
    if (file) upload.mutate(file);
  }

  const chooseLabel = t(`manage.image.${purpose}.${field.value ? 'replace' : 'choose'}`);
  return (
    <FormField
      isOptional
      {...labelProps}
      error={upload.error ? describeError(upload.error) : fieldState.error?.message}
    >
      {field.value ? (
        <ContentPicture
          communityId={community.id}
          path={field.value}
          description={t(`manage.image.${purpose}.preview`)}
          contentFit={purpose === 'logo' ? 'contain' : 'cover'}
          className={PREVIEW_CLASSES[purpose]}
        />
      ) : null}
      <View className="flex-row flex-wrap gap-2 pt-1">
        <ActionButton
          variant="secondary"
          icon={ImagePlus}
          label={upload.isPending ? t('manage.image.uploading') : chooseLabel}
          isDisabled={upload.isPending}
          onPress={chooseImage}
        />
        {field.value ? (
          <Button
            variant="dangerGhost"
            label={t(`manage.image.${purpose}.remove`)}
            onPress={() => field.onChange(null)}
          />
        ) : null}
      </View>
    </FormField>
  );
}
