import { useEffect, useState } from 'react';
import { z } from 'zod';

import { getBuildSettings } from '@/lib/build-settings';
import { i18n } from '@/lib/i18n';
import { createPersistedStore } from '@/stores/common/persisted-store';
import { useIsOnline } from '@/stores/connectivity';
import { showToast } from '@/stores/toast';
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
  const apiKey = useIsOnline() ? getBuildSettings().googleMapsApiKey : undefined;
  const prefersGrid = useMapPreferenceStore((state) => state.prefersGrid);
  const [outcome, setOutcome] = useState<'loaded' | 'timeout' | null>(null);

  const isEnabled = Boolean(apiKey) && !prefersGrid;
  if (!isEnabled && outcome) setOutcome(null);
  const status = !isEnabled || outcome === 'timeout' ? 'off' : (outcome ?? 'loading');

  useEffect(() => {
    if (status !== 'loading') return;
    const timer = setTimeout(() => {
      setOutcome('timeout');
      showToast(i18n.t('map.googleFailed'));
    }, GOOGLE_LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status]);

  function toggleMap(): void {
    useMapPreferenceStore.setState({ prefersGrid: status !== 'off' });
    setOutcome(null);
  }

  return { apiKey, status, markLoaded: () => setOutcome('loaded'), toggleMap };
}
