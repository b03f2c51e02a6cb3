import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { RADII, SIZES, SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/ui/use-is-large-text';
import { useTheme } from '@/hooks/ui/use-theme';
import { playSelectionHaptic } from '@/services/haptics';

import { Text } from '../content/text';
import { getOutlineStyle } from '../surface-styles';

interface SegmentOption<Value> {
  value: Value;
  label: string;
  /** Replaces an abbreviated `label` for screen readers. */
  accessibilityLabel?: string;
}

interface SegmentedControlProps<Value> {
  label: string;
  isLabelVisible?: boolean;
  options: readonly SegmentOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  label,
  isLabelVisible = true,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactNode {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();

  function selectValue(nextValue: Value): void {
    if (nextValue === value) return;
    playSelectionHaptic();
    onChange(nextValue);
  }

  return (
    <View style={[styles.control, style]}>
      {isLabelVisible && (
        <Text variant="label" color="textSecondary">
          {label}
        </Text>
      )}
      <View
        role="radiogroup"
        aria-label={label}
        style={[
          styles.track,
          isLargeText && styles.wrapped,
          getOutlineStyle(colors),
          { backgroundColor: colors.card },
        ]}
      >
        {options.map((option) => (
          <Segment
            key={option.value}
            option={option}
            isSelected={option.value === value}
            onPress={() => {
              selectValue(option.value);
            }}
          />
        ))}
      </View>
    </View>
  );
}

interface SegmentProps {
  option: SegmentOption<unknown>;
  isSelected: boolean;
  onPress: () => void;
}

function Segment({ option, isSelected, onPress }: SegmentProps): ReactNode {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={option.accessibilityLabel}
      onPress={onPress}
      style={styles.segment}
    >
      {({ pressed }) => (
        <View
          style={[
            styles.capsule,
            isLargeText && styles.wrappedCapsule,
            { backgroundColor: pressed ? colors.inset : colors.card, borderColor: colors.card },
            isSelected && { backgroundColor: colors.accent, borderColor: colors.onAccent },
          ]}
        >
          <Text variant="segment" color={isSelected ? 'onAccent' : 'text'} numberOfLines={1}>
            {option.label}
          </Text>
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  control: { gap: SPACING.sm },
  track: { flexDirection: 'row', paddingHorizontal: 3, borderRadius: SIZES.touchTarget / 2 },
  wrapped: { flexWrap: 'wrap' },
  // The negative margin extends the touch target over the track's outline.
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: SIZES.touchTarget,
    marginVertical: -SIZES.outline,
    paddingVertical: 3 + SIZES.outline,
  },
  capsule: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xxs,
    borderRadius: RADII.capsule,
    borderWidth: SIZES.outline,
  },
  wrappedCapsule: { paddingHorizontal: SPACING.md },
});
