import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SIZES } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/use-theme';

export function Separator(): ReactNode {
  const { colors } = useTheme();
  return <View style={{ height: SIZES.separator, backgroundColor: colors.separator }} />;
}
