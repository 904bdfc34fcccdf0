import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { pulse } from '@/theme';

/** In CSS, because the web's Animated renders again at every frame, even out of sight. */
export function Pulse({ style, ...rest }: ViewProps): ReactElement {
  return <View style={[style, styles.pulse]} {...rest} />;
}

const styles = StyleSheet.create({
  pulse: {
    animationKeyframes: [{ to: { opacity: pulse.faintest } }],
    animationDuration: `${pulse.halfMs}ms`,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
  } as object,
});
