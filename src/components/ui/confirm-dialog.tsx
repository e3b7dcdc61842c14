import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from './button';
import { Sheet } from './sheet';
import { Text } from './text';

interface ConfirmDialogProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  children?: ReactNode;
}

export function ConfirmDialog({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  isDestructive = false,
  isLoading,
  children,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} title={title} onClose={onCancel}>
      <Text>{message}</Text>
      {children}
      <View className="gap-2">
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isLoading={isLoading}
          onPress={onConfirm}
        />
        <Button label={cancelLabel ?? t('common.cancel')} variant="secondary" onPress={onCancel} />
      </View>
    </Sheet>
  );
}
