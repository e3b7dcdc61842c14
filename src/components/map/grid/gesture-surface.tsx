import { type ReactElement, useEffect, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { type Camera, panCamera, toScreenPoint, zoomCamera } from '@domain/map/camera';

import { CAMERA_ANIMATION_MS, DRAG_THRESHOLD, type GestureSurfaceProps } from './surface-props';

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
    .onChange(({ changeX, changeY }) => liveCamera.set(panCamera(liveCamera.get(), { x: changeX, y: changeY })))
    .onEnd(endGesture);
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
