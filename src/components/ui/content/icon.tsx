import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SIZES, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/use-theme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

export function Icon({
  icon: Glyph,
  size = 20,
  color = 'text',
  isFilled = false,
}: IconProps): ReactNode {
  const { colors } = useTheme();

  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={colors[color]}
        fill={isFilled ? colors[color] : 'none'}
        strokeWidth={SIZES.iconStroke}
      />
    </View>
  );
}
