import { z } from 'zod/v3';

import { createOptionalTextSchema } from '../common/input';
import { integerSchema } from '../common/schema';
import { BYTES_PER_MEGABYTE } from '../common/sizes';

export const IMAGE_MAX_BYTES = 20 * BYTES_PER_MEGABYTE;
export const IMAGE_MAX_PIXELS = 70_000_000;
export const IMAGE_MIME_TYPES = ['image/jpeg', 'image/png', 'image/webp', 'image/gif'];

export const IMAGE_PURPOSES = ['news', 'logo'] as const;
export type ImagePurpose = (typeof IMAGE_PURPOSES)[number];

export const imageUploadQuerySchema = z.object({
  purpose: z.enum(IMAGE_PURPOSES, { message: 'Choose news or logo' }).default('news'),
});

export const uploadedImageSchema = z.object({ url: z.string(), width: integerSchema, height: integerSchema });
export type UploadedImage = z.infer<typeof uploadedImageSchema>;

/** The `url` of an upload. The server also checks that it belongs to the same community. */
export const imageUrlSchema = createOptionalTextSchema(200).refine(
  (url) => url === null || url.startsWith('/media/'),
  'Upload the picture here. Pictures on other websites cannot be used'
);
