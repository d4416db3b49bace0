import { type ReactElement, type ReactNode, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { TRANSITION_DURATION_MS } from "@/shared/theme";

import {
  clampOffset,
  getDoubleTapScale,
  MIN_SCALE,
  NO_ZOOM,
  scaleAroundPoint,
  type Size,
} from "./zoomMath";

const TIMING = { duration: TRANSITION_DURATION_MS };

export interface ZoomProps {
  viewport: Size;
  /** Changing it to false animates back to the full picture. */
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

interface ZoomableViewProps extends ZoomProps {
  /** The unzoomed size of the picture, which is centred in the viewport. */
  contentSize: Size;
  children: ReactNode;
}

/** Zooms by pinch and double tap, and pans while zoomed. */
export function ZoomableView({
  viewport,
  contentSize,
  isZoomed,
  onZoomChange,
  children,
}: ZoomableViewProps): ReactElement {
  const zoom = useSharedValue(NO_ZOOM);
  const center = { x: viewport.width / 2, y: viewport.height / 2 };
  const doubleTapScale = getDoubleTapScale(contentSize, viewport);
  const maxScale = 2 * doubleTapScale;

  useEffect(() => {
    if (!isZoomed) zoom.set(withTiming(NO_ZOOM, TIMING));
  }, [isZoomed, zoom]);

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const focalPoint = { x: focalX - center.x, y: focalY - center.y };
      const scaled = scaleAroundPoint(zoom.get(), scaleChange, focalPoint, maxScale);
      zoom.set(clampOffset(scaled, contentSize, viewport));
    })
    .onEnd(() => scheduleOnRN(onZoomChange, zoom.get().scale > MIN_SCALE));

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      zoom.set(clampOffset({ scale, x: x + changeX, y: y + changeY }, contentSize, viewport));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      if (!isZoomed) {
        const focalPoint = { x: x - center.x, y: y - center.y };
        const scaled = scaleAroundPoint(NO_ZOOM, doubleTapScale, focalPoint, maxScale);
        zoom.set(withTiming(clampOffset(scaled, contentSize, viewport), TIMING));
      }
      scheduleOnRN(onZoomChange, !isZoomed);
    });

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pinch, pan), doubleTap)}>
      <View style={[styles.viewport, viewport]}>
        <Animated.View style={[viewport, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: "hidden" },
});
