import type { ReactElement } from 'react';

import type { CountRingProps } from './count-ring';

/** A gradient beneath a disc takes far fewer elements than SVG arcs, and a crowded map draws dozens of rings. */
export function CountRing({ count, fontSize, segments }: CountRingProps): ReactElement {
  const colorStops = segments.map(({ color, start, end }) => `${color} ${start}turn ${end}turn`);
  return (
    <div
      aria-hidden
      className="m-[3px] h-[42px] w-[42px] rounded-full border-2 border-on-fill p-1 outline outline-1 outline-scrim/15"
      style={{
        backgroundImage: `conic-gradient(${colorStops.join()})`,
        backgroundClip: 'padding-box',
        forcedColorAdjust: 'none',
      }}
    >
      <div className="rounded-full bg-on-fill text-center font-strong leading-[30px] text-scrim" style={{ fontSize }}>
        {count}
      </div>
    </div>
  );
}
