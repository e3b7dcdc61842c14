import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { navigateFromRoot } from '@/lib/navigation';

import { EmptyState } from '../common/empty-state';
import { Screen } from '../common/screen';
import { Button } from '../ui/button';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.notFound.title')} backHref="/">
      <EmptyState icon={Signpost} title={t('common.notFound.heading')} message={t('common.notFound.message')}>
        <Button label={t('common.notFound.action')} onPress={() => navigateFromRoot('/')} />
      </EmptyState>
    </Screen>
  );
}
