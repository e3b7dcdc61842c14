import { useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionError, hasErrorCode } from '@/api/common/api-error';
import { findSentAlert } from '@/api/manage/alerts';
import { createItem, fetchManagedItem } from '@/api/manage/content';
import { requestConfirmation } from '@/stores/manage/dialog';
import { refreshAfterWrite } from '@/stores/manage/query-client';
import { showToast } from '@/stores/toast';
import { type AlertFormValues, type AlertInput, alertInputSchema } from '@domain/alerts/input';
import type { ManagerAlert } from '@domain/alerts/manager-schema';
import { SECOND_MS } from '@domain/common/durations';

import { type GuardedForm, useGuardedForm } from '../form/use-editor';
import { useManagedCommunity } from '../shell/managed-community';
import { buildManagePath } from '../shell/sections';

const POLL_INTERVAL_MS = 3 * SECOND_MS;
const CONTENT_FIELDS = ['severity', 'title', 'message', 'durationMinutes'] as const;

interface AlertEditor extends GuardedForm<AlertFormValues, AlertInput> {
  saveAlert: (state: AlertInput['state']) => Promise<void>;
  /** Set after a send that got no response. */
  deliveryStatus: 'checking' | 'notSent' | undefined;
}

/** Saves or sends one alert. After a send with no response it polls by ID, and never repeats the send itself. */
export function useAlertEditor(initialValues: AlertFormValues, draft: ManagerAlert | undefined): AlertEditor {
  const { t } = useTranslation();
  const { community } = useManagedCommunity();
  const guardedForm = useGuardedForm(alertInputSchema, initialValues, buildManagePath(community.id, 'alerts'));
  const [identity] = useState(() => ({ id: draft?.id ?? randomUUID(), version: draft?.version }));
  const [unconfirmedSend, setUnconfirmedSend] = useState<{ attemptId: string; input: AlertInput }>();

  // Polling continues after "not sent", because a delayed request can still reach the server.
  const { data: sentAlert } = useQuery({
    queryKey: ['alert-delivery', unconfirmedSend?.attemptId],
    queryFn: () => findSentAlert(community.id, identity.id),
    enabled: unconfirmedSend !== undefined,
    refetchInterval: POLL_INTERVAL_MS,
    gcTime: 0,
  });

  function finishEditing(alert: ManagerAlert, input: AlertInput): void {
    const isAsSubmitted = input.state === 'sent' && CONTENT_FIELDS.every((name) => alert[name] === input[name]);
    if (alert.state === 'draft') showToast(t('manageAlerts.form.draftSaved'));
    else if (isAsSubmitted) showToast(t('manageAlerts.send.done'));
    else showToast(t('manageAlerts.send.earlierVersionSent'), 'urgent');
    void refreshAfterWrite(community.id);
    guardedForm.exit();
  }

  const handleConfirmedSend = useEffectEvent(finishEditing);
  useEffect(() => {
    if (sentAlert && unconfirmedSend) handleConfirmedSend(sentAlert, unconfirmedSend.input);
  }, [sentAlert, unconfirmedSend]);

  /** A POST with a known ID updates its draft, or returns the alert unchanged if it has already been sent. */
  async function writeAlert(input: AlertInput): Promise<void> {
    try {
      const alert = await createItem(community.id, 'alerts', input);
      setUnconfirmedSend(undefined);
      finishEditing(alert, input);
    } catch (error) {
      if (error instanceof ConnectionError && input.state === 'sent')
        return setUnconfirmedSend({ attemptId: randomUUID(), input });
      if (!hasErrorCode(error, 'version_conflict')) throw error;
      await overwriteDraft(input);
    }
  }

  async function overwriteDraft(input: AlertInput): Promise<void> {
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
    const { version } = await fetchManagedItem(community.id, 'alerts', identity.id);
    await writeAlert({ ...input, version });
  }

  return {
    ...guardedForm,
    saveAlert: (state) => guardedForm.submit((input) => writeAlert({ ...input, ...identity, state })),
    deliveryStatus: unconfirmedSend && (sentAlert === null ? 'notSent' : 'checking'),
  };
}
