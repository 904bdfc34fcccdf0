import type { ReactElement, ReactNode } from 'react';
import {
  Platform,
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
export function Tappable({
  label,
  onPress,
  role = 'button',
  style,
  ...rest
}: TappableProps): ReactElement {
  // On the web, Pressable answers the space bar only as a button.
  const webKeys = {
    onKeyDown: (event: KeyboardEvent): void => {
      if (event.key !== ' ' || role === 'button' || rest.disabled) return;
      event.preventDefault();
      onPress?.();
    },
  };
  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={onPress && (() => onPress())}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...(Platform.OS === 'web' && webKeys)}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.target, minWidth: sizes.target },
  pressed: { opacity: 0.85, transform: [{ scale: 0.97 }] },
});
