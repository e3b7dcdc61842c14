import { useLocalSearchParams } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '@/api/common/api-error';
import { Screen } from '@/components/common/screen';
import { SkeletonList } from '@/components/common/skeleton-list';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';

import { ConnectionNotice } from '../common/connection-notice';
import { describeError } from '../common/describe-error';
import { useDiscardGuard } from '../form/use-discard-guard';
import { useManagedCommunity } from '../shell/managed-community';
import { buildManagePath } from '../shell/sections';
import { ColumnsSection } from './columns-section';
import { ExportCard } from './export-card';
import { FileCard } from './file-card';
import { PreviewSection } from './preview-section';
import { listFileProblems, PreviewSummary } from './preview-summary';
import { SaveButton } from './save-button';
import { useImport } from './use-import';

function PreviewFailure({ error, onRetry }: { error: Error; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const isRefusal = error instanceof ApiError && error.status < 500 && error.status !== 401;
  const title = t(isRefusal ? 'manageData.file.refused' : 'manageData.file.unchecked');
  return (
    <Notice isAlert tone="urgent" icon={CircleAlert} title={title} message={describeError(error)}>
      {isRefusal ? null : <Button variant="secondary" label={t('common.retry')} onPress={onRetry} />}
    </Notice>
  );
}

export function DataScreen(): ReactElement {
  const { t } = useTranslation();
  const { community, role } = useManagedCommunity();
  const params = useLocalSearchParams<{ kind?: string }>();
  const importer = useImport(params.kind === 'contacts' ? 'contacts' : 'places');
  const { file, result, error } = importer;
  useDiscardGuard(file ? 'unsaved' : undefined);

  return (
    <Screen
      title={t('manage.sections.data')}
      backHref={buildManagePath(community.id)}
      footer={result ? <SaveButton importer={importer} result={result} /> : undefined}
    >
      <ConnectionNotice />
      <FileCard importer={importer} />
      {error ? <PreviewFailure error={error} onRetry={importer.retryPreview} /> : null}
      {file && !result && !error ? <SkeletonList rowCount={3} /> : null}
      {result ? <PreviewSummary result={result} /> : null}
      {result ? <ColumnsSection importer={importer} result={result} /> : null}
      {result && listFileProblems(result).length === 0 ? <PreviewSection importer={importer} result={result} /> : null}
      {role === 'admin' && !file ? <ExportCard /> : null}
    </Screen>
  );
}
