import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { usePalette } from '@/hooks/use-palette';
import type { ColorToken } from '@domain/common/palette';

interface Placement {
  x: number;
  y: number;
  scale: number;
}

const STARS: Placement[] = [
  { x: -390, y: 30, scale: 1.2 },
  { x: -270, y: 54, scale: 1 },
  { x: -168, y: 28, scale: 1.3 },
  { x: -118, y: 58, scale: 0.9 },
  { x: -72, y: 16, scale: 1 },
  { x: 66, y: 12, scale: 1.2 },
  { x: 92, y: 62, scale: 0.9 },
  { x: 176, y: 70, scale: 1.1 },
  { x: 290, y: 26, scale: 1.3 },
];
const TREES: Placement[] = [
  { x: -350, y: 186, scale: 1.1 },
  { x: -322, y: 184, scale: 0.8 },
  { x: -196, y: 182, scale: 1.15 },
  { x: -112, y: 168, scale: 1.05 },
  { x: 50, y: 166, scale: 1.15 },
  { x: 128, y: 172, scale: 0.9 },
  { x: 204, y: 184, scale: 1.1 },
  { x: 330, y: 188, scale: 1 },
];
const COTTAGES: (Placement & { doorColor: ColorToken })[] = [
  { x: -256, y: 184, scale: 0.85, doorColor: 'warning' },
  { x: -152, y: 180, scale: 0.82, doorColor: 'good' },
  { x: -77, y: 177, scale: 1, doorColor: 'info' },
  { x: 88, y: 178, scale: 1, doorColor: 'urgent' },
  { x: 162, y: 181, scale: 0.78, doorColor: 'info' },
  { x: 266, y: 186, scale: 0.9, doorColor: 'good' },
];

function buildTransform({ x, y, scale }: Placement): string {
  return `translate(${x} ${y}) scale(${scale})`;
}

function Cottage({ doorColor, ...placement }: Placement & { doorColor: ColorToken }): ReactElement {
  const palette = usePalette();
  return (
    <G transform={buildTransform(placement)}>
      <Path d="M-28 0v-27h56V0zM12-52h7v12h-7z" fill={palette['on-hero-muted']} />
      <Path d="M-32-25l9-20h46l9 20z" fill={palette.outline} />
      <Path d="M-22-19h10v10h-10zM12-19h10v10H12z" fill={palette.brass} />
      <Path d="M-17-19v10M-22-14h10M17-19v10M12-14h10" stroke={palette.neutral} />
      <Rect x={-5} y={-19} width={10} height={19} fill={palette[doorColor]} />
    </G>
  );
}

function Hall(): ReactElement {
  const palette = usePalette();
  return (
    <G transform="translate(0 176)" strokeLinecap="round" strokeLinejoin="round">
      <Circle cy={-112} r={56} fill={palette['on-hero']} opacity={0.04} />
      <Path d="M-36 0v-54l20-24v-50l16-16 16 16v50l20 24V0z" fill={palette['on-hero']} />
      <Path d="M-21-125L0-146l21 21M-41-50l23-28M41-50L18-78" fill="none" stroke={palette.outline} strokeWidth={5} />
      <Path d="M-11-94v-22a11 11 0 0 1 22 0v22z" fill={palette['hero-deep']} />
      <Path
        d="M0-121c4 0 5.5 3 5.5 7s1 7 3 10h-17c2-3 3-6 3-10s1.5-7 5.5-7zM-2.5-102.5h5a2.5 2.5 0 0 1-5 0z"
        fill={palette.brass}
      />
      <Path d="M27-120q4 8 0 16M-27-120q-4 8 0 16" fill="none" stroke={palette.brass} strokeWidth={2.5} />
      <Path
        d="M36-126q7 14 0 28M-36-126q-7 14 0 28"
        fill="none"
        stroke={palette.brass}
        strokeWidth={2.5}
        opacity={0.55}
      />
      <Circle cy={-62} r={7} fill={palette.brass} />
      <Path
        d="M-10 0v-26a10 10 0 0 1 20 0V0zM-28-16v-16a4.5 4.5 0 0 1 9 0v16zM19-16v-16a4.5 4.5 0 0 1 9 0v16z"
        fill={palette.brass}
      />
      <Path d="M-7-62H7M0-69v14M0-36V-1" stroke={palette['on-hero']} strokeWidth={1.2} />
      <Path d="M-10 0h20l26 40h-72z" fill={palette.brass} opacity={0.22} />
    </G>
  );
}

interface VillageIllustrationProps {
  height: number;
  /** The surface beneath the picture, which its foreground joins. */
  groundColor: ColorToken;
}

/** A village at dusk around a hall with a bellcote. A narrow container crops its sides. */
export function VillageIllustration({ height, groundColor }: VillageIllustrationProps): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden className="-mb-px">
      <Svg width="100%" height={height} viewBox="-500 0 1000 210" preserveAspectRatio="xMidYMax slice">
        {STARS.map(({ x, y, scale }) => (
          <Circle key={x} cx={x} cy={y} r={scale} fill={palette['on-hero-muted']} />
        ))}
        <Path d="M134 18a15 15 0 1 0 16 21 13 13 0 0 1-16-21z" fill={palette['on-hero-muted']} />
        <Path
          d="M-500 120q80-50 170-14t170-16q40-16 100 12t130 6 130-4 150-6 150 22v90h-1000z"
          fill={palette['hero-raised']}
        />
        <Path d="M-500 184Q-250 176-130 164T130 166 500 186v24h-1000z" fill={palette['hero-deep']} />
        {TREES.map((tree) => (
          <Path
            key={tree.x}
            transform={buildTransform(tree)}
            d="M0-58l11 20H6l10 17H9L20-4H2v8h-4v-8h-18l11-17h-7l10-17h-5z"
            fill={palette['hero-deep']}
          />
        ))}
        {COTTAGES.map((cottage) => (
          <Cottage key={cottage.x} {...cottage} />
        ))}
        <Hall />
        <Path d="M-500 204Q-260 184-60 199T500 196v15h-1000z" fill={palette[groundColor]} />
      </Svg>
    </View>
  );
}
