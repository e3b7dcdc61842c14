import { Camera, type PermissionResponse } from 'expo-camera';
import { useEffect, useState } from 'react';

import { subscribeToResume } from '@/lib/app-state';
import { hasCamera } from '@/services/camera';

/** After `refused` the system may prompt again. After `blocked` only its settings can grant access. */
type CameraAccess = 'checking' | 'unasked' | 'granted' | 'refused' | 'blocked' | 'unavailable';

async function resolveAccess(readPermission: () => Promise<PermissionResponse>): Promise<CameraAccess> {
  try {
    if (!(await hasCamera())) return 'unavailable';
    const { granted, status, canAskAgain } = await readPermission();
    if (granted) return 'granted';
    if (status === 'undetermined') return 'unasked';
    return canAskAgain ? 'refused' : 'blocked';
  } catch {
    return 'unavailable';
  }
}

/** The camera permission, read again whenever the app returns from the background or from settings. */
export function useCameraAccess(): { access: CameraAccess; requestAccess: () => void } {
  const [access, setAccess] = useState<CameraAccess>('checking');

  useEffect(() => {
    const checkAccess = (): void => void resolveAccess(Camera.getCameraPermissionsAsync).then(setAccess);
    checkAccess();
    return subscribeToResume(checkAccess);
  }, []);

  return { access, requestAccess: () => void resolveAccess(Camera.requestCameraPermissionsAsync).then(setAccess) };
}
