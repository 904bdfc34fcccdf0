import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';
import { Text as Glyph, StyleSheet, View, type StyleProp, type TextStyle } from 'react-native';
import { isRightToLeft } from '@/i18n';
import {
  colors,
  fonts,
  inkStyles,
  radius,
  solidFills,
  stylesBySize,
  tintFills,
  type Ink,
  type Tone,
} from '@/theme';
import { Text } from './Text';

export type IconName = ComponentProps<typeof Ionicons>['name'];

const POINTS_ALONG_THE_LINE = /back|forward|^log-|^enter|^exit|^send|undo|redo/;

interface IconProps {
  name: IconName;
  size?: number;
  ink?: Ink;
  style?: StyleProp<TextStyle>;
}

/** Drawn straight from the font, which the app loads first: a screen can hold hundreds. */
export function Icon({ name, size = 20, ink = 'second', style }: IconProps): ReactElement {
  const isMirrored = isRightToLeft && POINTS_ALONG_THE_LINE.test(name);
  return (
    <Glyph
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, inkStyles[ink], isMirrored && styles.mirrored, glyphSizes(size), style]}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Glyph>
  );
}

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  solid?: boolean;
  round?: boolean;
}

export function IconTile({
  icon,
  tone = 'brand',
  size = 42,
  solid,
  round,
}: IconTileProps): ReactElement {
  return (
    <View style={[tileShapes(size), (solid ? solidFills : tintFills)[tone], round && styles.round]}>
      <Icon name={icon} size={Math.round(size / 2)} ink={solid ? 'white' : tone} />
    </View>
  );
}

interface InitialProps {
  name: string;
  size?: number;
  onBrand?: boolean;
}

export function Initial({ name, size = 42, onBrand }: InitialProps): ReactElement {
  const letter = { fontFamily: fonts.bold, fontSize: size * 0.42, lineHeight: size * 0.7 };
  const backgroundColor = onBrand ? colors.onBrandWell : colors.brand;
  return (
    <View aria-hidden style={[tileShapes(size), styles.round, { backgroundColor }]}>
      <Text ink="white" allowFontScaling={false} style={letter}>
        {/[\p{L}\p{N}]/u.exec(name)?.[0].toUpperCase()}
      </Text>
    </View>
  );
}

const glyphSizes = stylesBySize((fontSize) => ({ fontSize }));
const tileShapes = stylesBySize((size) => ({
  width: size,
  height: size,
  borderRadius: size * 0.3,
  alignItems: 'center',
  justifyContent: 'center',
}));
const styles = StyleSheet.create({
  glyph: { fontFamily: Ionicons.getFontFamily(), userSelect: 'none' },
  mirrored: { transform: [{ scaleX: -1 }] },
  round: { borderRadius: radius.round },
});
