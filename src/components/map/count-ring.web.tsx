import type { ReactElement } from 'react';

import { usePalette } from '@/hooks/use-palette';

import type { CountRingProps } from './count-ring';

/** Two gradients on one element are much faster to draw than SVG arcs, and a crowded map has dozens of rings. */
export function CountRing({ count, fontSize, segments }: CountRingProps): ReactElement {
  const discColor = usePalette()['on-fill'];
  // The stops are a little apart, which antialiases the edges of the gap that shows the segments.
  const disc = `radial-gradient(${discColor} 14.7px, transparent 15.3px 18.7px, ${discColor} 19.3px)`;
  const segmentStops = segments.map(({ color, start, end }) => `${color} ${start}turn ${end}turn`);
  return (
    <div
      aria-hidden
      className="m-0.5 h-11 w-11 rounded-full border border-scrim/15 bg-clip-padding text-center font-strong leading-[42px] text-scrim forced-color-adjust-none"
      style={{ fontSize, backgroundImage: `${disc}, conic-gradient(${segmentStops.join()})` }}
    >
      {count}
    </div>
  );
}
