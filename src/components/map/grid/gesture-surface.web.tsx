import { createUseGesture, dragAction, pinchAction, wheelAction } from '@use-gesture/react';
import { type KeyboardEvent, type ReactElement, useLayoutEffect, useRef } from 'react';

import { useReducedMotion } from '@/hooks/use-reduced-motion';
import { type Camera, interpolateCamera, panCamera, toScreenPoint, ZOOM_STEP, zoomCamera } from '@domain/map/camera';
import type { Point } from '@domain/places/geometry';

import { CAMERA_ANIMATION_MS, DRAG_THRESHOLD, type GestureSurfaceProps } from './surface-props';

const WHEEL_PIXELS_PER_ZOOM_STEP = 240;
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

// A fraction of the download of Gesture Handler and Reanimated, and it handles the wheel.
const useMapGestures = createUseGesture([dragAction, pinchAction, wheelAction]);

function transformLayer(layer: HTMLElement | null, layoutCamera: Camera, liveCamera: Camera): void {
  const { x, y } = toScreenPoint(liveCamera, layoutCamera);
  layer?.style.setProperty('transform', `translate(${x}px, ${y}px) scale(${liveCamera.scale / layoutCamera.scale})`);
}

function toSurfacePoint(surface: HTMLElement | null, clientX: number, clientY: number): Point {
  const { left, top, width, height } = surface?.getBoundingClientRect() ?? new DOMRect();
  return { x: clientX - left - width / 2, y: clientY - top - height / 2 };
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

  function updateGesture(liveCamera: Camera, isLast: boolean): void {
    isGestureActiveRef.current = !isLast;
    liveCameraRef.current = liveCamera;
    transformLayer(layerRef.current, camera, liveCamera);
    if (isLast) onCameraChange(liveCamera);
  }

  useMapGestures(
    {
      onDrag: ({ delta: [x, y], tap, pinching, last }) => {
        if (!tap && !pinching) updateGesture(panCamera(liveCameraRef.current, last ? { x: 0, y: 0 } : { x, y }), last);
      },
      onPinch: ({ origin, movement: [factor], memo, last }) => {
        const focus = toSurfacePoint(surfaceRef.current, ...origin);
        const previous: { focus: Point; factor: number } = memo ?? { focus, factor: 1 };
        const offset = { x: focus.x - previous.focus.x, y: focus.y - previous.focus.y };
        updateGesture(zoomCamera(panCamera(liveCameraRef.current, offset), factor / previous.factor, focus), last);
        return { focus, factor };
      },
      onWheel: ({ event, delta: [, deltaY], ctrlKey, last }) => {
        // With Ctrl held, the pinch gesture takes the wheel.
        if (ctrlKey) return;
        if (!last) event.preventDefault();
        const factor = last ? 1 : ZOOM_STEP ** (-deltaY / WHEEL_PIXELS_PER_ZOOM_STEP);
        const focus = toSurfacePoint(surfaceRef.current, event.clientX, event.clientY);
        updateGesture(zoomCamera(liveCameraRef.current, factor, focus), last);
      },
    },
    {
      target: surfaceRef,
      eventOptions: { passive: false },
      drag: { filterTaps: true, tapsThreshold: DRAG_THRESHOLD, pointer: { keys: false } },
      wheel: { enabled: !isEmbedded },
    }
  );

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
      onClick={(event) => onPress(toSurfacePoint(surfaceRef.current, event.clientX, event.clientY))}
      style={{ position: 'absolute', inset: 0, overflow: 'clip', touchAction: 'none', cursor: 'grab' }}
    >
      <div
        ref={layerRef}
        className="select-none"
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
