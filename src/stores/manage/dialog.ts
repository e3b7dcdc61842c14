import { create } from 'zustand';

import { dismissToast } from '../toast';

interface DialogText {
  title: string;
  message: string;
  cancelLabel?: string;
}

interface ChoiceButton {
  label: string;
  variant?: 'primary' | 'secondary' | 'danger';
}

interface OpenDialog extends DialogText {
  choices: ChoiceButton[];
  resolveChoice: (choiceIndex: number | undefined) => void;
}

export const useDialogStore = create<{ dialog: OpenDialog | null }>(() => ({ dialog: null }));

/** Omit `choiceIndex` to cancel. */
export function closeDialog(choiceIndex?: number): void {
  useDialogStore.getState().dialog?.resolveChoice(choiceIndex);
  useDialogStore.setState({ dialog: null });
}

/**
 * Resolves with the chosen value, or undefined on cancel. iOS presents one sibling modal at a time, so do not call it
 * while a `Sheet` is open.
 */
export function requestChoice<const Value>(
  request: DialogText & { choices: (ChoiceButton & { value: Value })[] }
): Promise<Value | undefined> {
  closeDialog();
  // The previous action's toast would cover the dialog's buttons.
  dismissToast();
  return new Promise((resolveValue) => {
    const resolveChoice = (choiceIndex: number | undefined): void =>
      resolveValue(choiceIndex === undefined ? undefined : request.choices[choiceIndex]?.value);
    useDialogStore.setState({ dialog: { ...request, resolveChoice } });
  });
}

export async function requestConfirmation({
  confirmLabel,
  isDestructive,
  ...text
}: DialogText & { confirmLabel: string; isDestructive?: boolean }): Promise<boolean> {
  const variant = isDestructive ? 'danger' : 'primary';
  return (await requestChoice({ ...text, choices: [{ value: true, label: confirmLabel, variant }] })) ?? false;
}
