import type { ReactElement } from 'react';
import type { TextProps as NativeTextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';
import { textEdges } from '@/i18n/layoutDirection';
import { inkColor, typeScale, type Ink, type TextVariant } from '@/theme';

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
  children,
  ...rest
}: TextProps): ReactElement {
  const look = { color: inkColor(ink), textAlign: textEdges[align], flexShrink: 1 };
  return (
    <PaperText
      numberOfLines={lines}
      style={[typeScale[variant], look, grow && { flex: 1 }, style]}
      {...rest}
    >
      {children}
    </PaperText>
  );
}
