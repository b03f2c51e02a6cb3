import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { RADII, SIZES, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/use-theme';

import { Text } from '../content/text';
import { FieldError } from './field-error';
import type { InputProps } from './input-box';

interface CodeFieldProps extends InputProps {
  digitCount: number;
  error?: string | null;
}

/**
 * One invisible input lies over the digit boxes, so that paste and code autofill work. It keeps its
 * caret, because Android shows no paste menu with `caretHidden`.
 */
export function CodeField({
  label,
  value,
  onChangeText,
  digitCount,
  error,
  ...inputProps
}: CodeFieldProps): ReactNode {
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, digitCount - 1) : null;

  function handleChangeText(text: string): void {
    onChangeText(text.replace(/\D/g, '').slice(0, digitCount));
  }

  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: digitCount }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                {
                  backgroundColor: colors.card,
                  borderColor: error ? colors.warning : colors.outline,
                },
                index === activeIndex && [styles.activeBox, { borderColor: colors.link }],
              ]}
            >
              <Text variant="title">{value[index]}</Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={label}
          value={value}
          onChangeText={handleChangeText}
          inputMode="numeric"
          autoComplete="one-time-code"
          keyboardAppearance={scheme}
          onFocus={() => {
            setIsFocused(true);
          }}
          onBlur={() => {
            setIsFocused(false);
          }}
          style={[StyleSheet.absoluteFill, styles.input, { color: colors.card }]}
          {...inputProps}
        />
      </View>
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.md },
  boxes: { flexDirection: 'row', gap: SPACING.md },
  box: {
    flex: 1,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card,
    borderWidth: SIZES.outline,
  },
  activeBox: { borderWidth: 2 * SIZES.outline },
  // iOS delivers no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02 },
});
