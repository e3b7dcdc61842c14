import { type KeyboardEvent, type ReactElement, useLayoutEffect, useRef } from 'react';

import { useReducedMotion } from '@/hooks/use-reduced-motion';
import type { Size } from '@domain/map/bounds';
import { type Camera, interpolateCamera, panCamera, toScreenPoint, ZOOM_STEP, zoomCamera } from '@domain/map/camera';

import { CAMERA_ANIMATION_MS, type GestureSurfaceProps } from './surface-props';
import { useBrowserGestures } from './use-browser-gestures';

const KEY_PAN_PIXELS = 96;

const KEY_ACTIONS: Record<string, (camera: Camera) => Camera> = {
  ArrowLeft: (camera) => panCamera(camera, { x: KEY_PAN_PIXELS, y: 0 }),
  ArrowRight: (camera) => panCamera(camera, { x: -KEY_PAN_PIXELS, y: 0 }),
  ArrowUp: (camera) => panCamera(camera, { x: 0, y: KEY_PAN_PIXELS }),
  ArrowDown: (camera) => panCamera(camera, { x: 0, y: -KEY_PAN_PIXELS }),
  '+': (camera) => zoomCamera(camera, ZOOM_STEP),
  '=': (camera) => zoomCamera(camera, ZOOM_STEP),
  '-': (camera) => zoomCamera(camera, 1 / ZOOM_STEP),
};

/**
 * One viewport past each edge, which a drag across the whole map does not exhaust. A layout during the drag would drop
 * frames, whereas a browser rasterises only the tiles near the view.
 */
export function calculateLayerSize({ width, height }: Size): Size {
  return { width: 3 * width, height: 3 * height };
}

function transformLayer(layer: HTMLElement | null, layoutCamera: Camera, liveCamera: Camera): void {
  const { x, y } = toScreenPoint(liveCamera, layoutCamera);
  layer?.style.setProperty('transform', `translate(${x}px, ${y}px) scale(${liveCamera.scale / layoutCamera.scale})`);
}

export function GestureSurface({
  label,
  camera,
  viewport,
  layerSize,
  isEmbedded,
  onCameraChange,
  onPress,
  children,
}: GestureSurfaceProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const surfaceRef = useRef<HTMLDivElement>(null);
  const layerRef = useRef<HTMLDivElement>(null);
  const liveCameraRef = useRef(camera);
  const isGestureActiveRef = useRef(false);

  useLayoutEffect(() => {
    const startCamera = liveCameraRef.current;
    const startMs = performance.now();
    let frameId = 0;

    function drawFrame(): void {
      const isAnimated = !isMotionReduced && !isGestureActiveRef.current && startCamera !== camera;
      const progress = isAnimated ? (performance.now() - startMs) / CAMERA_ANIMATION_MS : 1;
      if (!isGestureActiveRef.current) liveCameraRef.current = interpolateCamera(startCamera, camera, progress);
      transformLayer(layerRef.current, camera, liveCameraRef.current);
      if (progress < 1) frameId = requestAnimationFrame(drawFrame);
    }

    drawFrame();
    return () => cancelAnimationFrame(frameId);
  }, [camera, isMotionReduced]);

  const gestureHandlers = useBrowserGestures({
    surfaceRef,
    isEmbedded,
    onPress,
    onMove: (moveCamera) => {
      isGestureActiveRef.current = true;
      liveCameraRef.current = moveCamera(liveCameraRef.current);
      transformLayer(layerRef.current, camera, liveCameraRef.current);
    },
    onEnd: () => {
      isGestureActiveRef.current = false;
      onCameraChange(liveCameraRef.current);
    },
  });

  function handleKeyDown(event: KeyboardEvent): void {
    const moveCamera = KEY_ACTIONS[event.key];
    if (!moveCamera || event.ctrlKey || event.metaKey || event.altKey) return;
    event.preventDefault();
    // A focused marker may be about to leave the view.
    surfaceRef.current?.focus();
    onCameraChange(moveCamera(camera));
  }

  return (
    <div
      ref={surfaceRef}
      role="group"
      aria-label={label}
      aria-keyshortcuts="ArrowUp ArrowDown ArrowLeft ArrowRight = -"
      tabIndex={0}
      onKeyDown={handleKeyDown}
      {...gestureHandlers}
      style={{ position: 'absolute', inset: 0, overflow: 'clip', touchAction: 'none', cursor: 'grab' }}
    >
      {/* Clipped and filled, for a constant size: a resize would fix Chromium's raster scale partway through a zoom. */}
      <div
        ref={layerRef}
        className="select-none overflow-clip bg-map-land"
        style={{
          position: 'absolute',
          left: (viewport.width - layerSize.width) / 2,
          top: (viewport.height - layerSize.height) / 2,
          ...layerSize,
          willChange: 'transform',
        }}
      >
        {children}
      </div>
    </div>
  );
}
