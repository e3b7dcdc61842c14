import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import type { ImportResult } from '@domain/import/schema';

import { countWrittenRows } from './use-import';

export function listFileProblems({ problems }: ImportResult): string[] {
  return problems.filter(({ row }) => row === null).map(({ message }) => message);
}

export function PreviewSummary({ result }: { result: ImportResult }): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'manageData.preview' });
  if (result.problems.length > 0) {
    const title = t('problems', { count: result.problems.length });
    const message = listFileProblems(result).join('\n\n') || t('problemsHint');
    return <Notice isAlert tone="warning" icon={CircleAlert} title={title} message={message} />;
  }

  const hasSkippedChanges = result.items.some(({ outcome }) => outcome === 'different');
  if (countWrittenRows(result) === 0) {
    return (
      <Notice isAlert title={t('nothingNew')} message={t(hasSkippedChanges ? 'conflictHint' : 'nothingNewHint')} />
    );
  }
  const message = t(hasSkippedChanges ? 'conflictHint' : 'readyHint');
  return <Notice isAlert tone="good" icon={CircleCheck} title={t('ready')} message={message} />;
}
