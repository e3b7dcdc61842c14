import sharp from 'sharp';

import { IMAGE_MAX_PIXELS, IMAGE_MIME_TYPES, type ImagePurpose } from '@domain/media/input';

import { createFieldError } from '../http/api-error';
import { UPLOAD_FIELD } from '../http/upload';
import { createTaskQueue } from '../lib/task-queue';

const MAX_EDGE_PIXELS: Record<ImagePurpose, number> = { news: 1280, logo: 384 };
const WEBP_QUALITY = 75;

// No cache and one thread keep the server's resident memory low.
sharp.cache(false);
sharp.concurrency(1);

export interface ResizedImage {
  data: Buffer;
  width: number;
  height: number;
}

function rejectUnreadableImage(): never {
  throw createFieldError(UPLOAD_FIELD, 'This picture could not be read. Choose a JPEG, PNG, WebP or GIF');
}

async function convertToWebp({ source, purpose }: { source: Buffer; purpose: ImagePurpose }): Promise<ResizedImage> {
  if (source.length === 0) rejectUnreadableImage();
  const metadata = await sharp(source, { limitInputPixels: false }).metadata().catch(rejectUnreadableImage);
  if (!IMAGE_MIME_TYPES.includes(`image/${metadata.format}`)) rejectUnreadableImage();
  if (metadata.width * metadata.height > IMAGE_MAX_PIXELS) {
    throw createFieldError(UPLOAD_FIELD, `Choose a picture of ${IMAGE_MAX_PIXELS / 1e6} megapixels or fewer`);
  }

  // Some phone cameras write JPEGs that decode with warnings. sharp drops all metadata from its output by default.
  const maxEdge = MAX_EDGE_PIXELS[purpose];
  const { data, info } = await sharp(source, { failOn: 'error', autoOrient: true })
    .resize(maxEdge, maxEdge, { fit: 'inside', withoutEnlargement: true })
    .webp({ quality: WEBP_QUALITY })
    .toBuffer({ resolveWithObject: true })
    .catch(rejectUnreadableImage);
  return { data, width: info.width, height: info.height };
}

/** Converts an upload to an upright, resized WebP with no metadata. */
export const resizeImage = createTaskQueue(convertToWebp, { concurrency: 1, maxPendingCount: 16 });
