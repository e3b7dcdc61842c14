import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../common/screen';

/** The placeholder for a manager screen that is still loading, has failed to load or is not permitted. */
export function GateScreen({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.managerArea')} backHref="/">
      {children}
    </Screen>
  );
}
