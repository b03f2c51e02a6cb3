import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AVATAR_COLORS } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/use-theme';

import { getCircleStyle, getOutlineStyle } from '../surface-styles';
import { IconCircle } from './icon-circle';
import { Text } from './text';

interface AvatarProps {
  /** Null for a user whose data was deleted. */
  name: string | null;
  size?: number;
}

export function Avatar({ name, size = 36 }: AvatarProps): ReactNode {
  const { colors } = useTheme();
  const characters = Array.from(name?.trim() ?? '');
  const [initial] = characters;
  if (initial === undefined) return <IconCircle icon={UserRound} size={size} fill="inset" />;

  const nameHash = characters.reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const backgroundColor = AVATAR_COLORS[nameHash % AVATAR_COLORS.length];

  return (
    <View aria-hidden style={[getCircleStyle(size), getOutlineStyle(colors), { backgroundColor }]}>
      <Text variant="subheading" color="onAccent" allowFontScaling={false}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}
