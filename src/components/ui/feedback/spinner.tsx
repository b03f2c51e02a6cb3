import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/use-theme';

interface SpinnerProps {
  /** Without a label the spinner is decorative and hidden from screen readers. */
  label?: string;
  color?: ColorName;
}

export function Spinner({ label, color = 'text' }: SpinnerProps): ReactNode {
  const { colors } = useTheme();

  return (
    // The native indicator ignores aria-* props.
    <View accessible={label !== undefined} aria-label={label} aria-hidden={label === undefined}>
      <ActivityIndicator color={colors[color]} />
    </View>
  );
}
