import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/content/text';
import { WindArrow } from '@/components/ui/content/wind-arrow';
import { ChoiceButton } from '@/components/ui/controls/choice-button';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/app/use-formatters';

/** A compass rose in reading order. Null is its centre. */
const GRID_DIRECTIONS_DEG = [315, 0, 45, 270, null, 90, 225, 180, 135];

interface DirectionPickerProps {
  dirDeg: number | null;
  /** Receives null when the selected direction is tapped again. */
  onChange: (dirDeg: number | null) => void;
}

export function DirectionPicker({ dirDeg, onChange }: DirectionPickerProps): ReactNode {
  const { t } = useTranslation();
  const { formatDirection } = useFormatters();

  return (
    <View role="radiogroup" aria-label={t('report.form.windFrom')} style={styles.grid}>
      {GRID_DIRECTIONS_DEG.map((optionDeg) =>
        optionDeg === null ? (
          <Text
            key="label"
            variant="label"
            color="textSecondary"
            align="center"
            style={styles.cell}
          >
            {t('report.form.windFrom')}
          </Text>
        ) : (
          <ChoiceButton
            key={optionDeg}
            label={formatDirection(optionDeg)}
            isSelected={optionDeg === dirDeg}
            onPress={() => {
              onChange(optionDeg === dirDeg ? null : optionDeg);
            }}
            renderIcon={(color) => <WindArrow dirDeg={optionDeg} color={color} />}
            style={styles.cell}
          />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  cell: { flexGrow: 1, flexBasis: '30%' },
});
