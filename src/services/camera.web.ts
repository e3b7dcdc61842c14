import { CameraView } from 'expo-camera';
import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm';

/** Also false over plain HTTP, where browsers hide the camera. */
export function hasCamera(): Promise<boolean> {
  return CameraView.isAvailableAsync();
}

/** Only a rear camera has a torch. Browsers reveal the direction once the permission is granted. */
export async function hasTorch(): Promise<boolean> {
  const devices: Partial<InputDeviceInfo>[] = await navigator.mediaDevices.enumerateDevices();
  return devices.some((device) => device.getCapabilities?.().facingMode?.includes('environment'));
}

/** Downloads the decoder from our own origin. By default expo-camera would fetch it from a CDN. */
export async function loadQrDecoder(): Promise<void> {
  // The same specifier as expo-camera's own dynamic import, so that the bundler emits one lazy chunk.
  const { BarcodeDetector, prepareZXingModule } = await import('barcode-detector');
  await prepareZXingModule({ overrides: { locateFile: () => decoderUrl }, fireImmediately: true });
  globalThis.BarcodeDetector = BarcodeDetector;
}
