import { ApiError, ConnectionError } from '@/api/common/api-error';
import { i18n } from '@/lib/i18n';

/** An error whose `message` is already translated and fit to show. */
export class DisplayError extends Error {}

/** The sentence to show for a failed manager action. */
export function describeError(error: unknown): string {
  if (error instanceof DisplayError) return error.message;
  if (error instanceof ConnectionError) return i18n.t('manage.errors.unreachable');
  if (!(error instanceof ApiError)) return i18n.t('manage.errors.unexpected');
  if (error.code === 'forbidden') return i18n.t('manage.errors.forbidden');
  if (['session_expired', 'unauthenticated'].includes(error.code)) return i18n.t('manage.errors.signedOut');
  return Object.values(error.fields)[0] ?? error.message;
}
