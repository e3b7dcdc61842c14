import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/common/api-error';
import { Button } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon-tile';

import { PendingQuery } from '../common/pending-query';
import { AuthScreen } from './auth-screen';

interface LinkLoaderProps<Preview> {
  kind: 'invitation' | 'reset';
  fetchPreview: (token: string) => Promise<Preview>;
  children: (preview: Preview, token: string) => ReactElement;
}

/** Checks the single-use token in the URL fragment, which browsers never send to a server or its logs. */
export function LinkLoader<Preview>({ kind, fetchPreview, children }: LinkLoaderProps<Preview>): ReactElement {
  const { t } = useTranslation();
  const { '#': token = '' } = useLocalSearchParams<{ '#'?: string }>();
  const query = useQuery<Preview>({ queryKey: [kind, token], queryFn: () => fetchPreview(token), gcTime: 0 });
  if (query.data) return <Fragment key={token}>{children(query.data, token)}</Fragment>;

  if (hasErrorCode(query.error, 'link_expired') || hasErrorCode(query.error, 'invalid_input')) {
    return (
      <AuthScreen
        title={t('manage.link.expiredTitle')}
        subtitle={t(`manage.${kind}.expired`)}
        emblem={<IconTile icon={Unlink} tone="warning" size="large" />}
      >
        <Button label={t('manage.link.goToSignIn')} onPress={() => router.replace('/manage')} />
      </AuthScreen>
    );
  }
  return (
    <AuthScreen title={t(`manage.${kind}.title`)}>
      <PendingQuery query={query} rowCount={2} />
    </AuthScreen>
  );
}
