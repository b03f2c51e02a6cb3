import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type ViewProps } from 'react-native';

import { getOutlineStyle } from '@/components/ui/surface-styles';
import { OPACITIES, RADII, SIZES, SPACING, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/use-theme';

const TAIL_RADIUS = 4;

interface BubbleProps extends ViewProps {
  isOwn: boolean;
  fill: ColorName;
  /** Called for a tap and for a long press. */
  onSelect?: () => void;
}

/** One element for screen readers. */
export function Bubble({ isOwn, fill, onSelect, style, ...viewProps }: BubbleProps): ReactNode {
  const { colors } = useTheme();
  const bubbleStyle = [
    styles.bubble,
    isOwn ? styles.own : styles.received,
    getOutlineStyle(colors),
    { backgroundColor: colors[fill] },
    style,
  ];

  if (!onSelect) return <View accessible style={bubbleStyle} {...viewProps} />;
  return (
    <Pressable
      role="button"
      onPress={onSelect}
      onLongPress={onSelect}
      style={({ pressed }) => [bubbleStyle, pressed && styles.pressed]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  bubble: {
    flexShrink: 1,
    maxWidth: '82%',
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
  },
  own: { alignSelf: 'flex-end', borderBottomRightRadius: TAIL_RADIUS },
  received: { borderBottomLeftRadius: TAIL_RADIUS },
  pressed: { opacity: OPACITIES.pressed },
});
