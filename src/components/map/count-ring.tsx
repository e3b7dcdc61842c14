import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { usePalette } from '@/hooks/use-palette';

import { FixedText } from './fixed-text';

const RING_RADIUS = 17;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

export interface CountRingProps {
  count: number;
  fontSize: number;
  /** `start` and `end` are fractions of the circle, clockwise from the top. */
  segments: { color: string; start: number; end: number }[];
}

export function CountRing({ count, fontSize, segments }: CountRingProps): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden className="h-12 w-12 items-center justify-center">
      <Svg width={44} height={44} viewBox="-22 -22 44 44" style={{ position: 'absolute', left: 2, top: 2 }}>
        <Circle r={22} fill={palette.scrim} fillOpacity={0.15} />
        <Circle r={21} fill={palette['on-fill']} />
        {segments.map(({ color, start, end }) => (
          <Circle
            key={start}
            r={RING_RADIUS}
            fill="none"
            stroke={color}
            strokeWidth={4}
            strokeDasharray={[(end - start) * RING_LENGTH, (1 - end + start) * RING_LENGTH]}
            // A circle's stroke begins a quarter turn after the top.
            strokeDashoffset={(1.25 - start) * RING_LENGTH}
          />
        ))}
      </Svg>
      <FixedText fontSize={fontSize} className="font-strong text-scrim">
        {count}
      </FixedText>
    </View>
  );
}
