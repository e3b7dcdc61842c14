import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { type DefaultValues, type FieldValues, get, type Path, useForm, type UseFormReturn } from 'react-hook-form';

import { ApiError } from '@/api/common/api-error';
import type { Schema } from '@domain/common/schema';

export interface ServerForm<Values extends FieldValues, Input> {
  form: UseFormReturn<Values, unknown, Input>;
  /** Validates, then runs `action`. Never rejects, and ignores calls while one is running. */
  submitForm: (action: (input: Input) => Promise<void>) => Promise<void>;
  isSubmitting: boolean;
  /** The last failure, unless it is displayed under the fields. */
  submitError: unknown;
}

/** A form validated by `schema`, which also shows the server's field errors under their fields. */
export function useServerForm<Values extends FieldValues, Input>(
  schema: Schema<Input, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>
): ServerForm<Values, Input> {
  const form = useForm<Values, unknown, Input>({ resolver: zodResolver(schema), defaultValues });
  const [submitError, setSubmitError] = useState<unknown>();
  const isRunningRef = useRef(false);

  function displayServerError(error: unknown): void {
    const fieldErrors = Object.entries(error instanceof ApiError ? error.fields : {}).filter(
      ([name]) => get(form.getValues(), name) !== undefined
    );
    fieldErrors.forEach(([name, message], index) =>
      form.setError(name as Path<Values>, { message }, { shouldFocus: index === 0 })
    );
    if (fieldErrors.length === 0) setSubmitError(error);
  }

  async function submitForm(action: (input: Input) => Promise<void>): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setSubmitError(undefined);
    await form
      .handleSubmit((input) => action(input))()
      .catch(displayServerError);
    isRunningRef.current = false;
  }

  return { form, submitForm, isSubmitting: form.formState.isSubmitting, submitError };
}
