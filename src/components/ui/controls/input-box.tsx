import { useState, type ReactNode } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { RADII, SIZES, SPACING, TEXT_STYLES } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/use-theme';

export interface InputProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

interface InputBoxProps extends InputProps {
  isInvalid?: boolean;
  isCapsule?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** An outlined text input whose `label` only screen readers get. `Field` adds a visible one. */
export function InputBox({
  label,
  isInvalid = false,
  isCapsule = false,
  leading,
  trailing,
  style,
  ...inputProps
}: InputBoxProps): ReactNode {
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.link : colors.outline;

  return (
    <View
      style={[
        styles.box,
        isCapsule && styles.capsule,
        {
          backgroundColor: colors.card,
          borderColor: isInvalid ? colors.warning : validBorderColor,
        },
        style,
      ]}
    >
      {leading}
      <TextInput
        aria-label={label}
        keyboardAppearance={scheme}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.link}
        maxFontSizeMultiplier={2}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        onFocus={() => {
          setIsFocused(true);
        }}
        onBlur={() => {
          setIsFocused(false);
        }}
        style={[styles.input, { color: colors.text }]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: SIZES.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xxl,
    borderRadius: RADII.card,
    borderWidth: SIZES.outline,
  },
  capsule: { borderRadius: SIZES.field / 2 },
  // The box's border shows the focus, so the input draws no outline of its own.
  input: {
    flex: 1,
    minWidth: 0,
    maxHeight: 160,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: SPACING.xl,
    fontSize: TEXT_STYLES.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
