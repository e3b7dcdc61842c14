import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';

import { useManagedCommunity } from '../shell/managed-community';
import { buildManagePath, SECTIONS } from '../shell/sections';

export function ImportButton({ kind }: { kind: 'places' | 'contacts' }): ReactElement {
  const { t } = useTranslation();
  const { community } = useManagedCommunity();
  return (
    <Button
      variant="tinted"
      icon={SECTIONS.data.icon}
      label={t('manageContent.import')}
      accessibilityLabel={t('manageContent.importLabel')}
      onPress={() => router.push(`${buildManagePath(community.id, 'data')}?kind=${kind}`)}
      className="self-start"
    />
  );
}
