import { useTranslation } from 'react-i18next';

import type { FormAction } from './form-screen';

export interface FormActions {
  primaryAction: FormAction;
  secondaryActions: FormAction[];
}

/** Publish and Save as draft, for an item that residents cannot see yet. */
export function useDraftActions(
  saveWithStatus: (status: 'draft' | 'published', successMessage: string) => Promise<void>
): FormActions {
  const { t } = useTranslation();
  return {
    primaryAction: {
      label: t('manageContent.publish'),
      onPress: () => saveWithStatus('published', t('manageContent.published')),
    },
    secondaryActions: [
      {
        label: t('manageContent.saveDraft'),
        onPress: () => saveWithStatus('draft', t('manageContent.draftSaved')),
      },
    ],
  };
}
