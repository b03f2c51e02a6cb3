import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { Text } from '../content/text';
import { FieldError } from './field-error';
import { InputBox, type InputProps } from './input-box';

interface FieldProps extends InputProps {
  error?: string | null;
  hint?: string;
  /** A unit shown at the end of the input. */
  suffix?: string;
  /** Shows a counter. Unlike `maxLength`, it never truncates pasted text. */
  characterLimit?: number;
}

export function Field({
  error,
  hint,
  suffix,
  characterLimit,
  ...inputProps
}: FieldProps): ReactNode {
  return (
    <View style={styles.field}>
      <View style={styles.header}>
        <Text variant="label" color="textSecondary" style={styles.label}>
          {inputProps.label}
        </Text>
        {characterLimit !== undefined && (
          <CharacterCounter length={inputProps.value.length} limit={characterLimit} />
        )}
      </View>
      <InputBox
        isInvalid={Boolean(error)}
        trailing={suffix !== undefined && <Text color="textSecondary">{suffix}</Text>}
        style={inputProps.multiline && styles.multiline}
        {...inputProps}
      />
      {error ? <FieldError message={error} /> : null}
      {!error && hint !== undefined && (
        <Text variant="note" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

function CharacterCounter({ length, limit }: { length: number; limit: number }): ReactNode {
  const { t } = useTranslation();

  return (
    <Text
      variant="caption"
      color={length > limit ? 'warning' : 'textSecondary'}
      aria-label={t('ui.characterCount', { length, limit })}
    >
      {length}/{limit}
    </Text>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { flex: 1 },
  multiline: { minHeight: 104 },
});
