import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { confirmAndDeleteItem } from '@/stores/manage/item-deletion';
import { topicValuesSchema, toTopicValues } from '@domain/guidance/form-values';
import { GUIDANCE_LIMITS } from '@domain/guidance/input';
import type { GuidanceTopic } from '@domain/guidance/schema';

import { ControlledTextField } from '../form/fields';
import { FormCard } from '../form/form-card';
import { FormScreen } from '../form/form-screen';
import { ItemLoader } from '../form/item-loader';
import { useItemEditor } from '../form/use-item-editor';
import { KindFields } from './kind-fields';
import { StepsField } from './steps-field';

function GuidanceForm({ item }: { item: GuidanceTopic | undefined }): ReactElement {
  const { t } = useTranslation();
  const editor = useItemEditor({ kind: 'guidance', item, schema: topicValuesSchema, buildFormValues: toTopicValues });
  return (
    <FormScreen
      editor={editor}
      title={t(item ? 'manageContent.guidance.editTitle' : 'manageContent.guidance.newTitle')}
      primaryAction={{ label: t('manage.form.save'), onPress: editor.saveItem }}
      onDelete={item && (() => confirmAndDeleteItem('guidance', item, item.title))}
    >
      <FormCard>
        <ControlledTextField
          control={editor.form.control}
          name="title"
          label={t('manageContent.guidance.title')}
          characterLimit={GUIDANCE_LIMITS.title}
        />
        <KindFields />
      </FormCard>
      <StepsField />
    </FormScreen>
  );
}

export function GuidanceFormScreen(): ReactElement {
  return <ItemLoader kind="guidance">{(item) => <GuidanceForm item={item} />}</ItemLoader>;
}
