import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/use-theme';

import { getOutlineStyle } from '../surface-styles';
import { Icon } from './icon';
import { Text } from './text';

interface StatusTagProps {
  label: string;
  icon?: LucideIcon;
  fill?: 'card' | 'inset' | 'windArea' | 'warningSurface';
  /** Marks something provisional, such as a catalogue spot or a queued report. */
  isDashed?: boolean;
}

export function StatusTag({
  label,
  icon,
  fill = 'card',
  isDashed = false,
}: StatusTagProps): ReactNode {
  const { colors } = useTheme();

  return (
    <View
      style={[
        styles.tag,
        getOutlineStyle(colors),
        { backgroundColor: colors[fill] },
        isDashed && styles.dashed,
      ]}
    >
      {icon && <Icon icon={icon} size={14} />}
      <Text variant="noteStrong">{label}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xxs,
    borderRadius: RADII.badge,
  },
  dashed: { borderStyle: 'dashed' },
});
