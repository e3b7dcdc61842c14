import { useRef } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/common/api-error';
import type { QueryParams } from '@/api/manage/content';
import { requestChoice } from '@/stores/manage/dialog';
import { refreshAfterWrite } from '@/stores/manage/query-client';
import { showToast } from '@/stores/toast';
import type { Schema } from '@domain/common/schema';

import { useManagedCommunity } from '../shell/managed-community';
import { type GuardedForm, useGuardedForm } from './use-guarded-form';

export interface SaveOptions<Input> {
  /** Merged into the validated input, such as the `status` that a button stands for. */
  overrides?: Partial<Input>;
  /** Runs after validation, and may ask the user. Resolve with the query parameters, or undefined to cancel. */
  resolveParams?: (input: Input) => Promise<QueryParams | undefined>;
  successMessage?: string;
}

export interface Editor<Values extends FieldValues, Input> extends GuardedForm<Values, Input> {
  /** Validates, saves, shows a toast and exits. Never rejects. */
  saveItem: (options?: SaveOptions<Input>) => Promise<void>;
}

interface EditorOptions<Item, Values extends FieldValues, Input> {
  schema: Schema<Input, Values>;
  /** Undefined for a new item. */
  item: Item | undefined;
  buildFormValues: (item: Item | undefined) => NoInfer<DefaultValues<Values>>;
  exitHref: string;
  /** Resolves with false if the user declined a confirmation. */
  writeItem: (input: Input & { version: number | undefined }, params: QueryParams) => Promise<boolean>;
  fetchLatestItem: () => Promise<Item>;
}

/** A guarded form for a versioned record of the current community. The user resolves a version conflict. */
export function useEditor<Item extends { version: number }, Values extends FieldValues, Input>({
  schema,
  item,
  buildFormValues,
  exitHref,
  writeItem,
  fetchLatestItem,
}: EditorOptions<Item, Values, Input>): Editor<Values, Input> {
  const { t } = useTranslation();
  const { community } = useManagedCommunity();
  const guardedForm = useGuardedForm(schema, buildFormValues(item), exitHref);
  // The version that the form's values came from. A background refetch of `item` must not advance it.
  const versionRef = useRef(item?.version);

  async function writeVersion(input: Input, params: QueryParams, version: number | undefined): Promise<boolean> {
    try {
      return await writeItem({ ...input, version }, params);
    } catch (error) {
      if (!hasErrorCode(error, 'version_conflict')) throw error;
    }

    const resolution = await requestChoice({
      title: t('manage.form.conflictTitle'),
      message: t('manage.form.conflictMessage'),
      cancelLabel: t('manage.form.keepEditing'),
      choices: [
        { value: 'overwrite', label: t('manage.form.conflictOverwrite') },
        { value: 'reload', label: t('manage.form.conflictReload'), variant: 'secondary' },
      ],
    });
    if (!resolution) return false;

    const latestItem = await fetchLatestItem();
    if (resolution === 'overwrite') return writeVersion(input, params, latestItem.version);
    versionRef.current = latestItem.version;
    guardedForm.form.reset(buildFormValues(latestItem));
    return false;
  }

  function saveItem({ overrides, resolveParams, successMessage }: SaveOptions<Input> = {}): Promise<void> {
    return guardedForm.submitForm(async (validatedInput) => {
      const input = { ...validatedInput, ...overrides };
      const params = resolveParams ? await resolveParams(input) : {};
      if (!params || !(await writeVersion(input, params, versionRef.current))) return;
      showToast(successMessage ?? t('manage.form.saved'));
      void refreshAfterWrite(community.id);
      guardedForm.exitForm();
    });
  }

  return { ...guardedForm, saveItem };
}
