import { type ReactElement, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { GUIDANCE_ICON_STYLES } from '@/components/prepare/guidance-icons';
import { ChipGroup } from '@/components/ui/chip-group';
import { requestConfirmation } from '@/stores/manage/dialog';
import type { AlertFormValues } from '@domain/alerts/input';
import { ALERT_TEMPLATE_IDS, type AlertTemplateId, getAlertTemplates } from '@domain/alerts/templates';

import { FormCard } from '../form/form-card';
import { useManagedCommunity } from '../shell/managed-community';

export function TemplatePicker(): ReactElement {
  const { t } = useTranslation();
  const { community } = useManagedCommunity();
  const { getValues, setValue } = useFormContext<AlertFormValues>();
  const [selectedId, setSelectedId] = useState<AlertTemplateId>();
  const templates = getAlertTemplates(community.nation);

  async function confirmReplacement(): Promise<boolean> {
    const { title, message } = getValues();
    const untouchedText = selectedId ? templates[selectedId] : { title: '', message: '' };
    if (title === untouchedText.title && message === untouchedText.message) return true;
    return requestConfirmation({
      title: t('manageAlerts.templates.replaceTitle'),
      message: t('manageAlerts.templates.replaceMessage'),
      confirmLabel: t('manageAlerts.templates.replace'),
    });
  }

  async function applyTemplate(id: AlertTemplateId): Promise<void> {
    if (!(await confirmReplacement())) return;
    setSelectedId(id);
    for (const name of ['severity', 'title', 'message'] as const) {
      setValue(name, templates[id][name], { shouldDirty: true, shouldValidate: true });
    }
  }

  return (
    <FormCard title={t('manageAlerts.templates.title')} description={t('manageAlerts.templates.description')}>
      <ChipGroup
        layout="wrap"
        label={t('manageAlerts.templates.title')}
        options={ALERT_TEMPLATE_IDS.map((id) => ({
          value: id,
          label: t(`manageAlerts.templates.names.${id}`),
          icon: GUIDANCE_ICON_STYLES[id].icon,
        }))}
        value={selectedId}
        onChange={applyTemplate}
      />
    </FormCard>
  );
}
