import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { guardBrowserExit } from '@/services/browser-exit-guard';
import { requestConfirmation } from '@/stores/manage/dialog';

/** Asks before any exit while `hasUnsavedChanges`. Returns a function that runs a navigation without asking. */
export function useDiscardGuard(hasUnsavedChanges: boolean): (navigate: () => void) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [approvedExit, setApprovedExit] = useState<{ navigate: () => void }>();
  const isGuarded = hasUnsavedChanges && !approvedExit;

  const confirmExit = useCallback(
    async (navigate: () => void): Promise<void> => {
      const isConfirmed = await requestConfirmation({
        title: t('manage.form.discardTitle'),
        message: t('manage.form.discardMessage'),
        confirmLabel: t('manage.form.discard'),
        cancelLabel: t('manage.form.keepEditing'),
        isDestructive: true,
      });
      if (isConfirmed) setApprovedExit({ navigate });
    },
    [t]
  );

  usePreventRemove(isGuarded, ({ data }) => void confirmExit(() => navigation.dispatch(data.action)));
  useEffect(
    () => (isGuarded && isFocused ? guardBrowserExit(confirmExit) : undefined),
    [isGuarded, isFocused, confirmExit]
  );
  // Navigates in an effect, after the render that removed both guards.
  useEffect(() => {
    approvedExit?.navigate();
  }, [approvedExit]);

  return (navigate) => setApprovedExit({ navigate });
}
