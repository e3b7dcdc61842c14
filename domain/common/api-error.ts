import { z } from 'zod/v3';

/** The only response that proves a community is deleted. A bare 404 may come from a proxy. */
export const COMMUNITY_NOT_FOUND = 'community_not_found';

export const errorResponseSchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    /** One message per invalid field, keyed by dotted path such as `endsAt` or `steps.2`. */
    fields: z.record(z.string(), z.string()).optional(),
  }),
});

export type ErrorBody = z.infer<typeof errorResponseSchema>['error'];
