import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { sizes } from '@/theme';

interface TappableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** Needed when the content has no text of its own. */
  label?: string;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of everything that can be tapped: a thumb-sized target that shrinks when pressed. */
export function Tappable({ label, onPress, style, ...rest }: TappableProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress && (() => onPress())}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.target, minWidth: sizes.target },
  pressed: { opacity: 0.85, transform: [{ scale: 0.97 }] },
});
