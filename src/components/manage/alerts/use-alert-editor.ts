import { QueryObserver } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionError, hasErrorCode } from '@/api/common/api-error';
import { findSentAlert } from '@/api/manage/alerts';
import { createItem, fetchManagedItem } from '@/api/manage/content';
import { requestConfirmation } from '@/stores/manage/dialog';
import { queryClient, refreshAfterWrite } from '@/stores/manage/query-client';
import { showToast } from '@/stores/toast';
import { type AlertFormValues, type AlertInput, alertInputSchema } from '@domain/alerts/input';
import type { ManagerAlert } from '@domain/alerts/manager-schema';
import { SECOND_MS } from '@domain/common/durations';

import { type GuardedForm, useGuardedForm } from '../form/use-guarded-form';
import { useManagedCommunity } from '../shell/managed-community';
import { buildManagePath } from '../shell/sections';
import { recordSentAlert } from './active-alerts';

const POLL_INTERVAL_MS = 3 * SECOND_MS;
const CONTENT_FIELDS = ['severity', 'title', 'message', 'durationMinutes'] as const;

type RequestedState = 'draft' | 'sent';
type AlertRequest = AlertInput & { state: RequestedState };

interface AlertEditor extends GuardedForm<AlertFormValues, AlertInput> {
  /** Changes when the form becomes an update of an alert that went out with earlier text. */
  alertId: string;
  saveAlert: (state: RequestedState) => Promise<void>;
  deliveryStatus: 'checking' | 'notSent' | 'earlierVersionSent' | undefined;
}

/** Saves or sends one alert. After a send with no response it polls by ID, and never repeats the send itself. */
export function useAlertEditor(initialValues: AlertFormValues, draft: ManagerAlert | undefined): AlertEditor {
  const { t } = useTranslation();
  const { community } = useManagedCommunity();
  const [initialAlertId] = useState(() => draft?.id ?? randomUUID());
  const [alertId, setAlertId] = useState(initialAlertId);
  // The version that the form's values came from. A background refetch of `draft` must not advance it.
  const [draftVersion] = useState(draft?.version);
  const [unconfirmedSend, setUnconfirmedSend] = useState<{ attemptId: string; status: 'checking' | 'notSent' }>();
  const isFollowUp = alertId !== initialAlertId;

  const guardedForm = useGuardedForm(
    alertInputSchema,
    initialValues,
    buildManagePath(community.id, 'alerts'),
    unconfirmedSend?.status
  );
  const { getValues, setValue } = guardedForm.form;

  function matchesFormValues(alert: ManagerAlert): boolean {
    const input = alertInputSchema.safeParse(getValues()).data;
    return CONTENT_FIELDS.every((name) => alert[name] === input?.[name]);
  }

  /** Keeps the text that was typed after `alert` went out, as a new alert that would replace it. */
  function startFollowUp(alert: ManagerAlert): void {
    setAlertId(randomUUID());
    setValue('type', alert.type === 'all_clear' ? 'all_clear' : 'update');
    setValue('replacesId', alert.id, { shouldDirty: true });
  }

  function openSentAlert(alert: ManagerAlert, requestedState: RequestedState): void {
    if (requestedState === 'sent') showToast(t('manageAlerts.send.done'));
    else showToast(t('manageAlerts.send.alreadySent'), 'urgent');
    guardedForm.exitForm(() => router.replace(buildManagePath(community.id, 'alerts', alert.id)));
  }

  function handleStoredAlert(alert: ManagerAlert, requestedState: RequestedState): void {
    setUnconfirmedSend(undefined);
    if (alert.state === 'draft') {
      showToast(t('manageAlerts.form.draftSaved'));
      guardedForm.exitForm();
    } else {
      recordSentAlert(alert);
      if (matchesFormValues(alert)) openSentAlert(alert, requestedState);
      else startFollowUp(alert);
    }
    void refreshAfterWrite(community.id);
  }

  const handleConfirmedSend = useEffectEvent((alert: ManagerAlert) => handleStoredAlert(alert, 'sent'));
  const attemptId = unconfirmedSend?.attemptId;
  useEffect(() => {
    if (!attemptId) return;
    const observer = new QueryObserver(queryClient, {
      queryKey: ['alert-delivery', attemptId],
      queryFn: () => findSentAlert(community.id, alertId),
      // Polling continues after "not sent", because a delayed request can still reach the server.
      refetchInterval: POLL_INTERVAL_MS,
      notifyOnChangeProps: ['data'],
      gcTime: 0,
    });
    return observer.subscribe(({ data: sentAlert }) => {
      if (sentAlert) handleConfirmedSend(sentAlert);
      else if (sentAlert === null) setUnconfirmedSend({ attemptId, status: 'notSent' });
    });
  }, [attemptId, community.id, alertId]);

  /** A POST with a known ID updates its draft, or returns the alert unchanged if it has already been sent. */
  async function writeAlert(input: AlertRequest): Promise<void> {
    try {
      handleStoredAlert(await createItem(community.id, 'alerts', input), input.state);
    } catch (error) {
      if (error instanceof ConnectionError && input.state === 'sent')
        return setUnconfirmedSend({ attemptId: randomUUID(), status: 'checking' });
      if (!hasErrorCode(error, 'version_conflict')) throw error;
      await overwriteDraft(input);
    }
  }

  async function overwriteDraft(input: AlertRequest): Promise<void> {
    // A send needs no second question: the admin has just confirmed its exact text.
    const isConfirmed =
      input.state === 'sent' ||
      (await requestConfirmation({
        title: t('manage.form.conflictTitle'),
        message: t('manageAlerts.form.draftConflict'),
        confirmLabel: t('manage.form.conflictOverwrite'),
        cancelLabel: t('manage.form.keepEditing'),
      }));
    if (!isConfirmed) return;
    const { version } = await fetchManagedItem(community.id, 'alerts', alertId);
    await writeAlert({ ...input, version });
  }

  return {
    ...guardedForm,
    alertId,
    saveAlert: (state) =>
      guardedForm.submitForm((input) =>
        writeAlert({ ...input, id: alertId, version: isFollowUp ? undefined : draftVersion, state })
      ),
    deliveryStatus: unconfirmedSend?.status ?? (isFollowUp ? 'earlierVersionSent' : undefined),
  };
}
