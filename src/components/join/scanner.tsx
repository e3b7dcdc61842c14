import { router, useIsFocused } from 'expo-router';
import CameraIcon from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCameraAccess } from '@/hooks/use-camera-access';
import { loadQrDecoder } from '@/services/camera';

import { EmptyState } from '../common/empty-state';
import { createLazyComponent } from '../common/lazy-component';
import { OpenSettingsButton } from '../common/open-settings-button';
import { Button } from '../ui/button';
import { SearchButton } from './join-buttons';
import { Viewfinder } from './viewfinder';

const ViewfinderWithDecoder = createLazyComponent(() => loadQrDecoder().then(() => Viewfinder));

export function Scanner(): ReactElement | null {
  const { t } = useTranslation();
  const { access, requestAccess } = useCameraAccess();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const isFocused = useIsFocused();

  if (access === 'checking') return null;

  if (access === 'unasked') {
    return (
      <EmptyState icon={ScanQrCode} title={t('join.scan.unasked.title')} message={t('join.scan.unasked.message')}>
        <Button icon={CameraIcon} label={t('join.scan.useCamera')} onPress={requestAccess} />
        <SearchButton variant="secondary" />
      </EmptyState>
    );
  }

  if (access === 'refused' || access === 'blocked') {
    return (
      <EmptyState
        icon={CameraOff}
        tone="warning"
        title={t('join.scan.denied.title')}
        message={t('join.scan.denied.message')}
      >
        <SearchButton />
        <OpenSettingsButton permission="camera" variant="secondary" />
        {access === 'refused' ? (
          <Button variant="ghost" label={t('join.scan.tryAgain')} onPress={requestAccess} />
        ) : null}
      </EmptyState>
    );
  }

  if (access === 'unavailable' || hasCameraFailed) {
    return (
      <EmptyState
        icon={CameraOff}
        title={t('join.scan.unavailable.title')}
        message={t('join.scan.unavailable.message')}
      >
        <SearchButton />
        {hasCameraFailed ? (
          <Button variant="ghost" label={t('join.scan.tryAgain')} onPress={() => setHasCameraFailed(false)} />
        ) : null}
      </EmptyState>
    );
  }

  return (
    <View className="gap-3">
      {/* Unmounting releases the camera while another screen covers this one. */}
      {isFocused ? (
        <ViewfinderWithDecoder
          onSlugScanned={(slug) => router.navigate(`/join/${slug}`)}
          onCameraError={() => setHasCameraFailed(true)}
        />
      ) : null}
      <SearchButton variant="secondary" />
    </View>
  );
}
