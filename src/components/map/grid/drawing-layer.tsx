import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { type Camera, getWorldBounds, toScreenPoint } from '@domain/map/camera';

import { Svg } from '../../ui/svg';
import { GridLines } from './grid-lines';
import { LabelLayer } from './label-layer';
import { OutlineLayer } from './outline-layer';
import type { MapDrawing } from './use-map-drawing';

const DrawingSvg = memo(function DrawingSvg({ camera, layerSize, shapes, labels }: MapDrawing): ReactElement {
  const { width, height } = layerSize;
  return (
    <Svg width={width} height={height} viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}>
      <GridLines camera={camera} layerSize={layerSize} isFaint={shapes.length > 0} />
      {shapes.length > 0 ? (
        <OutlineLayer shapes={shapes} camera={camera} worldBounds={getWorldBounds(camera, layerSize)} />
      ) : null}
      <LabelLayer labels={labels} />
    </Svg>
  );
});

/** Shows `drawing` as `camera` sees it. One that was laid out for an earlier camera is moved and scaled to match. */
export function DrawingLayer({ drawing, camera }: { drawing: MapDrawing; camera: Camera }): ReactElement {
  const { x, y } = toScreenPoint(camera, drawing.camera);
  const { width, height } = drawing.layerSize;
  const transform = [
    { translateX: x - width / 2 },
    { translateY: y - height / 2 },
    { scale: camera.scale / drawing.camera.scale },
  ];
  return (
    <View aria-hidden className="pointer-events-none absolute left-1/2 top-1/2" style={{ width, height, transform }}>
      <DrawingSvg {...drawing} />
    </View>
  );
}
