import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { usePalette } from '@/hooks/use-palette';

/** Decorates the bottom edge of a slate hero. Render it before the content that it lies behind. */
export function HeroHills(): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden className="absolute inset-x-0 bottom-0 web:-z-10">
      <Svg width="100%" height={56} viewBox="0 0 400 56" preserveAspectRatio="none">
        <Path d="M0 44q70-14 150-4T290 12t110 4v40H0z" fill={palette['hero-raised']} opacity={0.55} />
        <Path d="M0 48q90 10 190-2t210-6v16H0z" fill={palette['hero-deep']} />
      </Svg>
    </View>
  );
}
