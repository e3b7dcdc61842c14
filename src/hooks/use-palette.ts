import { createContext, use } from 'react';

import { type Palette, palettes } from '@domain/common/palette';

export const ColorSchemeContext = createContext<keyof typeof palettes>('light');

/** The current theme's colours, for props that take no class name, such as SVG fills. */
export function usePalette(): Palette {
  return palettes[use(ColorSchemeContext)];
}
