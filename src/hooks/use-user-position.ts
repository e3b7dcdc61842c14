import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useMemo, useState } from 'react';

import { subscribeToResume } from '@/lib/app-state';
import { deviceLocation } from '@/services/location/device-location';
import { MINUTE_MS } from '@domain/common/durations';
import type { Coordinates } from '@domain/places/geometry';

/** With no network assistance, a first satellite fix can take most of a minute. */
const POSITION_TIMEOUT_MS = MINUTE_MS;

/** `locating`, `denied` and `unavailable` occur only after `requestPosition`. */
export type PositionStatus = 'idle' | 'locating' | 'located' | 'denied' | 'unavailable';

export interface UserPosition {
  position: Coordinates | null;
  status: PositionStatus;
  /** Prompts for permission if needed, so call it only from a press. Resolves with null on failure. */
  requestPosition: () => Promise<Coordinates | null>;
}

function readFirstPosition(): Promise<Coordinates | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => finishWatch(null), POSITION_TIMEOUT_MS);
    const stopWatch = deviceLocation.watchPosition(finishWatch, () => finishWatch(null));

    function finishWatch(position: Coordinates | null): void {
      clearTimeout(timer);
      stopWatch();
      resolve(position);
    }
  });
}

/**
 * Tracks the device while the calling screen is focused and permission is granted. It never prompts by itself. The
 * position is held only in memory.
 */
export function useUserPosition(): UserPosition {
  const isFocused = useIsFocused();
  const [hasPermission, setHasPermission] = useState(false);
  const [position, setPosition] = useState<Coordinates | null>(null);
  const [requestStatus, setRequestStatus] = useState<PositionStatus>('idle');
  const [resumeCount, setResumeCount] = useState(0);

  // While the app was in the background, the user may have moved or changed the permission.
  useEffect(() => subscribeToResume(() => setResumeCount((count) => count + 1)), []);

  useEffect(() => {
    if (isFocused) deviceLocation.hasPermission().then(setHasPermission, () => setHasPermission(false));
  }, [isFocused, resumeCount]);

  useEffect(() => {
    if (!isFocused || !hasPermission) return;
    const stopWatch = deviceLocation.watchPosition(setPosition, () => setPosition(null));
    return () => {
      stopWatch();
      // A stale position would name the wrong defibrillator as the nearest.
      setPosition(null);
    };
  }, [isFocused, hasPermission, resumeCount]);

  const requestPosition = useCallback(async () => {
    setRequestStatus('locating');
    const isGranted = await deviceLocation.requestPermission().catch(() => false);
    setHasPermission(isGranted);
    if (!isGranted) {
      setRequestStatus('denied');
      return null;
    }

    const firstPosition = await readFirstPosition();
    if (firstPosition) setPosition(firstPosition);
    setRequestStatus(firstPosition ? 'idle' : 'unavailable');
    return firstPosition;
  }, []);

  const status = position ? 'located' : requestStatus;
  return useMemo(() => ({ position, status, requestPosition }), [position, status, requestPosition]);
}
