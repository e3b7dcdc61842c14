import type { ServerContext } from './context';
import { getTimestamp } from './lib/time';
import { deleteUnusedImages } from './media/store';
import { deleteStaleSubscriptions } from './subscriptions/store';

/** Deletes expired data. A failure, such as a full disk, is logged and must not stop the server. */
export function runMaintenance(context: ServerContext): void {
  const parameters = { now: getTimestamp(context) };
  try {
    context.database.runTransaction(() => {
      context.database.execute('DELETE FROM sessions WHERE expires_at <= @now', parameters);
      context.database.execute('DELETE FROM password_resets WHERE expires_at <= @now', parameters);
      deleteStaleSubscriptions(context);
      deleteUnusedImages(context);
    });
  } catch (error) {
    context.logger.error({ err: error }, 'maintenance failed');
  }
}
