import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text, type TextProps } from './text';

interface RangeTextProps extends Pick<TextProps, 'variant' | 'color' | 'role'> {
  text: string;
}

/** Wraps a text such as "Today, 13–17" before a range. A plain text would break at the dash. */
export function RangeText({ text, role, ...textProps }: RangeTextProps): ReactNode {
  const parts = text.split(/, (?=\d)/);

  return (
    <View
      accessible={role !== undefined}
      role={role}
      aria-label={role && text}
      style={styles.parts}
    >
      {parts.map((part, index) => (
        <Text key={index} style={styles.part} {...textProps}>
          {index < parts.length - 1 ? `${part}, ` : part}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  parts: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap' },
  part: { maxWidth: '100%' },
});
