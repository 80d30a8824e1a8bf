import { useEffect, useState } from 'react';
import { Animated } from 'react-native';

const STEP = { duration: 700, useNativeDriver: true, isInteraction: false };

export function Pulse({ style, ...props }) {
  const [opacity] = useState(() => new Animated.Value(0.4));

  useEffect(() => {
    const steps = [1, 0.4].map((toValue) => Animated.timing(opacity, { ...STEP, toValue }));
    const animation = Animated.loop(Animated.sequence(steps));
    animation.start();
    return () => animation.stop();
  }, [opacity]);

  return <Animated.View style={[style, { opacity }]} {...props} />;
}
