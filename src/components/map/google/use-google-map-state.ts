import { useEffect, useState } from 'react';
import { z } from 'zod/v3';

import { useSync } from '@/hooks/use-content';
import { getBuildSettings } from '@/lib/build-settings';
import { createPersistedStore } from '@/stores/common/persisted-store';
import { useIsOnline } from '@/stores/connectivity';
import { SECOND_MS } from '@domain/common/durations';

export const GOOGLE_LOAD_TIMEOUT_MS = 8 * SECOND_MS;

const useMapPreferenceStore = createPersistedStore('map', z.object({ prefersGrid: z.boolean() }), {
  prefersGrid: false,
});

export interface GoogleMapState {
  /** Undefined when the build has no key or the device is offline. Android crashes if Google mounts with no key. */
  apiKey: string | undefined;
  /** The grid stays on screen unless this is `loaded`. */
  status: 'off' | 'loading' | 'loaded';
  markLoaded: () => void;
  toggleMap: () => void;
}

export function useGoogleMapState(): GoogleMapState {
  const isOnline = useIsOnline();
  // In a power cut, a device can be connected to a network that has no internet access.
  const { failure } = useSync();
  const apiKey = isOnline && failure !== 'offline' ? getBuildSettings().googleMapsApiKey : undefined;
  const prefersGrid = useMapPreferenceStore((state) => state.prefersGrid);
  const [outcome, setOutcome] = useState<'loaded' | 'timeout' | null>(null);

  const isEnabled = Boolean(apiKey) && !prefersGrid;
  if (!isEnabled && outcome) setOutcome(null);
  const status = !isEnabled || outcome === 'timeout' ? 'off' : (outcome ?? 'loading');

  useEffect(() => {
    if (status !== 'loading') return;
    const timer = setTimeout(() => setOutcome('timeout'), GOOGLE_LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status]);

  function toggleMap(): void {
    useMapPreferenceStore.setState({ prefersGrid: status !== 'off' });
    setOutcome(null);
  }

  return { apiKey, status, markLoaded: () => setOutcome('loaded'), toggleMap };
}
