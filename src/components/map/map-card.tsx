import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { Suspense, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';

import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { SPACING } from '@/constants/theme';
import { useAppServices } from '@/hooks/use-app-services';
import { useTheme } from '@/hooks/use-theme';
import type { MapViewProps } from '@/services/map-view';

interface MapCardProps extends MapViewProps {
  height: number;
  onLocate: () => void;
  isLocating: boolean;
  /** Controls that lie over the top of the map. */
  children?: ReactNode;
}

/** Renders nothing in a build without a map. */
export function MapCard({
  height,
  onLocate,
  isLocating,
  children,
  ...mapProps
}: MapCardProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { MapView } = useAppServices();
  const [width, setWidth] = useState(useWindowDimensions().width);
  if (!MapView) return null;

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen reports a width of 0.
    if (layout.width > 0) setWidth(layout.width);
  }

  return (
    <Card isFlush>
      <View onLayout={handleLayout} style={{ height, backgroundColor: colors.mapWater }}>
        <Suspense>
          <MapView {...mapProps} size={{ width, height }} />
        </Suspense>
      </View>
      <View style={styles.overlay}>{children}</View>
      <IconButton
        icon={LocateFixed}
        label={t('search.locate')}
        onPress={onLocate}
        isLoading={isLocating}
        style={styles.locateButton}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: SPACING.lg,
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  locateButton: { position: 'absolute', right: SPACING.lg, bottom: SPACING.lg },
});
