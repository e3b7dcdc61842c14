import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { usePalette } from '@/hooks/use-palette';

/** The bell under a gable, on its tile. The paths match assets/brand/mark.svg. */
export function BrandMark({ size }: { size: number }): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-10 -10 84 84">
        <Rect x={-10} y={-10} width={84} height={84} rx={20} fill={palette['hero-raised']} />
        <Path
          fill={palette['on-hero']}
          d="M30.1 6.7a3 3 0 0 1 3.8 0l24 20a3 3 0 0 1-3.8 4.6L32 12.9 9.9 31.3a3 3 0 0 1-3.8-4.6z"
        />
        <Path
          fill={palette.brass}
          d="M32 19.5a2.5 2.5 0 0 1 2.5 2.5v1.3c4.7 1.1 7.5 5 7.8 10.2.3 5.6 1.3 9.2 5.2 12.7 1.5 1.4.6 3.8-1.4 3.8H17.9c-2 0-2.9-2.4-1.4-3.8 3.9-3.5 4.9-7.1 5.2-12.7.3-5.2 3.1-9.1 7.8-10.2V22a2.5 2.5 0 0 1 2.5-2.5z"
        />
        <Path fill={palette['on-hero']} d="M27 52.5h10a5 5 0 0 1-10 0z" />
      </Svg>
    </View>
  );
}
