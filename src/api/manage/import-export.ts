import { z } from 'zod/v3';

import type { PickedFile } from '@/services/file-picker';
import { MINUTE_MS } from '@domain/common/durations';
import { EXPORT_MIME_TYPE } from '@domain/import/export-file';
import {
  type ColumnMapping,
  type ConflictAction,
  type ImportKind,
  type ImportResult,
  importResultSchema,
} from '@domain/import/schema';

import { sendManagerRequest } from './client';
import { uploadFile } from './uploads';

const EXPORT_TIMEOUT_MS = 10 * MINUTE_MS;

export interface ImportSettings {
  category: string;
  sheet: string;
  mapping: ColumnMapping;
  confirmDistance: boolean;
  onConflict: ConflictAction;
}

interface ImportUpload {
  kind: ImportKind;
  file: PickedFile;
  settings: ImportSettings;
  isPreview: boolean;
}

export function importFile(
  communityId: string,
  { kind, file, settings, isPreview }: ImportUpload
): Promise<ImportResult> {
  return uploadFile(importResultSchema, {
    url: `/communities/${communityId}/${kind}/import`,
    params: { preview: isPreview },
    file,
    fields: {
      ...settings,
      mapping: JSON.stringify(settings.mapping),
      confirmDistance: String(settings.confirmDistance),
    },
  });
}

export function downloadExport(communityId: string): Promise<Uint8Array<ArrayBuffer>> {
  return sendManagerRequest(z.instanceof(Uint8Array), {
    url: `/communities/${communityId}/export`,
    timeout: EXPORT_TIMEOUT_MS,
    responseType: 'arraybuffer',
    // An error's JSON also arrives as bytes.
    transformResponse: (body: ArrayBuffer, headers): unknown =>
      headers['content-type'] === EXPORT_MIME_TYPE ? new Uint8Array(body) : JSON.parse(new TextDecoder().decode(body)),
  });
}
