import { useDeferredValue, type PropsWithChildren, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { format } from '@/i18n';
import { colors, radius, space } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  count?: number;
  /** A second line, in pickers. */
  hint?: string;
}

interface ChipProps extends Omit<Option<unknown>, 'value'> {
  chosen: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
}

export function Chip({
  label,
  icon,
  count,
  chosen,
  onPress,
  role = 'radio',
}: ChipProps): ReactElement {
  const ink = chosen ? 'white' : 'second';
  return (
    <Tappable role={role} aria-checked={chosen} onPress={onPress} style={styles.target}>
      <View style={[styles.chip, chosen && styles.chosen]}>
        {icon && <Icon name={icon} size={16} ink={ink} />}
        <Text variant="label" ink={ink}>
          {label}
        </Text>
        {count !== undefined && (
          <Text variant="tag" ink={ink} style={[styles.count, chosen && styles.chosenCount]}>
            {format.number(count)}
          </Text>
        )}
      </View>
    </Tappable>
  );
}

interface ChipsProps<Value> {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  label?: string;
}

/** One choice among a few, wrapping onto further lines. */
export function Chips<Value>({ options, value, onChange, label }: ChipsProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(({ value: own, ...option }) => (
        <Chip key={String(own)} {...option} chosen={own === value} onPress={() => onChange(own)} />
      ))}
    </View>
  );
}

function Strip({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {children}
    </ScrollView>
  );
}

/** The same on one line that scrolls, for a screen's toolbar. */
export function FilterChips<Value>(props: ChipsProps<Value>): ReactElement {
  return (
    <Strip>
      <Chips {...props} />
    </Strip>
  );
}

interface ToggleChipsProps<Value> extends Pick<ChipsProps<Value>, 'options' | 'label'> {
  values: Value[];
  onChange: (values: Value[]) => void;
  /** Onto further lines, where no choice may be out of sight. */
  wraps?: boolean;
}

/** Enough to fill a phone's line. A camp's hundred other crews are drawn behind the first frame. */
const FIRST_CHIPS = 5;

/** Any number of choices, on one line that scrolls. */
export function ToggleChips<Value>(props: ToggleChipsProps<Value>): ReactElement {
  const { options, values, onChange, label, wraps } = props;
  const drawn = useDeferredValue(Infinity, wraps ? Infinity : FIRST_CHIPS);
  const toggle = (own: Value): void =>
    onChange(values.includes(own) ? values.filter((other) => other !== own) : [...values, own]);
  const chips = (
    <View role="group" aria-label={label} style={styles.group}>
      {options.slice(0, drawn).map(({ value: own, ...option }) => (
        <Chip
          key={String(own)}
          {...option}
          role="checkbox"
          chosen={values.includes(own)}
          onPress={() => toggle(own)}
        />
      ))}
    </View>
  );
  return wraps ? chips : <Strip>{chips}</Strip>;
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  stripContent: { paddingHorizontal: space.lg },
  target: { justifyContent: 'center', paddingVertical: space.xs, maxWidth: 320 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: 14,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.inset,
  },
  chosen: { backgroundColor: colors.brand, borderColor: colors.brand },
  count: {
    flexShrink: 0,
    paddingHorizontal: 6,
    borderRadius: 9,
    overflow: 'hidden',
    backgroundColor: colors.card,
  },
  chosenCount: { backgroundColor: colors.onBrandWell },
});
