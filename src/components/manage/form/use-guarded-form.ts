import { router } from 'expo-router';
import type { DefaultValues, FieldValues } from 'react-hook-form';

import type { Schema } from '@domain/common/schema';

import { type ExitWarning, useDiscardGuard } from './use-discard-guard';
import { type ServerForm, useServerForm } from './use-server-form';

export interface GuardedForm<Values extends FieldValues, Input> extends ServerForm<Values, Input> {
  /** The screen that the form returns to. */
  exitHref: string;
  /** Leaves without the discard warning, to `exitHref` unless `navigate` is given. */
  exitForm: (navigate?: () => void) => void;
}

/** A full-screen form that warns before its changes are discarded. `exitWarning` applies even with no changes. */
export function useGuardedForm<Values extends FieldValues, Input>(
  schema: Schema<Input, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
  exitHref: string,
  exitWarning?: ExitWarning
): GuardedForm<Values, Input> {
  const serverForm = useServerForm(schema, defaultValues);
  const { isDirty } = serverForm.form.formState;
  const navigateUnguarded = useDiscardGuard(exitWarning ?? (isDirty ? 'unsaved' : undefined));
  return {
    ...serverForm,
    exitHref,
    exitForm: (navigate = () => router.dismissTo(exitHref)) => navigateUnguarded(navigate),
  };
}
