import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getAppServices } from '@/services/app-services';
import { shareText } from '@/stores/device-actions';
import { buildPublicItemUrl } from '@domain/communities/join-code';

import { IconButton } from '../ui/icon-button';

interface ShareItemButtonProps {
  kind: 'news' | 'events';
  item: { id: string; title: string };
  slug: string;
}

/** Shares the item's public page, which the recipient can read without the app. */
export function ShareItemButton({ kind, item, slug }: ShareItemButtonProps): ReactElement {
  const { t } = useTranslation();
  const url = buildPublicItemUrl(getAppServices().serverUrl, slug, kind, item.id);
  return <IconButton icon={Share2} label={t(`${kind}.share`)} onPress={() => shareText(`${item.title}\n${url}`)} />;
}
