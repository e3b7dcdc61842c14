import path from 'node:path';

import nativeWindPreset from 'nativewind/preset';
import type { Config } from 'tailwindcss';
import defaultTheme from 'tailwindcss/defaultTheme';
import plugin from 'tailwindcss/plugin';

import { type Palette, palettes } from './domain/common/palette';

function toRgbChannels(hexColor: string): string {
  return [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16)).join(' ');
}

function toCssVariables(palette: Palette): Record<string, string> {
  return Object.fromEntries(Object.entries(palette).map(([token, color]) => [`--${token}`, toRgbChannels(color)]));
}

const colors = Object.fromEntries(
  Object.keys(palettes.light).map((token) => [token, `rgb(var(--${token}) / <alpha-value>)`])
);

// Spacing is in pixels and type in rem, so a larger text setting enlarges only text, as it does on a phone.
const spacing = Object.fromEntries(
  Object.keys(defaultTheme.spacing).map((step) => [step, step === 'px' ? '1px' : `${Number(step) * 4}px`])
);

const config: Config = {
  darkMode: 'class',
  // Absolute, because Metro also runs from dev/.
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}')],
  presets: [nativeWindPreset],
  future: { hoverOnlyWhenSupported: true },
  // Otherwise a browser resolves 50 custom properties for every element that it styles.
  experimental: { optimizeUniversalDefaults: true },
  // These serve only `bg-opacity-*` and the like, and would set a custom property on every coloured element.
  corePlugins: { backgroundOpacity: false, borderOpacity: false, textOpacity: false },
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    spacing,
    borderRadius: {
      none: '0px',
      sm: '4px',
      md: '6px',
      lg: '8px',
      xl: '12px',
      '2xl': '16px',
      '3xl': '24px',
      full: '9999px',
    },
    // One family per weight: Android does not select among custom font files by weight.
    fontFamily: {
      regular: ['Inter-Regular', 'system-ui', 'sans-serif'],
      strong: ['Inter-SemiBold', 'system-ui', 'sans-serif'],
    },
    extend: { maxWidth: { dialog: '480px', reading: '760px', wide: '1080px' } },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({ ':root': toCssVariables(palettes.light), '.dark:root': toCssVariables(palettes.dark) })
    ),
  ],
};

export default config;
