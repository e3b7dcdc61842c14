import { memo, type ReactElement } from 'react';

import { getWorldBounds, toScreenPoint } from '@domain/map/camera';

import { Box } from '../../ui/box';
import { G, Svg } from '../../ui/svg';
import type { MapScene } from '../map-scene';
import { GridLines } from './grid-lines';
import { LabelLayer } from './label-layer';
import { OutlineLayer } from './outline-layer';
import type { MapDrawing } from './use-map-drawing';

const BackgroundLayer = memo(function BackgroundLayer({ drawing }: { drawing: MapDrawing }): ReactElement {
  const { camera, layerSize, shapes } = drawing;
  return (
    <G>
      <GridLines camera={camera} layerSize={layerSize} isFaint={shapes.length > 0} />
      {shapes.length > 0 ? (
        <OutlineLayer shapes={shapes} camera={camera} worldBounds={getWorldBounds(camera, layerSize)} />
      ) : null}
    </G>
  );
});

/** A drawing that was laid out for an earlier scene is moved and scaled to match, without the labels of removed pins. */
export function DrawingLayer({ drawing, scene }: { drawing: MapDrawing; scene: MapScene }): ReactElement {
  const { camera, clusters } = scene;
  const placeIds = new Set(clusters.flatMap(({ pins }) => pins.map(({ place }) => place.id)));
  const labels = drawing.labels.filter(({ cluster }) => !cluster || placeIds.has(cluster.place.id));

  const { x, y } = toScreenPoint(camera, drawing.camera);
  const { width, height } = drawing.layerSize;
  const scale = camera.scale / drawing.camera.scale;
  // React Native misreads a length in exponent notation.
  const [offsetX, offsetY] = [x - width / 2, y - height / 2].map((offset) => offset.toFixed(2));
  const transform = `translateX(${offsetX}px) translateY(${offsetY}px) scale(${scale})`;
  return (
    <Box aria-hidden className="pointer-events-none absolute left-1/2 top-1/2" style={{ width, height, transform }}>
      <Svg width={width} height={height} viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}>
        <BackgroundLayer drawing={drawing} />
        <LabelLayer labels={labels} />
      </Svg>
    </Box>
  );
}
