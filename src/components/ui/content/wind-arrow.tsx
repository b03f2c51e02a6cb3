import Navigation2 from 'lucide-react-native/icons/navigation-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/use-theme';

interface WindArrowProps {
  /** The direction that the wind comes from. The arrow points downwind. */
  dirDeg: number;
  size?: number;
  color?: ColorName;
}

export function WindArrow({ dirDeg, size = 18, color = 'text' }: WindArrowProps): ReactNode {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={{ transform: [{ rotate: `${(dirDeg + 180) % 360}deg` }] }}>
      <Navigation2 size={size} fill={colors[color]} strokeWidth={0} />
    </View>
  );
}
