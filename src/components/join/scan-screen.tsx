import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createLazyComponent } from '../common/lazy-component';
import { Screen } from '../common/screen';

const Scanner = createLazyComponent(() => import('./scanner').then((module) => module.Scanner));

export function ScanScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('join.scanAction')} backHref="/" width="narrow">
      <Scanner />
    </Screen>
  );
}
