import { tidyCode } from '@housing/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { isRightToLeft } from '@/i18n';
import { colors, radius, tones } from '@/theme';
import { Text } from '../Text';

interface CodeEntryProps {
  label: string;
  length: number;
  value: string;
  onChange: (code: string) => void;
  /** Takes letters as well as digits. */
  letters?: boolean;
  isWrong?: boolean;
}

/** One unseen input over the boxes, so that pasting and SMS autofill work. */
export function CodeEntry({
  label,
  length,
  value,
  onChange,
  letters,
  isWrong,
}: CodeEntryProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const read = (typed: string): string =>
    tidyCode(typed)
      .toUpperCase()
      .replace(letters ? /[^\dA-Z]/g : /\D/g, '')
      .slice(0, length);
  return (
    <View style={styles.boxes}>
      {Array.from({ length }, (_, index) => (
        <View
          key={index}
          aria-hidden
          style={[
            styles.box,
            index < value.length + Number(isFocused) && styles.reached,
            isWrong && styles.wrong,
          ]}
        >
          <Text variant="title" maxFontSizeMultiplier={1.3}>
            {value[index]}
          </Text>
        </View>
      ))}
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={(typed) => onChange(read(typed))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        inputMode={letters ? 'text' : 'numeric'}
        autoCapitalize="characters"
        autoComplete="one-time-code"
        autoCorrect={false}
        autoFocus
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // A code reads left to right in both languages.
  boxes: { flexDirection: isRightToLeft ? 'row-reverse' : 'row', justifyContent: 'center', gap: 6 },
  box: {
    flex: 1,
    maxWidth: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.outline,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  reached: { borderColor: colors.brand },
  wrong: { borderColor: tones.bad.solid },
  // iOS ignores touches on a view that is fully transparent.
  input: { opacity: 0.02, color: colors.clear, fontSize: 16, writingDirection: 'ltr' },
});
