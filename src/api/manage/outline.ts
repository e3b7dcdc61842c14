import type { PickedFile } from '@/services/file-picker';
import { type MapOutline, outlineResponseSchema } from '@domain/outline/schema';

import { noContentSchema } from '../stored-session';
import { sendManagerRequest } from './client';
import { uploadFile } from './uploads';

interface OutlineUpload {
  file: PickedFile;
  credit: string;
  /** Converts the file without saving it. */
  isPreview?: boolean;
}

export async function uploadOutline(
  communityId: string,
  { file, credit, isPreview = false }: OutlineUpload
): Promise<MapOutline | null> {
  const { outline } = await uploadFile(outlineResponseSchema, {
    method: 'PUT',
    url: `/communities/${communityId}/outline`,
    params: { preview: isPreview },
    file,
    fields: { credit },
  });
  return outline;
}

export async function deleteOutline(communityId: string): Promise<void> {
  await sendManagerRequest(noContentSchema, { method: 'DELETE', url: `/communities/${communityId}/outline` });
}
