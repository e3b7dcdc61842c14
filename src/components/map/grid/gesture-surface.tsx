import { type ReactElement, useEffect, useState } from 'react';
import { PixelRatio, Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Size } from '@domain/map/bounds';
import { type Camera, panCamera, toScreenPoint, zoomCamera } from '@domain/map/camera';

import { CAMERA_ANIMATION_MS, DRAG_THRESHOLD, type GestureSurfaceProps } from './surface-props';

/** The map is drawn this far past each edge, so that a pan exposes no unrendered area. */
const OVERSCAN = 220;
/** A pan lays the map out again each time it has travelled this far. The gesture continues on the UI thread. */
const LAYOUT_PAN_DISTANCE = OVERSCAN / 2;
/** Android rasterises an Svg to one bitmap, which must fit in a texture. */
const MAX_TEXTURE_PIXELS = 4096;

export function calculateLayerSize({ width, height }: Size): Size {
  const spareLength = MAX_TEXTURE_PIXELS / PixelRatio.get() - Math.max(width, height);
  const overscan = Math.max(0, Math.min(OVERSCAN, Math.floor(spareLength / 2)));
  return { width: width + 2 * overscan, height: height + 2 * overscan };
}

interface LayerProps extends Pick<GestureSurfaceProps, 'camera' | 'viewport' | 'layerSize' | 'children'> {
  liveCamera: SharedValue<Camera>;
}

/**
 * An animated style updates a frame after React commits. To avoid a jump, the transform must not change with the
 * layout: a pan moves the layer through `left` and `top`, and a zoom remounts it.
 */
function TransformedLayer({ camera, liveCamera, viewport, layerSize, children }: LayerProps): ReactElement {
  const [mountCamera] = useState(camera);
  const layoutOffset = toScreenPoint(mountCamera, camera);

  const animatedStyle = useAnimatedStyle(() => {
    const centre = toScreenPoint(liveCamera.get(), camera);
    return {
      transform: [
        { translateX: centre.x - layoutOffset.x },
        { translateY: centre.y - layoutOffset.y },
        { scale: liveCamera.get().scale / camera.scale },
      ],
    };
  });

  const left = layoutOffset.x + (viewport.width - layerSize.width) / 2;
  const top = layoutOffset.y + (viewport.height - layerSize.height) / 2;
  return (
    <Animated.View style={[{ position: 'absolute', left, top, ...layerSize }, animatedStyle]}>{children}</Animated.View>
  );
}

export function GestureSurface({
  label,
  camera,
  viewport,
  layerSize,
  onCameraChange,
  onPress,
  children,
}: GestureSurfaceProps): ReactElement {
  const liveCamera = useSharedValue(camera);
  const activeGestureCount = useSharedValue(0);
  const panDistance = useSharedValue(0);
  const { x, y, scale } = camera;

  // Reanimated skips the animation when the system's reduce-motion setting is on.
  useEffect(() => {
    if (activeGestureCount.get() === 0) liveCamera.set(withTiming({ x, y, scale }, { duration: CAMERA_ANIMATION_MS }));
  }, [x, y, scale, liveCamera, activeGestureCount]);

  const startGesture = (): void => {
    'worklet';
    activeGestureCount.set(activeGestureCount.get() + 1);
  };
  const endGesture = (): void => {
    'worklet';
    activeGestureCount.set(activeGestureCount.get() - 1);
    if (activeGestureCount.get() === 0) scheduleOnRN(onCameraChange, liveCamera.get());
  };

  const pan = Gesture.Pan()
    .withTestId('map-pan')
    .minDistance(DRAG_THRESHOLD)
    .averageTouches(true)
    .onStart(startGesture)
    .onChange(({ changeX, changeY }) => {
      liveCamera.set(panCamera(liveCamera.get(), { x: changeX, y: changeY }));
      panDistance.set(panDistance.get() + Math.hypot(changeX, changeY));
      if (panDistance.get() < LAYOUT_PAN_DISTANCE || activeGestureCount.get() > 1) return;
      panDistance.set(0);
      scheduleOnRN(onCameraChange, liveCamera.get());
    })
    .onEnd(endGesture)
    .onFinalize(() => panDistance.set(0));
  const pinch = Gesture.Pinch()
    .withTestId('map-pinch')
    .onStart(startGesture)
    .onChange(({ scaleChange, focalX, focalY }) => {
      const focus = { x: focalX - viewport.width / 2, y: focalY - viewport.height / 2 };
      liveCamera.set(zoomCamera(liveCamera.get(), scaleChange, focus));
    })
    .onEnd(endGesture);

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pan, pinch)}>
      <View collapsable={false} role="group" aria-label={label} className="absolute inset-0 overflow-hidden">
        <TransformedLayer key={scale} camera={camera} liveCamera={liveCamera} viewport={viewport} layerSize={layerSize}>
          <Pressable
            accessible={false}
            testID="map-background"
            style={StyleSheet.absoluteFill}
            onPress={({ nativeEvent }) =>
              onPress({
                x: nativeEvent.locationX - layerSize.width / 2,
                y: nativeEvent.locationY - layerSize.height / 2,
              })
            }
          />
          {children}
        </TransformedLayer>
      </View>
    </GestureDetector>
  );
}
