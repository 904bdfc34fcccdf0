import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';
import { IBMPlexSansArabic_700Bold } from '@expo-google-fonts/ibm-plex-sans-arabic/700Bold';

export const fonts = { regular: 'Plex-Regular', medium: 'Plex-SemiBold', bold: 'Plex-Bold' };

export const fontFiles = {
  [fonts.regular]: IBMPlexSansArabic_400Regular,
  [fonts.medium]: IBMPlexSansArabic_600SemiBold,
  [fonts.bold]: IBMPlexSansArabic_700Bold,
};

/** Lines are half as tall again as the letters, or Arabic marks are clipped. */
export const typeScale = {
  hero: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 42 },
  title: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 30 },
  heading: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 24 },
  strong: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 23 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 23 },
  label: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 20 },
  detail: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 20 },
  tag: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 18 },
} as const;

export type TextVariant = keyof typeof typeScale;

export const inputType = { fontFamily: fonts.regular, fontSize: 16 } as const;
