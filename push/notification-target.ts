import { z } from 'zod/v3';

import type { NotificationTarget } from '@/services/push-service';
import { idSchema } from '@domain/common/schema';

const targetSchema = z.object({ communityId: idSchema, kind: z.enum(['alerts', 'news', 'events']), itemId: idSchema });

/** Returns undefined if the notification's `data` names no item, as with a test. */
export function parseNotificationTarget(data: unknown): NotificationTarget | undefined {
  return targetSchema.safeParse(data).data;
}
