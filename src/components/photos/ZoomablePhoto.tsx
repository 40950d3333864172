import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Size } from '../../domain/photos';
import { PhotoImage } from './PhotoImage';
import { usePhotoFile } from './usePhotoFile';
import { applyPan, applyZoom, fitSize, IDENTITY_TRANSFORM } from './zoomTransform';

interface ZoomablePhotoProps {
  fileName: string;
  pageSize: Size;
  /** Enables panning. When it turns false, the photo returns to its fitted size. */
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 12;
const ZOOM_TIMING = { duration: 200 };

/** One page of the viewer. A pinch or a double tap zooms, and a drag pans the zoomed photo. */
export function ZoomablePhoto({
  fileName,
  pageSize,
  isZoomed,
  onZoomChange,
}: ZoomablePhotoProps): ReactElement {
  const file = usePhotoFile(fileName);
  const [imageSize, setImageSize] = useState(pageSize);
  const transform = useSharedValue(IDENTITY_TRANSFORM);
  const bounds = { pageSize, contentSize: fitSize(imageSize, pageSize) };

  useEffect(() => {
    if (!isZoomed) transform.set(withTiming(IDENTITY_TRANSFORM, ZOOM_TIMING));
  }, [isZoomed, transform]);

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      transform.set(applyZoom(transform.get(), scaleChange, { x: focalX, y: focalY }, bounds));
    })
    .onEnd(() => {
      scheduleOnRN(onZoomChange, transform.get().scale > 1);
    });

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      transform.set(applyPan(transform.get(), { x: changeX, y: changeY }, bounds));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => {
      if (!isZoomed) {
        transform.set(
          withTiming(applyZoom(IDENTITY_TRANSFORM, DOUBLE_TAP_SCALE, { x, y }, bounds), ZOOM_TIMING),
        );
      }
      scheduleOnRN(onZoomChange, !isZoomed);
    });

  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, scale } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector
      gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}
      touchAction={isZoomed ? 'none' : 'pan-x'}
    >
      <View collapsable={false} style={[styles.page, pageSize]}>
        <Animated.View style={[styles.content, animatedStyle]}>
          <PhotoImage file={file} variant="full" onLoad={setImageSize} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  page: { overflow: 'hidden' },
  content: { flex: 1, pointerEvents: 'none' },
});
