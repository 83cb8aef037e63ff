import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Photo from './Photo';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** Keeps the edges of a scaled photo from moving inside the viewport. */
function clampOffset({ x, y }, { width, height }, scale) {
  'worklet';
  const maxX = (width * (scale - 1)) / 2;
  const maxY = (height * (scale - 1)) / 2;
  return { x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
}

/** Fills its parent. A pinch or a double tap zooms, and a drag moves the zoomed photo. */
export default function ZoomablePhoto(photoProps) {
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });
  const viewport = useSharedValue({ width: 0, height: 0 });

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { x, y } = clampOffset(offset.get(), viewport.get(), scale.get());
      offset.set({ x: x + changeX, y: y + changeY });
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => {
      scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
    });
  const zoomStyle = useAnimatedStyle(() => {
    const { x, y } = clampOffset(offset.get(), viewport.get(), scale.get());
    return {
      transform: [{ translateX: x }, { translateY: y }, { scale: scale.get() }],
    };
  });

  function handleLayout({ nativeEvent: { layout } }) {
    viewport.set({ width: layout.width, height: layout.height });
  }

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} onLayout={handleLayout} style={styles.viewport}>
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          <Photo
            contentFit="contain"
            allowDownscaling={false}
            style={StyleSheet.absoluteFill}
            {...photoProps}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
});
