import { type BarcodeScanningResult, type BarcodeSettings, CameraView } from 'expo-camera';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import QrCode from 'lucide-react-native/icons/qr-code';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { usePalette } from '@/hooks/use-palette';
import { getAppServices } from '@/services/app-services';
import { hasTorch } from '@/services/camera';
import { SECOND_MS } from '@domain/common/durations';
import { parseJoinCode } from '@domain/communities/join-code';

import { Button } from '../ui/button';
import { Notice } from '../ui/notice';

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] };
const INVALID_CODE_NOTICE_MS = 4 * SECOND_MS;

function TargetOverlay(): ReactElement {
  const palette = usePalette();
  return (
    <View className="absolute inset-0">
      <Svg width="100%" height="100%" viewBox="0 0 100 100">
        <Path
          d="M0 0h100v100H0zM22 16a6 6 0 0 0-6 6v56a6 6 0 0 0 6 6h56a6 6 0 0 0 6-6V22a6 6 0 0 0-6-6z"
          fillRule="evenodd"
          fill={palette.scrim}
          opacity={0.55}
        />
        <Path
          d="M16 30v-8a6 6 0 0 1 6-6h8M70 16h8a6 6 0 0 1 6 6v8M84 70v8a6 6 0 0 1-6 6h-8M30 84h-8a6 6 0 0 1-6-6v-8"
          fill="none"
          stroke={palette.brass}
          strokeWidth={1.5}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

interface ViewfinderProps {
  /** Called at most once for each mount. */
  onSlugScanned: (slug: string) => void;
  onCameraError: () => void;
}

export function Viewfinder({ onSlugScanned, onCameraError }: ViewfinderProps): ReactElement {
  const { t } = useTranslation();
  const [isTorchAvailable, setIsTorchAvailable] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isCodeInvalid, setIsCodeInvalid] = useState(false);
  const hasScannedSlug = useRef(false);
  const noticeTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => {
    void hasTorch().then(setIsTorchAvailable);
    return () => clearTimeout(noticeTimer.current);
  }, []);

  // The camera reports a code on every frame in which it is visible.
  function handleBarcode({ data }: BarcodeScanningResult): void {
    if (hasScannedSlug.current) return;
    const slug = parseJoinCode(data, getAppServices().serverUrl);
    setIsCodeInvalid(slug === null);
    clearTimeout(noticeTimer.current);
    if (slug === null) {
      noticeTimer.current = setTimeout(() => setIsCodeInvalid(false), INVALID_CODE_NOTICE_MS);
      return;
    }
    hasScannedSlug.current = true;
    onSlugScanned(slug);
  }

  return (
    <View className="gap-3">
      <View
        accessible
        role="img"
        aria-label={t('join.scan.viewfinder')}
        className="aspect-square w-full overflow-hidden rounded-3xl bg-scrim"
      >
        <CameraView
          facing="back"
          enableTorch={isTorchOn}
          barcodeScannerSettings={BARCODE_SETTINGS}
          onBarcodeScanned={handleBarcode}
          onMountError={onCameraError}
          style={StyleSheet.absoluteFill}
        />
        <TargetOverlay />
      </View>
      {isTorchAvailable ? (
        <Button
          variant={isTorchOn ? 'primary' : 'tinted'}
          icon={isTorchOn ? FlashlightOff : Flashlight}
          label={t(isTorchOn ? 'join.scan.torchOff' : 'join.scan.torchOn')}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      ) : null}
      {isCodeInvalid ? (
        <Notice
          isAlert
          tone="warning"
          icon={TriangleAlert}
          title={t('join.invalidCode')}
          message={t('join.scan.invalidCodeHint')}
        />
      ) : (
        <Notice icon={QrCode} message={t('join.scan.instruction')} />
      )}
    </View>
  );
}
