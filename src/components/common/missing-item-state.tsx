import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { navigateFromRoot } from '@/lib/navigation';

import { Button } from '../ui/button';
import { EmptyState } from './empty-state';

const LIST_PATHS = { alerts: '/', news: '/news', events: '/events', prepare: '/prepare' };

/** Reports that a detail screen's item does not exist, and links to the list for `kind`. */
export function MissingItemState({ kind }: { kind: keyof typeof LIST_PATHS }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState icon={SearchX} title={t(`${kind}.missing.title`)} message={t(`${kind}.missing.message`)}>
      <Button label={t(`${kind}.missing.action`)} onPress={() => navigateFromRoot(LIST_PATHS[kind])} />
    </EmptyState>
  );
}
