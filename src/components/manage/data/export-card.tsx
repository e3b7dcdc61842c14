import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { downloadExport } from '@/api/manage/import-export';
import { saveOrShareFile } from '@/services/file-sharing';
import { readServerClock } from '@/services/server-clock';
import { buildExportFileName, EXPORT_MIME_TYPE } from '@domain/import/export-file';

import { ActionButton } from '../common/action-button';
import { FormCard } from '../form/form-card';
import { useManagedCommunity } from '../shell/managed-community';

export function ExportCard(): ReactElement {
  const { t } = useTranslation();
  const { community } = useManagedCommunity();

  async function exportContent(): Promise<void> {
    await saveOrShareFile({
      fileName: buildExportFileName(community, readServerClock().nowMs),
      mimeType: EXPORT_MIME_TYPE,
      content: await downloadExport(community.id),
    });
  }

  return (
    <FormCard title={t('manageData.export.title')} description={t('manageData.export.description')}>
      <ActionButton
        variant="secondary"
        icon={Download}
        label={t('manageData.export.action')}
        onPress={exportContent}
        className="self-start"
      />
    </FormCard>
  );
}
