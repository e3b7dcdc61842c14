import { z } from 'zod/v3';

import { createPersistedStore } from './common/persisted-store';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
type ThemePreference = (typeof THEME_PREFERENCES)[number];

export const useThemeStore = createPersistedStore('theme', z.object({ preference: z.enum(THEME_PREFERENCES) }), {
  preference: 'system',
});

export function setThemePreference(preference: ThemePreference): void {
  useThemeStore.setState({ preference });
}
