import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { direction, isRightToLeft } from '@/i18n';
import { colors, inputType, radius, sizes, space, tones } from '@/theme';

export function boxLook(isWrong: boolean | undefined, isFocused = false): StyleProp<ViewStyle> {
  return [styles.box, isFocused && styles.focused, isWrong && styles.wrong];
}

interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  isWrong?: boolean;
  /** For numbers, codes and addresses, which keep their order in Arabic. */
  leftToRight?: boolean;
  before?: ReactNode;
  after?: ReactNode;
  boxStyle?: StyleProp<ViewStyle>;
}

export function Input({
  isWrong,
  leftToRight,
  before,
  after,
  boxStyle,
  ...input
}: InputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[boxLook(isWrong, isFocused), boxStyle]}>
      {before}
      <TextInput
        {...input}
        aria-invalid={isWrong}
        placeholderTextColor={colors.textThird}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          input.multiline && styles.tall,
          !input.value && styles.empty,
          leftToRight && styles.leftToRight,
        ]}
      />
      {after}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: sizes.field,
    paddingStart: space.md,
    paddingEnd: space.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.brand, boxShadow: `0 0 0 3px ${colors.brandTint}` },
  wrong: { borderColor: tones.bad.solid },
  input: {
    ...inputType,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.target,
    paddingVertical: 0,
    color: colors.text,
    textAlign: isRightToLeft ? 'right' : 'left',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  tall: { minHeight: 110, paddingVertical: space.md, textAlignVertical: 'top' },
  // A browser takes the direction from the value, and would clip the start of a long placeholder.
  empty: { writingDirection: direction },
  leftToRight: { writingDirection: 'ltr' },
});
