import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { direction, isRightToLeft } from '@/i18n';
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

/** A text whose first letter runs against the layout is a user's, and keeps its own direction. */
const RUNS_AGAINST = isRightToLeft
  ? /^[^\p{L}\u2066-\u2068]*(?![\u0600-\u06ff])\p{L}/u
  : /^[^\p{L}\u2066-\u2068]*[\u0600-\u06ff]/u;

export function Text({
  variant = 'body',
  ink = variant === 'detail' || variant === 'caption' ? 'second' : 'main',
  align = 'start',
  lines,
  grow,
  style,
  ...rest
}: TextProps): ReactElement {
  const runsAgainst = typeof rest.children === 'string' && RUNS_AGAINST.test(rest.children);
  return (
    <NativeText
      numberOfLines={lines}
      style={[
        variants[variant],
        inkStyles[ink],
        aligns[align],
        grow && styles.grow,
        runsAgainst && styles.against,
        style,
      ]}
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
const styles = StyleSheet.create({
  grow: { flex: 1 },
  against: { writingDirection: isRightToLeft ? 'ltr' : 'rtl' },
});
