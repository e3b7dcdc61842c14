import Send from 'lucide-react-native/icons/send';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/common/api-error';
import { ALERT_APPEARANCES } from '@/components/alerts/alert-appearance';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { Notice } from '@/components/ui/notice';
import { useIsOnline } from '@/stores/connectivity';
import { confirmAndDeleteItem } from '@/stores/manage/item-deletion';
import { queryClient } from '@/stores/manage/query-client';
import { dismissToast } from '@/stores/toast';
import { ALERT_LIMITS, type AlertFormValues } from '@domain/alerts/input';
import type { ManagerAlert } from '@domain/alerts/manager-schema';
import { ALERT_SEVERITIES } from '@domain/alerts/schema';

import { ControlledChipsField, ControlledTextField } from '../form/fields';
import { FormCard } from '../form/form-card';
import { type FormAction, FormScreen, type FormStatus } from '../form/form-screen';
import { useManagedCommunity } from '../shell/managed-community';
import { AlertPreview, NotificationPreview } from './alert-preview';
import { AllowanceNotice } from './allowance-notice';
import { DurationField } from './duration-field';
import { TemplatePicker } from './template-picker';
import { useAlertEditor } from './use-alert-editor';

interface AlertFormProps {
  initialValues: AlertFormValues;
  draft?: ManagerAlert;
}

export function AlertForm({ initialValues, draft }: AlertFormProps): ReactElement {
  const { t } = useTranslation();
  const { followerCount, alertsOnCount } = useManagedCommunity();
  const editor = useAlertEditor(initialValues, draft);
  const { control, setValue } = editor.form;
  const values = { ...initialValues, ...useWatch({ control }) };
  const { type = 'alert' } = values;
  const isOnline = useIsOnline();
  const isDraft = draft?.id === editor.alertId;
  // The confirmation is for one alert, so it closes if the form becomes an update meanwhile.
  const [confirmingAlertId, setConfirmingAlertId] = useState<string>();

  function openConfirmation(): Promise<void> {
    return editor.submitForm(async () => {
      void queryClient.invalidateQueries({ queryKey: ['overview'] });
      // The previous alert's "Alert sent" would otherwise cover the button that sends this one.
      dismissToast();
      setConfirmingAlertId(editor.alertId);
    });
  }

  function detachFromOriginal(): Promise<void> {
    setValue('type', 'alert');
    setValue('replacesId', null);
    return openConfirmation();
  }

  async function sendAlert(): Promise<void> {
    await editor.saveAlert('sent');
    setConfirmingAlertId(undefined);
  }

  function cancelConfirmation(): void {
    // A request in flight cannot be cancelled, so the dialog stays until it settles.
    if (!editor.isSubmitting) setConfirmingAlertId(undefined);
  }

  function getStatus(): FormStatus | undefined {
    const { deliveryStatus, submitError } = editor;
    if (!deliveryStatus || submitError) return undefined;
    if (deliveryStatus !== 'notSent') return { tone: 'warning', message: t(`manageAlerts.send.${deliveryStatus}`) };
    return { tone: 'urgent', message: t(isOnline ? 'manageAlerts.send.notSent' : 'manageAlerts.send.notSentOffline') };
  }

  const hasOriginalEnded = type === 'update' && hasErrorCode(editor.submitError, 'alert_not_active');
  const primaryAction: FormAction = hasOriginalEnded
    ? { icon: Send, label: t('manageAlerts.form.sendAsNew'), onPress: detachFromOriginal }
    : { icon: Send, label: t('manageAlerts.form.review'), onPress: openConfirmation };

  return (
    <FormScreen
      editor={editor}
      title={t(isDraft ? 'manageAlerts.form.titles.draft' : `manageAlerts.form.titles.${type}`)}
      status={getStatus()}
      primaryAction={primaryAction}
      secondaryActions={[{ label: t('manageContent.saveDraft'), onPress: () => editor.saveAlert('draft') }]}
      onDelete={isDraft ? () => confirmAndDeleteItem('alerts', draft, draft.title) : undefined}
    >
      <AllowanceNotice />
      {type === 'alert' ? <TemplatePicker /> : <Notice message={t(`manageAlerts.form.explanations.${type}`)} />}
      <FormCard>
        <ControlledTextField
          control={control}
          name="title"
          label={t('manageAlerts.form.title')}
          characterLimit={ALERT_LIMITS.title}
        />
        <ControlledTextField
          multiline
          control={control}
          name="message"
          label={t('manageAlerts.form.message')}
          hint={t('manageAlerts.form.messageHint')}
          characterLimit={ALERT_LIMITS.message}
          className="min-h-40"
        />
        {type === 'all_clear' ? null : (
          <ControlledChipsField
            control={control}
            name="severity"
            label={t('manageAlerts.form.severity')}
            hint={t(`manageAlerts.form.severityHints.${values.severity}`)}
            options={ALERT_SEVERITIES.map((value) => ({
              value,
              label: t(`labels.severity.${value}`),
              icon: ALERT_APPEARANCES[value].icon,
            }))}
          />
        )}
        <DurationField />
      </FormCard>
      <AlertPreview values={values} />
      <ConfirmDialog
        isOpen={confirmingAlertId === editor.alertId}
        title={t('manageAlerts.send.question', { count: followerCount })}
        message={
          followerCount === 0
            ? t('manageAlerts.send.noFollowers')
            : t('manageAlerts.send.alertsOn', { count: alertsOnCount })
        }
        confirmLabel={t('manageAlerts.send.confirm')}
        isDestructive={type !== 'all_clear'}
        isLoading={editor.isSubmitting}
        onConfirm={sendAlert}
        onCancel={cancelConfirmation}
      >
        <NotificationPreview values={values} />
        <AllowanceNotice />
      </ConfirmDialog>
    </FormScreen>
  );
}
