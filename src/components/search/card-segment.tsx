import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Separator } from '@/components/ui/layout/separator';
import { RADII, SIZES } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/use-theme';

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's part of a card's outline and shadow: virtualised rows have no common parent to draw them. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactNode {
  const { colors } = useTheme();
  const surfaceColors = { backgroundColor: colors.card, borderColor: colors.outline };

  return (
    <View
      style={[
        styles.shadow,
        { backgroundColor: colors.shadow },
        isFirst && styles.firstShadow,
        isLast && styles.lastShadow,
      ]}
    >
      <View
        style={[
          styles.surface,
          surfaceColors,
          isFirst && styles.firstSurface,
          isLast && styles.lastSurface,
        ]}
      >
        {!isFirst && <Separator />}
        {children}
      </View>
    </View>
  );
}

/** Tapers the shadow where it meets the top and the left edge. */
const TAPERED_RADIUS = RADII.card + SIZES.shadowOffset * 2;

const styles = StyleSheet.create({
  shadow: { paddingRight: SIZES.shadowOffset, marginRight: -SIZES.shadowOffset },
  firstShadow: { borderTopLeftRadius: TAPERED_RADIUS, borderTopRightRadius: TAPERED_RADIUS },
  lastShadow: {
    paddingBottom: SIZES.shadowOffset,
    borderBottomLeftRadius: TAPERED_RADIUS,
    borderBottomRightRadius: RADII.card,
  },
  surface: { borderLeftWidth: SIZES.outline, borderRightWidth: SIZES.outline, overflow: 'hidden' },
  firstSurface: {
    borderTopWidth: SIZES.outline,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  lastSurface: {
    borderBottomWidth: SIZES.outline,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
});
