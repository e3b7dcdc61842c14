import type { PickedFile } from '@/services/file-picker';
import { MINUTE_MS } from '@domain/common/durations';
import type { Schema } from '@domain/common/schema';
import { type ImagePurpose, type UploadedImage, uploadedImageSchema } from '@domain/media/input';

import type { RequestConfig } from '../common/client';
import { sendManagerRequest } from './client';

const UPLOAD_TIMEOUT_MS = 3 * MINUTE_MS;

interface UploadConfig extends RequestConfig {
  file: PickedFile;
  /** Text parts sent beside the file. */
  fields?: Record<string, string>;
}

function buildFormData({ blob, uri, name, mimeType }: PickedFile, fields: Record<string, string>): FormData {
  const formData = new FormData();
  Object.entries(fields).forEach(([fieldName, value]) => formData.append(fieldName, value));
  if (blob) formData.append('file', blob, name);
  // React Native streams a part of this shape from disk. The DOM types do not declare it.
  else formData.append('file', { uri, name, type: mimeType } as unknown as Blob);
  return formData;
}

/** Sends `file` as the multipart field `file`, by POST unless `method` is given. */
export function uploadFile<Result>(
  schema: Schema<Result>,
  { file, fields = {}, ...config }: UploadConfig
): Promise<Result> {
  return sendManagerRequest(schema, {
    method: 'POST',
    timeout: UPLOAD_TIMEOUT_MS,
    headers: { 'Content-Type': 'multipart/form-data' },
    data: buildFormData(file, fields),
    ...config,
  });
}

export function uploadImage(communityId: string, purpose: ImagePurpose, file: PickedFile): Promise<UploadedImage> {
  return uploadFile(uploadedImageSchema, { url: `/communities/${communityId}/media`, params: { purpose }, file });
}
