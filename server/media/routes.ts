import { IMAGE_MAX_BYTES, imageUploadQuerySchema, uploadedImageSchema } from '@domain/media/input';
import { MEMBER_ROLES } from '@domain/members/schema';

import { createNotFoundError } from '../http/api-error';
import { defineCommunityRoute, defineRoute, getPathParameter, type Route } from '../http/route';
import { getUploadedFile } from '../http/upload';
import { IMMUTABLE_CACHE_CONTROL } from '../http/web-app';
import { resizeImage } from './resize-image';
import { assertUploadAllowed, findImageData, insertImage } from './store';

export const mediaRoutes: Route[] = [
  defineCommunityRoute({
    method: 'post',
    path: '/media',
    summary: 'Upload a news picture or a logo',
    // An operator edits a community's details, which include its logo.
    access: [...MEMBER_ROLES, 'operator'],
    query: imageUploadQuerySchema,
    maxUploadBytes: IMAGE_MAX_BYTES,
    response: uploadedImageSchema,
    status: 201,
    handleRequest: async ({ context, community, request, query }) => {
      // Also checked on insert. Checking first avoids a wasted resize.
      assertUploadAllowed(context, community.id);
      const image = await resizeImage({ source: getUploadedFile(request).buffer, purpose: query.purpose });
      return insertImage(context, community.id, image);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/media/:fileName',
    summary: 'Get a picture',
    access: 'public',
    responseContentType: 'image/webp',
    handleRequest: ({ context, request, response }) => {
      const data = findImageData(context.database, `/media/${getPathParameter(request, 'fileName')}`);
      if (!data) throw createNotFoundError();
      response.type('image/webp').set('Cache-Control', IMMUTABLE_CACHE_CONTROL).send(data);
    },
  }),
];
