import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/common/api-error';
import {
  createItem,
  fetchManagedItem,
  type ManagedItemByKind,
  type QueryParams,
  updateItem,
} from '@/api/manage/content';
import { requestConfirmation } from '@/stores/manage/dialog';
import type { Schema } from '@domain/common/schema';
import type { ContentKind } from '@domain/sync/content-kinds';

import { useManagedCommunity } from '../shell/managed-community';
import { buildManagePath } from '../shell/sections';
import { type Editor, useEditor } from './use-editor';

interface ItemEditorOptions<Kind extends ContentKind, Values extends FieldValues, Input> {
  kind: Kind;
  /** From `ItemLoader`. Undefined for a new item. */
  item: ManagedItemByKind[Kind] | undefined;
  /** Its output is the request body, to which the editor adds `id` and `version`. */
  schema: Schema<Input, Values>;
  buildFormValues: (item: ManagedItemByKind[Kind] | undefined) => NoInfer<DefaultValues<Values>>;
}

/** `useEditor` for a content item. Pass the result to `FormScreen`. */
export function useItemEditor<Kind extends ContentKind, Values extends FieldValues, Input>({
  kind,
  item,
  schema,
  buildFormValues,
}: ItemEditorOptions<Kind, Values, Input>): Editor<Values, Input> {
  const { t } = useTranslation();
  const { community } = useManagedCommunity();
  // Generated once, so that a create retried after a lost response updates the same item.
  const [id] = useState(() => item?.id ?? randomUUID());

  async function writeItem(input: object, params: QueryParams, isNew: boolean): Promise<boolean> {
    try {
      if (isNew) await createItem(community.id, kind, { ...input, id });
      else await updateItem(community.id, kind, id, input, params);
      return true;
    } catch (error) {
      const labels = { confirmLabel: t('manage.form.saveAnyway'), cancelLabel: t('manage.form.keepEditing') };
      if (hasErrorCode(error, 'place_too_far')) {
        const isConfirmed = await requestConfirmation({
          ...labels,
          title: t('manage.form.distanceTitle'),
          message: error.message,
        });
        return isConfirmed && writeItem({ ...input, confirmDistance: true }, params, isNew);
      }
      if (hasErrorCode(error, 'not_found') && !isNew) {
        const isConfirmed = await requestConfirmation({
          ...labels,
          title: t('manage.form.deletedTitle'),
          message: t('manage.form.deletedMessage'),
        });
        return isConfirmed && writeItem({ ...input, version: undefined }, params, true);
      }
      throw error;
    }
  }

  return useEditor<ManagedItemByKind[Kind], Values, Input>({
    schema,
    item,
    buildFormValues,
    exitHref: buildManagePath(community.id, kind),
    writeItem: (input, params) => writeItem(input, params, item === undefined),
    fetchLatestItem: () => fetchManagedItem(community.id, kind, id),
  });
}
