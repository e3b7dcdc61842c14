import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { guardBrowserExit } from '@/services/browser-exit-guard';
import { requestConfirmation } from '@/stores/manage/dialog';

export type ExitWarning = 'unsaved' | 'checking' | 'notSent';

/** Shows `warning`, if any, before every exit. Returns a function that runs a navigation without asking. */
export function useDiscardGuard(warning: ExitWarning | undefined): (navigate: () => void) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [approvedExit, setApprovedExit] = useState<{ navigate: () => void }>();
  const isGuarded = warning !== undefined && !approvedExit;

  const confirmExit = useCallback(
    async (navigate: () => void): Promise<void> => {
      const isConfirmed = await requestConfirmation({
        ...t(`manage.form.exitWarnings.${warning ?? 'unsaved'}`, { returnObjects: true }),
        isDestructive: true,
      });
      if (isConfirmed) setApprovedExit({ navigate });
    },
    [t, warning]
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
