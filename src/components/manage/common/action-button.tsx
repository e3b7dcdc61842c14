import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, useState } from 'react';

import { Button, type ButtonProps } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { useIsOnline } from '@/stores/connectivity';
import { useDialogStore } from '@/stores/manage/dialog';
import { showToast } from '@/stores/toast';

import { describeError } from './describe-error';

type AsyncAction = () => Promise<unknown>;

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

/** A button for a server write. Disabled offline. */
export function ActionButton({
  onPress,
  isDisabled,
  ...props
}: Omit<ButtonProps, 'onPress'> & { onPress: AsyncAction }): ReactElement {
  const isOnline = useIsOnline();
  const actionProps = useAsyncAction(onPress);
  return <Button {...props} {...actionProps} isDisabled={isDisabled || !isOnline} />;
}

interface ActionIconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: AsyncAction;
  isDisabled?: boolean;
}

/** `ActionButton` as an icon, for list rows. */
export function ActionIconButton({ onPress, isDisabled, ...props }: ActionIconButtonProps): ReactElement {
  const isOnline = useIsOnline();
  const actionProps = useAsyncAction(onPress);
  return <IconButton color="meta" {...props} {...actionProps} isDisabled={isDisabled || !isOnline} />;
}
