import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  colors,
  gapStyles,
  paddingStyles,
  radius,
  shadows,
  space,
  stylesFrom,
  tintFills,
  tones,
  type Space,
  type Tone,
} from '@/theme';
import { Tappable } from './Tappable';

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  label?: string;
  tone?: Tone;
  /** The rounder, deeper-tinted card that leads a screen. */
  feature?: boolean;
  needsAction?: boolean;
  /** Holds `Rows`, which bring their own space above and below. */
  rows?: boolean;
  gap?: Space;
  padding?: Space;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  onPress,
  label,
  tone,
  feature,
  needsAction,
  rows,
  gap = 'md',
  padding = 'lg',
  style,
}: CardProps): ReactElement {
  const look = [
    styles.card,
    gapStyles[gap],
    paddingStyles[padding],
    rows && styles.rows,
    tone ? toned[tone] : styles.plain,
    tone && feature && tintFills[tone],
    feature && styles.feature,
    needsAction && styles.needsAction,
    style,
  ];
  if (!onPress) return <View style={look}>{children}</View>;
  return (
    <Tappable label={label} onPress={onPress} style={look}>
      {children}
    </Tappable>
  );
}

const toned = stylesFrom(tones, ({ wash, tint }) => ({ backgroundColor: wash, borderColor: tint }));

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.hairline,
    borderRadius: radius.card,
    borderWidth: 1,
    overflow: 'hidden',
  },
  plain: shadows.low,
  rows: { paddingVertical: space.xs },
  feature: { borderRadius: radius.feature },
  needsAction: { borderStartWidth: 3, borderStartColor: colors.attention },
});
