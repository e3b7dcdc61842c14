import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportResult } from '@domain/import/schema';

import { ActionButton } from '../common/action-button';
import { countWrittenRows, type Importer } from './use-import';

/** Enabled only while the preview on screen is what would be saved. Otherwise its label gives the reason. */
export function SaveButton({ importer, result }: { importer: Importer; result: ImportResult }): ReactElement {
  const { t } = useTranslation();
  const { kind, isUpdating, saveRows } = importer;
  const problemCount = result.problems.length;
  const rowCount = countWrittenRows(result);

  function getDisabledLabel(): string | undefined {
    if (isUpdating) return t('manageData.save.checking');
    if (problemCount > 0) return t('manageData.preview.problems', { count: problemCount });
    return rowCount === 0 ? t('manageData.preview.nothingNew') : undefined;
  }

  const disabledLabel = getDisabledLabel();
  return (
    <ActionButton
      label={disabledLabel ?? t(`manageData.save.${kind}`, { count: rowCount })}
      isDisabled={disabledLabel !== undefined}
      onPress={saveRows}
    />
  );
}
