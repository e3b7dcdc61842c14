import type { ReactElement } from 'react';

import { usePalette } from '@/hooks/use-palette';
import { createBounds, type Size } from '@domain/map/bounds';
import { calculateGridMetres, type Camera, toScreenPoint } from '@domain/map/camera';

import { Path } from '../../ui/svg';

/** The values from `min` to `max` that are a whole number of steps from `anchor`. */
function listSteps(min: number, max: number, anchor: number, step: number): string[] {
  const first = anchor + Math.ceil((min - anchor) / step) * step;
  return Array.from({ length: Math.ceil((max - first) / step) }, (_, index) => (first + index * step).toFixed(1));
}

interface GridLinesProps {
  camera: Camera;
  layerSize: Size;
  isFaint: boolean;
}

/** Squares of the scale bar's length, aligned on the community's centre. */
export function GridLines({ camera, layerSize, isFaint }: GridLinesProps): ReactElement {
  const palette = usePalette();
  const { minX, minY, maxX, maxY } = createBounds(layerSize);
  const step = calculateGridMetres(camera.scale) * camera.scale;
  const anchor = toScreenPoint(camera, { x: 0, y: 0 });
  const pathData = [
    ...listSteps(minX, maxX, anchor.x, step).map((x) => `M${x} ${minY}V${maxY}`),
    ...listSteps(minY, maxY, anchor.y, step).map((y) => `M${minX} ${y}H${maxX}`),
  ].join('');
  return <Path d={pathData} fill="none" stroke={palette['map-grid']} strokeOpacity={isFaint ? 0.35 : 0.8} />;
}
