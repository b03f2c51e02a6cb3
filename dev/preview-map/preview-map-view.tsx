import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Text } from '@/components/ui/content/text';
import { IconButton } from '@/components/ui/controls/icon-button';
import { SPACING } from '@/constants/theme';
import type { SizedMapViewProps } from '@/services/map-view';

import { BaseLayer } from './base-layer';
import {
  createProjection,
  fitCamera,
  getVisibleBounds,
  panCamera,
  zoomCamera,
  type Camera,
} from './camera';
import { MarkerLayer } from './marker-layer';

const ZOOM_STEP = 2;
const ZOOM_BUTTONS = [
  { label: 'Zoom out', icon: Minus, factor: 1 / ZOOM_STEP },
  { label: 'Zoom in', icon: Plus, factor: ZOOM_STEP },
];

/** Stands in for Google Maps in a browser, and on a phone without an API key. */
export function PreviewMapView({
  bounds,
  fitKey,
  size,
  onRegionChange,
  ...layerProps
}: SizedMapViewProps): ReactNode {
  const fitId = JSON.stringify([bounds, fitKey]);
  const [userView, setUserView] = useState<{ fitId: string; camera: Camera } | null>(null);
  const [gestureCamera, setGestureCamera] = useState<Camera | null>(null);
  if (userView && userView.fitId !== fitId) setUserView(null);
  const settledCamera = userView?.camera ?? fitCamera(bounds, size);
  const camera = gestureCamera ?? settledCamera;

  function settleCamera(nextCamera: Camera): void {
    setGestureCamera(null);
    setUserView({ fitId, camera: nextCamera });
    onRegionChange(getVisibleBounds(nextCamera, size));
  }

  const panGesture = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .onUpdate(({ translationX: x, translationY: y }) => {
      setGestureCamera(panCamera(settledCamera, { x, y }));
    })
    .onEnd(({ translationX: x, translationY: y }) => {
      settleCamera(panCamera(settledCamera, { x, y }));
    });
  const pinchGesture = Gesture.Pinch()
    .runOnJS(true)
    .onUpdate(({ scale }) => {
      setGestureCamera(zoomCamera(settledCamera, scale));
    })
    .onEnd(({ scale }) => {
      settleCamera(zoomCamera(settledCamera, scale));
    });

  return (
    <View style={size}>
      <GestureDetector gesture={Gesture.Race(panGesture, pinchGesture)}>
        <View testID="preview-map" collapsable={false}>
          <BaseLayer camera={camera} size={size} />
          <MarkerLayer {...layerProps} size={size} projection={createProjection(camera, size)} />
        </View>
      </GestureDetector>
      <View style={styles.zoomButtons}>
        {ZOOM_BUTTONS.map(({ label, icon, factor }) => (
          <IconButton
            key={label}
            label={label}
            icon={icon}
            hitSlop={SPACING.sm}
            onPress={() => {
              settleCamera(zoomCamera(camera, factor));
            }}
            style={styles.zoomButton}
          />
        ))}
      </View>
      <Text variant="note" color="textSecondary" allowFontScaling={false} style={styles.credit}>
        © OpenStreetMap
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  zoomButtons: { position: 'absolute', top: SPACING.lg, left: SPACING.lg, gap: SPACING.md },
  zoomButton: { width: 32, height: 32 },
  credit: { position: 'absolute', bottom: 0, left: SPACING.lg, fontSize: 9 },
});
