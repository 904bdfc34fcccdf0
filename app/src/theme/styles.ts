import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';
import { inks, tones } from './colors';
import { space } from './metrics';

/** A style for each entry. On the web these are classes, which draw faster than inline styles. */
export function stylesFrom<Key extends string, Value, Style extends TextStyle | ViewStyle>(
  table: Record<Key, Value>,
  toStyle: (value: Value) => Style,
): Record<Key, Style> {
  const entries = Object.entries<Value>(table).map(([key, value]) => [key, toStyle(value)]);
  return StyleSheet.create(Object.fromEntries(entries)) as Record<Key, Style>;
}

export const inkStyles = stylesFrom(inks, (color) => ({ color }));
export const gapStyles = stylesFrom(space, (gap) => ({ gap }));
export const paddingStyles = stylesFrom(space, (padding) => ({ padding }));
export const tintFills = stylesFrom(tones, ({ tint }) => ({ backgroundColor: tint }));
export const solidFills = stylesFrom(tones, ({ solid }) => ({ backgroundColor: solid }));

/** The same for any size, each registered when it is first drawn. */
export function stylesBySize<Style extends TextStyle>(
  styleOf: (size: number) => Style,
): (size: number) => Style {
  const made: Record<number, Style> = {};
  return (size) => (made[size] ??= stylesFrom({ size }, styleOf).size);
}
