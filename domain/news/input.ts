import { z } from 'zod/v3';

import { createOptionalTextSchema, createRequiredTextSchema, createTextSchema, itemInputSchema } from '../common/input';
import { imageUrlSchema } from '../media/input';
import { NEWS_STATUSES } from './schema';

export const NEWS_LIMITS = { title: 120, bodyHtml: 20_000, imageDescription: 200, bodyNestingDepth: 30 } as const;

export const NEWS_BODY_REQUIRED_MESSAGE = 'Write the story';

export const newsInputSchema = itemInputSchema.extend({
  title: createRequiredTextSchema(NEWS_LIMITS.title, 'Enter a title'),
  // An empty rich-text editor yields `<p></p>`.
  bodyHtml: createTextSchema(NEWS_LIMITS.bodyHtml, NEWS_BODY_REQUIRED_MESSAGE).refine(
    (html) => html.replace(/<[^<>]*>|&nbsp;/g, '').trim() !== '',
    NEWS_BODY_REQUIRED_MESSAGE
  ),
  imageUrl: imageUrlSchema,
  imageDescription: createOptionalTextSchema(NEWS_LIMITS.imageDescription),
  status: z.enum(NEWS_STATUSES, { message: 'Choose draft or published' }).default('published'),
});

export type NewsInput = z.output<typeof newsInputSchema>;
export type NewsFormValues = z.input<typeof newsInputSchema>;
