import type { ReactElement } from 'react';

import { usePalette } from '@/hooks/use-palette';
import type { Bounds } from '@domain/map/bounds';
import type { Camera } from '@domain/map/camera';
import { AREA_KINDS, type FeatureKind, LINE_KINDS } from '@domain/outline/schema';
import { buildPathData, type OutlineShape } from '@domain/outline/shapes';

import { G, Path } from '../../ui/svg';
import { AREA_COLORS, calculateLineWidth, LINE_STYLES } from './outline-styles';

const EDGE_WIDTH = 0.9;

interface OutlineLayerProps {
  shapes: OutlineShape[];
  camera: Camera;
  worldBounds: Bounds;
}

/** One SVG path for each kind of feature, however many shapes it has. */
export function OutlineLayer({ shapes, camera, worldBounds }: OutlineLayerProps): ReactElement {
  const palette = usePalette();

  function buildKindPath(kind: FeatureKind): string {
    const kindShapes = shapes.filter((shape) => shape.kind === kind);
    return buildPathData(kindShapes, camera, worldBounds);
  }

  const areas = AREA_KINDS.map((kind) => ({ kind, pathData: buildKindPath(kind) })).filter(({ pathData }) => pathData);
  const lines = LINE_KINDS.map((kind) => ({
    ...LINE_STYLES[kind],
    key: kind,
    pathData: buildKindPath(kind),
    width: calculateLineWidth(LINE_STYLES[kind], camera.scale),
  })).filter(({ pathData }) => pathData);
  // Every road's edge lies beneath every road's surface, so that junctions merge.
  const strokes = [
    ...lines.filter(({ edgeColor }) => !edgeColor),
    ...lines.flatMap(({ edgeColor, ...line }) =>
      edgeColor ? { ...line, key: `${line.key}-edge`, color: edgeColor, width: line.width + 2 * EDGE_WIDTH } : []
    ),
    ...lines.filter(({ edgeColor }) => edgeColor),
  ];

  return (
    <G>
      {areas.map(({ kind, pathData }) => (
        <Path key={kind} d={pathData} fill={palette[AREA_COLORS[kind]]} />
      ))}
      {strokes.map(({ key, pathData, color, width, dashPattern }) => (
        <Path
          key={key}
          d={pathData}
          fill="none"
          stroke={palette[color]}
          strokeWidth={width}
          strokeDasharray={dashPattern}
          strokeLinecap={dashPattern ? 'butt' : 'round'}
          strokeLinejoin="round"
        />
      ))}
    </G>
  );
}
