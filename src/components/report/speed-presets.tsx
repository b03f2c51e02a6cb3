import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChoiceButton } from '@/components/ui/controls/choice-button';
import { SPACING } from '@/constants/theme';
import { SPEED_PRESETS } from '@/domain/community/report-input';
import type { WindUnit } from '@/domain/format/units';
import { useIsLargeText } from '@/hooks/ui/use-is-large-text';

interface SpeedPresetsProps {
  unit: WindUnit;
  /** Omit it when a tap acts at once. */
  selectedSpeed?: number | null;
  onSelect: (speed: number) => void;
}

export function SpeedPresets({ unit, selectedSpeed, onSelect }: SpeedPresetsProps): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const isRadioGroup = selectedSpeed !== undefined;

  return (
    <View
      role={isRadioGroup ? 'radiogroup' : 'group'}
      aria-label={t('report.form.presets')}
      style={styles.grid}
    >
      {SPEED_PRESETS[unit].map((speed) => (
        <ChoiceButton
          key={speed}
          label={String(speed)}
          aria-label={`${speed} ${t(`common.windUnitNames.${unit}`)}`}
          isSelected={isRadioGroup ? speed === selectedSpeed : undefined}
          onPress={() => {
            onSelect(speed);
          }}
          style={[styles.preset, isLargeText && styles.widePreset]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  preset: { flexGrow: 1, flexBasis: '17%' },
  widePreset: { flexBasis: '22%' },
});
