import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { NewsArchive } from '@/stores/news-archive';

import { Button } from '../ui/button';
import { Notice } from '../ui/notice';
import { Text } from '../ui/text';

export function OlderNewsFooter({
  pages,
  isLoading,
  failure,
  onLoad,
}: NewsArchive & { onLoad: () => void }): ReactElement {
  const { t } = useTranslation();
  if (pages && !pages.nextCursor) {
    return (
      <Text variant="secondary" className="py-3 text-center">
        {t('news.older.end')}
      </Text>
    );
  }
  return (
    <>
      {failure ? <Notice isAlert tone="warning" message={t(`news.older.${failure}`)} /> : null}
      <Button variant="secondary" label={t('news.older.action')} isLoading={isLoading} onPress={onLoad} />
    </>
  );
}
