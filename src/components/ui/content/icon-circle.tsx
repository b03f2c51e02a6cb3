import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/use-theme';

import { getCircleStyle, getOutlineStyle } from '../surface-styles';
import { Icon } from './icon';

interface IconCircleProps {
  /** Without an icon the circle is empty, like an unselected radio mark. */
  icon?: LucideIcon;
  size?: number;
  fill?: ColorName;
  color?: ColorName;
}

export function IconCircle({
  icon,
  size = 40,
  fill = 'windArea',
  color,
}: IconCircleProps): ReactNode {
  const { colors } = useTheme();

  return (
    <View
      style={[getCircleStyle(size), getOutlineStyle(colors), { backgroundColor: colors[fill] }]}
    >
      {icon && <Icon icon={icon} size={Math.max(16, size / 2)} color={color} />}
    </View>
  );
}
