import { useMutation } from '@tanstack/react-query';
import FileCheck from 'lucide-react-native/icons/file-check';
import FileUp from 'lucide-react-native/icons/file-up';
import { type ReactElement, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { uploadOutline } from '@/api/manage/outline';
import { MetaLine } from '@/components/common/meta-line';
import { FormField } from '@/components/ui/form-field';
import { i18n } from '@/lib/i18n';
import { type PickedFile, pickFile } from '@/services/file-picker';
import { readServerClock } from '@/services/server-clock';
import { refreshAfterWrite } from '@/stores/manage/query-client';
import { showToast } from '@/stores/toast';
import { OUTLINE_LIMITS, OUTLINE_MAX_FILE_BYTES, outlineInputSchema } from '@domain/outline/input';

import { ActionButton } from '../common/action-button';
import { describeError, DisplayError } from '../common/describe-error';
import { ControlledTextField } from '../form/fields';
import { FocusTarget } from '../form/focus-target';
import { FormCard } from '../form/form-card';
import { FormScreen } from '../form/form-screen';
import { UPLOAD_MUTATION_KEY } from '../form/image-field';
import { useGuardedForm } from '../form/use-guarded-form';
import { useManagedCommunity } from '../shell/managed-community';
import { buildManagePath } from '../shell/sections';
import { CurrentOutlineCard } from './current-outline-card';
import { OutlineMap } from './outline-map';
import type { OutlineSourceName } from './outline-sources';
import { SourceSteps } from './source-steps';

const FILE_LIMITS = { megabytes: OUTLINE_LIMITS.fileMegabytes, radius: OUTLINE_LIMITS.radiusKm };

const outlineFormSchema = outlineInputSchema.extend({
  file: z.custom<PickedFile>(Boolean, () => ({ message: i18n.t('manageOutline.file.required') })),
});

function getDefaultCredit(source: OutlineSourceName): string {
  return i18n.t(`manageOutline.defaultCredit.${source}`, { year: new Date(readServerClock().nowMs).getUTCFullYear() });
}

export function OutlineScreen(): ReactElement {
  const { t } = useTranslation();
  const { community } = useManagedCommunity();
  const [source, setSource] = useState<OutlineSourceName>('openStreetMap');
  const editor = useGuardedForm(
    outlineFormSchema,
    { credit: getDefaultCredit(source), file: undefined },
    buildManagePath(community.id)
  );
  const { control, setValue } = editor.form;
  const credit = useWatch({ control, name: 'credit' });
  const {
    field: { ref: fileRef, ...fileField },
    fieldState: fileState,
  } = useController({ control, name: 'file' });

  const preview = useMutation({
    mutationKey: UPLOAD_MUTATION_KEY,
    mutationFn: async (file: PickedFile) => {
      if ((file.sizeBytes ?? 0) > OUTLINE_MAX_FILE_BYTES) {
        throw new DisplayError(t('manageOutline.file.tooLarge', FILE_LIMITS));
      }
      return uploadOutline(community.id, { file, credit: getDefaultCredit(source), isPreview: true });
    },
    // Only the file on display can be saved.
    onSettled: (_outline, error, file) => fileField.onChange(error ? null : file),
  });

  function changeSource(nextSource: OutlineSourceName): void {
    if (credit === getDefaultCredit(source)) setValue('credit', getDefaultCredit(nextSource));
    setSource(nextSource);
  }

  async function chooseFile(): Promise<void> {
    const file = await pickFile();
    if (file) preview.mutate(file);
  }

  function saveOutline(): Promise<void> {
    return editor.submitForm(async (input) => {
      await uploadOutline(community.id, input);
      showToast(t('manageOutline.saved'));
      void refreshAfterWrite(community.id);
      editor.exitForm();
    });
  }

  const chooseLabel = t(fileField.value ? 'manageOutline.file.replace' : 'manageOutline.file.choose');
  return (
    <FormScreen
      editor={editor}
      title={t('manageOutline.title')}
      primaryAction={{ label: t('manageOutline.save'), onPress: saveOutline }}
    >
      <CurrentOutlineCard />
      <SourceSteps source={source} onChange={changeSource} />
      <FormCard title={t('manageOutline.file.title')}>
        <ControlledTextField
          control={control}
          name="credit"
          label={t('manageOutline.credit.label')}
          hint={t('manageOutline.credit.hint')}
          characterLimit={OUTLINE_LIMITS.credit}
        />
        <FocusTarget ref={fileRef}>
          <FormField
            label={t('manageOutline.file.label')}
            hint={t('manageOutline.file.hint', FILE_LIMITS)}
            error={preview.error ? describeError(preview.error) : fileState.error?.message}
          >
            {fileField.value ? <MetaLine icon={FileCheck} text={fileField.value.name} /> : null}
            <ActionButton
              variant="secondary"
              icon={FileUp}
              label={preview.isPending ? t('manageOutline.file.reading') : chooseLabel}
              isDisabled={preview.isPending}
              onPress={chooseFile}
              className="self-start"
            />
          </FormField>
        </FocusTarget>
      </FormCard>
      {preview.data ? (
        <FormCard title={t('manageOutline.preview.title')} description={t('manageOutline.preview.description')}>
          <OutlineMap outline={{ ...preview.data, credit }} />
        </FormCard>
      ) : null}
    </FormScreen>
  );
}
