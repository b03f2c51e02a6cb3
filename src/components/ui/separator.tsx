import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SIZES } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

export function Separator({ isVertical = false }: { isVertical?: boolean }): ReactNode {
  const { colors } = useTheme();
  const size = isVertical ? { width: SIZES.separator } : { height: SIZES.separator };

  return <View style={[size, { backgroundColor: colors.separator }]} />;
}
