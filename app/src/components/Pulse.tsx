import { useEffect, useState, type ReactElement } from 'react';
import { Animated, type ViewProps } from 'react-native';
import { pulse } from '@/theme';

export function Pulse({ style, ...rest }: ViewProps): ReactElement {
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    const fadeTo = (toValue: number): Animated.CompositeAnimation =>
      Animated.timing(opacity, { toValue, duration: pulse.halfMs, useNativeDriver: true });
    const loop = Animated.loop(Animated.sequence([fadeTo(pulse.faintest), fadeTo(1)]));
    loop.start();
    return () => loop.stop();
  }, [opacity]);
  return <Animated.View style={[style, { opacity }]} {...rest} />;
}
