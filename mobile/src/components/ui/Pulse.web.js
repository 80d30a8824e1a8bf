import { StyleSheet, View } from 'react-native';

/** Uses CSS: on the web, Animated renders on every frame, which starves React's Suspense retries. */
export function Pulse({ style, ...props }) {
  return <View style={[style, styles.pulse]} {...props} />;
}

const styles = StyleSheet.create({
  pulse: {
    animationKeyframes: [{ from: { opacity: 0.4 }, to: { opacity: 1 } }],
    animationDuration: '700ms',
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
  },
});
