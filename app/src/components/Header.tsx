import { useNavigation, useRoute } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsCramped } from '@/hooks';
import { t } from '@/i18n';
import { centredColumn, colors, sizes, space } from '@/theme';
import { IconButton } from './Button';
import { Initial, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

const BAND_PADDING = 10;
/** The header never scrolls away, so it must leave room for the body. */
const LARGEST_TEXT = 1.4;

export interface HeaderAction {
  icon: IconName;
  label: string;
  onPress: () => void;
  count?: number;
  busy?: boolean;
}

export interface HeaderProps {
  title: string;
  subtitle?: string;
  actions?: (HeaderAction | false | undefined)[];
  /** A person's name: makes it the taller gradient header, with their initial. */
  greeting?: string;
  /** On the blue, under the title. */
  headerExtra?: ReactNode;
}

export function Header({
  title,
  subtitle,
  actions = [],
  greeting,
  headerExtra,
}: HeaderProps): ReactElement {
  const navigation = useNavigation();
  const { key } = useRoute();
  const isCramped = useIsCramped();
  const state = navigation.getState();
  const hasBack = state?.type === 'stack' && state.routes[0]?.key !== key;
  return (
    <LinearGradient
      colors={[colors.brand, greeting ? colors.brandDark : colors.brand]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{ paddingTop: useSafeAreaInsets().top }}
    >
      <Column style={[styles.band, Boolean(greeting) && styles.tall]}>
        <Row gap="md" style={styles.line}>
          {hasBack && (
            <IconButton
              kind="onBrand"
              icon="chevron-back"
              label={t('common.back')}
              onPress={navigation.goBack}
            />
          )}
          <Column gap="none" grow>
            <Text
              variant={isCramped ? 'heading' : 'title'}
              ink="white"
              role="heading"
              aria-level={1}
              lines={2}
              maxFontSizeMultiplier={LARGEST_TEXT}
            >
              {title}
            </Text>
            {subtitle ? (
              <Text variant="detail" ink="soft" lines={2} maxFontSizeMultiplier={LARGEST_TEXT}>
                {subtitle}
              </Text>
            ) : null}
          </Column>
          <Row>
            {actions.map(
              (action) => action && <IconButton key={action.label} kind="onBrand" {...action} />,
            )}
            {greeting ? <Initial name={greeting} size={44} onBrand /> : null}
          </Row>
        </Row>
        {headerExtra}
      </Column>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  band: { ...centredColumn, paddingHorizontal: space.lg, paddingVertical: BAND_PADDING },
  line: { minHeight: sizes.header - 2 * BAND_PADDING },
  tall: { paddingTop: space.xl, paddingBottom: space.lg },
});
