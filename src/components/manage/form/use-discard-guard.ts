import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useEffect, useState } from 'react';

import { i18n } from '@/lib/i18n';
import { guardBrowserExit } from '@/services/browser-exit-guard';
import { requestConfirmation } from '@/stores/manage/dialog';

export type ExitWarning = 'unsaved' | 'checking' | 'notSent';

export function confirmDiscard(warning: ExitWarning): Promise<boolean> {
  return requestConfirmation({
    ...i18n.t(`manage.form.exitWarnings.${warning}`, { returnObjects: true }),
    isDestructive: true,
  });
}

/** Shows `warning`, if any, before every exit. Returns a function that runs a navigation without asking. */
export function useDiscardGuard(warning: ExitWarning | undefined): (navigate: () => void) => void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [approvedExit, setApprovedExit] = useState<{ navigate: () => void }>();
  const isGuarded = warning !== undefined && !approvedExit;

  const confirmExit = useCallback(
    async (navigate: () => void): Promise<void> => {
      if (await confirmDiscard(warning ?? 'unsaved')) setApprovedExit({ navigate });
    },
    [warning]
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
