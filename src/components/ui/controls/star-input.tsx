import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { OPACITIES, SIZES } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/use-theme';
import { playSelectionHaptic } from '@/services/haptics';

const STAR_VALUES = [1, 2, 3, 4, 5];

interface StarInputProps {
  /** What a screen reader announces for the group. */
  label: string;
  value: number | null;
  onChange: (stars: number) => void;
  isDisabled?: boolean;
}

export function StarInput({
  label,
  value,
  onChange,
  isDisabled = false,
}: StarInputProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();

  function selectStars(stars: number): void {
    playSelectionHaptic();
    onChange(stars);
  }

  return (
    <View role="radiogroup" aria-label={label} style={[styles.row, isDisabled && styles.disabled]}>
      {STAR_VALUES.map((stars) => (
        <Pressable
          key={stars}
          role="radio"
          aria-label={t('ui.stars', { stars })}
          aria-checked={stars === value}
          disabled={isDisabled}
          onPress={() => {
            selectStars(stars);
          }}
          style={({ pressed }) => [styles.star, pressed && styles.pressed]}
        >
          <Star
            size={SIZES.touchTarget}
            strokeWidth={1}
            color={colors.outline}
            fill={stars <= (value ?? 0) ? colors.accent : colors.card}
          />
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  star: { flex: 1, height: SIZES.button, alignItems: 'center', justifyContent: 'center' },
  pressed: { opacity: OPACITIES.pressed },
  disabled: { opacity: OPACITIES.disabled },
});
