import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Search from 'lucide-react-native/icons/search';
import { Suspense, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';

import { Button } from '@/components/ui/controls/button';
import { IconButton } from '@/components/ui/controls/icon-button';
import { Card } from '@/components/ui/layout/card';
import { RADII, SPACING } from '@/constants/theme';
import type { MapBounds } from '@/domain/map/map-bounds';
import { useAppServices } from '@/hooks/app/use-app-services';
import { useTheme } from '@/hooks/ui/use-theme';
import type { MapViewProps } from '@/services/map-view';

interface MapCardProps extends Omit<MapViewProps, 'onRegionChange'> {
  height: number;
  onLocate: () => void;
  isLocating: boolean;
  /** Receives the visible area when the user has moved the map and confirms it. */
  onAreaSearch: (visibleBounds: MapBounds) => void;
}

/** Renders nothing in a build without a map. */
export function MapCard({
  height,
  onLocate,
  isLocating,
  onAreaSearch,
  ...mapProps
}: MapCardProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { MapView } = useAppServices();
  const [width, setWidth] = useState(useWindowDimensions().width);
  const fitId = JSON.stringify([mapProps.bounds, mapProps.fitKey]);
  const [movedView, setMovedView] = useState<{ fitId: string; bounds: MapBounds } | null>(null);
  if (movedView && movedView.fitId !== fitId) setMovedView(null);
  if (!MapView) return null;

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen reports a width of 0.
    if (layout.width > 0) setWidth(layout.width);
  }

  return (
    <Card isFlush>
      <View onLayout={handleLayout} style={{ height, backgroundColor: colors.mapWater }}>
        <Suspense>
          <MapView
            {...mapProps}
            size={{ width, height }}
            onRegionChange={(bounds) => {
              setMovedView({ fitId, bounds });
            }}
          />
        </Suspense>
      </View>
      <View style={styles.overlay}>
        {movedView && (
          <Button
            isCompact
            icon={Search}
            label={t('search.area.action')}
            onPress={() => {
              onAreaSearch(movedView.bounds);
            }}
            style={styles.areaButton}
          />
        )}
      </View>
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
  areaButton: { borderRadius: RADII.capsule },
  locateButton: { position: 'absolute', right: SPACING.lg, bottom: SPACING.lg },
});
