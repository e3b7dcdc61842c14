import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/ui/pill';

export function DraftPill(): ReactElement {
  const { t } = useTranslation();
  return <Pill tone="warning" icon={EyeOff} label={t('manageContent.draft')} />;
}
