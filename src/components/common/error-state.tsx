import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FailureKind } from '@/api/common/api-error';

import { Button } from '../ui/button';
import { EmptyState } from './empty-state';

interface ErrorStateProps {
  failure: FailureKind;
  onRetry: () => void;
  isRetrying?: boolean;
  /** Replaces the standard sentence for `failure`. */
  message?: string;
}

/** For a failed load with nothing to show. Where content is already on screen, keep it and use a banner. */
export function ErrorState({ failure, onRetry, isRetrying, message }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={failure === 'offline' ? WifiOff : CircleAlert}
      tone="warning"
      title={t(`common.${failure}.title`)}
      message={message ?? t(`common.${failure}.message`)}
    >
      <Button icon={RefreshCw} label={t('common.retry')} isLoading={isRetrying} onPress={onRetry} />
    </EmptyState>
  );
}
