import Navigation2 from 'lucide-react-native/icons/navigation-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/theme';

import { Icon } from './icon';

interface WindArrowProps {
  /** The direction that the wind comes from. The arrow points downwind. */
  dirDeg: number;
  size?: number;
  color?: ColorName;
}

export function WindArrow({ dirDeg, size = 16, color }: WindArrowProps): ReactNode {
  return (
    <View style={{ transform: [{ rotate: `${(dirDeg + 180) % 360}deg` }] }}>
      <Icon icon={Navigation2} size={size} color={color} isFilled />
    </View>
  );
}
