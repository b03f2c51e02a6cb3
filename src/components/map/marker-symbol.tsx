import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ON_GRADE_COLORS } from '@/components/ui/content/grade-badge';
import { Icon } from '@/components/ui/content/icon';
import { Text } from '@/components/ui/content/text';
import { getCircleStyle } from '@/components/ui/surface-styles';
import { SIZES } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/use-theme';
import type { MapMarker } from '@/services/map-view';

/** Width and height of every symbol, in points. */
export const MARKER_SIZE = 30;
export const CIRCLE_FILL_ALPHA_HEX = '1F';

const PIN_STYLES = {
  ready: { fill: 'link', iconColor: 'card', icon: Check },
  catalogue: { fill: 'card', iconColor: 'text', icon: Plus },
} as const;

export interface MarkerSymbolProps {
  marker: MapMarker;
  /** Draws the marker as a dot. */
  isCovered: boolean;
}

/** Where the marker's position lies, as a fraction of the symbol's height from its top. */
export function getMarkerAnchorY({ marker, isCovered }: MarkerSymbolProps): number {
  return marker.kind === 'numbered' || isCovered ? 0.5 : 1;
}

export function MarkerSymbol({ marker, isCovered }: MarkerSymbolProps): ReactNode {
  const { colors } = useTheme();
  const outlineStyle = { borderWidth: SIZES.outline, borderColor: colors.text };

  if (marker.kind === 'numbered') {
    return (
      <View collapsable={false} style={styles.frame}>
        <View
          style={[
            outlineStyle,
            isCovered ? styles.gradeDot : styles.disc,
            { backgroundColor: colors[marker.grade] },
          ]}
        >
          {!isCovered && (
            <Text
              variant="noteStrong"
              color={ON_GRADE_COLORS[marker.grade]}
              allowFontScaling={false}
            >
              {marker.number}
            </Text>
          )}
        </View>
      </View>
    );
  }

  const { fill, iconColor, icon } = PIN_STYLES[marker.kind];
  return (
    <View collapsable={false} style={styles.frame}>
      <View
        style={[
          outlineStyle,
          isCovered ? styles.dot : styles.pin,
          { backgroundColor: colors[fill] },
        ]}
      >
        {!isCovered && (
          <View style={styles.pinIcon}>
            <Icon icon={icon} size={14} color={iconColor} />
          </View>
        )}
      </View>
    </View>
  );
}

export function CenterSymbol(): ReactNode {
  const { colors } = useTheme();

  return (
    <View style={[styles.center, { backgroundColor: colors.link, borderColor: colors.card }]} />
  );
}

const styles = StyleSheet.create({
  frame: getCircleStyle(MARKER_SIZE),
  disc: getCircleStyle(26),
  gradeDot: { ...getCircleStyle(10), borderWidth: 1 },
  dot: { ...getCircleStyle(7), borderWidth: 1 },
  // A circle with one square corner, rotated so that the corner points down.
  pin: {
    ...getCircleStyle(24),
    borderBottomRightRadius: 2,
    marginBottom: 4,
    transform: [{ rotate: '45deg' }],
  },
  pinIcon: { transform: [{ rotate: '-45deg' }] },
  center: { ...getCircleStyle(14), borderWidth: 2.5 },
});
