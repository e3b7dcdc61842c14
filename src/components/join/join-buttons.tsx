import { router } from 'expo-router';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '../ui/button';

type JoinButtonProps = Pick<ButtonProps, 'variant' | 'size' | 'className'>;

export function ScanButton(props: JoinButtonProps): ReactElement {
  const { t } = useTranslation();
  return <Button icon={ScanQrCode} label={t('join.scanAction')} onPress={() => router.navigate('/scan')} {...props} />;
}

export function SearchButton(props: JoinButtonProps): ReactElement {
  const { t } = useTranslation();
  return <Button icon={Search} label={t('join.searchAction')} onPress={() => router.navigate('/search')} {...props} />;
}
