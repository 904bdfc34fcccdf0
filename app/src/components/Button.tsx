import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useIsCramped } from '@/hooks';
import { colors, inks, radius, shadows, sizes, space, tones, type Ink } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

const looks = {
  primary: { fill: colors.brand, edge: colors.brandDark, ink: 'white' },
  secondary: { fill: colors.inset, edge: colors.hairline, ink: 'main' },
  tonal: { fill: colors.brandWash, edge: colors.brandTint, ink: 'brand' },
  outline: { fill: colors.card, edge: colors.brand, ink: 'brand' },
  danger: { fill: tones.bad.solid, edge: tones.bad.solid, ink: 'white' },
  dangerOutline: { fill: colors.card, edge: tones.bad.solid, ink: 'bad' },
  text: { fill: colors.clear, edge: colors.clear, ink: 'brand' },
  onBrand: { fill: colors.onBrandWell, edge: colors.clear, ink: 'white' },
} satisfies Record<string, { fill: string; edge: string; ink: Ink }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: keyof typeof looks;
  icon?: IconName;
  small?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** Disables the button, and says why beneath it. */
  blockedBecause?: string;
  /** Takes an equal share of its row. */
  grow?: boolean;
  /** For a screen reader, where the label alone would not say what it acts on. */
  spokenLabel?: string;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  small,
  busy = false,
  disabled,
  blockedBecause,
  grow,
  spokenLabel = label,
}: ButtonProps): ReactElement {
  const { fill, edge, ink } = looks[kind];
  const isCramped = useIsCramped();
  const isBlocked = disabled || Boolean(blockedBecause);
  return (
    <Column gap="sm" grow={grow}>
      <Tappable
        label={spokenLabel}
        aria-busy={busy}
        disabled={isBlocked || busy}
        onPress={onPress}
        style={[
          styles.button,
          { backgroundColor: fill, borderColor: edge },
          !small && styles.large,
          isCramped && styles.cramped,
          isBlocked && styles.blocked,
        ]}
      >
        <View style={[styles.content, busy && styles.unseen]}>
          {icon && !isCramped && <Icon name={icon} size={18} ink={ink} />}
          <Text variant={small ? 'label' : 'strong'} ink={ink} align="center">
            {label}
          </Text>
        </View>
        {busy && (
          <ActivityIndicator aria-hidden color={inks[ink]} style={StyleSheet.absoluteFill} />
        )}
      </Tappable>
      {blockedBecause ? (
        <Text variant="detail" ink="brand" align="center" style={styles.reason}>
          {blockedBecause}
        </Text>
      ) : null}
    </Column>
  );
}

interface IconButtonProps extends Pick<
  ButtonProps,
  'label' | 'onPress' | 'kind' | 'busy' | 'disabled'
> {
  icon: IconName;
  count?: number;
  round?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  kind = 'tonal',
  busy,
  disabled,
  count = 0,
  round,
}: IconButtonProps): ReactElement {
  const { fill, ink } = looks[kind];
  return (
    <Tappable
      label={count > 0 ? `${label} (${count})` : label}
      onPress={onPress}
      disabled={disabled || busy}
      style={[
        styles.square,
        { backgroundColor: fill },
        round && styles.round,
        disabled && styles.blocked,
      ]}
    >
      {busy ? <ActivityIndicator aria-hidden color={inks[ink]} /> : <Icon name={icon} ink={ink} />}
      {count > 0 && (
        <Text
          variant="tag"
          ink="white"
          align="center"
          allowFontScaling={false}
          style={styles.count}
        >
          {count > 99 ? '99+' : count}
        </Text>
      )}
    </Tappable>
  );
}

export function AddButton({
  label,
  onPress,
}: Pick<ButtonProps, 'label' | 'onPress'>): ReactElement {
  return (
    <Tappable label={label} onPress={onPress} style={[styles.square, styles.round, styles.add]}>
      <Icon name="add" size={30} ink="white" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  large: { minHeight: 50, borderRadius: radius.card },
  cramped: { paddingHorizontal: space.sm },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  unseen: { opacity: 0 },
  blocked: { opacity: 0.45 },
  reason: { backgroundColor: colors.brandWash, borderRadius: radius.control, padding: space.sm },
  square: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
  round: { borderRadius: radius.round },
  count: {
    position: 'absolute',
    top: -4,
    end: -4,
    minWidth: 18,
    paddingHorizontal: space.xs,
    borderRadius: 9,
    overflow: 'hidden',
    backgroundColor: tones.bad.solid,
  },
  add: {
    ...shadows.high,
    position: 'absolute',
    end: 20,
    bottom: 20,
    width: sizes.addButton,
    height: sizes.addButton,
    backgroundColor: colors.brand,
  },
});
