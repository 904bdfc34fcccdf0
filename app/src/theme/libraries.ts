import { DefaultTheme, type Theme } from '@react-navigation/native';
import { configureFonts, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { colors, tones } from './colors';
import { fonts } from './typography';

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  fonts: configureFonts({ config: { fontFamily: fonts.regular, letterSpacing: 0 } }),
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.brand,
    primaryContainer: colors.brandTint,
    background: colors.page,
    surface: colors.card,
    surfaceVariant: colors.inset,
    onSurface: colors.text,
    outline: colors.outline,
    outlineVariant: colors.hairline,
    error: tones.bad.solid,
  },
};

export const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.brand, background: colors.page },
};
