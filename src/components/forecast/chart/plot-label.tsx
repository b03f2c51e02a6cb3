import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Text } from '@/components/ui/content/text';
import { RADII, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/use-theme';

const LABEL_BOX = { width: 96, height: 24 };
export const AXIS_LABEL_X = 21;
/** A tick label closer than this to a tag is hidden. */
export const AXIS_TAG_CLEARANCE = 14;

/** Positions a box of the given size with its centre at `x`, `y`. */
export function getCenteredStyle(
  x: number,
  y: number,
  { width, height }: { width: number; height: number },
): ViewStyle {
  return {
    position: 'absolute',
    left: x - width / 2,
    top: y - height / 2,
    width,
    height,
    alignItems: 'center',
    justifyContent: 'center',
  };
}

interface PlotLabelProps {
  x: number;
  y: number;
  text: string;
  color?: ColorName;
}

/** Labels have fixed positions and do not scale; the readout gives the same values in scaled text. */
export function PlotLabel({ x, y, text, color = 'textSecondary' }: PlotLabelProps): ReactNode {
  return (
    <View style={getCenteredStyle(x, y, LABEL_BOX)}>
      <Text variant="caption" color={color} allowFontScaling={false}>
        {text}
      </Text>
    </View>
  );
}

/** Marks a limit on the value axis. */
export function AxisTag({ y, text }: { y: number; text: string }): ReactNode {
  const { colors } = useTheme();

  return (
    <>
      <View
        style={[
          getCenteredStyle(AXIS_LABEL_X, y, { width: 26, height: 18 }),
          styles.tag,
          { backgroundColor: colors.text },
        ]}
      />
      <PlotLabel x={AXIS_LABEL_X} y={y} text={text} color="card" />
    </>
  );
}

const styles = StyleSheet.create({
  tag: { borderRadius: RADII.label },
});
