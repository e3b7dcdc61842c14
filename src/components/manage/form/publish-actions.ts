import { i18n } from '@/lib/i18n';

import type { FormAction } from './form-screen';

export interface FormActions {
  primaryAction: FormAction;
  secondaryActions: FormAction[];
}

/** Publish and Save as draft, for an item that residents cannot see yet. */
export function buildDraftActions(
  saveWithStatus: (status: 'draft' | 'published', successMessage: string) => Promise<void>
): FormActions {
  return {
    primaryAction: {
      label: i18n.t('manageContent.publish'),
      onPress: () => saveWithStatus('published', i18n.t('manageContent.published')),
    },
    secondaryActions: [
      {
        label: i18n.t('manageContent.saveDraft'),
        onPress: () => saveWithStatus('draft', i18n.t('manageContent.draftSaved')),
      },
    ],
  };
}
