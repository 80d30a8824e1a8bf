import { useMemo } from 'react';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

function clampValue(value, min, max) {
  return Math.min(Math.max(value, min), max);
}

function createZoom(width, height) {
  const animatedScale = new Animated.Value(1);
  const animatedOffset = new Animated.ValueXY();
  let zoom = { scale: 1, x: 0, y: 0 };

  function updateZoom(changes) {
    const requested = { ...zoom, ...changes };
    const scale = clampValue(requested.scale, 1, MAX_SCALE);
    const maxX = (width * (scale - 1)) / 2;
    const maxY = (height * (scale - 1)) / 2;
    zoom = {
      scale,
      x: clampValue(requested.x, -maxX, maxX),
      y: clampValue(requested.y, -maxY, maxY),
    };
    animatedScale.setValue(scale);
    animatedOffset.setValue(zoom);
  }

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => updateZoom({ scale: zoom.scale * scaleChange }));
  const pan = Gesture.Pan()
    .runOnJS(true)
    .onChange(({ changeX, changeY }) => updateZoom({ x: zoom.x + changeX, y: zoom.y + changeY }));
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .onStart(() => updateZoom({ scale: zoom.scale > 1 ? 1 : DOUBLE_TAP_SCALE }));

  return {
    gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan)),
    transform: [...animatedOffset.getTranslateTransform(), { scale: animatedScale }],
  };
}

/** Fills the window, and zooms by pinch or double tap. On Android a modal needs its own gesture root. */
export function ZoomableView({ children }) {
  const { width, height } = useWindowDimensions();
  const { gesture, transform } = useMemo(() => createZoom(width, height), [width, height]);
  return (
    <GestureHandlerRootView style={styles.fill}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.fill}>
          <Animated.View style={[styles.fill, { transform }]}>{children}</Animated.View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, overflow: 'hidden' } });
