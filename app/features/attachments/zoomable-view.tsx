import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** Limits `offset` so that content of `length`, enlarged by `scale`, still covers its frame. */
function clampOffset(offset: number, length: number, scale: number): number {
  'worklet';
  const maxOffset = (length * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

/** Zooms its children by pinch or double tap, and pans them while zoomed. */
export function ZoomableView({ children }: PropsWithChildren): ReactNode {
  const frame = useSharedValue({ width: 0, height: 0 });
  const transform = useSharedValue({ scale: 1, x: 0, y: 0 });

  /** Returns the transform at `scale` that keeps the content under the focal point in place. */
  function getZoomedTransform(
    scale: number,
    focalX: number,
    focalY: number,
  ): typeof transform.value {
    'worklet';
    const { width, height } = frame.get();
    const { x, y, scale: previousScale } = transform.get();
    const growth = scale / previousScale - 1;
    return {
      scale,
      x: clampOffset(x - (focalX - width / 2 - x) * growth, width, scale),
      y: clampOffset(y - (focalY - height / 2 - y) * growth, height, scale),
    };
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const scale = clamp(transform.get().scale * scaleChange, 1, MAX_SCALE);
    transform.set(getZoomedTransform(scale, focalX, focalY));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      transform.set({
        scale,
        x: clampOffset(x + changeX, frame.get().width, scale),
        y: clampOffset(y + changeY, frame.get().height, scale),
      });
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      const scale = transform.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      transform.set(withTiming(getZoomedTransform(scale, x, y)));
    });

  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View style={styles.frame} onLayout={({ nativeEvent }) => frame.set(nativeEvent.layout)}>
        <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });
