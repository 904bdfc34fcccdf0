import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { direction } from '@/i18n';
import { textEdges } from '@/i18n/layoutDirection';
import { inkStyles, stylesFrom, typeScale, type Ink, type TextVariant } from '@/theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  ink?: Ink;
  align?: keyof typeof textEdges;
  lines?: number;
  /** Takes the rest of its row. */
  grow?: boolean;
}

export function Text({
  variant = 'body',
  ink = variant === 'detail' || variant === 'caption' ? 'second' : 'main',
  align = 'start',
  lines,
  grow,
  style,
  ...rest
}: TextProps): ReactElement {
  return (
    <NativeText
      numberOfLines={lines}
      style={[variants[variant], inkStyles[ink], aligns[align], grow && styles.grow, style]}
      {...rest}
    />
  );
}

const variants = stylesFrom(
  typeScale,
  (type) =>
    ({
      ...type,
      writingDirection: direction,
      flexShrink: 1,
      maxWidth: '100%',
    }) as const,
);
const aligns = stylesFrom(textEdges, (textAlign) => ({ textAlign }));
const styles = StyleSheet.create({ grow: { flex: 1 } });
