import { useState } from 'react';

import { useDialogStore } from '@/stores/manage/dialog';
import { showToast } from '@/stores/toast';

import { describeError } from './describe-error';

export type AsyncAction = () => Promise<unknown>;

/** Button props that run `action`, show its progress and report its failure as a toast. */
export function useAsyncAction(action: AsyncAction): { isLoading: boolean; onPress: () => void } {
  const [isRunning, setIsRunning] = useState(false);
  const isLoading = useDialogStore((state) => isRunning && state.dialog === null);

  function handlePress(): void {
    setIsRunning(true);
    action()
      .catch((error: unknown) => showToast(describeError(error), 'urgent'))
      .finally(() => setIsRunning(false));
  }
  return { isLoading, onPress: handlePress };
}
