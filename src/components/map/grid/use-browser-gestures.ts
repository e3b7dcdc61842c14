import { type DOMAttributes, type PointerEvent, type RefObject, useEffect, useEffectEvent, useRef } from 'react';

import { calculateBounds, getBoundsCentre, getBoundsSize, measureDistance } from '@domain/map/bounds';
import { type Camera, panCamera, ZOOM_STEP, zoomCamera } from '@domain/map/camera';
import type { Point } from '@domain/places/geometry';

import { DRAG_THRESHOLD } from './surface-props';

const WHEEL_PIXELS_PER_ZOOM_STEP = 240;
/** A trackpad pinch arrives as small wheel events with `ctrlKey` set. */
const PINCH_PIXELS_PER_ZOOM_STEP = 80;
const WHEEL_END_DELAY_MS = 140;
/** A click this soon after a drag is the release of that drag. */
const CLICK_SUPPRESSION_MS = 50;

interface BrowserGestureOptions {
  surfaceRef: RefObject<HTMLElement | null>;
  isEmbedded: boolean;
  onMove: (moveCamera: (camera: Camera) => Camera) => void;
  onEnd: () => void;
  onPress: (screenPoint: Point) => void;
}

function measurePointers(pointers: Map<number, Point>): { centre: Point; spread: number } {
  const bounds = calculateBounds([...pointers.values()]);
  const { width, height } = getBoundsSize(bounds);
  return { centre: getBoundsCentre(bounds), spread: Math.max(1, Math.hypot(width, height)) };
}

/** Drag, pinch, wheel and click from DOM events, so the web bundle needs no Gesture Handler or Reanimated. */
export function useBrowserGestures({
  surfaceRef,
  isEmbedded,
  onMove,
  onEnd,
  onPress,
}: BrowserGestureOptions): DOMAttributes<HTMLElement> {
  const pointersRef = useRef(new Map<number, Point>());
  const isDraggingRef = useRef(false);
  const dragEndMsRef = useRef(-Infinity);

  function locateEvent({ clientX, clientY }: { clientX: number; clientY: number }): Point {
    const { left, top, width, height } = surfaceRef.current?.getBoundingClientRect() ?? new DOMRect();
    return { x: clientX - left - width / 2, y: clientY - top - height / 2 };
  }

  const endWheel = useEffectEvent(onEnd);
  const zoomByWheel = useEffectEvent((event: WheelEvent) => {
    const stepCount = -event.deltaY / (event.ctrlKey ? PINCH_PIXELS_PER_ZOOM_STEP : WHEEL_PIXELS_PER_ZOOM_STEP);
    onMove((camera) => zoomCamera(camera, ZOOM_STEP ** stepCount, locateEvent(event)));
  });

  // React's wheel listener is passive, so it cannot stop the page from scrolling.
  useEffect(() => {
    const surface = surfaceRef.current;
    let timer: number | undefined;

    function handleWheel(event: WheelEvent): void {
      if (isEmbedded && !event.ctrlKey) return;
      event.preventDefault();
      zoomByWheel(event);
      window.clearTimeout(timer);
      timer = window.setTimeout(() => endWheel(), WHEEL_END_DELAY_MS);
    }

    surface?.addEventListener('wheel', handleWheel, { passive: false });
    return () => {
      window.clearTimeout(timer);
      surface?.removeEventListener('wheel', handleWheel);
    };
  }, [surfaceRef, isEmbedded]);

  function handlePointerDown(event: PointerEvent): void {
    if (event.isPrimary) pointersRef.current.clear();
    if (event.button === 0) pointersRef.current.set(event.pointerId, locateEvent(event));
  }

  function handlePointerMove(event: PointerEvent): void {
    const pointers = pointersRef.current;
    const previousPoint = pointers.get(event.pointerId);
    if (!previousPoint || event.buttons === 0) return;
    const point = locateEvent(event);
    if (!isDraggingRef.current && measureDistance(previousPoint, point) < DRAG_THRESHOLD) return;

    isDraggingRef.current = true;
    // Capturing before the drag starts would retarget a marker's click event.
    event.currentTarget.setPointerCapture(event.pointerId);
    const before = measurePointers(pointers);
    const after = measurePointers(pointers.set(event.pointerId, point));
    const offset = { x: after.centre.x - before.centre.x, y: after.centre.y - before.centre.y };
    onMove((camera) => zoomCamera(panCamera(camera, offset), after.spread / before.spread, after.centre));
  }

  function handlePointerEnd(event: PointerEvent): void {
    pointersRef.current.delete(event.pointerId);
    if (!isDraggingRef.current || pointersRef.current.size > 0) return;
    isDraggingRef.current = false;
    dragEndMsRef.current = event.timeStamp;
    onEnd();
  }

  return {
    onPointerDown: handlePointerDown,
    onPointerMove: handlePointerMove,
    onPointerUp: handlePointerEnd,
    onPointerCancel: handlePointerEnd,
    onClickCapture: (event) => {
      if (event.timeStamp - dragEndMsRef.current < CLICK_SUPPRESSION_MS) event.stopPropagation();
    },
    onClick: (event) => onPress(locateEvent(event)),
  };
}
