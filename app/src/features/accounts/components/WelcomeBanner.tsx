import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path, Rect } from 'react-native-svg';
import { Button, Column, Row, Text } from '@/components';
import { language, t } from '@/i18n';
import { centredColumn, colors, space } from '@/theme';
import { LANGUAGE_NAMES, useLanguageSwitch } from './useLanguageSwitch';

/** A bed under a roof, as on the app's icon. */
function Logo(): ReactElement {
  return (
    <Svg aria-hidden width={64} height={64} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={26} fill={colors.card} />
      <Path
        d="M19 43 48 21l29 22M27 49v26M27 67h42v8"
        fill="none"
        stroke={colors.brand}
        strokeWidth={6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path
        d="M47 51h16a9 9 0 0 1 9 9v7H47zM38.5 51a5 5 0 1 0 0 10 5 5 0 0 0 0-10"
        fill={colors.brand}
      />
    </Svg>
  );
}

export function WelcomeBanner(): ReactElement {
  const switchLanguage = useLanguageSwitch();
  const other = language === 'ar' ? 'en' : 'ar';
  return (
    <LinearGradient
      colors={[colors.brand, colors.brandDark]}
      style={{ paddingTop: useSafeAreaInsets().top }}
    >
      <Column style={styles.banner}>
        <Row justify="space-between" align="flex-start">
          <Logo />
          <Button
            kind="onBrand"
            small
            icon="globe-outline"
            label={LANGUAGE_NAMES[other]}
            onPress={() => switchLanguage(other)}
          />
        </Row>
        <Column gap="none">
          <Text variant="hero" ink="white" role="heading" aria-level={1}>
            {t('common.productName')}
          </Text>
          <Text ink="soft">{t('accounts.tagline')}</Text>
        </Column>
      </Column>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  banner: { ...centredColumn, paddingHorizontal: space.lg, paddingVertical: space.xl },
});
