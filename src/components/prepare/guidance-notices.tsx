import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useContentEntry } from '@/hooks/use-content';
import { navigateFromRoot } from '@/lib/navigation';
import { useCurrentFollow } from '@/stores/follows/store';

import { EmptyState } from '../common/empty-state';
import { Button } from '../ui/button';
import { Notice } from '../ui/notice';

/** Explains why the guidance on screen will not be updated, or will not be there offline. */
export function GuidanceNotice(): ReactElement | null {
  const { t } = useTranslation();
  const follow = useCurrentFollow();
  const entry = useContentEntry('guidance');
  if (!entry) return null;
  if (follow?.isDeleted) return <Notice title={t('common.communityUnavailable')} message={t('prepare.deleted')} />;
  if (entry.isStored) return null;
  return (
    <Notice
      tone="warning"
      icon={CircleAlert}
      title={t('prepare.storageFull.title')}
      message={t('prepare.storageFull.message')}
    />
  );
}

export function NotFollowingState(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState icon={ShieldCheck} title={t('prepare.notFollowing.title')} message={t('prepare.notFollowing.message')}>
      <Button label={t('prepare.notFollowing.action')} onPress={() => navigateFromRoot('/')} />
    </EmptyState>
  );
}
