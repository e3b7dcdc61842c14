import { hashKey, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { importFile, type ImportSettings } from '@/api/manage/import-export';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { type PickedFile, pickFile } from '@/services/file-picker';
import { refreshAfterWrite } from '@/stores/manage/query-client';
import { showToast } from '@/stores/toast';
import {
  IMPORT_LIMITS,
  IMPORT_MAX_BYTES,
  type ImportKind,
  type ImportResult,
  isWrittenOutcome,
} from '@domain/import/schema';

import { DisplayError } from '../common/describe-error';
import { confirmDiscard } from '../form/use-discard-guard';
import { useManagedCommunity } from '../shell/managed-community';

// Every preview uploads the file again, so typing a category must not send one for each keystroke.
const PREVIEW_DELAY_MS = 400;

const DEFAULT_SETTINGS: ImportSettings = {
  category: '',
  sheet: '',
  mapping: {},
  confirmDistance: false,
  onConflict: 'keep',
};

interface ImportDraft {
  kind: ImportKind;
  file: PickedFile | null;
  settings: ImportSettings;
}

export interface Importer extends ImportDraft {
  /** The latest preview of `file`. It may predate a change of `settings`. */
  result: ImportResult | undefined;
  /** Why the preview of the current file and settings failed. */
  error: Error | null;
  isUpdating: boolean;
  retryPreview: () => void;
  selectKind: (kind: ImportKind) => void;
  chooseFile: () => Promise<void>;
  changeSettings: (changes: Partial<ImportSettings>) => void;
  /** Asks first if columns or other settings were chosen. */
  cancelImport: () => Promise<void>;
  saveRows: () => Promise<void>;
}

export function countWrittenRows({ items }: ImportResult): number {
  return items.filter(({ outcome }) => isWrittenOutcome(outcome)).length;
}

function usePreviewQuery(communityId: string, { kind, file, settings }: ImportDraft): UseQueryResult<ImportResult> {
  const fileKey = `${kind}:${file?.uri}`;
  return useQuery<ImportResult>({
    queryKey: ['importPreview', fileKey, communityId, settings],
    queryFn: file ? () => importFile(communityId, { kind, file, settings, isPreview: true }) : skipToken,
    placeholderData: (previousData, previousQuery) =>
      previousQuery?.queryKey[1] === fileKey ? previousData : undefined,
    staleTime: 'static',
    gcTime: 0,
  });
}

export function useImport(initialKind: ImportKind): Importer {
  const { t } = useTranslation();
  const { community } = useManagedCommunity();
  const [draft, setDraft] = useState<ImportDraft>({ kind: initialKind, file: null, settings: DEFAULT_SETTINGS });
  const { kind, file, settings } = draft;
  const previewedDraft = useDebouncedValue(draft, PREVIEW_DELAY_MS);
  const preview = usePreviewQuery(community.id, previewedDraft);

  async function chooseFile(): Promise<void> {
    // Phones and Windows report many media types for CSV and GeoJSON, so the picker is not filtered.
    const pickedFile = await pickFile();
    if (!pickedFile) return;
    if ((pickedFile.sizeBytes ?? 0) > IMPORT_MAX_BYTES)
      throw new DisplayError(t('manageData.file.tooLarge', IMPORT_LIMITS));
    // A corrected copy keeps its category. Its columns may have moved, so the mapping starts again.
    const category = pickedFile.name === file?.name ? settings.category : '';
    setDraft({ kind, file: pickedFile, settings: { ...DEFAULT_SETTINGS, category } });
  }

  function discardFile(): void {
    setDraft({ kind, file: null, settings: DEFAULT_SETTINGS });
  }

  async function cancelImport(): Promise<void> {
    const hasChangedSettings = hashKey([settings]) !== hashKey([DEFAULT_SETTINGS]);
    if (!hasChangedSettings || (await confirmDiscard('unsaved'))) discardFile();
  }

  async function saveRows(): Promise<void> {
    if (!file) return;
    const result = await importFile(community.id, { kind, file, settings, isPreview: false });
    showToast(t(`manageData.saved.${kind}`, { count: countWrittenRows(result) }));
    discardFile();
    void refreshAfterWrite(community.id);
  }

  return {
    ...draft,
    result: previewedDraft.file === file && previewedDraft.kind === kind ? preview.data : undefined,
    error: previewedDraft === draft ? preview.error : null,
    isUpdating: previewedDraft !== draft || preview.isFetching,
    retryPreview: () => void preview.refetch(),
    selectKind: (nextKind) => setDraft({ kind: nextKind, file, settings: DEFAULT_SETTINGS }),
    changeSettings: (changes) => setDraft({ ...draft, settings: { ...settings, ...changes } }),
    chooseFile,
    cancelImport,
    saveRows,
  };
}
