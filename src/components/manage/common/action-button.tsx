import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement } from 'react';

import { Button, type ButtonProps } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { useIsOnline } from '@/stores/connectivity';

import { type AsyncAction, useAsyncAction } from './use-async-action';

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
