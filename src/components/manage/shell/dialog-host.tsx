import { usePathname } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { closeDialog, useDialogStore } from '@/stores/manage/dialog';

function cancelDialog(): void {
  closeDialog();
}

/** Displays the dialog of `requestChoice` and `requestConfirmation`. */
export function DialogHost(): ReactElement | null {
  const { t } = useTranslation();
  const pathname = usePathname();
  const dialog = useDialogStore((state) => state.dialog);
  // A dialog must not outlive the screen that requested it.
  useEffect(() => cancelDialog, [pathname]);

  if (!dialog) return null;
  return (
    <Sheet isOpen title={dialog.title} onClose={cancelDialog}>
      <Text>{dialog.message}</Text>
      <View className="gap-2">
        {dialog.choices.map(({ label, variant }, index) => (
          <Button key={label} label={label} variant={variant} onPress={() => closeDialog(index)} />
        ))}
        <Button label={dialog.cancelLabel ?? t('common.cancel')} variant="secondary" onPress={cancelDialog} />
      </View>
    </Sheet>
  );
}
