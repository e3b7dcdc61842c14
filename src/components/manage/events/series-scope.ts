import type { QueryParams } from '@/api/manage/content';
import { i18n } from '@/lib/i18n';
import { requestChoice, requestConfirmation } from '@/stores/manage/dialog';
import { confirmAndDeleteItem, deleteConfirmedItem } from '@/stores/manage/item-deletion';
import { SERIES_SCOPES } from '@domain/events/input';
import type { CommunityEvent } from '@domain/events/schema';

function requestScope(
  text: { title: string; message: string; cancelLabel?: string },
  variant: 'primary' | 'danger'
): Promise<QueryParams | undefined> {
  const choices = SERIES_SCOPES.map((scope) => ({
    value: { scope },
    label: i18n.t(`manageContent.events.series.${scope}`),
    variant,
  }));
  return requestChoice({ ...text, choices });
}

/** Asks which dates of a series to change. Resolves with the query parameters, or undefined if the user declines. */
export async function requestUpdateParams(event: CommunityEvent): Promise<QueryParams | undefined> {
  if (!event.seriesId) return {};
  const text = {
    title: i18n.t('manageContent.events.scopeQuestions.save.title'),
    message: i18n.t('manageContent.events.scopeQuestions.save.message', { name: event.title }),
    cancelLabel: i18n.t('manage.form.keepEditing'),
  };
  return requestScope(text, 'primary');
}

/** As `requestUpdateParams`, but also asks about a single event, because a cancellation notifies residents. */
export async function requestCancellationParams(event: CommunityEvent): Promise<QueryParams | undefined> {
  const text = {
    title: i18n.t('manageContent.events.scopeQuestions.cancel.title'),
    message: i18n.t('manageContent.events.scopeQuestions.cancel.message', { name: event.title }),
    cancelLabel: i18n.t('manageContent.events.keep'),
  };
  if (event.seriesId) return requestScope(text, 'danger');
  const confirmLabel = i18n.t('manageContent.events.cancel');
  return (await requestConfirmation({ ...text, confirmLabel, isDestructive: true })) ? {} : undefined;
}

/** Resolves with true once `event` is deleted, and false if the user declines. */
export async function confirmAndDeleteEvent(event: CommunityEvent): Promise<boolean> {
  if (!event.seriesId) return confirmAndDeleteItem('events', event, event.title);
  const text = {
    title: i18n.t('manage.kinds.events.deleteTitle'),
    message: i18n.t('manage.deletion.message', { name: event.title }),
  };
  const params = await requestScope(text, 'danger');
  return params !== undefined && deleteConfirmedItem('events', event, params);
}
